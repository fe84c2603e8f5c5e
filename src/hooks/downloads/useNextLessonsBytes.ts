import { useMemo } from "react";
import { unfinishedLessons } from "@/data/nextLessons";
import { NEXT_LESSONS } from "@/offline/packages";
import { courseOf } from "@/offline/sync";
import { useSyncState } from "../sync/useSyncState";
import { sizesOf } from "./sizes";
import { useQuality } from "./useDownloads";

/** What "Keep my next lessons" would hold now. */
export function useNextLessonsBytes(programId: string): number {
  const records = useSyncState((state) => state);
  const quality = useQuality() ?? "small";
  return useMemo(() => {
    const course = courseOf(records, programId);
    return sizesOf(course ? unfinishedLessons(course).slice(0, NEXT_LESSONS) : [])[quality];
  }, [records, programId, quality]);
}
