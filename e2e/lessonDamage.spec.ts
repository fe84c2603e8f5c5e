import { readFile } from "node:fs/promises";
import { BLOCK_BYTES } from "@/domain/limits";
import { caseStudyLesson, pdfBytes, simulationLesson, videoBytes, videoLesson } from "../server/testing";
import { row } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { flipBit } from "./steps/lectures";
import { downloadProgram, lessonPath, readyVideo, REFLECTION, watchVideo, writeReflection } from "./steps/lessons";
import { storedValues } from "./steps/storage";
import { expect, test } from "./support";

test("a stored video with one bad bit in its index says so offline, and plays after one block is fetched", async ({
  school,
  device,
}) => {
  const video = { sizeBytes: 3 * BLOCK_BYTES, seed: 1 };
  const { lessons } = await openFirstLesson(school, device, [videoLesson(video)]);
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  await flipBit(device, lessons[0].files[0], videoBytes(video).indexOf("stco"));
  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.getByText("This download is damaged")).toBeVisible();

  const ranges = [];
  device.context.on(
    "response",
    (reply) => reply.url().includes("/media/") && ranges.push(reply.request().headers().range),
  );
  await device.goOnline();
  await watchVideo(device.page, { toSec: 2 });
  expect(ranges).toEqual([`bytes=0-${BLOCK_BYTES - 1}`]);
});

test("a bad bit that only changes a stored video's length is mended too", async ({ school, device }) => {
  const { lessons } = await openFirstLesson(school, device, [videoLesson({ seed: 1 })]);
  await downloadProgram(device, lessons[0]);
  await flipBit(device, lessons[0].files[0], videoBytes({ seed: 1 }).indexOf("mvhd") + 21);
  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.locator("video")).toHaveJSProperty("duration", 10);
  await readyVideo(device.page);
});

test("a damaged simulation or attachment is never shown, and is mended once connected", async ({ school, device }) => {
  const { lessons } = await openFirstLesson(school, device, [simulationLesson(), caseStudyLesson()]);
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  for (const lesson of lessons) await flipBit(device, lesson.files[0], 100);
  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.getByText("This download is damaged")).toBeVisible();
  await device.open(lessonPath(lessons[1]));
  await row(device.page, "tender.pdf").click();
  await expect(device.page.getByText("This attachment is damaged")).toBeVisible();

  await device.goOnline();
  const saved = device.page.waitForEvent("download");
  await row(device.page, "tender.pdf").click();
  expect(await readFile(await (await saved).path())).toEqual(pdfBytes());
  await device.open(lessonPath(lessons[0]));
  await expect(device.page.getByRole("button", { name: "Restart simulation" })).toBeVisible();
});

test("a download whose course record is damaged offline still opens, and keeps her work", async ({
  school,
  device,
}) => {
  const { learner, program, lessons } = await openFirstLesson(school, device, [simulationLesson(), caseStudyLesson()]);
  const key = `sync/courses/${program.id}`;
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  expect(await storedValues(device.page, key, true)).toHaveLength(1);
  await device.reopen("/");
  await expect(device.page.getByText(program.title).first()).toBeVisible();
  await device.open(`/program/${program.id}`);
  await expect(row(device.page, lessons[0].title)).toBeVisible();
  await row(device.page, lessons[1].title).click();
  await writeReflection(device.page);
  expect(await storedValues(device.page, key)).toEqual([]);

  await device.goOnline();
  await expectOnServer(learner, lessons[1], { reflections: [{ text: REFLECTION }] });
  await expect.poll(() => storedValues(device.page, key)).toHaveLength(1);
});
