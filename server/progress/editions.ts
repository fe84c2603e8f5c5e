import { scoKeysOf } from "@/domain/learning/scos";
import type { Db } from "../db/tables";

/** One SCORM package that a lesson has had. `inUse` is the one that it has now. */
export type Edition = { lessonId: string; inUse: boolean; scoKeys: string[] };

export async function readEditions(db: Db, lessonIds: string[]): Promise<Edition[]> {
  if (lessonIds.length === 0) return [];
  const rows = await db
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .innerJoin("courses", "courses.sha256", "mediaFiles.sha256")
    .select(["lessonId", "inUse", "description"])
    .where("lessonId", "in", lessonIds)
    .execute();
  return rows.flatMap(({ lessonId, inUse, description }) => {
    const scoKeys = scoKeysOf({ course: JSON.parse(description) });
    return scoKeys ? { lessonId, inUse: inUse === 1, scoKeys } : [];
  });
}
