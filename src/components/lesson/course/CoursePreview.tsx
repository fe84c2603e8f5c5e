import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import type { CourseRecord } from "@/data/courseLaunch";
import type { LessonContent } from "@/data/lessonFiles";
import { afterReport, cmiOf, finishesCourse, scoKeyOf, scoKeysOf, scoStateOf } from "@/domain/learning/scos";
import type { CourseItem } from "@/domain/schemas/course";
import type { Scos } from "@/domain/schemas/progress";
import { PackagedCourse } from "./PackagedCourse";

/** The course resumes and completes as it would for a learner, but only for as long as the preview is open. */
export function CoursePreview({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const [scos, setScos] = useState<Scos>({});
  const [messaged, setMessaged] = useState(false);
  const keys = scoKeysOf(lesson);
  const completed = keys ? finishesCourse(scos, keys) : messaged;

  async function openRecord({ id }: CourseItem, afresh: boolean): Promise<CourseRecord> {
    const key = scoKeyOf(lesson, id);
    return {
      cmi: afresh ? {} : cmiOf(scos[key]),
      save: (cmi) => setScos((before) => ({ ...before, [key]: afterReport(before[key], cmi) })),
      complete: () => setMessaged(true),
    };
  }

  return (
    <>
      <AlertPill
        tone={completed ? "success" : "info"}
        message={t(completed ? "lesson.course.previewDone" : "lesson.course.previewWaiting")}
      />
      <PackagedCourse
        lesson={lesson}
        files={files}
        stateOf={({ id }) => scoStateOf(scos, lesson, id)}
        openRecord={openRecord}
        completed={completed}
      />
    </>
  );
}
