import { useTranslation } from "react-i18next";
import { NoAnswerError, ServerError } from "@/offline/connection";
import { SyncError } from "@/offline/sync";

/** Words for any error. A refusal's own message names its cause, and `errors.codes` can replace it by its code. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof NoAnswerError) return t("errors.noAnswer");
    if (error instanceof SyncError) return t(`sync.errors.${error.code}`);
    if (!(error instanceof ServerError)) return t("errors.unexpected");
    if (error.status === 403) return t("errors.notAllowed");
    if (error.status >= 500 || !error.message) return t("errors.server");
    return t(`errors.codes.${error.code}`, { defaultValue: "{{message}}", message: error.message });
  };
}
