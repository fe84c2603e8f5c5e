import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, type EmptyStateProps } from "@/components/ui";

export type NewerLessonProps = Pick<EmptyStateProps, "action">;

/** In place of a lesson that only a newer app can show. */
export function NewerLesson({ action }: NewerLessonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="system-update"
      title={t("lesson.problem.newer.title")}
      message={t("lesson.problem.newer.text")}
      action={action}
    />
  );
}
