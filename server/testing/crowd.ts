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

/** Fills a thread that holds only its opening post with replies "Post 2", "Post 3" and so on. */
export async function addPosts(db: Db, threadId: string, authorIds: string[], count: number): Promise<void> {
  const posts = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    threadId,
    position: index + 2,
    authorId: authorIds[index % authorIds.length],
    hidden: 0 as const,
    createdAt: Date.now(),
    body: `Post ${index + 2}`,
  }));
  for (let start = 0; start < count; start += 2_000) {
    await db
      .insertInto("posts")
      .values(posts.slice(start, start + 2_000))
      .execute();
  }
  await db
    .updateTable("threads")
    .set({ postCount: count + 1, lastPosition: count + 1 })
    .where("id", "=", threadId)
    .execute();
}
