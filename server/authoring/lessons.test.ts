import { expect, test } from "vitest";
import {
  addLesson,
  caseStudyLesson,
  createProgram,
  pdfBytes,
  questions,
  quizLesson,
  videoBytes,
  videoLesson,
} from "../testing";
import { outcome, withSchool } from "../testing/suite";

let school, admin, module;
withSchool("all", async (started) => {
  school = started;
  admin = school.admin;
  [module] = (await createProgram(admin)).modules;
});

const add = (plan) => addLesson(admin, module.id, plan);
const edit = (lesson, change) => admin.patch(`/admin/lessons/${lesson.id}`, change);
const tryAdd = (input) =>
  outcome(admin.request("POST", `/admin/modules/${module.id}/lessons`, { title: "Lesson", ...input }));
const oneQuestion = (change) => ({ type: "quiz", questions: [{ ...questions(1)[0], ...change }] });

test.each([
  { title: "Another title" },
  { body: "Read each question twice." },
  { quizSettings: { maxAttempts: 4 } },
  { quizSettings: { passPercent: 0 } },
  { questions: questions(9) },
  { questions: questions(10).map((question) => ({ ...question, correct: [1] })) },
])("an edit of %# that a learner sees raises the version, and the old one is kept", async (change) => {
  const lesson = await add(quizLesson());
  expect(await edit(lesson, change)).toMatchObject({ version: 2, ...change });
  const versions = await school.db
    .selectFrom("lessonVersions")
    .selectAll()
    .where("lessonId", "=", lesson.id)
    .orderBy("version")
    .execute();
  expect(versions.map(({ version }) => version)).toEqual([1, 2]);
  expect(JSON.parse(versions[0].questions)).toEqual(lesson.questions);
});

test("saving a form unchanged, or with only stray spaces and answers in another order, raises nothing", async () => {
  const input = quizLesson({ ...oneQuestion({ kind: "multi", correct: [0, 1] }), body: "One\nTwo" });
  const lesson = await add(input);
  for (const change of [
    {},
    input,
    lesson,
    { title: " Quiz  lesson ", body: "One\r\nTwo\n" },
    oneQuestion({ kind: "multi", correct: [1, 0] }),
  ]) {
    expect(await edit(lesson, change)).toEqual(lesson);
  }
});

test("uploading the same video again raises nothing, and another of the same size does", async () => {
  const lesson = await add(videoLesson({ seed: 1 }));
  const replace = async (seed) =>
    edit(lesson, { mediaPath: (await admin.upload(videoBytes({ seed, durationSec: seed * 10 }), "copy.mp4")).path });
  expect((await replace(1)).version).toBe(1);
  expect(await replace(2)).toMatchObject({ version: 2, sizeBytes: lesson.sizeBytes, durationSec: 20 });
});

test("an attachment's new name or its removal is a new version", async () => {
  const lesson = await add(caseStudyLesson());
  expect(
    (await edit(lesson, { attachmentPaths: [(await admin.upload(pdfBytes(), "renamed.pdf")).path] })).version,
  ).toBe(2);
  expect(await edit(lesson, { attachmentPaths: [] })).toMatchObject({ version: 3, files: [], sizeBytes: 0 });
});

test("changing one quiz setting keeps the other and the questions", async () => {
  const lesson = await add(quizLesson({ quizSettings: { passPercent: 90 } }));
  expect(await edit(lesson, { quizSettings: { maxAttempts: 5 } })).toMatchObject({
    quizSettings: { passPercent: 90, maxAttempts: 5 },
    questions: lesson.questions,
  });
});

test("edits sent together each get a version of their own", async () => {
  const lesson = await add(quizLesson());
  const edited = await Promise.all([1, 2, 3, 4, 5].map((index) => edit(lesson, { title: `Title ${index}` })));
  expect(edited.map(({ version }) => version).sort()).toEqual([2, 3, 4, 5, 6]);
});

test.each([
  [{ type: "video" }, "mediaPath: A video lesson needs"],
  [{ type: "simulation", mediaPath: "none.html" }, "mediaPath: No file was uploaded"],
  [{ type: "quiz", questions: [] }, "questions: A quiz needs at least one question"],
  [{ type: "caseStudy", questions: questions(1) }, "questions: A case study has no such field"],
  [oneQuestion({ correct: [] }), "questions.0.correct: Mark the correct option"],
  [oneQuestion({ correct: [0, 1] }), "questions.0.correct: Mark only one"],
  [oneQuestion({ correct: [2] }), "questions.0.correct: Names an option that does not exist"],
  [oneQuestion({ kind: "trueFalse", options: ["Yes", "No", "Perhaps"] }), "questions.0.options"],
  [oneQuestion({ points: 0 }), "questions.0.points"],
  [quizLesson({ quizSettings: { passPercent: 101 } }), "quizSettings.passPercent"],
  [quizLesson({ quizSettings: { maxAttempts: 2 ** 31 } }), "quizSettings.maxAttempts"],
  [{ type: "caseStudy", body: "a\0b" }, "body: Holds a character"],
])("a lesson that could not be taken is refused by field (%#)", async (input, message) => {
  expect(await tryAdd(input)).toContain(`400 invalid_input: ${message}`);
});

test("a file of the wrong kind, or someone's forum upload, cannot be attached", async () => {
  const [pdf, video] = [await admin.upload(pdfBytes(), "notes.pdf"), await admin.upload(videoBytes(), "talk.mp4")];
  const learnersFile = await (await school.learner()).upload(pdfBytes(), "private.pdf", "forum");
  expect(await tryAdd({ type: "video", mediaPath: pdf.path })).toMatch(/^400 .*“notes.pdf” is another kind/);
  expect(await tryAdd({ type: "caseStudy", attachmentPaths: [video.path] })).toMatch(/^400 .*“talk.mp4”/);
  expect(await tryAdd({ type: "caseStudy", attachmentPaths: [learnersFile.path] })).toMatch(
    /^400 .*No file was uploaded for a lesson/,
  );
});

test("a lesson keeps its type, and a deleted one cannot be edited but stays in the database", async () => {
  const lesson = await add(quizLesson());
  const tryEdit = (change) => outcome(admin.request("PATCH", `/admin/lessons/${lesson.id}`, change));
  expect(await tryEdit({ type: "caseStudy" })).toMatch(/^400 .*keeps its type/);
  await admin.delete(`/admin/lessons/${lesson.id}`);
  expect(await tryEdit({ title: "Back" })).toMatch(/^404/);
  expect(JSON.stringify(await admin.get(`/programs/${lesson.programId}/package`))).not.toContain(lesson.id);
  expect(
    await school.db.selectFrom("lessonVersions").select("title").where("lessonId", "=", lesson.id).execute(),
  ).toHaveLength(1);
});
