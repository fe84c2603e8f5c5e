import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, ListRow, ProgressBar, Text } from "@/components/ui";
import type { LessonPlace } from "@/hooks/lesson/useLessonPlace";
import { joinDetails } from "@/i18n/format";
import { lessonTypeLook } from "./lessonTypeLook";

/** A long program shows the lessons around the open one. Its own screen lists them all. */
const BEFORE = 5;
const SHOWN = 20;

export type LessonOutlineProps = { place: LessonPlace };

export function LessonOutline({ place: { course, index, lessonId, goTo } }: LessonOutlineProps): ReactElement | null {
  const { t } = useTranslation();
  if (!course) return null;
  const { lessons, completedLessons, percent } = course;
  const first = Math.max(0, Math.min(index - BEFORE, lessons.length - SHOWN));

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {course.title}
      </Text>
      <ProgressBar percent={percent} label={t("lesson.done", { done: completedLessons, total: lessons.length })} />
      <Column gap="none" role="navigation" aria-label={t("lesson.outline")}>
        {lessons.slice(first, first + SHOWN).map(({ id, title, type, state }) => (
          <ListRow
            key={id}
            title={title}
            detail={joinDetails(lessonTypeLook(t, type).label, state === "completed" && t("lesson.completed"))}
            icon={state === "completed" ? "check" : lessonTypeLook(t, type).icon}
            iconTone={state === "completed" ? "primary" : undefined}
            selected={id === lessonId}
            onPress={() => id === lessonId || goTo(id)}
          />
        ))}
      </Column>
    </Card>
  );
}
