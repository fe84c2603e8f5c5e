import { mergeAllWork, NO_WORK, type Work } from "@/domain/learning/merge";
import { createPause } from "@/domain/pause";
import type { LessonProgress, Receipt } from "@/domain/schemas/progress";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { Caller } from "../http/caller";
import type { School } from "../school";
import { judgeAttempts, readQuizHistory, type Receiving } from "./attempts";
import { lockHeldRows, ownKey, type HeldRows, type KnownLesson } from "./heldRows";
import { groupBy, refuseItem, type Items, type Judged } from "./items";
import { mergeItems } from "./mergeItems";
import { settleEnrollments } from "./recompute";
import { progressId, stampsOf, toLessonProgress, toOwnEnrollment, toScoredAttempt } from "./rows";
import { nextStamp } from "./stamps";

type ProgressRow = Row<"lessonProgress">;
export type ReceivedUpload = { caller: Caller; items: Items; bytes: number };

/** Keeps the items of lessons that the learner may work on. A deleted lesson or a withdrawn enrollment still stores. */
function admit<Item extends { lessonId: string }>(
  { lessons, enrollments }: HeldRows,
  userId: string,
  entries: Judged<Item>[],
): (Judged<Item> & { lesson: KnownLesson; enrollment: Row<"enrollments"> })[] {
  return entries.flatMap((entry) => {
    const lesson = lessons.get(entry.item.lessonId);
    const enrollment = lesson && enrollments.get(ownKey(userId, lesson.programId));
    if (enrollment) return [{ item: entry.item, verdict: entry.verdict, lesson, enrollment }];
    refuseItem(entry.verdict, lesson ? "not_enrolled" : "unknown_lesson");
    return [];
  });
}

/** SQLite holds the thread for a whole statement. */
const CHARS_A_STATEMENT = 1_000_000;
const WORK_COLUMNS = ["state", "positionSec", "timeSpentSec", "updatedAt", "watched", "reflections", "scos"] as const;

export async function saveProgress(trx: Db, rows: ProgressRow[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = [...WORK_COLUMNS, "completedAt", "stamp"] as const;
  await trx
    .insertInto("lessonProgress")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "lessonId"])
        .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
}

/** When the lesson was finished: as already known, or as a device saw it, or else when it was last worked on. */
function finishTimeOf(before: ProgressRow | undefined, work: Work, reported: number[]): number | null {
  if (before?.state === "completed") return before.completedAt ?? before.updatedAt;
  return work.state === "completed" ? Math.max(0, Math.min(Date.parse(work.updatedAt), ...reported)) : null;
}

/** The learner's merged rows, for the receipt and for the table. A row that gains nothing is the held one itself. */
async function mergeRows(
  { now, stamp, pause }: Receiving,
  held: HeldRows,
  { caller: { userId }, items }: ReceivedUpload,
  attempts: Row<"quizAttempts">[],
): Promise<{ progress: LessonProgress[]; rows: ProgressRow[] }> {
  const attemptsByLesson = groupBy(attempts, ({ lessonId }) => lessonId);
  const itemsByLesson = groupBy(admit(held, userId, items.progress), ({ lesson }) => lesson.id);
  const progress: LessonProgress[] = [];
  const rows: ProgressRow[] = [];
  for (const lessonId of new Set([...itemsByLesson.keys(), ...attemptsByLesson.keys()])) {
    const lesson = held.lessons.get(lessonId);
    if (!lesson) continue;
    const { programId } = lesson;
    const before = held.progress.get(ownKey(userId, lessonId));
    const heldWork = before && toLessonProgress(before);
    const entries = itemsByLesson.get(lessonId) ?? [];
    const taken = attemptsByLesson.get(lessonId) ?? [];
    let work = await mergeItems({ lesson, held: heldWork, entries }, now, pause);
    if (taken.length > 0) {
      const earned = taken.map(({ passed, at }): Work => ({
        ...NO_WORK,
        state: passed ? "completed" : "inProgress",
        updatedAt: toIso(at),
      }));
      work = mergeAllWork([work ?? heldWork ?? NO_WORK, ...earned]);
    }
    if (!work) continue;

    const finishTimes =
      lesson.type === "quiz"
        ? taken.flatMap(({ passed, at }) => (passed ? [at] : []))
        : entries.flatMap(({ item }) => (item.completedAt ? [Date.parse(item.completedAt)] : []));
    const { state, positionSec, timeSpentSec, updatedAt, watched, reflections, scos } = work;
    const row: ProgressRow = {
      userId,
      lessonId,
      programId,
      state,
      positionSec,
      timeSpentSec,
      updatedAt: Date.parse(updatedAt),
      watched: JSON.stringify(watched),
      reflections: JSON.stringify(reflections),
      scos: scos ? JSON.stringify(scos) : null,
      completedAt: finishTimeOf(before, work, finishTimes),
      stamp,
    };
    rows.push(before && WORK_COLUMNS.every((name) => row[name] === before[name]) ? before : row);
    progress.push({ id: progressId(userId, lessonId), userId, lessonId, programId, ...work });
    await pause();
  }
  return { progress, rows };
}

