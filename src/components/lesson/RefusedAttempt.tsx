import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { refusedLastAttempt } from "@/offline/sync";

export type RefusedAttemptProps = { lessonId: string };

/** Says why a result that the learner has seen is gone. */
export function RefusedAttempt({ lessonId }: RefusedAttemptProps): ReactElement | null {
  const { t } = useTranslation();
  const attempts = useSyncState((state) => state.attempts);
  const code = useMemo(() => refusedLastAttempt({ attempts }, lessonId)?.refused, [attempts, lessonId]);
  if (!code) return null;
  const reason = code === "unknown_version" ? t("lesson.quiz.lostVersion") : t(`sync.reasons.${code}`);
  return <AlertPill tone="warning" message={t("lesson.quiz.notCounted")} detail={reason} />;
}
