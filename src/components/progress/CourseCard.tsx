import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Column, Row, Text, ValueRow } from "@/components/ui";
import { formatDuration } from "@/i18n/format";
import type { Course } from "@/offline/sync";
import { CourseBar } from "./CourseBar";
import { CourseNote } from "./CourseNote";
import { ScoreRow } from "./ScoreRow";

export type CourseCardProps = { course: Course };

export function CourseCard({ course }: CourseCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="course-card">
      {course.enrollment.status === "completed" && (
        <Row>
          <Badge tone="primary" icon="check" label={t("program.status.completed")} />
        </Row>
      )}
      <Text variant="section" heading={3}>
        {course.title}
      </Text>
      <CourseBar course={course} />
      <Column gap="sm">
        <ValueRow label={t("progress.timeSpent")} value={formatDuration(course.timeSpentSec)} />
        {course.quizzes.map(({ lessonId, title, bestPercent, passed }) =>
          bestPercent === undefined ? (
            <ValueRow key={lessonId} label={title} value={t("progress.notTaken")} />
          ) : (
            <ScoreRow key={lessonId} label={title} status={passed ? "passed" : "failed"} scorePercent={bestPercent} />
          ),
        )}
        {course.courseResults.map(({ lessonId, title, ...result }) => (
          <ScoreRow key={lessonId} label={title} {...result} />
        ))}
      </Column>
      <CourseNote course={course} />
      <Button
        variant="quiet"
        label={t("progress.open")}
        aria-label={t("common.labelled", { label: t("progress.open"), value: course.title })}
        onPress={() => router.push(`/program/${course.programId}`)}
      />
    </Card>
  );
}
