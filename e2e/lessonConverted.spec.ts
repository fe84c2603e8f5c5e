import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { addLesson, converted, uploadCaptions, videoLesson } from "../server/testing";
import { completeLessons } from "../server/testing/learning";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { button, shown } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { choose, drawnCaptions, numberedCues } from "./steps/lectures";
import { lessonPath, markComplete, readyVideo, videoPosition, watchVideo } from "./steps/lessons";
import { expect, TABLET, test } from "./support";

test.beforeEach(async ({ school }) => {
  school.env.FFMPEG = "ffmpeg";
  await school.restart();
});

const SRT = "1\r\n00:00:00,000 --> 00:00:20,000\r\nLes <i>marchés</i> publics\r\n";

/** A lesson whose recording ffmpeg makes from these words. */
const recordedLesson = (name, words, captionTexts) => async (admin) => {
  const file = test.info().outputPath(name);
  await promisify(execFile)("ffmpeg", [...words.split(" "), file]);
  const { path } = await admin.upload(await readFile(file), name);
  return { type: "video", title: "Open tenders", mediaPath: path, captions: await uploadCaptions(admin, captionTexts) };
};

test("one module in the small size, watched offline with captions and finished elsewhere in full, completes once", async ({
  school,
  device: phone,
  newDevice,
}) => {
  const words = "-f lavfi -i testsrc=size=640x360:rate=10 -f lavfi -i sine -t 20 -preset ultrafast -pix_fmt yuv420p";
  const { learner, program, lessons } = await enrolledLearner(school, [
    recordedLesson("lecture.mp4", words, { fr: SRT }),
  ]);
  const second = await school.admin.post(`/admin/programs/${program.id}/modules`, { title: "Second module" });
  await completeLessons(learner, [await addLesson(school.admin, second.id, videoLesson())]);
  const lesson = await converted(school, lessons[0]);
  const { smallFile, files, captions } = lesson;
  expect(smallFile.sizeBytes).toBeLessThan(files[0].sizeBytes);

  const fetched = new Set();
  phone.context.on("request", (request) => fetched.add(request.url().split("/media/")[1]));
  await phone.signIn(learner.email);
  await phone.open(`/program/${program.id}`);
  await button(phone.page, /^Download First module/).click();
  await expect(shown(phone.page, /Downloaded/).first()).toBeVisible();
  expect([...fetched].filter(Boolean).sort()).toEqual([smallFile.path, captions[0].path].sort());

  await phone.goOffline();
  await phone.reopen(lessonPath(lesson));
  await choose(phone.page, "Captions", "Français");
  await expect(button(phone.page, /^Video quality: Small/)).toBeVisible();
  await watchVideo(phone.page, { toSec: 8, rate: 4 });
  expect(await drawnCaptions(phone.page)).toEqual(["Les marchés publics"]);
  const stoppedAt = await videoPosition(phone.page);
  await phone.goOnline();
  await expectOnServer(learner, lesson, { state: "inProgress", positionSec: Math.floor(stoppedAt) });

  const tablet = await newDevice({ viewport: TABLET });
  await tablet.signIn(learner.email);
  await tablet.open(lessonPath(lesson));
  await choose(tablet.page, "Video quality", "Full quality");
  await expect(tablet.page.locator("video")).toHaveAttribute("src", new RegExp(`${files[0].path}($|\\?)`));
  await expect.poll(() => videoPosition(tablet.page)).toBe(Math.floor(stoppedAt));
  await watchVideo(tablet.page);
  await markComplete(tablet.page);
  await expectOnServer(learner, lesson, {
    state: "completed",
    watched: { [files[0].sha256]: [[0, expect.any(Number)]] },
  });

  await phone.reopen(lessonPath(lesson));
  await expect(phone.page.getByText(/You have completed this lesson|All done here/)).toBeVisible();
  expect((await learner.get("/progress")).enrollments).toMatchObject([{ percent: 100, status: "completed" }]);
  expect((await learner.get("/certificates")).items).toHaveLength(1);
});

test("an MP3 lecture has controls and captions instead of a black box, and completes", async ({ school, device }) => {
  const { page } = device;
  const { learner, lessons } = await openFirstLesson(school, device, [
    recordedLesson("lecture.mp3", "-f lavfi -i sine -t 8", { en: numberedCues(4, 2) }),
  ]);
  await converted(school, lessons[0]);
  await readyVideo(page);
  await expect(page.locator("video")).toBeHidden();
  await choose(page, "Captions", "English");
  await choose(page, "Speed", "2×");
  const bar = page.getByRole("slider", { name: "Position" });
  await bar.fill("3");
  await expect(page.getByTestId("caption")).toHaveText("Line 2");
  await button(page, "Back 10 seconds").click();
  await expect(bar).toHaveValue("0");
  await button(page, "Play").click();
  await expect(button(page, "Pause")).toBeVisible();
  await expectOnServer(learner, lessons[0], { state: "completed" });
});
