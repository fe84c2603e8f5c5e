import { sql } from "kysely";
import type { Db } from "../db/tables";

/** Beyond what a program counts up to in a year, for a restore in the year's first moments. */
const LEAST_SKIP = 10_000_000;

/**
 * A restored database cannot know which serials were given after its backup, nor after an earlier restore of the same
 * backup. But serials are given more slowly than milliseconds pass, so the year's milliseconds lie beyond them all.
 */
export async function skipLostSerials(trx: Db, now: number): Promise<void> {
  const year = new Date(now).getUTCFullYear();
  const issued = LEAST_SKIP + Math.floor(now) - Date.UTC(year);
  await trx
    .insertInto("certificateCounters")
    .columns(["programId", "year", "issued"])
    // Without a `where`, SQLite takes the `on` that follows for a join's.
    .expression(sql`select id, ${sql.lit(year)}, ${sql.lit(issued)} from programs where true`)
    .onConflict((conflict) =>
      conflict.columns(["programId", "year"]).doUpdateSet({ issued }).where("certificateCounters.issued", "<", issued),
    )
    .execute();
}
