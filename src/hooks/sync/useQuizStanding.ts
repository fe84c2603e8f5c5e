import { useEffect, useMemo } from "react";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { standingOf, type QuizStanding } from "@/offline/sync";
import { useSession } from "../useSession";
import { useSyncState } from "./useSyncState";

/** Opening a quiz also asks the server, if it answers, for attempts made on other devices. */
export function useQuizStanding(lesson: PackagedLesson): QuizStanding {
  const { sync } = useSession();
  const attempts = useSyncState((state) => state.attempts);
  const drafts = useSyncState((state) => state.drafts);
  useEffect(() => void sync.syncNow(), [sync, lesson.id]);
  return useMemo(() => standingOf({ attempts, drafts }, lesson), [attempts, drafts, lesson]);
}
