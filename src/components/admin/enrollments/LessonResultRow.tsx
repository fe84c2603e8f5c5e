import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lessonTypeLook } from "@/components/lesson/lessonTypeLook";
import { ScoreRow } from "@/components/progress/ScoreRow";
import { Badge, Card, Column, ListRow, Text, ValueRow } from "@/components/ui";
import type { LessonResult } from "@/domain/schemas/administration";
import { formatDateTime, formatDuration, formatPercent, joinDetails } from "@/i18n/format";
import { AttemptGrant } from "./AttemptGrant";

export type LessonResultRowProps = { enrollmentId: string; result: LessonResult };

export function LessonResultRow({ enrollmentId, result }: LessonResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, title, state, timeSpentSec, attempts, allowance, course, reflections } = result;
  return (
    <Column gap="xs">
      <ListRow
        icon={lessonTypeLook(t, type).icon}
        iconTone={state === "completed" ? "accent" : undefined}
        title={title}
        detail={joinDetails(t(`admin.enrollments.states.${state}`), timeSpentSec > 0 && formatDuration(timeSpentSec))}
      />
      {attempts.length > 0 && (
        <Card>
          {attempts.map(({ id, at, scorePercent, passed, overLimit, passPercent }) => (
            <ValueRow
              key={id}
              label={joinDetails(
                formatDateTime(at),
                passPercent !== undefined && t("admin.enrollments.passMark", { percent: formatPercent(passPercent) }),
              )}
              value={formatPercent(scorePercent)}
            >
              <Badge
                tone={passed ? "accent" : "neutral"}
                label={t(passed ? "admin.enrollments.passed" : "admin.enrollments.failed")}
              />
              {overLimit && <Badge tone="warning" label={t("admin.enrollments.overLimit")} />}
            </ValueRow>
          ))}
          {attempts.some((attempt) => attempt.overLimit) && (
            <Text variant="detail" ink="faint">
              {t("admin.enrollments.overLimitHint")}
            </Text>
          )}
          {allowance && (
            <AttemptGrant enrollmentId={enrollmentId} lessonId={result.id} title={title} allowance={allowance} />
          )}
        </Card>
      )}
      {course && (
        <Card>
          <ScoreRow label={t("quizReview.courseResult")} {...course} />
        </Card>
      )}
      {reflections.map((text, index) => (
        <Card key={index}>
          <Column gap="xs">
            <Text variant="label" ink="secondary">
              {t("admin.enrollments.reflection", { count: reflections.length, number: index + 1 })}
            </Text>
            <Text selectable>{text}</Text>
          </Column>
        </Card>
      ))}
    </Column>
  );
}
