import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ValueRow } from "@/components/ui";
import type { AttemptAllowance } from "@/domain/schemas/progress";
import { useAdminWrite } from "@/hooks/admin/useAdminWrite";
import { ActionSheet } from "../shared/ActionSheet";

export type AttemptGrantProps = { enrollmentId: string; lessonId: string; title: string; allowance: AttemptAllowance };

export function AttemptGrant({ enrollmentId, lessonId, title, allowance }: AttemptGrantProps): ReactElement {
  const { t } = useTranslation();
  const write = useAdminWrite();
  // The count as it was when the sheet opened, so that trying again after a lost reply grants no second attempt.
  const [seen, setSeen] = useState<number>();
  const request = { params: { id: enrollmentId }, body: { lessonId, extraAttempts: seen } };

  return (
    <>
      <ValueRow label={t("lesson.quiz.attemptsLeft")} value={String(allowance.attemptsLeft)} />
      {allowance.extraAttempts > 0 && (
        <ValueRow label={t("quizReview.grant.granted")} value={String(allowance.extraAttempts)} />
      )}
      <Button
        variant="quiet"
        label={t("quizReview.grant.action")}
        aria-label={t("common.labelled", { label: t("quizReview.grant.action"), value: title })}
        onPress={() => setSeen(allowance.extraAttempts)}
      />
      {seen !== undefined && (
        <ActionSheet
          title={t("quizReview.grant.question")}
          message={t("quizReview.grant.effect", { quiz: title })}
          confirmLabel={t("quizReview.grant.confirm")}
          run={() => write((api) => api.call("POST /admin/enrollments/{id}/attempts", request))}
          onClose={() => setSeen(undefined)}
        />
      )}
    </>
  );
}
