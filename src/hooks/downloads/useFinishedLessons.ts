import { useMemo } from "react";
import { lessonStateOf } from "@/offline/sync";
import { useSyncState } from "../sync/useSyncState";
import { useDownloads } from "./useDownloads";

/** The finished lessons that are on the device, of one program or all. */
export function useFinishedLessons(programId?: string): { count: number; sizeBytes: number } {
  const { packages } = useDownloads();
  const records = useSyncState((state) => state);
  return useMemo(() => {
    const finished = packages
      .filter((item) => item.programId === (programId ?? item.programId))
      .flatMap(({ lessons }) => Object.entries(lessons))
      .filter(([id, { saved }]) => saved && lessonStateOf(records, id) === "completed");
    return { count: finished.length, sizeBytes: finished.reduce((sum, [, { totalBytes }]) => sum + totalBytes, 0) };
  }, [packages, records, programId]);
}
