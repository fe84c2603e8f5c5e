import { createPause } from "@/domain/pause";
import { recountBatch } from "../progress/recounts";
import type { School } from "../school";

/** One batch of each unfinished recount. Resolves to whether there was any. */
export async function recountRound({ db, now }: School): Promise<boolean> {
  const recounts = await db.selectFrom("recounts").select("programId").execute();
  const pause = createPause();
  for (const { programId } of recounts) {
    await db.transaction().execute(async (trx) => {
      const held = await trx
        .updateTable("recounts")
        .set(({ ref }) => ({ lastUserId: ref("lastUserId") }))
        .where("programId", "=", programId)
        .returning("lastUserId")
        .executeTakeFirst();
      if (held) await recountBatch(trx, programId, held.lastUserId, now());
    });
    await pause();
  }
  return recounts.length > 0;
}
