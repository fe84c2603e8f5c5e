import { createPause } from "@/domain/pause";
import type { AttemptAllowance, AttemptGrant } from "@/domain/schemas/progress";
import { recordAudit } from "../audit/record";
import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";
import type { School } from "../school";
import { limitOf } from "./attempts";
import { groupBy } from "./items";
import { toQuizVersion } from "./quizVersions";
import { extraAttemptsOf } from "./rows";
import { nextStamp } from "./stamps";

/** By lesson id, for those of the lessons that are quizzes of the enrollment's program. Attempts left may be below 0. */
async function countAttempts(
  db: Db,
  enrollment: Row<"enrollments">,
  lessonIds: string[],
): Promise<Map<string, AttemptAllowance>> {
  const allowances = new Map<string, AttemptAllowance>();
  if (lessonIds.length === 0) return allowances;
  const attempts = await db
    .selectFrom("quizAttempts")
    .selectAll()
    .where("userId", "=", enrollment.userId)
    .where("lessonId", "in", lessonIds)
    .execute();
  const versions = await db
    .selectFrom("lessons")
    .innerJoin("lessonVersions", (join) =>
      join.onRef("lessonId", "=", "lessons.id").onRef("lessonVersions.version", "=", "lessons.version"),
    )
    .select(["lessonId", "lessons.version", "passPercent", "maxAttempts", "questions"])
    .where("lessons.id", "in", lessonIds)
    .where("programId", "=", enrollment.programId)
    .where("deletedAt", "is", null)
    .execute();
  const [taken, granted, pause] = [
    groupBy(attempts, (row) => row.lessonId),
    extraAttemptsOf(enrollment),
    createPause(),
  ];
  for (const row of versions) {
    const [quiz, earlier] = [toQuizVersion(row), taken.get(row.lessonId) ?? []];
    const extraAttempts = granted?.[row.lessonId] ?? 0;
    if (quiz)
      allowances.set(row.lessonId, {
        extraAttempts,
        attemptsLeft: limitOf([quiz], earlier) + extraAttempts - earlier.length,
      });
    await pause();
  }
  return allowances;
}

const shown = ({ extraAttempts, attemptsLeft }: AttemptAllowance): AttemptAllowance => ({
  extraAttempts,
  attemptsLeft: Math.max(0, attemptsLeft),
});

export async function readAllowances(
  db: Db,
  enrollment: Row<"enrollments">,
  lessonIds: string[],
): Promise<Map<string, AttemptAllowance>> {
  const counted = await countAttempts(db, enrollment, lessonIds);
  return new Map([...counted].map(([lessonId, allowance]) => [lessonId, shown(allowance)]));
}

/** Grants ride on the enrollment, whose new stamp brings them to the learner's devices. */
export function grantAttempt(
  school: School,
  actorId: string,
  enrollmentId: string,
  { lessonId, extraAttempts: seen }: AttemptGrant,
): Promise<AttemptAllowance> {
  return school.db.transaction().execute(async (trx) => {
    const own = trx.updateTable("enrollments").where("id", "=", enrollmentId);
    const locked = await own
      .set({ stamp: nextStamp(school.now()) })
      .returningAll()
      .executeTakeFirst();
    const enrollment = found(locked, "enrollment");
    const before = (await countAttempts(trx, enrollment, [lessonId])).get(lessonId);
    if (!before) throw refuse(404, "not_found.quiz");
    if (seen !== undefined && seen < before.extraAttempts) return shown(before);

    // Attempts beyond the limit, from a second offline device, must not swallow the grant.
    const added = 1 + Math.max(0, -before.attemptsLeft);
    const extraAttempts = before.extraAttempts + added;
    const granted = { ...extraAttemptsOf(enrollment), [lessonId]: extraAttempts };
    await own.set({ extraAttempts: JSON.stringify(granted) }).execute();
    const { title } = await trx
      .selectFrom("programs")
      .select("title")
      .where("id", "=", enrollment.programId)
      .executeTakeFirstOrThrow();
    await recordAudit(
      trx,
      { actorId, subjectId: enrollment.userId, at: school.now() },
      { action: "attemptGranted", program: title },
    );
    return { extraAttempts, attemptsLeft: before.attemptsLeft + added };
  });
}
