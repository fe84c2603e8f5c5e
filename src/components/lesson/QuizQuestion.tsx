import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, Column, ProgressBar, Text } from "@/components/ui";
import { percentOf } from "@/domain/learning/completion";
import { useFocusOnChange } from "@/hooks/layout/useFocus";
import type { QuizSteps } from "@/hooks/lesson/useQuizSteps";

export type QuizQuestionProps = { steps: QuizSteps };

/** One page of the quiz. */
export function QuizQuestion({ steps }: QuizQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { questions, answers, page, unanswered, answer } = steps;
  const question = questions[page];
  const step = t("lesson.quiz.step", { number: page + 1, total: questions.length });
  const headingRef = useFocusOnChange(page);
  if (!question) return null;

  const chosen = answers[page] ?? [];
  const group = {
    label: question.text,
    hideLabel: true,
    options: question.options.map((label, value) => ({ label, value })),
  };

  return (
    <>
      <ProgressBar label={step} percent={percentOf(questions.length - unanswered, questions.length)} />
      <Column gap="xs">
        <Text ref={headingRef} variant="section" heading={2}>
          {question.text}
        </Text>
        <Text variant="detail" ink="secondary">
          {t(question.kind === "multi" ? "lesson.quiz.chooseAll" : "lesson.quiz.chooseOne")}
        </Text>
      </Column>
      {question.kind === "multi" ? (
        <ChoiceGroup key={page} {...group} multiple value={chosen} onChange={answer} />
      ) : (
        <ChoiceGroup key={page} {...group} value={chosen[0]} onChange={(value) => answer([value])} />
      )}
    </>
  );
}
