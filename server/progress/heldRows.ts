import { sql } from "kysely";
import type { VideoFile } from "@/domain/learning/completion";
import { MB } from "@/domain/limits";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";
import { lockEnrollments } from "./recompute";
import { readScoKeys } from "./scoKeys";

/** The app sends 256 kB at a time, but one row may be larger, and other clients may send 500 full reflections. */
export const UPLOAD_BYTES = 8 * MB;

export type KnownLesson = Pick<Row<"lessons">, "id" | "programId" | "type" | "version"> & {
  /** Every video that the lesson has had. Read only where the upload has played spans. */
  videos: VideoFile[];
  /** The SCOs of its current package. Read only where the upload has a course's state. */
  scoKeys: string[] | undefined;
};

/** What the server holds in the lessons of some uploads. */
export type HeldRows = {
  lessons: Map<string, KnownLesson>;
  /** By `ownKey` with the program's id. They are locked, so nothing here changes until the commit. */
  enrollments: Map<string, Row<"enrollments">>;
  /** By `ownKey` with the lesson's id. */
  progress: Map<string, Row<"lessonProgress">>;
};

/** The lessons that each learner's upload names, by user id. */
type NamedLessons = Map<string, string[]>;

export const ownKey = (userId: string, id: string): string => `${userId} ${id}`;

async function readProgress(trx: Db, named: NamedLessons): Promise<Row<"lessonProgress">[]> {
  const rows = trx
    .selectFrom("lessonProgress")
    .where(({ eb, or }) => or([...named].map(([userId, ids]) => eb("userId", "=", userId).and("lessonId", "in", ids))));
  const { bytes } = await rows
    .select(
      sql<number | null>`sum(octet_length(watched) + octet_length(reflections) + coalesce(octet_length(scos), 0))`.as(
        "bytes",
      ),
    )
    .executeTakeFirstOrThrow();
  // A small upload can name hundreds of large rows, and its reply would carry them all.
  if (bytes && bytes > UPLOAD_BYTES) throw refuse(413, "too_large.progress");
  return bytes ? rows.selectAll().execute() : [];
}

export async function lockHeldRows(
  trx: Db,
  named: NamedLessons,
  played: string[],
  launched: string[],
): Promise<HeldRows> {
  const [userIds, lessonIds] = [[...named.keys()], [...new Set([...named.values()].flat())]];
  const lessonRows = await trx
    .selectFrom("lessons")
    .select(["id", "programId", "type", "version"])
    .where("id", "in", lessonIds)
    .execute();
  const scoKeys = await readScoKeys(trx, launched);
  const lessons = new Map(
    lessonRows.map(({ id, programId, type, version }): [string, KnownLesson] => [
      id,
      { id, programId, type, version, videos: [], scoKeys: scoKeys.get(id) },
    ]),
  );
  if (lessons.size === 0) return { lessons, enrollments: new Map(), progress: new Map() };

  const programIds = [...new Set(lessonRows.map(({ programId }) => programId))];
  const enrollments = await lockEnrollments(trx, programIds, (row) => row("userId", "in", userIds))
    .returningAll()
    .execute();
  const progress = await readProgress(trx, named);
  if (played.length > 0) {
    const files = await trx
      .selectFrom("lessonFiles")
      .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
      .leftJoin("recordings", "recordings.sha256", "mediaFiles.sha256")
      .leftJoin("mediaFiles as full", "full.path", "fullPath")
      .select(["lessonId", "mediaFiles.sha256", "mediaFiles.durationSec"])
      .select(["full.sha256 as fullSha256", "full.durationSec as fullSec"])
      .where("lessonId", "in", played)
      .execute();
    for (const { lessonId, sha256, durationSec, fullSha256, fullSec } of files) {
      const videos = lessons.get(lessonId)?.videos;
      if (durationSec) videos?.push({ sha256, durationSec });
      if (fullSha256 && fullSec) videos?.push({ sha256: fullSha256, durationSec: fullSec });
    }
  }

  return {
    enrollments: new Map(enrollments.map((row) => [ownKey(row.userId, row.programId), row])),
    lessons,
    progress: new Map(progress.map((row) => [ownKey(row.userId, row.lessonId), row])),
  };
}
