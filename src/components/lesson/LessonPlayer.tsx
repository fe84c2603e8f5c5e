import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, EmptyState, ErrorState, Skeleton } from "@/components/ui";
import { openLesson } from "@/data/openLesson";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import { useLoaded } from "@/hooks/lesson/useLoaded";
import { useStoredLearning } from "@/hooks/sync/useStoredLearning";
import { useProfile } from "@/hooks/useProfile";
import { useSession } from "@/hooks/useSession";
import { LessonFrame } from "./LessonFrame";
import { LessonPreview } from "./LessonPreview";
import { LessonProblem } from "./LessonProblem";
import { RecordedLesson } from "./RecordedLesson";

export function LessonPlayer(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { profile } = useProfile();
  const { programId, lessonId, course } = useLessonPlace();
  const learning = useStoredLearning();
  const {
    value: content,
    error,
    reload,
  } = useLoaded(
    useCallback((signal) => openLesson(session, { programId, lessonId }, signal), [session, programId, lessonId]),
  );

  if (content && learning.loaded) {
    if (course !== null || profile.role !== "admin") return <RecordedLesson {...content} />;
    return (
      <LessonFrame lesson={content.lesson}>
        <AlertPill message={t("lesson.preview.notEnrolled")} />
        <LessonPreview lesson={content.lesson} />
      </LessonFrame>
    );
  }

  return (
    <LessonFrame>
      {error ? (
        <LessonProblem error={error} onRetry={reload} />
      ) : learning.error ? (
        <ErrorState error={learning.error} onRetry={learning.retry} />
      ) : content === null ? (
        <EmptyState icon="search-off" title={t("lesson.problem.gone.title")} message={t("lesson.problem.gone.text")} />
      ) : (
        <Skeleton count={2} />
      )}
    </LessonFrame>
  );
}
