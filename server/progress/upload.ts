import { mergeAllWork, NO_WORK, type Work } from "@/domain/learning/merge";
import type { LessonProgress, Receipt } from "@/domain/schemas/progress";
import { toEnrollment } from "../catalog/rows";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { Caller } from "../http/caller";
import type { School } from "../school";
import { storeAttempts, type Receiving } from "./attempts";
import { lockHeldRows, type HeldRows, type KnownLesson } from "./heldRows";
import { groupBy, refuseItem, type Items, type Judged } from "./items";
import { mergeItems } from "./mergeItems";
import type { Pause } from "./pauses";
import { settleEnrollments } from "./recompute";
import { progressId, stampsOf, toLessonProgress, toScoredAttempt } from "./rows";
import { nextStamp } from "./stamps";

type ProgressRow = Row<"lessonProgress">;

/** Keeps the items of lessons that the learner may work on. A deleted lesson or a withdrawn enrollment still stores. */
function admit<Item extends { lessonId: string }>(
  { lessons, enrollments }: HeldRows,
  entries: Judged<Item>[],
): (Judged<Item> & { lesson: KnownLesson })[] {
  return entries.flatMap((entry) => {
    const lesson = lessons.get(entry.item.lessonId);
    if (lesson && enrollments.has(lesson.programId)) return [{ ...entry, lesson }];
    refuseItem(entry.verdict, lesson ? "not_enrolled" : "unknown_lesson");
    return [];
  });
}

const WORK_COLUMNS = ["state", "positionSec", "timeSpentSec", "updatedAt", "watched", "reflections"] as const;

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

/** `before` itself if the work adds nothing to it. `finishTimes` are when devices saw the lesson become complete. */
function toRow(
  { caller, now, stamp }: Receiving,
  lesson: KnownLesson,
  before: ProgressRow | undefined,
  work: Work,
  finishTimes: number[],
): ProgressRow {
  const updatedAt = Date.parse(work.updatedAt);
  const finishedAt = Math.max(0, Math.min(updatedAt, now, ...finishTimes));
  const row = {
    ...work,
    userId: caller.userId,
    lessonId: lesson.id,
    programId: lesson.programId,
    updatedAt,
    watched: JSON.stringify(work.watched),
    reflections: JSON.stringify(work.reflections),
    completedAt:
      before?.state === "completed"
        ? (before.completedAt ?? before.updatedAt)
        : work.state === "completed"
          ? finishedAt
          : null,
    stamp,
  };
  return before && WORK_COLUMNS.every((name) => row[name] === before[name]) ? before : row;
}

async function storeUpload(receiving: Receiving, held: HeldRows, items: Items): Promise<Receipt> {
  const { trx, caller, now, pause } = receiving;
  const { userId } = caller;
  const attempts = await storeAttempts(receiving, admit(held, items.attempts));
  const attemptsByLesson = groupBy(attempts, ({ lessonId }) => lessonId);
  const itemsByLesson = groupBy(admit(held, items.progress), ({ lesson }) => lesson.id);

  const progress: LessonProgress[] = [];
  const rows: ProgressRow[] = [];
  for (const lessonId of new Set([...itemsByLesson.keys(), ...attemptsByLesson.keys()])) {
    const lesson = held.lessons.get(lessonId);
    if (!lesson) continue;
    const before = held.progress.get(lessonId);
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
    await pause();
    rows.push(toRow(receiving, lesson, before, work, finishTimes));
    progress.push({ id: progressId(userId, lessonId), userId, lessonId, programId: lesson.programId, ...work });
    await pause();
  }

  const changed = rows.filter((row) => row !== held.progress.get(row.lessonId));
  await saveProgress(trx, changed);
  await pause();
  const advanced = changed.filter(
    ({ lessonId, state }) => state === "completed" && held.progress.get(lessonId)?.state !== "completed",
  );
  const programIds = [...new Set(advanced.map(({ programId }) => programId))];
  const settled = programIds.length > 0 ? await settleEnrollments(trx, { programIds, userIds: [userId] }, now) : [];
  for (const row of settled) held.enrollments.set(row.programId, row);
  const enrollments = [...held.enrollments.values()].filter(({ status }) => status !== "withdrawn");
  return {
    results: items.results,
    progress,
    attempts: attempts.map(toScoredAttempt),
    enrollments: enrollments.map(toEnrollment),
    stamps: stampsOf({ progress: rows, attempts, enrollments }),
  };
}

/** One transaction, in a number of statements that does not depend on the number of items. */
export async function receiveUpload(school: School, caller: Caller, items: Items, pause: Pause): Promise<Receipt> {
  const lessonIds = [...new Set([...items.progress, ...items.attempts].map(({ item }) => item.lessonId))];
  if (lessonIds.length === 0) return { results: items.results, progress: [], attempts: [], enrollments: [] };
  const played = items.progress.flatMap(({ item }) =>
    item.watched && item.state !== "completed" ? item.lessonId : [],
  );

  return school.db.transaction().execute(async (trx) => {
    const held = await lockHeldRows(trx, caller.userId, lessonIds, played);
    const now = school.now();
    return storeUpload({ trx, caller, now, stamp: nextStamp(now), pause }, held, items);
  });
}
