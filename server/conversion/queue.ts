import type { School } from "../school";

/** A failed recording that is uploaded again gets another try. */
export async function queueRecording({ db, now }: School, sha256: string, playsAsIs: boolean): Promise<void> {
  const fresh = { failure: null, failureDetail: null, tries: 0, queuedAt: now() };
  await db
    .insertInto("recordings")
    .values({
      sha256,
      playsAsIs: playsAsIs ? 1 : 0,
      step: playsAsIs ? "small" : "full",
      percent: 0,
      leaseUntil: 0,
      ...fresh,
    })
    .onConflict((conflict) => conflict.column("sha256").doUpdateSet(fresh))
    .execute();
}
