import { useEffect, useEffectEvent } from "react";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useApiQuery } from "../api/useApiQuery";
import { usePolling } from "../usePolling";

const ASK_EVERY_MS = 5_000;

/** Follows a lesson whose recording is being converted, and calls `onReady` with it once it can be played. */
export function usePreparing(lesson: PackagedLesson, onReady: (ready: PackagedLesson) => void): { failed: boolean } {
  const { data, isFetchedAfterMount, isSuccess, refetch } = useApiQuery("GET /lessons/{id}", {
    params: { id: lesson.id },
  });
  usePolling(() => refetch({ cancelRefetch: false }), ASK_EVERY_MS);

  // A reply from an earlier visit may be of the recording that this one replaces.
  const latest = isFetchedAfterMount && isSuccess ? data : lesson;
  const open = useEffectEvent(onReady);
  useEffect(() => {
    if (!latest.preparing) open(latest);
  }, [latest]);

  return { failed: !!latest.preparingFailed };
}
