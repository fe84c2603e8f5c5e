import { randomUUID } from "node:crypto";
import type { Quality } from "@/domain/recordings";
import type { Db, Row } from "../db/tables";
import type { School } from "../school";

export const LEASE_MS = 30_000;
export const FRESH_TRY = { failure: null, failureDetail: null, tries: 0 };
export const NO_LEASE = { leaseId: null, leaseUntil: 0, percent: 0 };

export type Leased = Row<"recordings"> & { step: Quality };

/** A recording that is uploaded again gets another try. */
export async function queueRecording(
  db: Db,
  recording: Pick<Row<"recordings">, "sha256" | "playsAsIs" | "step" | "queuedAt">,
): Promise<void> {
  const queued = { ...FRESH_TRY, queuedAt: recording.queuedAt };
  await db
    .insertInto("recordings")
    .values({ ...recording, ...queued, ...NO_LEASE })
    .onConflict((conflict) => conflict.column("sha256").doUpdateSet(queued))
    .execute();
}

/** What cannot be watched yet comes first. Then the newest, so that an upload never waits for a school's archive. */
export async function leaseNext({ db, now }: School): Promise<Leased | undefined> {
  const next = await db
    .selectFrom("recordings")
    .select(["sha256", "step", "leaseUntil"])
    .where("step", "in", ["full", "small"])
    .where("failure", "is", null)
    .where("leaseUntil", "<=", now())
    .orderBy("step")
    .orderBy((row) => row.case("step").when("full").then(row.ref("playsAsIs")).else(1).end())
    .orderBy("queuedAt", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!next) return undefined;
  return db
    .updateTable("recordings")
    .set((row) => ({ leaseId: randomUUID(), leaseUntil: now() + LEASE_MS, percent: 0, tries: row("tries", "+", 1) }))
    .where((row) => row.and(next))
    .where("failure", "is", null)
    .returningAll()
    .$narrowType<{ step: Quality }>()
    .executeTakeFirst();
}

/** Resolves to false, and changes nothing, if the lease has passed to another. */
export async function updateLeased(
  db: Db,
  { sha256, leaseId }: Pick<Leased, "sha256" | "leaseId">,
  change: Partial<Row<"recordings">>,
): Promise<boolean> {
  const held = db
    .updateTable("recordings")
    .where("sha256", "=", sha256)
    .where("leaseId", leaseId ? "=" : "is", leaseId);
  return (await held.set(change).returning("sha256").execute()).length > 0;
}
