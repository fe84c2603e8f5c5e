import { describe, expect, test } from "vitest";
import { applyCompletionRule, percentOf, watchedPercent } from "./completion";
import { NO_WORK } from "./merge";
import { isCorrect, resultsOf, scoreAnswers } from "./scoring";

const video = { sha256: "a".repeat(64), durationSec: 100 };
const stateAfter = (change, type, videos = [video]) =>
  applyCompletionRule({ ...NO_WORK, ...change }, type, videos).state;
const played = (...spans) => ({ watched: { [video.sha256]: spans } });

describe("videos", () => {
  test("complete at 90 % played and not a moment sooner", () => {
    expect(stateAfter(played([0, 45], [55, 100]), "video")).toBe("completed");
    expect(stateAfter(played([0, 89.999]), "video")).toBe("notStarted");
  });

  test("fractions of seconds that sum to 90 % are not lost to rounding", () => {
    const spans = Array.from({ length: 100 }, (_, second) => [second + 0.1, second + 1]);
    expect(watchedPercent(played(...spans).watched, video)).toBe(90);
  });

  test("seeking to the end, or a span beyond it, earns nothing", () => {
    expect(stateAfter({ positionSec: 100, ...played([95, 5_000]) }, "video")).toBe("notStarted");
  });

  test("halves of an old and a new file do not add up", () => {
    const replaced = { sha256: "b".repeat(64), durationSec: 100 };
    const watched = { [video.sha256]: [[0, 50]], [replaced.sha256]: [[50, 100]] };
    expect(stateAfter({ watched }, "video", [video, replaced])).toBe("notStarted");
  });
});

test("a reflection counts 50 characters after trimming, an emoji as one", () => {
  const wrote = (...texts) => stateAfter({ reflections: texts.map((text) => ({ text, seen: {} })) }, "caseStudy");
  expect(wrote("😀".repeat(50))).toBe("completed");
  expect(wrote("😀".repeat(49))).toBe("notStarted");
  expect(wrote(`  ${"α".repeat(49)}\n\n`)).toBe("notStarted");
  expect(wrote("a".repeat(30), "b".repeat(30))).toBe("notStarted");
});

test("percent is rounded down without floating-point error", () => {
  for (let whole = 1; whole <= 1_000; whole += 1) {
    const wrong = Array.from({ length: whole + 1 }, (_, part) => part).filter(
      (part) => BigInt(percentOf(part, whole)) !== (BigInt(part) * 100n) / BigInt(whole),
    );
    expect(wrong).toEqual([]);
  }
});

describe("quizzes", () => {
  const quiz = (passPercent, ...points) => ({
    questions: points.map((worth) => ({ correct: [0], points: worth })),
    quizSettings: { passPercent, maxAttempts: 3 },
  });

  test("a score just under the mark is not rounded up to a pass", () => {
    expect(scoreAnswers(quiz(67, 1, 1, 1), [[0], [0], [1]])).toEqual({ scorePercent: 200 / 3, passed: false });
  });

  test("a score exactly on the mark passes", () => {
    expect(scoreAnswers(quiz(57, 57, 43), [[0], [1]])).toEqual({ scorePercent: 57, passed: true });
  });

  test("an unanswered question is wrong", () => {
    expect(scoreAnswers(quiz(70, 1, 1, 2), [[0], []]).scorePercent).toBe(25);
  });

  test("multiple choice scores only when exactly right, in any order", () => {
    const answers = [[2, 0], [0], [0, 1, 2], [0, 0], []];
    expect(answers.map((answer) => isCorrect({ correct: [0, 2] }, answer))).toEqual([true, false, false, false, false]);
  });

  test("a later failure takes back neither the pass nor the best score", () => {
    const attempts = [80, 30].map((scorePercent) => ({ scorePercent, passed: scorePercent >= 70 }));
    expect(resultsOf(attempts)).toEqual({ attemptsUsed: 2, bestPercent: 80, passed: true });
  });
});
