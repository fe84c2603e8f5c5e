import type { Db } from "../db/tables";

let latest = 0;

/**
 * Marks a write, so that a device can ask for what was written after the rows that it holds. It follows the clock, in
 * microseconds, because a counter would give out its numbers again after a restore. A stamp out of order loses
 * nothing: the device then finds that its checksum is not the server's, and reads everything.
 */
export function nextStamp(now: number): number {
  latest = Math.max(latest + 1, now * 1_000);
  return latest;
}

/** Call in the transaction that changes a program or any of its parts. Its learners' devices then read it anew. */
export async function markOutlineChanged(trx: Db, programId: string, now: number): Promise<void> {
  const stamp = nextStamp(now);
  await trx
    .insertInto("outlineStamps")
    .values({ programId, stamp })
    .onConflict((conflict) => conflict.column("programId").doUpdateSet({ stamp }))
    .execute();
}
