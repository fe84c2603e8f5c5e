import { sql } from "kysely";
import type { School } from "../school";
import { refuse, type ApiError } from "./errors";

export type RateLimit = { hits: number; windowMs: number };

export function tooManyRequests(waitMs: number): ApiError {
  return refuse(429, "too_many_requests", { minutes: Math.ceil(waitMs / 60_000) }).retryAfter(Math.ceil(waitMs / 1000));
}

/** Counts a hit, and refuses one too many. The count is in the database, so it holds across instances and restarts. */
export async function spendHit(school: School, key: string, { hits, windowMs }: RateLimit): Promise<void> {
  const now = school.now();
  const expiresAt = now + windowMs;
  const over = sql`"rateLimits"."expiresAt" <= ${now}`;
  const counted = await school.db
    .insertInto("rateLimits")
    .values({ key, hits: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        hits: sql`case when ${over} then 1 else "rateLimits"."hits" + 1 end`,
        expiresAt: sql`case when ${over} then ${expiresAt} else "rateLimits"."expiresAt" end`,
      }),
    )
    .returning(["hits", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (counted.hits > hits) throw tooManyRequests(counted.expiresAt - now);
}
