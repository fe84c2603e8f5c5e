import { expect, test } from "vitest";
import {
  draftOfLesson,
  draftOfProgram,
  draftOfQuestion,
  lessonDraftSchema,
  marksWithout,
  programDraftSchema,
  questionDraftSchema,
} from "./authoringDrafts";

const program = (change) => programDraftSchema.safeParse({ ...draftOfProgram(), title: "Ethics", ...change });
const blamed = (result) => result.error.issues.map((issue) => issue.path.join("."));

test("hours with a comma and a pasted list of outcomes give the same program as clean input", () => {
  const { data } = program({ hours: "1,5 h", outcomes: "•\tSpot a conflict\r\n\r\n - Declare it \n" });
  expect(data).toMatchObject({ hours: 1.5, outcomes: ["Spot a conflict", "Declare it"] });
});

test("minutes are not taken for hours", () => {
  expect(blamed(program({ hours: "90 min" }))).toEqual(["hours"]);
});

test("an outcome that is too long is reported at the one field that shows it", () => {
  expect(blamed(program({ outcomes: `Fine\n${"x".repeat(301)}` }))).toEqual(["outcomes"]);
});

test("removing an option leaves the mark on the option that had it", () => {
  expect(marksWithout([0, 1, 3], 1)).toEqual([0, 2]);
});

test("a question survives being opened and closed, and needs a correct option", () => {
  const question = { kind: "multi", text: "Which?", options: ["A", "B", "C"], correct: [0, 2], points: 2 };
  expect(questionDraftSchema.parse(draftOfQuestion(question))).toEqual(question);
  expect(blamed(questionDraftSchema.safeParse(draftOfQuestion({ ...question, correct: [] })))).toEqual(["correct"]);
});

test.each([
  ["video", "files"],
  ["simulation", "files"],
  ["quiz", "questions"],
  ["caseStudy", "body"],
])("an empty %s is refused at its %s", (type, field) => {
  expect(blamed(lessonDraftSchema.safeParse({ ...draftOfLesson(type), title: "Empty" }))).toEqual([field]);
});
