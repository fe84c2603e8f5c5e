import type { RefusalCode } from "@/domain/schemas/progress";
import type { ItemRef, Records, SyncState } from "./types";

export function countWaiting({ progress, attempts }: Pick<Records, "progress" | "attempts">): number {
  let count = 0;
  for (const table of [progress, attempts]) {
    for (const item of table.values()) if (item.pendingSync) count += 1;
  }
  return count;
}

/** `lessonTitle` is missing when no outline has the lesson. */
export type RefusedItem = ItemRef & { code: RefusalCode; lessonTitle: string | undefined };

export function refusedItemsOf(records: Pick<Records, "progress" | "attempts" | "courses">): RefusedItem[] {
  const items: RefusedItem[] = [];
  for (const [kind, table] of [
    ["progress", records.progress],
    ["attempt", records.attempts],
  ] as const) {
    for (const [id, { refused, programId, lessonId }] of table) {
      if (!refused) continue;
      const lesson = records.courses.get(programId)?.outline.lessons.find((entry) => entry.id === lessonId);
      items.push({ kind, id, code: refused, lessonTitle: lesson?.title });
    }
  }
  return items;
}

export type QueueStatus = {
  headline: "checking" | "unreadable" | "offline" | "retrying" | "sending" | "refused" | "saved";
  /** The items that the headline speaks of. */
  count: number;
  refused: RefusedItem[];
  syncedAt: string | undefined;
};

/** It says "saved" only when every record has been read and none is waiting or refused. */
export function queueStatusOf(state: SyncState, reachable: boolean): QueueStatus {
  const waiting = countWaiting(state);
  const refused = refusedItemsOf(state);
  const status = { count: waiting || refused.length, refused, syncedAt: state.marks.get("last")?.syncedAt };
  if (waiting > 0) return { ...status, headline: !reachable ? "offline" : state.retrying ? "retrying" : "sending" };
  if (state.storageFailure === "read") return { ...status, headline: "unreadable" };
  if (!state.loaded) return { ...status, headline: "checking" };
  return { ...status, headline: refused.length > 0 ? "refused" : "saved" };
}