/** Stores the rows that changed, and brings the enrollments in `held` in line with the lessons that they complete. */
async function saveRows({ trx, now, pause }: Receiving, held: HeldRows, rows: ProgressRow[]): Promise<void> {
  const before = ({ userId, lessonId }: ProgressRow): ProgressRow | undefined =>
    held.progress.get(ownKey(userId, lessonId));
  const changed = rows.filter((row) => row !== before(row));
  let chars = 0;
  const parts = groupBy(changed, ({ watched, reflections, scos }) =>
    String(Math.floor((chars += watched.length + reflections.length + (scos?.length ?? 0)) / CHARS_A_STATEMENT)),
  );
  for (const part of parts.values()) {
    await saveProgress(trx, part);
    await pause();
  }
  const advanced = changed.filter((row) => row.state === "completed" && before(row)?.state !== "completed");
  if (advanced.length === 0) return;
  const scope = {
    programIds: [...new Set(advanced.map(({ programId }) => programId))],
    userIds: [...new Set(advanced.map(({ userId }) => userId))],
  };
  for (const row of await settleEnrollments(trx, scope, now))
    held.enrollments.set(ownKey(row.userId, row.programId), row);
}

async function storeUploads(
  school: School,
  receiving: Receiving,
  held: HeldRows,
  uploads: ReceivedUpload[],
): Promise<Receipt[]> {
  const offered = uploads.map(({ caller, items }) => admit(held, caller.userId, items.attempts));
  const history = await readQuizHistory(
    receiving,
    uploads.map(({ caller }) => caller.userId),
    offered.flat(),
  );
  const merged = [];
  for (const [index, upload] of uploads.entries()) {
    const { added, answered } = await judgeAttempts(receiving, upload.caller, history, offered[index] ?? []);
    merged.push({ upload, added, answered, ...(await mergeRows(receiving, held, upload, answered)) });
  }
  const added = merged.flatMap((each) => each.added);
  if (added.length > 0) await receiving.trx.insertInto("quizAttempts").values(added).execute();
  await saveRows(
    receiving,
    held,
    merged.flatMap(({ rows }) => rows),
  );

  return merged.map(({ upload: { caller, items }, answered, progress, rows }) => {
    const programIds = new Set(lessonIdsOf(items).flatMap((id) => held.lessons.get(id)?.programId ?? []));
    const enrollments = [...programIds]
      .flatMap((programId) => held.enrollments.get(ownKey(caller.userId, programId)) ?? [])
      .filter(({ status }) => status !== "withdrawn");
    return {
      results: items.results,
      progress,
      attempts: answered.map(toScoredAttempt),
      enrollments: enrollments.map((row) => toOwnEnrollment(school, row)),
      stamps: stampsOf({ progress: rows, attempts: answered, enrollments }),
    };
  });
}

export function lessonIdsOf({ progress, attempts }: Items): string[] {
  return [...progress, ...attempts].map(({ item }) => item.lessonId);
}

/**
 * Stores uploads of different learners, each with at least one well-formed item. They share one transaction, in a number
 * of statements that does not depend on the number of items, so a crowd costs less per device than one device alone.
 */
export function receiveUploads(school: School, uploads: ReceivedUpload[]): Promise<Receipt[]> {
  const named = new Map(uploads.map(({ caller, items }) => [caller.userId, lessonIdsOf(items)]));
  const unfinished = uploads.flatMap(({ items }) => items.progress).filter(({ item }) => item.state !== "completed");
  const played = unfinished.flatMap(({ item }) => (item.watched ? item.lessonId : []));
  const launched = unfinished.flatMap(({ item }) => (item.scos ? item.lessonId : []));

  return school.db.transaction().execute(async (trx) => {
    const pause = createPause();
    const held = await lockHeldRows(trx, named, played, launched);
    const now = school.now();
    return storeUploads(school, { trx, now, stamp: nextStamp(now), pause }, held, uploads);
  });
}
