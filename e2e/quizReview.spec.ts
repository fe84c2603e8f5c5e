import { completion, scormLesson, upload } from "../server/progress/progress.testing";
import { quizLesson } from "../server/testing";
import { afterReport, scoKeyOf } from "@/domain/learning/scos";
import { enrolledLearner } from "../tests/support/enrolledLearner";
import { confirm, openAsAdmin } from "./steps/admin";
import { box, button, heading, sheet, shown } from "./steps/controls";
import { openFirstLesson } from "./steps/enrolled";
import { answerQuestion, downloadProgram, lessonPath, takeQuiz } from "./steps/lessons";
import { expect, test } from "./support";

const QUESTIONS = [
  { kind: "single", text: "Who signs the award?", options: ["The bidder", "The mayor"], correct: [1], points: 1 },
  {
    kind: "multi",
    text: "Which criteria are lawful?",
    options: ["Price", "Friendship", "Quality"],
    correct: [0, 2],
    points: 1,
    explanation: "Criteria must be **objective**:\n\n- linked to the contract\n- published beforehand",
  },
];
const quizOf = (maxAttempts) => [quizLesson({ questions: QUESTIONS, quizSettings: { passPercent: 100, maxAttempts } })];
const reviewed = (page) => page.getByTestId("reviewed-question");
const recordPath = async (learner) => `/manage/enrollment/${(await learner.get("/progress")).enrollments[0].id}`;

test("offline, a failure shows what was wrong and no solution, and a pass shows the explanations", async ({
  school,
  device,
}) => {
  const { lessons } = await openFirstLesson(school, device, quizOf(3));
  await downloadProgram(device, lessons[0]);
  await device.goOffline();
  await device.reopen(lessonPath(lessons[0]));
  await takeQuiz(device.page, QUESTIONS, 1);
  await expect(shown(device.page, "1 question of 2 was wrong.")).toBeVisible();
  await expect(reviewed(device.page)).toHaveText([/Question 2.*Wrong.*Which criteria are lawful\?.*Friendship$/]);

  await button(device.page, "Retry").click();
  await takeQuiz(device.page, QUESTIONS);
  await device.reopen(lessonPath(lessons[0]));
  await expect(reviewed(device.page)).toHaveText([/Right.*The mayor$/, /Right.*Criteria must be objective:/]);
  await expect(reviewed(device.page).getByRole("listitem")).toHaveCount(2);
});

test("an attempt begun before an edit is reviewed by its own questions, and never by the new ones", async ({
  school,
  device,
}) => {
  const { lessons } = await openFirstLesson(school, device, quizOf(3));
  await answerQuestion(device.page, QUESTIONS[0], false);
  await button(device.page, "Next").click();
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { questions: [...QUESTIONS].reverse() });
  await device.reopen(lessonPath(lessons[0]));
  await takeQuiz(device.page, QUESTIONS.slice(1));
  await expect(reviewed(device.page)).toHaveText([/Question 1.*Who signs the award\?.*The bidder$/]);

  await device.reopen(lessonPath(lessons[0]));
  await expect(shown(device.page, "at another version of this quiz")).toBeVisible();
  await expect(reviewed(device.page)).toHaveCount(0);
});

test("a grant whose reply is lost counts once, and unlocks the page that she has open", async ({
  school,
  device,
  newDevice,
}) => {
  const { learner } = await openFirstLesson(school, device, quizOf(1));
  await takeQuiz(device.page, QUESTIONS, 0);
  await expect.poll(async () => (await learner.get("/progress")).attempts).toHaveLength(1);

  const office = await openAsAdmin(await newDevice(), school, await recordPath(learner));
  await office.route("**/attempts", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(office, "Grant another attempt: Quiz lesson").click();
  await button(sheet(office), "Grant").click();
  await expect(sheet(office).getByRole("alert")).toBeVisible();
  await confirm(office, "Grant");
  await expect(shown(office, "Extra attempts granted").locator("..")).toContainText("1");

  await button(device.page, "Retry").click({ timeout: 15_000 });
  await expect(shown(device.page, /^Attempt 2 of 2/)).toBeVisible();
  await takeQuiz(device.page, QUESTIONS);
  await expect(heading(device.page, "Passed")).toBeVisible();
});

test("an explanation typed in the question's sheet is saved, and can be taken away again", async ({
  school,
  device,
}) => {
  const { lessons } = await enrolledLearner(school, quizOf(1));
  const { id, programId } = lessons[0];
  const page = await openAsAdmin(device, school);
  for (const explanation of ["Only the *mayor* may.", undefined]) {
    await device.open(`/manage/lesson/${programId}/${id}`);
    await button(page, "Edit Question 1").click();
    await box(page, "Explanation (optional)").fill(explanation ?? "");
    await confirm(page, "Done");
    await button(page, "Save").click();
    await expect
      .poll(async () => (await school.admin.get(`/lessons/${id}`)).questions.map((question) => question.explanation))
      .toEqual([explanation, QUESTIONS[1].explanation]);
  }
});

test("a SCORM course's score shows on Progress and on the learner's record", async ({ school, device, newDevice }) => {
  const { learner, lessons } = await enrolledLearner(school, [scormLesson(["a"])]);
  const state = afterReport(undefined, { "cmi.success_status": "failed", "cmi.score.scaled": "0.45" });
  await upload(learner, [
    completion(lessons[0], { state: "inProgress", scos: { [scoKeyOf(lessons[0], "a")]: state } }),
  ]);
  await device.signIn(learner.email);
  await device.open("/my-progress");
  await expect(device.page.getByTestId("course-card")).toContainText("Course lesson45 %Not passed");
  const office = await openAsAdmin(await newDevice(), school, await recordPath(learner));
  await expect(shown(office, "Reported by the course").locator("..")).toContainText("45 %Not passed");
});
