import { caseStudyLesson, quizLesson } from "../server/testing";
import { button } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { answerQuestion, downloadProgram, lessonPath, reflectionBox, takeQuiz } from "./steps/lessons";
import { expect, test } from "./support";

const KINDS = [
  { kind: "single", options: ["Open", "Restricted", "Negotiated"], correct: [1] },
  { kind: "multi", options: ["Price", "Friendship", "Quality"], correct: [0, 2] },
  { kind: "trueFalse", options: ["True", "False"], correct: [0] },
];
const questionsOf = (count) =>
  Array.from({ length: count }, (_, index) => ({ ...KINDS[index % 3], text: `Point ${index + 1}?`, points: 1 }));
const quizOf = (questions) => [quizLesson({ questions, quizSettings: { passPercent: 70, maxAttempts: 3 } })];
const attemptsOf = async (learner) => (await learner.get("/progress")).attempts;

test('acceptance check 5: 8 of 10 shows "Passed" and completes the lesson', async ({ school, device }) => {
  const questions = questionsOf(10);
  const { learner, lessons } = await openFirstLesson(school, device, quizOf(questions));
  await takeQuiz(device.page, questions, 8);
  await expect(device.page.getByText("Passed", { exact: true })).toBeVisible();
  await expect(device.page.getByText("Your score: 80 %")).toBeVisible();
  await expectOnServer(learner, lessons[0], { state: "completed" });
});

test("acceptance check 6: three failed attempts lock the quiz and show the best score", async ({
  school,
  device,
  newDevice,
}) => {
  const questions = questionsOf(4);
  const { learner, lessons } = await openFirstLesson(school, device, quizOf(questions));
  await takeQuiz(device.page, questions, 1);
  for (const right of [2, 0]) {
    await button(device.page, "Retry").click();
    await takeQuiz(device.page, questions, right);
  }
  await expect.poll(() => attemptsOf(learner)).toHaveLength(3);

  const second = await newDevice();
  await second.signIn(learner.email);
  await second.open(lessonPath(lessons[0]));
  for (const { page } of [device, second]) {
    await expect(page.getByText("The quiz is locked")).toBeVisible();
    await expect(page.getByText("Best score: 50 %")).toBeVisible();
    await expect(page.getByRole("button", { name: "Retry" })).toHaveCount(0);
  }

  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { quizSettings: { passPercent: 70, maxAttempts: 4 } });
  await device.reopen(lessonPath(lessons[0]));
  await expect(button(device.page, "Retry")).toBeVisible();
});

test("answers survive a restart, and an edit of the quiz does not change the attempt under way", async ({
  school,
  device,
}) => {
  const questions = questionsOf(3);
  const { learner, lessons } = await openFirstLesson(school, device, quizOf(questions));
  for (const question of questions.slice(0, 2)) {
    await answerQuestion(device.page, question);
    await button(device.page, "Next").click();
  }
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { questions: questionsOf(5).reverse() });

  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.getByText("Question 3 of 3")).toBeVisible();
  await takeQuiz(device.page, questions.slice(2));
  await expect.poll(() => attemptsOf(learner)).toMatchObject([{ lessonVersion: 1, scorePercent: 100 }]);
});

test("a double tap on Next or Submit costs no attempt", async ({ school, device }) => {
  const questions = questionsOf(2);
  const { learner } = await openFirstLesson(school, device, quizOf(questions));
  await answerQuestion(device.page, questions[0]);
  await button(device.page, "Next").click();
  await button(device.page, "Submit").click();
  await expect(device.page.getByText("1 question has no answer")).toBeVisible();
  await button(device.page, "Keep answering").click();

  await answerQuestion(device.page, questions[1], false);
  await button(device.page, "Submit").evaluate((submit) => [submit.click(), submit.click()]);
  await expect(device.page.getByText("Your score: 50 %")).toBeVisible();
  await expect(device.page.getByText("Attempts left").locator("..")).toContainText("2");
  await expect.poll(() => attemptsOf(learner)).toHaveLength(1);
});

const oneTry = (questions) => quizLesson({ questions, quizSettings: { passPercent: 70, maxAttempts: 1 } });
const figure = (page, label) => page.getByText(label, { exact: true }).locator("..");

