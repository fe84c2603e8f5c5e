import { applyCompletionRule } from "@/domain/learning/completion";
import { isTooLarge, mergeAllWork, mergeWork, NO_WORK, sameWork, type Work } from "@/domain/learning/merge";
import { keepsMoreThan } from "@/domain/learning/reflections";
import { finishesCourse, resultsOnly } from "@/domain/learning/scos";
import type { Pause } from "@/domain/pause";
import type { ProgressItem } from "@/domain/schemas/progress";
import { toIso } from "../db/columns";
import type { KnownLesson } from "./heldRows";
import { refuseItem, tooManyCounters, type Judged } from "./items";

const MAX_REFLECTIONS = 100;

export type LessonItems = { lesson: KnownLesson; held: Work | undefined; entries: Judged<ProgressItem>[] };

/** The item as the merge may take it. Only a passed attempt completes a quiz. */
function workOf(item: ProgressItem, lesson: KnownLesson, now: number): Work {
  const sentAt = Date.parse(item.updatedAt);
  return {
    state: lesson.type === "quiz" && item.state === "completed" ? "inProgress" : item.state,
    positionSec: Math.floor(item.positionSec),
    timeSpentSec: Math.floor(item.timeSpentSec),
    updatedAt: sentAt > now ? NO_WORK.updatedAt : toIso(sentAt),
    watched: item.watched ?? {},
    reflections: item.reflections ?? [],
    scos: lesson.type === "simulation" ? item.scos : undefined,
  };
}

/** Undefined if the row would be too large. The reflections are counted first, since merging too many is slow. */
async function mergeWithinLimits(works: Work[], pause: Pause): Promise<Work | undefined> {
  const reflections = works.flatMap((work) => work.reflections);
  if (tooManyCounters(reflections)) return undefined;
  if (reflections.length > MAX_REFLECTIONS && keepsMoreThan(MAX_REFLECTIONS, reflections)) return undefined;
  await pause();
  const merged = mergeAllWork(works);
  await pause();
  return isTooLarge(merged) ? undefined : merged;
}

/** A course whose place does not fit is still refused, and its completion, time and scores count all the same. */
function withCourseResults(stored: Work, refused: Work[]): Work | undefined {
  const courses = refused.filter(({ scos }) => scos).map((work) => ({ ...work, watched: {}, reflections: [] }));
  const { scos, ...rest } = mergeAllWork(courses);
  const merged = scos && mergeWork(stored, { ...rest, scos: resultsOnly(stored.scos, scos) });
  return merged && !isTooLarge(merged) ? merged : undefined;
}

/**
 * Merges all of an upload's items for one lesson into its row at once. If they do not fit, it finds by halving how many
 * of the first ones do, and refuses the rest. Undefined if it stored none.
 */
export async function mergeItems(
  { lesson, held, entries }: LessonItems,
  now: number,
  pause: Pause,
): Promise<Work | undefined> {
  const works = entries.map(({ item }) => workOf(item, lesson, now));
  let merged: Work | undefined;
  let [fitting, tooMany] = [0, works.length + 1];
  for (let count = works.length; count > fitting; count = Math.floor((fitting + tooMany) / 2)) {
    const result = await mergeWithinLimits([held ?? NO_WORK, ...works.slice(0, count)], pause);
    if (result) [merged, fitting] = [result, count];
    else tooMany = count;
  }
  for (const { verdict } of entries.slice(fitting)) refuseItem(verdict, "too_large");
  merged = withCourseResults(merged ?? held ?? NO_WORK, works.slice(fitting)) ?? merged;
  if (!merged) return undefined;

  // A time from the future is capped, and is no news unless the work is.
  const fromFuture = entries.slice(0, fitting).some(({ item }) => Date.parse(item.updatedAt) > now);
  if (fromFuture && !(held && sameWork(merged, held))) merged.updatedAt = toIso(now);
  // Two devices may each have finished a part of a course.
  if (finishesCourse(merged.scos, lesson.scoKeys)) return { ...merged, state: "completed" };
  return applyCompletionRule(merged, lesson.type, lesson.videos);
}
