import { expect, test } from "vitest";
import { contentIdOf, quizIdOf } from "../contentId";
import { reviewOf, wasTakenOn } from "./review";

const asked = { kind: "single", text: "Who signs?", options: ["The mayor", "Nobody"], correct: [0], points: 1 };
const quiz = {
  type: "quiz",
  title: "Quiz",
  files: [],
  version: 1,
  questions: [asked, asked],
  quizSettings: { passPercent: 70, maxAttempts: 3 },
};
const explained = { ...quiz, version: 2, questions: [asked, { ...asked, explanation: "By law." }] };

test("until the quiz is passed, the review holds neither a right answer nor an explanation", () => {
  const review = reviewOf(explained.questions, [[0], [1]], false);
  expect(review).toEqual([{ number: 2, text: asked.text, given: { options: ["Nobody"], right: false } }]);
});

test("an explanation is an update of the lesson, and leaves earlier attempts known", () => {
  expect(contentIdOf(explained)).not.toBe(contentIdOf(quiz));
  expect(quizIdOf(explained)).toBe(quizIdOf(quiz));
});

test("a quiz without explanations keeps the ids that devices hold", () => {
  expect([quizIdOf(quiz), contentIdOf(quiz)]).toEqual(["1377ee5f021cf16e", "16a883ff3c7b76a7"]);
});

test("answers are shown beside a quiz with a new pass mark, and never beside other questions", () => {
  const attempt = { lessonVersion: 1, quizId: quizIdOf(quiz), passPercent: 70 };
  expect(wasTakenOn(attempt, { ...explained, quizSettings: { passPercent: 50 } })).toBe(true);
  expect(wasTakenOn(attempt, { ...quiz, questions: [asked, { ...asked, correct: [1] }] })).toBe(false);
  expect([quiz, explained].map((version) => wasTakenOn({ lessonVersion: 1 }, version))).toEqual([true, false]);
});
