import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui";
import type { Course } from "@/offline/sync";

export type CourseBarProps = { course: Course };

export function CourseBar({ course }: CourseBarProps): ReactElement {
  const { t } = useTranslation();
  const label = t("progress.lessons", { done: course.completedLessons, count: course.lessons.length });
  return <ProgressBar label={label} percent={course.percent} />;
}
