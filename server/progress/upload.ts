import { applyCompletionRule } from "@/domain/learning/completion";
import { mergeWork, NO_WORK, sameWork, type Work } from "@/domain/learning/merge";
import type { LessonProgress, ProgressItem, Receipt } from "@/domain/schemas/progress";
import { toEnrollment } from "../catalog/rows";
import { toIso } from "../db/columns";
import type { Db } from "../db/tables";
import type { Caller } from "../http/caller";
import type { School } from "../school";
import { storeAttempts } from "./attempts";
import { refuse, type Items, type Judged } from "./items";
import { settleEnrollments } from "./recompute";
import { progressId, toProgressRow, toQuizAttempt } from "./rows";
import { lockStanding, type KnownLesson, type Standing } from "./standing";

/** A row must come back to every device, and Android cannot read a stored value above 2 MB. */
const MAX_ROW_BYTES = 1_000_000;
const MAX_REFLECTIONS = 100;

/** Keeps the items of lessons that the learner may work on. A deleted lesson or a withdrawn enrollment still stores. */
function admit<Item extends { lessonId: string }>(
  { lessons, enrollments }: Standing,
  entries: Judged<Item>[],
): (Judged<Item> & { lesson: KnownLesson })[] {
  return entries.flatMap((entry) => {
    const lesson = lessons.get(entry.item.lessonId);
    if (lesson && enrollments.has(lesson.programId)) return [{ ...entry, lesson }];
    refuse(entry.verdict, lesson ? "not_enrolled" : "unknown_lesson");
    return [];
  });
}

/** The item as the merge may take it. A time from the future is capped, and is no news unless the work is. */
function workOf(item: ProgressItem, lesson: KnownLesson, held: Work | undefined, now: number): Work {
  const sentAt = Date.parse(item.updatedAt);
  const merged = mergeWork(held ?? NO_WORK, {
    state: lesson.type === "quiz" && item.state === "completed" ? "inProgress" : item.state,
    positionSec: Math.floor(item.positionSec),
    timeSpentSec: Math.floor(item.timeSpentSec),
    updatedAt: toIso(Math.min(sentAt, now)),
    watched: item.watched ?? {},
    reflections: item.reflections ?? [],
  });
  if (held && sentAt > now && sameWork(merged, held)) return held;
  return applyCompletionRule(merged, lesson.type, lesson.videos);
}

function isTooLarge({ watched, reflections }: Work): boolean {
  return (
    reflections.length > MAX_REFLECTIONS || Buffer.byteLength(JSON.stringify([watched, reflections])) > MAX_ROW_BYTES
  );
}

export async function saveProgress(trx: Db, rows: LessonProgress[]): Promise<void> {
  if (rows.length === 0) return;
  await trx
    .insertInto("lessonProgress")
    .values(rows.map(toProgressRow))
    .onConflict((conflict) =>
      conflict.columns(["userId", "lessonId"]).doUpdateSet(({ ref }) => ({
        state: ref("excluded.state"),
        positionSec: ref("excluded.positionSec"),
        timeSpentSec: ref("excluded.timeSpentSec"),
        updatedAt: ref("excluded.updatedAt"),
        watched: ref("excluded.watched"),
        reflections: ref("excluded.reflections"),
      })),
    )
    .execute();
}

/** One transaction, in a number of statements that does not depend on the number of items. */
export async function receiveUpload(school: School, caller: Caller, items: Items): Promise<Receipt> {
  const { userId } = caller;
  const { results } = items;
  const lessonIds = [...new Set([...items.progress, ...items.attempts].map(({ item }) => item.lessonId))];
  if (lessonIds.length === 0) return { results, progress: [], attempts: [], enrollments: [] };
  const played = items.progress.filter(({ item }) => item.watched && item.state !== "completed");

  return school.db.transaction().execute(async (trx) => {
    const standing = await lockStanding(
      trx,
      userId,
      lessonIds,
      played.map(({ item }) => item.lessonId),
    );
    const now = school.now();
    const touched = new Map<string, LessonProgress>();
    const held = (lessonId: string): Work | undefined => touched.get(lessonId) ?? standing.progress.get(lessonId);
    function keep(lessonId: string, programId: string, work: Work): void {
      touched.set(lessonId, { id: progressId(userId, lessonId), userId, lessonId, programId, ...work });
    }

    for (const { item, lesson, verdict } of admit(standing, items.progress)) {
      const work = workOf(item, lesson, held(lesson.id), now);
      if (isTooLarge(work)) refuse(verdict, "too_large");
      else keep(lesson.id, lesson.programId, work);
    }
    const attempts = (await storeAttempts(trx, caller, admit(standing, items.attempts), now)).map(toQuizAttempt);
    for (const { lessonId, programId, passed, at } of attempts) {
      const earned: Work = { ...NO_WORK, state: passed ? "completed" : "inProgress", updatedAt: at };
      keep(lessonId, programId, mergeWork(held(lessonId) ?? NO_WORK, earned));
    }

    const progress = [...touched.values()];
    const changed = progress.filter((row) => {
      const before = standing.progress.get(row.lessonId);
      return !before || before.updatedAt !== row.updatedAt || !sameWork(before, row);
    });
    await saveProgress(trx, changed);

    const advanced = changed.filter(
      ({ lessonId, state }) => state === "completed" && standing.progress.get(lessonId)?.state !== "completed",
    );
    const programIds = [...new Set(advanced.map(({ programId }) => programId))];
    const settled = programIds.length > 0 ? await settleEnrollments(trx, { programIds, userIds: [userId] }, now) : [];
    for (const row of settled) standing.enrollments.set(row.programId, row);
    const enrollments = [...standing.enrollments.values()].filter(({ status }) => status !== "withdrawn");
    return { results, progress, attempts, enrollments: enrollments.map(toEnrollment) };
  });
}
