import { earnsExtraAttempt, scoreAnswers, type Quiz } from "@/domain/learning/scoring";
import type { Pause } from "@/domain/pause";
import type { AttemptItem } from "@/domain/schemas/progress";
import { toFlag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { Caller } from "../http/caller";
import type { KnownLesson } from "./heldRows";
import { groupBy, refuseItem, type Judged } from "./items";
import { readQuizVersions, versionTaken, type QuizVersion } from "./quizVersions";
import { extraAttemptsOf, toQuizAttempt } from "./rows";

type Attempt = Row<"quizAttempts">;
export type Offered = Judged<AttemptItem> & { lesson: KnownLesson; enrollment: Row<"enrollments"> };

/** Some uploads, from the start of their transaction. */
export type Receiving = { trx: Db; now: number; stamp: number; pause: Pause };

/** The quizzes by lesson id, and the stored attempts by user id. */
export type QuizHistory = { versions: Map<string, QuizVersion[]>; stored: Map<string, Attempt[]> };

export async function readQuizHistory(
  { trx, pause }: Receiving,
  userIds: string[],
  offered: Offered[],
): Promise<QuizHistory> {
  if (offered.length === 0) return { versions: new Map(), stored: new Map() };
  const stored = await trx
    .selectFrom("quizAttempts")
    .selectAll()
    .where("userId", "in", userIds)
    .where(({ eb, or }) =>
      or([
        eb("lessonId", "in", [...new Set(offered.map(({ lesson }) => lesson.id))]),
        eb("id", "in", [...new Set(offered.map(({ item }) => item.id))]),
      ]),
    )
    .execute();
  return { versions: await readQuizVersions(trx, offered, pause), stored: groupBy(stored, ({ userId }) => userId) };
}

/** The higher limit of the two versions, and one more where an earlier failure would pass today. */
export function limitOf(quizzes: Quiz[], earlier: Attempt[]): number {
  const limit = Math.max(...quizzes.map(({ quizSettings }) => quizSettings.maxAttempts));
  if (earlier.length < limit) return limit;
  const scores = earlier.map(toQuizAttempt);
  // A pass that this device has not heard of must not take away an attempt that it offered.
  const failures = scores.filter(({ passed }) => !passed);
  return limit + Number(quizzes.some((quiz) => earnsExtraAttempt(quiz, failures)));
}

/**
 * Scores the attempts that the rule allows. `added` are to be stored, and `answered` also has those stored before.
 *
 * A device answers for its own attempts and for those it could have known of when it first signed in. So it can never
 * exceed the limit, a new device gains nothing, and a pass earned on a second offline device stands.
 */
export async function judgeAttempts(
  { trx, now, stamp, pause }: Receiving,
  caller: Caller,
  { versions, stored: storedByUser }: QuizHistory,
  offered: Offered[],
): Promise<{ added: Attempt[]; answered: Attempt[] }> {
  const { userId, deviceId } = caller;
  const stored = offered.length > 0 ? (storedByUser.get(userId) ?? []) : [];
  const byId = new Map(stored.map((attempt) => [attempt.id, attempt]));
  const byLesson = groupBy(stored, ({ lessonId }) => lessonId);
  const signedInAt = stored.some((attempt) => attempt.deviceId !== deviceId) ? await firstSignIn(trx, caller) : 0;
  const isCharged = (attempt: Attempt): boolean => attempt.deviceId === deviceId || attempt.storedAt < signedInAt;

  // At the limit, every earlier attempt is scored again. Hundreds of refusals must not each do that.
  const limitsFound = new Map<string, number>();

  function judge({ item, lesson, enrollment, verdict }: Offered, earlier: Attempt[]): Attempt | void {
    if (lesson.type !== "quiz") return refuseItem(verdict, "invalid");
    const known = versions.get(lesson.id) ?? [];
    const taken = versionTaken(known, item);
    if (!taken) return refuseItem(verdict, "unknown_version");
    const current = known.filter(({ version }) => version === lesson.version);
    const situation = `${lesson.id} ${taken.version} ${earlier.length}`;
    const limit =
      limitsFound.get(situation) ??
      limitOf([taken, ...current], earlier) + (extraAttemptsOf(enrollment)?.[lesson.id] ?? 0);
    limitsFound.set(situation, limit);
    if (earlier.filter(isCharged).length >= limit) return refuseItem(verdict, "quiz_locked");

    const { scorePercent, passed } = scoreAnswers(taken, item.answers);
    return {
      id: item.id,
      userId,
      deviceId,
      lessonId: lesson.id,
      programId: lesson.programId,
      lessonVersion: taken.version,
      quizId: taken.quizId,
      passPercent: taken.quizSettings.passPercent,
      answers: JSON.stringify(item.answers),
      scorePercent,
      passed: toFlag(passed),
      overLimit: toFlag(earlier.length >= limit),
      at: Math.max(0, Math.min(Date.parse(item.at), now)),
      storedAt: now,
      stamp,
    };
  }

  const added: Attempt[] = [];
  for (const entry of offered) {
    await pause();
    const earlier = byLesson.get(entry.lesson.id) ?? [];
    const attempt = !byId.has(entry.item.id) && judge(entry, earlier);
    if (!attempt) continue;
    byId.set(attempt.id, attempt);
    byLesson.set(attempt.lessonId, [...earlier, attempt]);
    added.push(attempt);
  }
  return { added, answered: [...new Set(offered.flatMap(({ item }) => byId.get(item.id) ?? []))] };
}

async function firstSignIn(trx: Db, { userId, deviceId }: Caller): Promise<number> {
  const device = await trx
    .selectFrom("devices")
    .select("firstSignedInAt")
    .where("userId", "=", userId)
    .where("deviceId", "=", deviceId)
    .executeTakeFirstOrThrow();
  return device.firstSignedInAt;
}
