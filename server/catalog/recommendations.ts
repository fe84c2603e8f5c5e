import type { Program } from "@/domain/schemas/catalog";
import { addPoints, bestPlaces } from "@/domain/search/ranking";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Catalog } from "./published";

const SHOWN = 10;
const RECENT_MS = 30 * 86_400_000;
const POINTS = { area: 3, level: 2, recent: 1 };

const findInterests = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("users")
    .leftJoin("enrollments", (join) => join.onRef("userId", "=", "users.id").on("status", "<>", "withdrawn"))
    .select(["areaIds", "level", "programId"])
    .where("users.id", "=", userId),
);

export async function recommend(db: Db, { entries, tagged }: Catalog, userId: string, now: number): Promise<Program[]> {
  const rows = await findInterests(db, { userId });
  const enrolled = new Set(rows.map((row) => row.programId));
  const areaIds: string[] = JSON.parse(rows[0]?.areaIds ?? "[]");

  const scores = new Uint32Array(entries.length);
  if (areaIds.length > 0) {
    const firstOld = entries.findIndex(({ publishedAt }) => publishedAt < now - RECENT_MS);
    scores.fill(POINTS.recent, 0, firstOld < 0 ? entries.length : firstOld);
    for (const areaId of areaIds) addPoints(scores, tagged(`area ${areaId}`), POINTS.area);
    addPoints(scores, tagged(`level ${rows[0]?.level}`), POINTS.level);
  }
  const programAt = (place: number): Program => entries[place]!.program;
  return bestPlaces(scores, SHOWN, (place) => !enrolled.has(programAt(place).id)).map(programAt);
}
