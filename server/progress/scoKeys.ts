import { scoKeysOf } from "@/domain/learning/scos";
import type { Db } from "../db/tables";

/** `scoKeysOf` the package that each of these lessons has now, by lesson id. */
export async function readScoKeys(db: Db, lessonIds: string[]): Promise<Map<string, string[] | undefined>> {
  if (lessonIds.length === 0) return new Map();
  const rows = await db
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .innerJoin("courses", "courses.sha256", "mediaFiles.sha256")
    .select(["lessonId", "description"])
    .where("lessonId", "in", lessonIds)
    .where("inUse", "=", 1)
    .execute();
  return new Map(rows.map(({ lessonId, description }) => [lessonId, scoKeysOf({ course: JSON.parse(description) })]));
}
