import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "@/components/ui";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useQuizAttempt } from "@/hooks/lesson/useQuizAttempt";
import type { QuizStatus } from "@/offline/sync";
import { LessonFrame } from "./LessonFrame";
import { LessonText } from "./LessonText";
import { QuizButtons } from "./QuizButtons";
import { QuizQuestion } from "./QuizQuestion";
import { RefusedAttempt } from "./RefusedAttempt";

export type QuizAttemptProps = {
  lesson: PackagedLesson;
  status: QuizStatus;
  /** Submitted or cancelled. */
  onClose: () => void;
};

export function QuizAttempt({ lesson, status, onClose }: QuizAttemptProps): ReactElement {
  const { t } = useTranslation();
  const { steps, submit, failure } = useQuizAttempt(lesson, onClose);
  const { attemptsUsed, attemptsLeft, draft, passed } = status;
  const terms = t("lesson.quiz.terms", {
    number: attemptsUsed + 1,
    total: attemptsUsed + attemptsLeft,
    percent: (draft ?? lesson).quizSettings?.passPercent ?? 0,
  });
  const buttons = <QuizButtons steps={steps} onSubmit={submit} />;

  return (
    <LessonFrame lesson={lesson} page={steps.page} failure={failure} footer={buttons}>
      {steps.page === 0 && <RefusedAttempt lessonId={lesson.id} />}
      {steps.page === 0 && <LessonText lesson={lesson} />}
      <QuizQuestion steps={steps} />
      <Text variant="detail" ink="faint">
        {terms}
      </Text>
      {passed && <Button compact variant="quiet" label={t("common.cancel")} onPress={onClose} />}
    </LessonFrame>
  );
}