test("a locked quiz leads on, keeps the mark that applied, and reopens when her answers would pass", async ({
  school,
  device,
}) => {
  const questions = questionsOf(3);
  const { learner, lessons } = await openFirstLesson(school, device, [oneTry(questions), caseStudyLesson()]);
  await takeQuiz(device.page, questions, 2);
  await expect.poll(() => attemptsOf(learner)).toHaveLength(1);
  await button(device.page, "Next lesson").click();
  await expect(reflectionBox(device.page)).toBeVisible();

  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { quizSettings: { passPercent: 60, maxAttempts: 1 } });
  await device.reopen(lessonPath(lessons[0]));
  await expect(figure(device.page, "Pass mark")).toContainText("70 %");
  await expect(figure(device.page, "Pass mark now")).toContainText("60 %");
  await button(device.page, "Retry").click();
  await takeQuiz(device.page, questions, 2);
  await expectOnServer(learner, lessons[0], { state: "completed" });
});

test("Retry on a passed quiz can be cancelled, at no cost", async ({ school, device }) => {
  const questions = questionsOf(1);
  const { lessons } = await openFirstLesson(school, device, quizOf(questions));
  await takeQuiz(device.page, questions);
  await button(device.page, "Retry").click();
  await answerQuestion(device.page, questions[0], false);
  await button(device.page, "Cancel").click();
  await expect(figure(device.page, "Attempts left")).toContainText("2");
  await device.reopen(lessonPath(lessons[0]));
  await expect(device.page.getByRole("heading", { name: "Passed" })).toBeVisible();
});

test("a downloaded quiz takes a mended answer key online, and raised attempts once heard of", async ({
  school,
  device,
}) => {
  const questions = questionsOf(1);
  const { learner, lessons } = await openFirstLesson(school, device, [oneTry([{ ...questions[0], correct: [2] }])]);
  const edit = (change) => school.admin.patch(`/admin/lessons/${lessons[0].id}`, change);
  await downloadProgram(device, lessons[0]);
  await device.open(lessonPath(lessons[0]));
  await takeQuiz(device.page, questions, 0);
  await expect.poll(() => attemptsOf(learner)).toHaveLength(1);

  await edit({ quizSettings: { passPercent: 70, maxAttempts: 2 } });
  await device.open(`/program/${lessons[0].programId}`);
  await expect(device.page.getByText(/Update available/).first()).toBeVisible();
  await device.goOffline();
  await device.page.getByRole("button", { name: new RegExp(`^${lessons[0].title}`) }).click();
  await expect(button(device.page, "Retry")).toBeVisible();

  await device.goOnline();
  await edit({ questions });
  await button(device.page, "Retry").click();
  await takeQuiz(device.page, questions);
  await expect(device.page.getByRole("heading", { name: "Passed" })).toBeVisible();
});

test("an attempt at a version that the server has lost is explained, and costs no attempt", async ({
  school,
  device,
}) => {
  const questions = questionsOf(1);
  const { learner, lessons } = await openFirstLesson(school, device, [oneTry(questionsOf(2))]);
  const { id } = lessons[0];
  await school.admin.patch(`/admin/lessons/${id}`, { questions });
  await device.open(lessonPath(lessons[0]));
  await expect(device.page.getByText("Question 1 of 1")).toBeVisible();
  await device.goOffline();
  await takeQuiz(device.page, questions);

  // A restore takes version 2 away, and the next edit gives its number out again.
  await school.db.updateTable("lessons").set({ version: 1 }).where("id", "=", id).execute();
  await school.db.deleteFrom("lessonVersions").where("lessonId", "=", id).where("version", "=", 2).execute();
  await school.admin.patch(`/admin/lessons/${id}`, { questions: questionsOf(3) });
  await device.goOnline();
  await expect(device.page.getByText("It cost you no attempt")).toBeVisible();
  await expect(device.page.getByText("Question 1 of 3")).toBeVisible();
  await takeQuiz(device.page, questionsOf(3));
  await expectOnServer(learner, lessons[0], { state: "completed" });
});
