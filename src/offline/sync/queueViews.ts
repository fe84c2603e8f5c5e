import type { RefusalCode } from "@/domain/schemas/progress";
import type { ItemRef, Records } from "./types";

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
