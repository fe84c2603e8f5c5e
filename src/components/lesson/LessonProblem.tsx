import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState } from "@/components/ui";
import { useSession } from "@/hooks/useSession";
import { NoAnswerError, ServerError } from "@/offline/connection";
import { DamagedFileError } from "@/offline/packages";

export type LessonProblemProps = { error: unknown; onRetry: () => void };

const ICONS = { unavailable: "error-outline", notDownloaded: "cloud-off", damaged: "broken-image" } as const;

function causeOf(error: unknown): keyof typeof ICONS | undefined {
  if (error instanceof DamagedFileError) return "damaged";
  if (error instanceof NoAnswerError) return "notDownloaded";
  return error instanceof ServerError && error.status === 404 ? "unavailable" : undefined;
}

/** Why a lesson, or its file, does not open. It is asked for again when the connection is back. */
export function LessonProblem({ error, onRetry }: LessonProblemProps): ReactElement {
  const { t } = useTranslation();
  const { reachable } = useSession().api;
  useEffect(() => reachable.subscribe(() => reachable.get() && onRetry()), [reachable, onRetry]);

  const cause = causeOf(error);
  if (!cause) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`lesson.problem.${cause}.title`)}
      message={t(`lesson.problem.${cause}.text`)}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
