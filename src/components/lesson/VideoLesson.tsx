import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { mainFileOf, type LessonContent } from "@/data/lessonFiles";
import { WATCHED_PERCENT_NEEDED } from "@/domain/learning/completion";
import { unwatchedParts, wasReplaced } from "@/domain/learning/watching";
import { recordingIdOf } from "@/domain/recordings";
import { usePlayhead } from "@/hooks/lesson/usePlayhead";
import { useWatching } from "@/hooks/lesson/useWatching";
import { useLessonProgress } from "@/hooks/sync/useLessonProgress";
import { Completion } from "./Completion";
import { Lecture } from "./Lecture";
import { LessonFrame } from "./LessonFrame";
import { UnwatchedParts } from "./UnwatchedParts";

export function VideoLesson({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { startSec, percent, onPlayback, failure } = useWatching(lesson);
  const { state, watched } = useLessonProgress(lesson.id);
  const playhead = usePlayhead();
  const video = mainFileOf(lesson);
  const unfinished = state !== "completed";
  const parts = unfinished && recordingIdOf(video) in watched ? unwatchedParts(watched, video) : [];
  const missing = t("lesson.missing.video", { percent, needed: WATCHED_PERCENT_NEEDED });

  return (
    <LessonFrame lesson={lesson} failure={failure} footer={<Completion missing={missing} />}>
      <Lecture lesson={lesson} files={files} startSec={startSec} onPlayback={onPlayback} playhead={playhead}>
        {parts.length > 0 && (
          <UnwatchedParts parts={parts} durationSec={video.durationSec ?? 0} onJump={playhead.seekTo} />
        )}
        {unfinished && wasReplaced(watched, video) && (
          <AlertPill message={t("lesson.video.replaced")} detail={t("lesson.video.replacedText")} />
        )}
      </Lecture>
    </LessonFrame>
  );
}
