import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useErrorText } from "@/hooks/useErrorText";
import { NoAnswerError, ServerError } from "@/offline/connection/errors";
import { EmptyState } from "./EmptyState";

export type ErrorStateProps = { error: unknown; onRetry?: () => void };

/** Why something could not be loaded. No answer from the server is shown as being offline, not as a fault. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const action = onRetry && { label: t("common.tryAgain"), onPress: onRetry };

  if (error instanceof NoAnswerError) {
    const words = { title: t("common.needsConnection"), message: t("common.needsConnectionHint") };
    return <EmptyState icon="cloud-off" {...words} action={action} />;
  }
  if (error instanceof ServerError && error.status === 403) return <EmptyState icon="lock" title={errorText(error)} />;
  if (error instanceof ServerError && error.status === 404)
    return <EmptyState icon="search-off" title={errorText(error)} />;
  return <EmptyState icon="error-outline" title={t("common.loadFailed")} message={errorText(error)} action={action} />;
}
