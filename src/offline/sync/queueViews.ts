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
export type RefusedItem = ItemRef & { code: RefusalCode | "course_too_large"; lessonTitle: string | undefined };

export function refusedItemsOf(records: Pick<Records, "progress" | "attempts" | "courses">): RefusedItem[] {
  const items: RefusedItem[] = [];
  for (const [kind, table] of [
    ["progress", records.progress],
    ["attempt", records.attempts],
  ] as const) {
    for (const [id, { refused, dismissed, programId, lessonId }] of table) {
      if (!refused || dismissed) continue;
      const lesson = records.courses.get(programId)?.outline.lessons.find((entry) => entry.id === lessonId);
      const inCourse = refused === "too_large" && lesson?.type === "simulation";
      items.push({ kind, id, code: inCourse ? "course_too_large" : refused, lessonTitle: lesson?.title });
    }
  }
  return items;
}

/** How many of the values that were set aside may have held work that the server never got. */
export function damagedWorkOf({ damaged }: Pick<Records, "damaged">): number {
  const unsent = [...damaged].filter(
    ([id, text]) => /^(progress|attempts|drafts)\./.test(id) && !text.includes('"pendingSync":false'),
  );
  return unsent.length;
}

export type QueueStatus = {
  headline: "checking" | "unreadable" | "offline" | "retrying" | "sending" | "refused" | "unconfirmed" | "saved";
  /** The items that the headline speaks of. */
  count: number;
  refused: RefusedItem[];
  /** Work may have been lost to damage, and the learner has not put that notice away. */
  damaged: boolean;
  syncedAt: string | undefined;
};

/** It says "saved" only when every record has been read, none is waiting or refused, and the server has not failed. */
export function queueStatusOf(state: SyncState, reachable: boolean): QueueStatus {
  const waiting = countWaiting(state);
  const refused = refusedItemsOf(state);
  const { syncedAt, damageDismissed = 0 } = state.marks.get("last") ?? {};
  const status = {
    count: waiting || refused.length,
    refused,
    syncedAt,
    damaged: damagedWorkOf(state) > damageDismissed,
  };
  if (waiting > 0) return { ...status, headline: !reachable ? "offline" : state.retrying ? "retrying" : "sending" };
  if (state.storageFailure === "read") return { ...status, headline: "unreadable" };
  if (!state.loaded) return { ...status, headline: "checking" };
  if (refused.length > 0) return { ...status, headline: "refused" };
  return { ...status, headline: reachable && state.retrying ? "unconfirmed" : "saved" };
}
