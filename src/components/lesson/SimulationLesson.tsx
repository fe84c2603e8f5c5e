import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LessonContent } from "@/data/lessonFiles";
import { useSaver } from "@/hooks/lesson/useSaver";
import { useSession } from "@/hooks/useSession";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { Simulation } from "./Simulation";

export function SimulationLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { save, failure } = useSaver();
  return (
    <LessonFrame lesson={lesson} failure={failure} footer={<Completion missing={t("lesson.missing.simulation")} />}>
      <Simulation lesson={lesson} files={files} onComplete={() => save(() => sync.completeSimulation(lesson))} />
    </LessonFrame>
  );
}
