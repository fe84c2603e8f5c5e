import type { VideoFile } from "@/domain/learning/completion";
import type { LessonProgress } from "@/domain/schemas/progress";
import type { Db, Row } from "../db/tables";
import { toLessonProgress } from "./rows";

export type KnownLesson = Pick<Row<"lessons">, "id" | "programId" | "type" | "version"> & {
  /** Every video that the lesson has had. Read only where the upload has played spans. */
  videos: VideoFile[];
};

/** What the server holds for one learner in the lessons of one upload. */
export type Standing = {
  /** By program id. They are locked, so nothing here changes until the commit. */
  enrollments: Map<string, Row<"enrollments">>;
  lessons: Map<string, KnownLesson>;
  /** By lesson id. */
  progress: Map<string, LessonProgress>;
};

export async function lockStanding(trx: Db, userId: string, lessonIds: string[], played: string[]): Promise<Standing> {
  const enrollments = await trx
    .updateTable("enrollments")
    .set(({ ref }) => ({ percent: ref("percent") }))
    .where("userId", "=", userId)
    .where("programId", "in", (query) => query.selectFrom("lessons").select("programId").where("id", "in", lessonIds))
    .returningAll()
    .execute();
  const lessonRows = await trx
    .selectFrom("lessons")
    .select(["id", "programId", "type", "version"])
    .where("id", "in", lessonIds)
    .execute();
  const progress = await trx
    .selectFrom("lessonProgress")
    .selectAll()
    .where("userId", "=", userId)
    .where("lessonId", "in", lessonIds)
    .execute();

  const lessons = new Map(lessonRows.map((row): [string, KnownLesson] => [row.id, { ...row, videos: [] }]));
  if (played.length > 0) {
    const files = await trx
      .selectFrom("lessonFiles")
      .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
      .select(["lessonId", "sha256", "durationSec"])
      .where("lessonId", "in", played)
      .execute();
    for (const { lessonId, sha256, durationSec } of files) {
      if (durationSec) lessons.get(lessonId)?.videos.push({ sha256, durationSec });
    }
  }

  return {
    enrollments: new Map(enrollments.map((row) => [row.programId, row])),
    lessons,
    progress: new Map(progress.map((row) => [row.lessonId, toLessonProgress(row)])),
  };
}
