import { useCallback, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, EmptyState, ErrorState, Skeleton } from "@/components/ui";
import { openLesson } from "@/data/openLesson";
import { canShow } from "@/domain/learning/knownLessons";
import { useLessonDownload } from "@/hooks/downloads/useDownloads";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import { useLoaded } from "@/hooks/lesson/useLoaded";
import { useChangesOnFocus } from "@/hooks/sync/useChangesOnFocus";
import { useStoredLearning } from "@/hooks/sync/useStoredLearning";
import { useProfile } from "@/hooks/useProfile";
import { useReachable } from "@/hooks/useReachable";
import { useSession } from "@/hooks/useSession";
import { ServerError } from "@/offline/connection";
import { DownloadedLesson } from "./DownloadedLesson";
import { LessonFrame } from "./LessonFrame";
import { LessonPreview } from "./LessonPreview";
import { LessonProblem } from "./LessonProblem";
import { NewerLesson } from "./NewerLesson";
import { PreparingLesson } from "./PreparingLesson";
import { RecordedLesson } from "./RecordedLesson";

export function LessonPlayer(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { profile } = useProfile();
  const { programId, lessonId, course, next, goOn, goToProgram } = useLessonPlace();
  const learning = useStoredLearning();
  useChangesOnFocus();
  const {
    value: content,
    error,
    reload,
  } = useLoaded(
    useCallback((signal) => openLesson(session, { programId, lessonId }, signal), [session, programId, lessonId]),
  );

  // A stream would stall, although the lecture has been downloaded since it opened.
  const arrived = useLessonDownload(programId, lessonId)?.status === "done";
  const stranded = !useReachable() && arrived && content?.lesson.type === "video" && !content.downloaded;
  useEffect(() => {
    if (stranded) reload();
  }, [stranded, reload]);

  if (content && learning.loaded) {
    const { lesson, files, downloaded } = content;
    const onward = { label: t(next ? "lesson.next" : "lesson.toProgram"), onPress: goOn };
    const screen = !canShow(lesson) ? (
      <LessonFrame lesson={lesson}>
        <NewerLesson action={onward} />
      </LessonFrame>
    ) : lesson.preparing ? (
      <LessonFrame lesson={lesson} footer={<Button variant="quiet" {...onward} />}>
        <PreparingLesson lesson={lesson} onReady={reload} />
      </LessonFrame>
    ) : course === null && profile.role === "admin" ? (
      <LessonFrame lesson={lesson}>
        <AlertPill message={t("lesson.preview.notEnrolled")} />
        <LessonPreview lesson={lesson} />
      </LessonFrame>
    ) : (
      <RecordedLesson lesson={lesson} files={files} />
    );
    return downloaded ? <DownloadedLesson onUpdated={reload}>{screen}</DownloadedLesson> : screen;
  }

  const closed = content === null ? "gone" : error instanceof ServerError && error.status === 403 && "notEnrolled";
  return (
    <LessonFrame>
      {closed ? (
        <EmptyState
          icon={closed === "gone" ? "search-off" : "lock-outline"}
          title={t(`lesson.problem.${closed}.title`)}
          message={t(`lesson.problem.${closed}.text`)}
          action={{ label: t("lesson.seeProgram"), onPress: goToProgram }}
        />
      ) : error ? (
        <LessonProblem error={error} onRetry={reload} />
      ) : learning.error ? (
        <ErrorState error={learning.error} onRetry={() => void learning.retry()} />
      ) : (
        <Skeleton count={2} />
      )}
    </LessonFrame>
  );
}
