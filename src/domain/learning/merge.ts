import type { LessonProgress, LessonState } from "../schemas/progress";
import { latestReflections } from "./reflections";
import { mergeScos } from "./scos";
import { mergeWatched } from "./spans";

/** What a learner did in one lesson. `updatedAt` is as `toISOString` writes it, so that text order is time order. */
export type Work = Pick<
  LessonProgress,
  "state" | "positionSec" | "timeSpentSec" | "updatedAt" | "watched" | "reflections" | "scos"
>;

/** Merging this into any work changes nothing. */
export const NO_WORK: Work = {
  state: "notStarted",
  positionSec: 0,
  timeSpentSec: 0,
  updatedAt: "1970-01-01T00:00:00.000Z",
  watched: {},
  reflections: [],
};

const RANK: Record<LessonState, number> = { notStarted: 0, inProgress: 1, completed: 2 };

/**
 * The one merge of the app and the server: commutative, associative and idempotent. No clock decides anything.
 * Merging many at once passes over a large row once, not once for each of the others.
 */
export function mergeAllWork(works: readonly Work[]): Work {
  let { state, positionSec, timeSpentSec, updatedAt } = NO_WORK;
  for (const work of works) {
    if (RANK[work.state] > RANK[state]) state = work.state;
    if (work.updatedAt > updatedAt) updatedAt = work.updatedAt;
    positionSec = Math.max(positionSec, work.positionSec);
    timeSpentSec = Math.max(timeSpentSec, work.timeSpentSec);
  }
  const watched = mergeWatched(works.map((work) => work.watched));
  const reflections = latestReflections(works.flatMap((work) => work.reflections));
  const scos = mergeScos(works.map((work) => work.scos));
  return { state, positionSec, timeSpentSec, updatedAt, watched, reflections, ...(scos && { scos }) };
}

export function mergeWork(a: Work, b: Work): Work {
  return mergeAllWork([a, b]);
}

/** Whether two results of `mergeWork` hold the same learning, whatever their times. */
export function sameWork(a: Work, b: Work): boolean {
  return (
    a.state === b.state &&
    a.positionSec === b.positionSec &&
    a.timeSpentSec === b.timeSpentSec &&
    JSON.stringify([a.watched, a.reflections, a.scos]) === JSON.stringify([b.watched, b.reflections, b.scos])
  );
}

/** A row must come back to every device, and Android cannot read a stored value above 2 MB. */
const MAX_ROW_BYTES = 1_000_000;
export const MAX_SCOS = 2_000;

/** Of a SCO only the CMI data is measured, so that there is always room for its status and score. */
export function isTooLarge({ watched, reflections, scos = {} }: Work): boolean {
  const cmi = Object.values(scos).map((state) => state.cmi);
  const text = JSON.stringify([watched, reflections, ...cmi.filter((data) => data !== "{}")]);
  if (cmi.length > MAX_SCOS || text.length > MAX_ROW_BYTES) return true;
  return text.length * 3 > MAX_ROW_BYTES && new TextEncoder().encode(text).length > MAX_ROW_BYTES;
}
