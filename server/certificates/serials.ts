import { sql } from "kysely";
import type { Db } from "../db/tables";

/** Beyond what a program counts up to in a year, for a restore in the year's first moments. */
const LEAST_SKIP = 10_000_000;
/** A serial has the year of the school's time zone, which may have been another in the lost time. */
const FARTHEST_ZONE_MS = 14 * 3_600_000;

/**
 * A restored database cannot know which serials were given after its backup, nor after an earlier restore of the same
 * backup. But serials are given more slowly than milliseconds pass, so the year's milliseconds lie beyond them all.
 */
export async function skipLostSerials(trx: Db, now: number): Promise<void> {
  const years = [now - FARTHEST_ZONE_MS, now + FARTHEST_ZONE_MS].map((moment) => new Date(moment).getUTCFullYear());
  for (const year of new Set(years))
    await skipTo(trx, year, LEAST_SKIP + Math.floor(now) + FARTHEST_ZONE_MS - Date.UTC(year));
}

async function skipTo(trx: Db, year: number, issued: number): Promise<void> {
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
