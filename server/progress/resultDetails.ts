import { courseResultOf, isGraded } from "@/domain/learning/scos";
import type { LessonResult } from "@/domain/schemas/administration";
import type { Db, Row } from "../db/tables";
import { readAllowances } from "./grants";
import { toLessonProgress } from "./rows";
import { readScoKeys } from "./scoKeys";

/** Adds to a learner's record what each SCORM course has reported, and the attempts left at each quiz not yet passed. */
export async function withDetails(
  db: Db,
  enrollment: Row<"enrollments">,
  progress: Row<"lessonProgress">[],
  results: LessonResult[],
): Promise<LessonResult[]> {
  const played = new Map(progress.flatMap((row) => (row.scos ? [[row.lessonId, toLessonProgress(row).scos]] : [])));
  const scoKeys = await readScoKeys(db, [...played.keys()]);
  const failed = results.filter(({ state, attempts }) => state !== "completed" && attempts.length > 0);
  const allowances = await readAllowances(
    db,
    enrollment,
    failed.map(({ id }) => id),
  );
  return results.map((result) => {
    const course = courseResultOf(played.get(result.id), scoKeys.get(result.id));
    return { ...result, allowance: allowances.get(result.id), course: course && isGraded(course) ? course : undefined };
  });
}
