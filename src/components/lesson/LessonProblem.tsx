import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState } from "@/components/ui";
import { useSession } from "@/hooks/useSession";
import { NoAnswerError, ServerError } from "@/offline/connection";

export type LessonProblemProps = { error: unknown; onRetry: () => void };

/** Why a lesson, or its file, did not come from the server. It is asked for again when the connection is back. */
export function LessonProblem({ error, onRetry }: LessonProblemProps): ReactElement {
  const { t } = useTranslation();
  const { reachable } = useSession().api;
  useEffect(() => reachable.subscribe(() => reachable.get() && onRetry()), [reachable, onRetry]);

  const missing = error instanceof ServerError && error.status === 404;
  if (!missing && !(error instanceof NoAnswerError)) return <ErrorState error={error} onRetry={onRetry} />;

  const cause = missing ? "unavailable" : "notDownloaded";
  return (
    <EmptyState
      icon={missing ? "error-outline" : "cloud-off"}
      title={t(`lesson.problem.${cause}.title`)}
      message={t(`lesson.problem.${cause}.text`)}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
