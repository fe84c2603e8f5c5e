import { limits } from "./limits";
import type { QuestionInput } from "./schemas/authoring";

export type Fitted = { added: QuestionInput[]; left: { question: QuestionInput; why: "present" | "noRoom" }[] };

const keyOf = ({ text, options, correct }: QuestionInput): string => JSON.stringify([text, options, correct]);

/** Which of a bank's questions a quiz takes. Importing a bank again adds only what is new in it. */
export function fitIntoQuiz(existing: QuestionInput[], imported: QuestionInput[]): Fitted {
  const present = new Set(existing.map(keyOf));
  const fitted: Fitted = { added: [], left: [] };
  for (const question of imported) {
    if (present.has(keyOf(question))) fitted.left.push({ question, why: "present" });
    else if (existing.length + fitted.added.length >= limits.quizQuestions)
      fitted.left.push({ question, why: "noRoom" });
    else fitted.added.push(question);
  }
  return fitted;
}
