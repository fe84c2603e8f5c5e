import { useMemo } from "react";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { quizStatusOf, type QuizStatus } from "@/offline/sync";
import { useSyncState } from "./useSyncState";

export function useQuizStatus(lesson: PackagedLesson): QuizStatus {
  const attempts = useSyncState((state) => state.attempts);
  const drafts = useSyncState((state) => state.drafts);
  const courses = useSyncState((state) => state.courses);
  return useMemo(() => quizStatusOf({ attempts, drafts, courses }, lesson), [attempts, drafts, courses, lesson]);
}
