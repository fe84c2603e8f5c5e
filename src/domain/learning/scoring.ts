import type { Question, QuizSettings } from "../schemas/catalog";

export type Quiz = { questions: Question[]; quizSettings: QuizSettings };
export type Score = { scorePercent: number; passed: boolean };

/** Exactly the right options, in any order. An unanswered question is wrong. */
export function isCorrect(question: Pick<Question, "correct">, answer: readonly number[] | undefined): boolean {
  const chosen = new Set(answer);
  return chosen.size > 0 && chosen.size === question.correct.length && question.correct.every((i) => chosen.has(i));
}

/** The score is not rounded, and the pass is decided without dividing. */
export function scoreAnswers({ questions, quizSettings }: Quiz, answers: readonly (readonly number[])[]): Score {
  let total = 0;
  let earned = 0;
  questions.forEach((question, index) => {
    total += question.points;
    if (isCorrect(question, answers[index])) earned += question.points;
  });
  if (total === 0) return { scorePercent: 0, passed: false };
  return { scorePercent: (earned * 100) / total, passed: earned * 100 >= quizSettings.passPercent * total };
}

export type QuizResults = { attemptsUsed: number; bestPercent: number | undefined; passed: boolean };

export function resultsOf(attempts: readonly Score[]): QuizResults {
  return {
    attemptsUsed: attempts.length,
    bestPercent: attempts.length > 0 ? Math.max(...attempts.map(({ scorePercent }) => scorePercent)) : undefined,
    passed: attempts.some(({ passed }) => passed),
  };
}

/**
 * Whether `quiz` owes one attempt beyond its limit: none has passed, and one would pass today, because the school has
 * since lowered the mark or mended the answer key.
 */
export function earnsExtraAttempt(quiz: Quiz, attempts: readonly (Score & { answers: number[][] })[]): boolean {
  return (
    !resultsOf(attempts).passed &&
    attempts.some(
      ({ scorePercent, answers }) =>
        scorePercent >= quiz.quizSettings.passPercent || scoreAnswers(quiz, answers).passed,
    )
  );
}
