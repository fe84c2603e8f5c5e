import { useState } from "react";
import type { Question } from "@/domain/schemas/catalog";

export type QuizSteps = {
  questions: Question[];
  answers: number[][];
  page: number;
  unanswered: number;
  turnTo(page: number): void;
  answer(chosen: number[]): void;
};

/** The pages of one attempt. With answers given earlier, it opens at the first question that has none. */
export function useQuizSteps(
  begun: { questions?: Question[]; answers?: number[][] },
  onAnswer?: (answers: number[][], page: number) => void,
): QuizSteps {
  const [questions] = useState(begun.questions ?? []);
  const [answers, setAnswers] = useState(() => begun.answers ?? questions.map((): number[] => []));
  const [page, turnTo] = useState(() => {
    const open = answers.findIndex((chosen) => chosen.length === 0);
    return open === -1 ? questions.length - 1 : open;
  });

  return {
    questions,
    answers,
    page,
    turnTo,
    unanswered: answers.filter((chosen) => chosen.length === 0).length,
    answer(chosen) {
      const changed = answers.map((other, index) => (index === page ? chosen : other));
      setAnswers(changed);
      onAnswer?.(changed, page);
    },
  };
}
