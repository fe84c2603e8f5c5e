import type { LessonProgress, LessonState } from "../schemas/progress";
import { mergeReflections } from "./reflections";
import { mergeWatched } from "./spans";

/** What a learner did in one lesson. `updatedAt` is as `toISOString` writes it, so that text order is time order. */
export type Work = Pick<
  LessonProgress,
  "state" | "positionSec" | "timeSpentSec" | "updatedAt" | "watched" | "reflections"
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

/** The one merge of the app and the server: commutative, associative and idempotent. No clock decides anything. */
export function mergeWork(a: Work, b: Work): Work {
  return {
    state: RANK[a.state] >= RANK[b.state] ? a.state : b.state,
    positionSec: Math.max(a.positionSec, b.positionSec),
    timeSpentSec: Math.max(a.timeSpentSec, b.timeSpentSec),
    updatedAt: a.updatedAt >= b.updatedAt ? a.updatedAt : b.updatedAt,
    watched: mergeWatched(a.watched, b.watched),
    reflections: mergeReflections(a.reflections, b.reflections),
  };
}

/** Whether two results of `mergeWork` hold the same learning, whatever their times. */
export function sameWork(a: Work, b: Work): boolean {
  return (
    a.state === b.state &&
    a.positionSec === b.positionSec &&
    a.timeSpentSec === b.timeSpentSec &&
    JSON.stringify([a.watched, a.reflections]) === JSON.stringify([b.watched, b.reflections])
  );
}
