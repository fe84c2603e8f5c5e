import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { storedName } from "../server/media/store";
import { createProgram, fixture } from "../server/testing";
import { chooseFile, openAsAdmin, save, startLesson, upload } from "./steps/admin";
import { box, button, row, shown } from "./steps/controls";
import { expect, test } from "./support";

const SRT = "1\r\n00:00:00,000 --> 00:00:01,000\r\nBom dia\r\n";

test("an administrator adds a WebM with captions, sees why its conversion failed, and tries again", async ({
  school,
  device,
}) => {
  test.slow();
  const withFfmpeg = (FFMPEG) => ((school.env.FFMPEG = FFMPEG), school.restart());
  await withFfmpeg("ffmpeg");
  // The server goes on taking uploads, and converts nothing until it is restarted.
  await school.server.conversions.stop();
  const { program } = await createProgram(school.admin);
  const page = await openAsAdmin(device, school, `/manage/program/${program.id}`);
  const saved = async () => (await school.admin.get(`/admin/programs/${program.id}`)).lessons[1];

  await startLesson(page, "Video", "The lecture");
  await upload(page, "Upload video", "meeting.webm", fixture("vp8.webm"));
  await upload(page, "Add captions", "meeting.pt-BR.srt", SRT);
  await chooseFile(page, "Add captions", "old.srt", Buffer.from(SRT.replace("Bom", "Olá"), "latin1"));
  await expect(shown(page, "not in the UTF-8 encoding")).toBeVisible();
  await upload(page, "Add captions", "english.srt", SRT.replace("Bom dia", "Good morning"));
  await button(page, "Save").click();
  await expect(shown(page, "Give each caption file a language code")).toBeVisible();
  await box(page, "Language code of english.srt").fill("en");
  await save(page);
  await expect(shown(page, "Waiting to be converted")).toBeVisible();
  const before = await saved();
  expect(before.captions.map(({ language }) => language)).toEqual(["pt-BR", "en"]);

  const stored = join(school.server.school.mediaDir, storedName({ ...before.upload, purpose: "lesson" }));
  await writeFile(stored, "damaged");
  await withFfmpeg("ffmpeg");
  await expect(shown(page, "The conversion failed")).toBeVisible();
  await row(page, "The lecture").click();
  await expect(shown(page, "The recording is damaged")).toBeVisible();
  await chooseFile(page, "Replace english.srt", "better.srt", SRT.replace("Bom dia", "Good day"));
  await expect(box(page, "Language code of better.srt")).toHaveValue("en");

  await writeFile(stored, fixture("vp8.webm"));
  await button(page, "Try again").click();
  await expect.poll(async () => (await saved()).smallFile, { timeout: 60_000 }).toBeDefined();
  await save(page);
  await expect(row(page, "The lecture")).toContainText("Small:");
  expect(await saved()).toMatchObject({
    version: 2,
    captions: [before.captions[0], { name: "better.srt", language: "en" }],
  });
});
