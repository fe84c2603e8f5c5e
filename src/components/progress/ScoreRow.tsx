import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ValueRow } from "@/components/ui";
import type { CourseResult } from "@/domain/schemas/progress";
import { formatPercent } from "@/i18n/format";

export type ScoreRowProps = CourseResult & { label: string };

/** A SCORM course may give a score without a verdict, or a verdict without a score. */
export function ScoreRow({ label, status, scorePercent }: ScoreRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ValueRow label={label} value={scorePercent === undefined ? undefined : formatPercent(scorePercent)}>
      {status === "passed" && <Badge tone="success" label={t("progress.passed")} />}
      {status === "failed" && <Badge tone="warning" label={t("progress.notPassed")} />}
      {status === "incomplete" && <Badge label={t("quizReview.unfinished")} />}
    </ValueRow>
  );
}
