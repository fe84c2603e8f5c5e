import { quizLesson } from "../server/testing";
import { button } from "./steps/controls";
import { expectOnServer, openFirstLesson } from "./steps/enrolled";
import { answerQuestion, lessonPath, takeQuiz } from "./steps/lessons";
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
