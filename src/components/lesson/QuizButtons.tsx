import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ConfirmSheet, Row } from "@/components/ui";
import type { QuizSteps } from "@/hooks/lesson/useQuizSteps";

export type QuizButtonsProps = { steps: QuizSteps; onSubmit: () => void };

/** Submitting with a question open asks first, so that a double tap on "Next" costs no attempt. */
export function QuizButtons({ steps, onSubmit }: QuizButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { questions, page, unanswered, turnTo } = steps;
  const [asking, setAsking] = useState(false);
  const last = page === questions.length - 1;

  function goOn(): void {
    if (!last) turnTo(page + 1);
    else if (unanswered > 0) setAsking(true);
    else onSubmit();
  }

  function submitAnyway(): void {
    setAsking(false);
    onSubmit();
  }

  return (
    <>
      <Row>
        {page > 0 && (
          <Column grow>
            <Button variant="quiet" label={t("lesson.quiz.previous")} onPress={() => turnTo(page - 1)} />
          </Column>
        )}
        <Column grow>
          <Button label={t(last ? "lesson.quiz.submit" : "lesson.quiz.next")} onPress={goOn} />
        </Column>
      </Row>
      <ConfirmSheet
        visible={asking}
        title={t("lesson.quiz.confirmTitle")}
        message={t("lesson.quiz.unanswered", { count: unanswered })}
        confirmLabel={t("lesson.quiz.submitAnyway")}
        cancelLabel={t("lesson.quiz.keepAnswering")}
        onConfirm={submitAnyway}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
