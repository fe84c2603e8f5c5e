import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../db/tables";
import { mayUseForum } from "../visibility/forums";

/** Of the thread with this id, `before` the reply at this position. */
type Posters = { kind: "posters"; id: string; before: number };

/** People whom one index lists in the order of their ids, so that any batch of them costs the same. */
export type Audience = { kind: "area" | "active" | "completed"; id: string } | Posters;

export function areaAudiences(areaIds: string): Audience[] {
  return (JSON.parse(areaIds) as string[]).map((id) => ({ kind: "area", id }));
}

/** Those who wrote before a reply and may still read it, but not its author. Nobody, once the reply has no author. */
async function nextPosters(db: Db, { id, before }: Posters, afterId: string, count: number): Promise<string[]> {
  const posts = db.selectFrom("posts").select("authorId").where("threadId", "=", id);
  const forumId = db.selectFrom("threads").select("forumId").where("threads.id", "=", id).$asScalar();
  const rows = await posts
    .distinct()
    .where("position", "<", before)
    .where("authorId", "!=", posts.where("position", "=", before))
    .where((eb) => mayUseForum(eb.ref("posts.authorId").$notNull(), forumId))
    .where("authorId", ">", afterId)
    .orderBy("authorId")
    .limit(count)
    .execute();
  return rows.flatMap((row) => row.authorId ?? []);
}

export async function nextMembers(db: Db, audience: Audience, afterId: string, count: number): Promise<string[]> {
  if (audience.kind === "posters") return nextPosters(db, audience, afterId, count);
  const { kind, id } = audience;
  const members: SelectQueryBuilder<Tables, "userAreas" | "enrollments", { userId: string }> =
    kind === "area"
      ? db.selectFrom("userAreas").select("userId").where("areaId", "=", id)
      : db.selectFrom("enrollments").select("userId").where("programId", "=", id).where("status", "=", kind);
  const rows = await members.where("userId", ">", afterId).orderBy("userId").limit(count).execute();
  return rows.map((row) => row.userId);
}

export async function membershipTest(db: Db, userId: string): Promise<(audience: Audience) => boolean> {
  const areas = await db.selectFrom("userAreas").select("areaId").where("userId", "=", userId).execute();
  const programs = await db
    .selectFrom("enrollments")
    .select(["programId", "status"])
    .where("userId", "=", userId)
    .execute();
  return ({ kind, id }) =>
    kind === "area"
      ? areas.some(({ areaId }) => areaId === id)
      : programs.some(({ programId, status }) => programId === id && status === kind);
}
