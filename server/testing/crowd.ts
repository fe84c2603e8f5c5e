import { randomUUID } from "node:crypto";
import type { Db } from "../db/tables";

/** Accounts written straight to the database, for tests and benchmarks that need more than sign-in can make. */
export async function addInterestedLearners(db: Db, areaId: string, count: number): Promise<string[]> {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (let start = 0; start < count; start += 2_000) {
    const batch = ids.slice(start, start + 2_000);
    await db
      .insertInto("users")
      .values(batch.map((id) => ({ id, email: `${id}@example.org`, areaIds: JSON.stringify([areaId]), createdAt: 0 })))
      .execute();
    await db
      .insertInto("userAreas")
      .values(batch.map((userId) => ({ areaId, userId })))
      .execute();
  }
  return ids;
}
