import { useMemo } from "react";
import { lessonViewOf, type LessonView } from "@/offline/sync";
import { useSyncState } from "./useSyncState";

/** Mount a lesson only once `useStoredLearning().loaded`, or this says "not started" for a moment. */
export function useLessonProgress(lessonId: string): LessonView {
  const row = useSyncState((state) => state.progress.get(lessonId));
  const attempts = useSyncState((state) => state.attempts);
  return useMemo(
    () => lessonViewOf({ progress: new Map(row && [[lessonId, row]]), attempts }, lessonId),
    [row, attempts, lessonId],
  );
}
