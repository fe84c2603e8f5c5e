import { useTranslation } from "react-i18next";
import { wordRefusal } from "@/i18n/wordRefusal";
import { NoAnswerError, reconnections, ServerError } from "@/offline/connection";
import { SyncError } from "@/offline/sync/errors";
import { NoViewerError } from "@/platform/sharing.types";
import { useObservable } from "./useObservable";
import { useReachable } from "./useReachable";

/** Words for any error. */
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
    return wordRefusal(error.refusal);
  };
}
