import { useTranslation } from "react-i18next";
import { NoAnswerError } from "@/offline/connection";
import { useErrorText } from "../useErrorText";
import { useReachable } from "../useReachable";

/** Words for an action that failed. Once the connection is back, it stops asking for one. */
export function useActionErrorText(error: unknown): string | undefined {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const reachable = useReachable();
  if (!error) return undefined;
  return reachable && error instanceof NoAnswerError ? t("forums.unanswered") : errorText(error);
}
