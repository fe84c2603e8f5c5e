import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CourseRecord } from "@/data/courseLaunch";
import type { LessonContent } from "@/data/lessonFiles";
import { isFinished, scoStateOf } from "@/domain/learning/scos";
import type { CourseItem } from "@/domain/schemas/course";
import type { ScoState } from "@/domain/schemas/progress";
import { useSaver } from "@/hooks/lesson/useSaver";
import { useLessonProgress } from "@/hooks/sync/useLessonProgress";
import { useSession } from "@/hooks/useSession";
import { openSco } from "@/offline/sync";
import { systemClock } from "@/offline/systemClock";
import { Completion } from "../Completion";
import { LessonFrame, LessonNoticeContext, SaveAlert } from "../LessonFrame";
import { PackagedCourse } from "./PackagedCourse";

/** A learner waits no longer than this to hear whether she has gone on with the course on another device. */
const RESUME_PATIENCE_MS = 2_000;

export function CourseLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { save, failure } = useSaver();
  const notice = use(LessonNoticeContext);
  const progress = useLessonProgress(lesson.id);
  const completed = progress.state === "completed";
  const stateOf = (item: CourseItem): ScoState | undefined => scoStateOf(progress.scos, lesson, item.id);
  const scos = lesson.course?.items.filter(({ sco }) => sco) ?? [];

  async function openRecord(item: CourseItem, afresh: boolean): Promise<CourseRecord> {
    if (item.sco && api.reachable.get()) {
      await Promise.race([sync.readChanges(), new Promise<void>((go) => systemClock.after(RESUME_PATIENCE_MS, go))]);
    }
    const sco = openSco(sync, lesson, item.id, afresh);
    return {
      cmi: sco.cmi,
      save: (cmi) => save(() => sco.save(cmi)),
      complete: () => void (scos.length === 0 && save(() => sync.completeSimulation(lesson))),
    };
  }

  const done = scos.filter((item) => isFinished(stateOf(item)?.status)).length;
  const missing =
    scos.length > 1 ? t("lesson.course.missingParts", { done, total: scos.length }) : t("lesson.course.missing");
  return (
    <LessonFrame lesson={lesson} failure={failure} footer={<Completion missing={missing} />}>
      <PackagedCourse
        lesson={lesson}
        files={files}
        stateOf={stateOf}
        openRecord={openRecord}
        completed={completed}
        // The school's own words come first.
        opensAtOnce={!completed && !lesson.body?.trim()}
        notice={failure ? <SaveAlert failure={failure} /> : notice}
      />
    </LessonFrame>
  );
}
