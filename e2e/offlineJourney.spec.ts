import { extractText } from "unpdf";
import { caseStudyLesson, fixture, pdfBytes, questions, quizLesson } from "../server/testing";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { downloadProgram, learnAllOffline, openedFile } from "./steps/journey";
import { expect, test } from "./support";

test("acceptance check 7: all four lesson types open for the first time and complete offline, then reach the server", async ({
  school,
  device,
}) => {
  const { learner, program, lessons } = await enrolledLearner(school);
  await downloadProgram(device, learner, program);
  await learnAllOffline(device, lessons);
  expect((await learner.get("/progress")).progress).toEqual([]);

  await device.reopen("/downloads");
  await expect(device.page.getByText(/items waiting for a connection/)).toBeVisible();
  await device.goOnline();
  await expect(device.page.getByText("All progress saved")).toBeVisible();
  const { progress, enrollments } = await learner.get("/progress");
  expect(progress.map(({ state }) => state)).toEqual(lessons.map(() => "completed"));
  expect(enrollments).toMatchObject([{ status: "completed", percent: 100 }]);
});

test("acceptance check 8: a program of files as people save them yields a certificate whose PDF opens offline", async ({
  school,
  device,
}) => {
  const refusal = await school.admin.tryUpload(fixture("vp8.webm"), "lecture.webm");
  expect(refusal.body.error.message).toMatch(/WebM.*Export it as an MP4 with H\.264/);
  const recordings = ["index-at-end.mp4", "fragmented.mp4", "portrait.mov"].map((name) => async (admin) => ({
    type: "video",
    title: name,
    mediaPath: (await admin.upload(fixture(name), name)).path,
  }));
  const attachments = { "Προκήρυξη 2027.pdf": pdfBytes(), "letter.docx": fixture("letter.docx") };
  const plans = [...recordings, quizLesson({ questions: questions(1) }), caseStudyLesson({ attachments })];
  const { learner, program, lessons } = await enrolledLearner(school, plans);
  await downloadProgram(device, learner, program);
  await learnAllOffline(device, lessons);
  await device.open("/my-progress");
  await device.goOnline();
  await openedFile(device.page, /^Download PDF/);
  await expect(device.page.getByRole("button", { name: /^Open PDF/ })).toBeVisible();

  await device.goOffline();
  await device.reopen("/my-progress");
  const pdf = await openedFile(device.page, /^Open PDF/);
  const [{ serial }] = (await learner.get("/certificates")).items;
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  for (const fact of [learner.profile.displayName, program.title, serial]) expect(text).toContain(fact);
});
