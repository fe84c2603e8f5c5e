import { courseResultOf, scoKeysOf } from "@/domain/learning/scos";
import { createPause } from "@/domain/pause";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Scos } from "@/domain/schemas/progress";
import type { Db } from "../db/tables";

const LEARNERS_AT_ONCE = 500;
/** A batch shrinks where each learner has much to read. A course's row holds all that it has saved. */
const SHARE_OF_BATCH = { quiz: 0.1, course: 5 };

export const isScored = (lesson: PackagedLesson): boolean => lesson.type === "quiz" || !!scoKeysOf(lesson)?.length;

function nextLearners(db: Db, programId: string, afterEmail: string, count: number) {
  const page = db
    .selectFrom("enrollments")
    .select(["userId", "programId", "email", "status", "percent", "startedAt", "completedAt"])
    .where("programId", "=", programId)
    .where("email", ">", afterEmail)
    .orderBy("email")
    .limit(count);
  return db
    .selectFrom(page.as("page"))
    .innerJoin("users", "users.id", "page.userId")
    .leftJoin("certificates", (join) =>
      join.onRef("certificates.userId", "=", "page.userId").onRef("certificates.programId", "=", "page.programId"),
    )
    .selectAll("page")
    .select(["displayName", "organisation", "serial", "hours", "revokedAt", "certificates.completedAt as certifiedAt"])
    .orderBy("page.email")
    .execute();
}

/** By "<user id> <lesson id>". */
async function readBestScores(db: Db, userIds: string[], scored: PackagedLesson[]): Promise<Map<string, number>> {
  const best = new Map<string, number>();
  const quizIds = scored.flatMap(({ id, type }) => (type === "quiz" ? id : []));
  const courses = new Map(scored.flatMap((lesson) => (lesson.type === "quiz" ? [] : [[lesson.id, scoKeysOf(lesson)]])));
  if (quizIds.length > 0) {
    const attempts = await db
      .selectFrom("quizAttempts")
      .select(({ fn }) => ["userId", "lessonId", fn.max("scorePercent").as("score")])
      .where("userId", "in", userIds)
      .where("lessonId", "in", quizIds)
      .groupBy(["userId", "lessonId"])
      .execute();
    for (const { userId, lessonId, score } of attempts) best.set(`${userId} ${lessonId}`, score);
  }
  if (courses.size > 0) {
    const states = await db
      .selectFrom("lessonProgress")
      .select(["userId", "lessonId", "scos"])
      .where("userId", "in", userIds)
      .where("lessonId", "in", [...courses.keys()])
      .execute();
    for (const { userId, lessonId, scos } of states) {
      const score = scos ? courseResultOf(JSON.parse(scos) as Scos, courses.get(lessonId))?.scorePercent : undefined;
      if (score !== undefined) best.set(`${userId} ${lessonId}`, score);
    }
  }
  return best;
}

/** `scores` has a place for each scored lesson. */
export type ReportRow = Awaited<ReturnType<typeof nextLearners>>[number] & { scores: (number | undefined)[] };

/** A program's learners by address, a batch at a time. No transaction stays open, so a slow reader holds up nobody. */
export async function* reportRows(db: Db, programId: string, scored: PackagedLesson[]): AsyncGenerator<ReportRow[]> {
  const weight = scored.reduce((sum, { type }) => sum + SHARE_OF_BATCH[type === "quiz" ? "quiz" : "course"], 0);
  const count = Math.ceil(LEARNERS_AT_ONCE / Math.max(1, weight));
  const pause = createPause();
  let page = await nextLearners(db, programId, "", count);
  while (page.length > 0) {
    const best = await readBestScores(
      db,
      page.map(({ userId }) => userId),
      scored,
    );
    yield page
      .filter(({ status }) => status !== "withdrawn")
      .map((row) => ({ ...row, scores: scored.map(({ id }) => best.get(`${row.userId} ${id}`)) }));
    await pause();
    page = page.length < count ? [] : await nextLearners(db, programId, page.at(-1)!.email, count);
  }
}
