import type { Program } from "@/domain/schemas/catalog";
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

export async function recommend(db: Db, { entries }: Catalog, userId: string, now: number): Promise<Program[]> {
  const rows = await findInterests(db, { userId });
  const enrolled = new Set(rows.map((row) => row.programId));
  const areaIds = new Set<string>(JSON.parse(rows[0]?.areaIds ?? "[]"));
  const level = rows[0]?.level;

  // Entries come newest first, and a later one goes before an earlier only with a higher score: ties go to the newest.
  const best: { program: Program; score: number }[] = [];
  for (const { program, publishedAt } of entries) {
    let score = 0;
    if (areaIds.size > 0) {
      for (const areaId of program.areaIds) if (areaIds.has(areaId)) score += POINTS.area;
      if (program.level === level) score += POINTS.level;
      if (publishedAt >= now - RECENT_MS) score += POINTS.recent;
    }
    if (score <= (best[SHOWN - 1]?.score ?? -1) || enrolled.has(program.id)) continue;
    best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { program, score });
    best.splice(SHOWN);
  }
  return best.map(({ program }) => program);
}
