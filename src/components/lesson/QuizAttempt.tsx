import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useQuizAttempt } from "@/hooks/lesson/useQuizAttempt";
import type { QuizStanding } from "@/offline/sync";
import { LessonFrame } from "./LessonFrame";
import { LessonText } from "./LessonText";
import { QuizButtons } from "./QuizButtons";
import { QuizQuestion } from "./QuizQuestion";

export type QuizAttemptProps = { lesson: PackagedLesson; standing: QuizStanding; onSubmitted: () => void };

export function QuizAttempt({ lesson, standing, onSubmitted }: QuizAttemptProps): ReactElement {
  const { t } = useTranslation();
  const { steps, submit, saveAgain } = useQuizAttempt(lesson, onSubmitted);
  const { attemptsUsed, attemptsLeft, draft } = standing;
  const terms = t("lesson.quiz.terms", {
    number: attemptsUsed + 1,
    total: attemptsUsed + attemptsLeft,
    percent: (draft ?? lesson).quizSettings?.passPercent ?? 0,
  });
  const buttons = <QuizButtons steps={steps} onSubmit={submit} />;

  return (
    <LessonFrame lesson={lesson} page={steps.page} saveAgain={saveAgain} footer={buttons}>
      {steps.page === 0 && <LessonText text={lesson.body} />}
      <QuizQuestion steps={steps} />
      <Text variant="detail" ink="faint">
        {terms}
      </Text>
    </LessonFrame>
  );
}
