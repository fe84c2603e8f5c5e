import { createPause } from "@/domain/pause";
import type { Db } from "../db/tables";
import { nextMembers } from "../notifications/audiences";
import { countLessons, lockEnrollments, settleEnrollments } from "./recompute";

/** A program may have any number of learners, and SQLite does nothing else while it counts their lessons. */
export const RECOUNT_BATCH = 500;

const nextLearners = (db: Db, programId: string, afterId: string): Promise<string[]> =>
  nextMembers(db, { kind: "active", id: programId }, afterId, RECOUNT_BATCH);

/** The caller holds the recount's row, so batches and edits of one program take turns. */
export async function recountBatch(trx: Db, programId: string, afterId: string, now: number): Promise<void> {
  const userIds = await nextLearners(trx, programId, afterId);
  if (userIds.length > 0) {
    await lockEnrollments(trx, [programId], (row) => row("userId", "in", userIds)).execute();
    await settleEnrollments(trx, { programIds: [programId], userIds }, now);
  }
  const lastUserId = userIds[RECOUNT_BATCH - 1];
  await (lastUserId
    ? trx.updateTable("recounts").set({ lastUserId }).where("programId", "=", programId).execute()
    : trx.deleteFrom("recounts").where("programId", "=", programId).execute());
}

/**
 * Call in the transaction that adds or deletes a lesson. It brings the first batch of active enrollments in line, and
 * leaves the rest to the scheduler.
 */
export async function startRecount(trx: Db, programId: string, now: number): Promise<void> {
  await trx
    .insertInto("recounts")
    .values({ programId, lastUserId: "" })
    .onConflict((conflict) => conflict.column("programId").doUpdateSet({ lastUserId: "" }))
    .execute();
  // Someone who is enrolling again either does so before the recount, or counts the new lessons.
  await lockEnrollments(trx, [programId], (row) => row("status", "=", "withdrawn")).execute();
  await recountBatch(trx, programId, "", now);
}

/** How many active enrollments would complete if these lessons were removed from the program. */
export async function countCompletedByRemoval(db: Db, programId: string, lessonIds: string[]): Promise<number> {
  const pause = createPause();
  let completes = 0;
  let userIds = await nextLearners(db, programId, "");
  while (userIds.length > 0) {
    const enrollments = await countLessons(db, { programIds: [programId], userIds }, lessonIds);
    completes += enrollments.filter(({ done, total }) => done === total).length;
    await pause();
    userIds = await nextLearners(db, programId, userIds.at(-1)!);
  }
  return completes;
}
