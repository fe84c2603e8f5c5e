import { useTranslation } from "react-i18next";
import { countedBy } from "@/domain/languages/texts";
import { refusals } from "@/domain/refusals";
import { NoAnswerError, reconnections, ServerError } from "@/offline/connection";
import { SyncError } from "@/offline/sync/errors";
import { NoViewerError } from "@/platform/sharing.types";
import { useObservable } from "./useObservable";
import { useReachable } from "./useReachable";

/** Words for any error. A refusal is worded by its code, and one that this release does not know by its own message. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const reconnected = useObservable(reconnections);
  const reachable = useReachable();
  return (error) => {
    if (error instanceof NoAnswerError) {
      return t(reachable && error.reconnectionsBefore < reconnected ? "errors.backOnline" : "errors.noAnswer");
    }
    if (error instanceof SyncError) return t(`sync.errors.${error.code}`);
    if (error instanceof NoViewerError) return t("common.file.noViewer");
    if (!(error instanceof ServerError)) return t("errors.unexpected");
    const { code, reason, params, message } = error.refusal;
    const key = reason ? `${code}.${reason}` : code;
    if (key in refusals) return t(`refusals.${key}` as "refusals.forbidden", countedBy(params));
    return message || t("refusals.server_error");
  };
}
