import { useMemo } from "react";
import { observable } from "@/offline/observable";
import type { DownloadsState } from "@/offline/packages";
import type { SyncState } from "@/offline/sync";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";
import { useSyncState } from "./useSyncState";

/** Subscribing to the downloads starts their checks, which the first screen does not otherwise wait for. */
const NOT_NEEDED = observable<DownloadsState | undefined>(undefined);
const UNKNOWN_ENROLLMENT = { status: "active", percent: 0, startedAt: new Date(0).toISOString() } as const;

const mayLackCourses = ({ damaged, serverRead }: SyncState): boolean =>
  !serverRead && [...damaged.keys()].some((key) => key.startsWith("courses."));

/**
 * The stored courses. Until the server has been read, a download's manifest stands in for one that was damaged.
 * The stand-in is only shown: it is never stored or sent. Undefined while the downloads are being read.
 */
export function useCourseRecords(): SyncState["courses"] | undefined {
  const { downloads, userId } = useSession();
  const stored = useSyncState((state) => state.courses);
  const damaged = useSyncState((state) => state.damaged);
  const saved = useObservable<DownloadsState | undefined>(useSyncState(mayLackCourses) ? downloads.state : NOT_NEEDED);
  return useMemo(() => {
    if (!saved) return stored;
    if (saved.phase === "loading") return undefined;
    const courses = new Map(stored);
    for (const { programId } of saved.packages) {
      const outline = !stored.has(programId) && damaged.has(`courses.${programId}.1`) && downloads.outlineOf(programId);
      const enrollment = { ...UNKNOWN_ENROLLMENT, id: programId, userId, programId };
      if (outline) courses.set(programId, { outline, enrollment });
    }
    return courses;
  }, [stored, damaged, saved, downloads, userId]);
}
