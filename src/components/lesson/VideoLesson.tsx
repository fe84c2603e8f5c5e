import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LessonContent } from "@/data/lessonFiles";
import { WATCHED_PERCENT_NEEDED } from "@/domain/learning/completion";
import { useWatching } from "@/hooks/lesson/useWatching";
import { Completion } from "./Completion";
import { Lecture } from "./Lecture";
import { LessonFrame } from "./LessonFrame";

export function VideoLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { startSec, percent, onPlayback, saveAgain } = useWatching(lesson);
  const missing = t("lesson.missing.video", { percent, needed: WATCHED_PERCENT_NEEDED });
  return (
    <LessonFrame lesson={lesson} saveAgain={saveAgain} footer={<Completion missing={missing} />}>
      <Lecture lesson={lesson} files={files} startSec={startSec} onPlayback={onPlayback} />
    </LessonFrame>
  );
}
