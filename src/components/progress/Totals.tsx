import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HeroCard, ValueRow } from "@/components/ui";
import { useHoursThisYear } from "@/hooks/sync/useHoursThisYear";
import { formatDuration, joinDetails } from "@/i18n/format";
import type { Course } from "@/offline/sync";

export type TotalsProps = { courses: Course[] };

export function Totals({ courses }: TotalsProps): ReactElement {
  const { t } = useTranslation();
  const sum = (field: "completedLessons" | "timeSpentSec"): number =>
    courses.reduce((total, course) => total + course[field], 0);
  const finished = courses.filter((course) => course.percent === 100).length;
  const hours = useHoursThisYear(courses);
  return (
    <HeroCard
      overline={t("progress.soFar")}
      title={t("progress.lessonsDone", { count: sum("completedLessons") })}
      detail={joinDetails(
        t("progress.programsDone", { done: finished, count: courses.length }),
        formatDuration(sum("timeSpentSec")),
      )}
    >
      <ValueRow label={t("progress.hoursThisYear")} value={t("catalog.hours", { count: hours })} />
    </HeroCard>
  );
}
