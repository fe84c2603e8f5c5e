import type { Quiz } from "./learning/scoring";
import { recordingIdOf } from "./recordings";
import type { PackagedLesson } from "./schemas/catalog";

/**
 * 64 bits, in two multiplicative lanes. It tells one edit of a lesson from another and guards nothing, and it must be
 * synchronous, which no platform's SHA-256 is. Devices store its results, so it can never change.
 */
export function fingerprint(value: unknown): string {
  const text = JSON.stringify(value);
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    first = Math.imul(first ^ unit, 0x85ebca6b);
    first ^= first >>> 13;
    second = Math.imul(second ^ unit, 0xc2b2ae35);
    second ^= second >>> 16;
  }
  return [first, second].map((lane) => (lane >>> 0).toString(16).padStart(8, "0")).join("");
}

/** Names what decides a score: the questions, the answer key and the pass mark. */
export function quizIdOf({ questions, quizSettings }: Quiz): string {
  const asked = questions.map(({ kind, text, options, correct, points }) => [kind, text, options, correct, points]);
  return fingerprint([asked, quizSettings.passPercent]);
}

/** Names all that a learner sees of a lesson. A version's number cannot: a restored server gives it out again. */
export function contentIdOf(lesson: PackagedLesson): string {
  const { type, title, body, quizSettings, questions, files, captions, course } = lesson;
  const quiz = questions && quizSettings && [quizIdOf({ questions, quizSettings }), quizSettings.maxAttempts];
  const shownFiles = [
    ...files.map((file) => [recordingIdOf(file), (type === "caseStudy" || !!course) && file.name]),
    ...(captions ?? []).map(({ sha256, language }) => [sha256, language]),
  ];
  // Left out where there are none, so that the ids which devices already hold stay true.
  const explanations = questions?.some(({ explanation }) => explanation) ? questions.map((q) => q.explanation) : [];
  return fingerprint([title, body ?? "", quiz, shownFiles, ...explanations]);
}
