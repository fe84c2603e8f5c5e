import { quizIdOf } from "../contentId";
import type { PackagedLesson, Question } from "../schemas/catalog";
import type { QuizAttempt } from "../schemas/progress";
import { isCorrect } from "./scoring";

/** Until the quiz is passed, nothing here tells the right answer. */
export type ReviewedQuestion = {
  number: number;
  text: string;
  /** Absent where the attempt was at other questions. */
  given?: { options: string[]; right: boolean };
  solution?: { options: string[]; explanation?: string };
};

type Taken = Pick<QuizAttempt, "answers" | "lessonVersion" | "quizId" | "passPercent">;

/** Whether these questions are the ones that were answered. Release 0.1.0 kept only the version's number. */
export function wasTakenOn(
  { quizId, passPercent, lessonVersion }: Taken,
  quiz: Pick<PackagedLesson, "questions" | "version">,
): boolean {
  if (!quizId || passPercent === undefined) return lessonVersion === quiz.version;
  return quizId === quizIdOf({ questions: quiz.questions ?? [], quizSettings: { passPercent, maxAttempts: 0 } });
}

/** After a pass every question with its solution, and before one only those that were answered wrongly. */
export function reviewOf(questions: Question[], answers: number[][] | undefined, passed: boolean): ReviewedQuestion[] {
  const reviewed = questions.map((question, index): ReviewedQuestion => {
    const { text, options, correct, explanation } = question;
    const named = (chosen: number[] = []): string[] => options.filter((_, option) => chosen.includes(option));
    return {
      number: index + 1,
      text,
      given: answers && { options: named(answers[index]), right: isCorrect(question, answers[index]) },
      solution: passed ? { options: named(correct), explanation } : undefined,
    };
  });
  return passed ? reviewed : reviewed.filter(({ given }) => given?.right === false);
}
