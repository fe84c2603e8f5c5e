import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { CHECKSUM_MODULUS } from "@/domain/checksum";
import { contentIdOf } from "@/domain/contentId";
import { scoKeysOf } from "@/domain/learning/scos";
import { MB } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import { outlineLessonSchema, type Changes } from "@/domain/schemas/progress";
import { readAssignments, readPackage, toProgramDetail } from "../catalog/packages";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { School } from "../school";
import { stampsOf, toLessonProgress, toOwnEnrollment, toScoredAttempt } from "./rows";

type Asked = { userId: string; since: number };

const enrolled = (db: Db, userId: string) =>
  db
    .selectFrom("enrollments")
    .leftJoin("outlineStamps", "outlineStamps.programId", "enrollments.programId")
    .where("userId", "=", userId)
    .where("status", "!=", "withdrawn");

function sumOf(column: string) {
  const modulus = sql.lit(CHECKSUM_MODULUS);
  const reduced = sql`(${sql.ref(column)} % ${modulus})`;
  return sql<number>`coalesce(sum(${reduced} * ${reduced} % ${modulus}), 0)`;
}

const findSums = prepared((db, { userId }: { userId: string }) =>
  enrolled(db, userId).select([
    sumOf("enrollments.stamp").as("enrollments"),
    sumOf("outlineStamps.stamp").as("outlines"),
    ...(["lessonProgress", "quizAttempts"] as const).map((table) =>
      db.selectFrom(table).select(sumOf("stamp").as("sum")).where("userId", "=", userId).as(table),
    ),
  ]),
);

/** `checksumOf` the learner's rows and outlines, in one statement. */
export async function readChecksum(db: Db, userId: string): Promise<number> {
  const [sums = {}] = await findSums(db, { userId });
  return Object.values<number>(sums).reduce((total, sum) => total + sum, 0);
}

const findEnrollments = prepared((db, { userId, since }: Asked) =>
  db.selectFrom("enrollments").selectAll().where("userId", "=", userId).where("stamp", ">", since).orderBy("programId"),
);
const findProgress = prepared((db, { userId, since }: Asked) =>
  db
    .selectFrom("lessonProgress")
    .selectAll()
    .where("userId", "=", userId)
    .where("stamp", ">", since)
    .orderBy("lessonId"),
);
const findAttempts = prepared((db, { userId, since }: Asked) =>
  db.selectFrom("quizAttempts").selectAll().where("userId", "=", userId).where("stamp", ">", since).orderBy("id"),
);
const findOutlines = prepared((db, { userId, since }: Asked) =>
  enrolled(db, userId)
    .select(["enrollments.programId", "outlineStamps.stamp"])
    .where(({ eb, or }) => or([eb("startStamp", ">", since), eb("outlineStamps.stamp", ">", since)]))
    .orderBy("enrollments.programId"),
);

/** It may be newer than `stamp`, and never older, so a device at worst reads it twice. */
async function readOutline(db: Db, programId: string, stamp: number): Promise<Changes["outlines"][number]> {
  const contents = await readPackage(db, programId);
  const { program, modules } = contents;
  const { assignments, sizeBytes, smallSizeBytes } = toProgramDetail(contents, await readAssignments(db, programId));
  const pause = createPause();
  const lessons = [];
  for (const lesson of contents.lessons) {
    lessons.push(outlineLessonSchema.parse({ ...lesson, contentId: contentIdOf(lesson), scoKeys: scoKeysOf(lesson) }));
    await pause();
  }
  const details = { program, modules, assignments, sizeBytes, smallSizeBytes };
  return { programId, stamp, title: program.title, lessons, details };
}

/** Gives the JSON of the `Changes` after a stamp. An outline is built once per edit, for all of its learners. */
export function createChangeReader(school: School): (asked: Asked) => Promise<string> {
  const { db } = school;
  const outlines = new LRUCache<string, string, { programId: string; stamp: number }>({
    maxSize: 64 * MB,
    sizeCalculation: (json) => json.length * 2,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      JSON.stringify(await readOutline(db, context.programId, context.stamp)),
  });

  return async (asked) => {
    const rows = await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .setAccessMode("read only")
      .execute(async (trx) => ({
        checksum: await readChecksum(trx, asked.userId),
        enrollments: await findEnrollments(trx, asked),
        progress: await findProgress(trx, asked),
        attempts: await findAttempts(trx, asked),
        outlines: await findOutlines(trx, asked),
      }));
    const pause = createPause();
    const outlinesJson: string[] = [];
    for (const { programId, stamp } of rows.outlines) {
      const context = { programId, stamp: stamp ?? 0 };
      outlinesJson.push(await outlines.forceFetch(`${programId} ${stamp}`, { context }));
      await pause();
    }
    const rest: Omit<Changes, "outlines"> = {
      checksum: rows.checksum,
      progress: rows.progress.map(toLessonProgress),
      attempts: rows.attempts.map(toScoredAttempt),
      enrollments: rows.enrollments.map((row) => toOwnEnrollment(school, row)),
      stamps: stampsOf(rows),
    };
    return `${JSON.stringify(rest).slice(0, -1)},"outlines":[${outlinesJson.join(",")}]}`;
  };
}
