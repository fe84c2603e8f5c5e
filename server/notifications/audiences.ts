import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../db/tables";

/** People whom one index lists in the order of their ids, so that any batch of them costs the same. */
export type Audience = { kind: "area" | "active" | "completed"; id: string };

export function areaAudiences(areaIds: string): Audience[] {
  return (JSON.parse(areaIds) as string[]).map((id) => ({ kind: "area", id }));
}

export async function nextMembers(db: Db, { kind, id }: Audience, afterId: string, count: number): Promise<string[]> {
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
