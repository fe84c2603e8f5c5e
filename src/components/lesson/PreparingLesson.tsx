import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { usePreparing } from "@/hooks/lesson/usePreparing";
import { LessonText } from "./LessonText";

export type PreparingLessonProps = { lesson: PackagedLesson; onReady: (ready: PackagedLesson) => void };

/** Stands in for a recording that the server has not converted yet. */
export function PreparingLesson({ lesson, onReady }: PreparingLessonProps): ReactElement {
  const { t } = useTranslation();
  const { failed } = usePreparing(lesson, onReady);
  const state = failed ? "notPrepared" : "preparing";
  return (
    <>
      <EmptyState
        icon={failed ? "videocam-off" : "hourglass-empty"}
        title={t(`lesson.problem.${state}.title`)}
        message={t(`lesson.problem.${state}.text`)}
      />
      <LessonText lesson={lesson} />
    </>
  );
}
