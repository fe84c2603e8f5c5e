import { fingerprint } from "../contentId";
import type { PackagedLesson } from "../schemas/catalog";
import { scoStatusSchema, type CourseResult, type ScoState, type ScoStatus, type Scos } from "../schemas/progress";

/** What a course has set, by the standard's dotted names: `{ "cmi.core.lesson_location": "3" }`. Either version's. */
export type Cmi = Record<string, string>;

type OfLesson = Pick<PackagedLesson, "course">;

/** A new edition of a course keeps its SCOs' ids, and so their state. One version of SCORM cannot load the other's. */
export const scoKeyOf = ({ course }: OfLesson, scoId: string): string => fingerprint([course?.standard, scoId]);

const NOT_BEGUN: ScoState = { status: "incomplete", moves: 0, steps: 0, saves: 0, cmi: "{}" };

const rankOf = (status: ScoStatus): number => scoStatusSchema.options.indexOf(status);
export const isFinished = (status: ScoStatus | undefined): boolean => status === "completed" || status === "passed";

function statusIn(cmi: Cmi): ScoStatus {
  const said = [cmi["cmi.core.lesson_status"], cmi["cmi.success_status"], cmi["cmi.completion_status"]];
  return (["passed", "failed", "completed"] as const).find((status) => said.includes(status)) ?? "incomplete";
}

/** From 0 to 100. A raw score without a range is a percentage, as SCORM 1.2 prescribes. */
function scoreIn(cmi: Cmi): number | undefined {
  const part = (name: string): number | undefined => {
    const value = parseFloat(cmi[`cmi.score.${name}`] || cmi[`cmi.core.score.${name}`] || "");
    return Number.isFinite(value) ? value : undefined;
  };
  const [raw, min = 0, max = 100] = ["raw", "min", "max"].map(part);
  const share = part("scaled") ?? (raw === undefined ? NaN : max > min ? (raw - min) / (max - min) : raw / 100);
  return Number.isNaN(share) ? undefined : Math.round(Math.min(1, Math.max(0, share)) * 10_000) / 100;
}

const bookmarkIn = (cmi: Cmi): string => cmi["cmi.location"] ?? cmi["cmi.core.lesson_location"] ?? "";
const suspendDataIn = (cmi: Cmi): string => cmi["cmi.suspend_data"] ?? "";

/** What to give a course at its launch. The server does not look inside, so text that is no CMI data starts it afresh. */
export function cmiOf(state: ScoState | undefined): Cmi {
  try {
    const elements = Object.entries(JSON.parse(state?.cmi ?? "{}") as object);
    return Object.fromEntries(elements.filter(([, value]) => typeof value === "string"));
  } catch {
    return {};
  }
}

/** The state after a course that ran from `before` has reported `cmi`. It is `before`, or comes after it in the merge. */
export function afterReport(before: ScoState | undefined, cmi: Cmi): ScoState {
  const from = before ?? NOT_BEGUN;
  // JSON escapes NUL and half of a surrogate pair, which compressed suspend data is full of.
  const text = JSON.stringify(cmi, Object.keys(cmi).sort());
  if (text === from.cmi) return from;
  const [known, reported, score] = [cmiOf(from), statusIn(cmi), scoreIn(cmi)];
  const status = rankOf(reported) > rankOf(from.status) ? reported : from.status;
  // Until it is finished a score may be a running one. After that, only a better result replaces it.
  const settled = isFinished(from.status) && status === from.status;
  const counts = score !== undefined && (!settled || (isFinished(reported) && score > (from.scorePercent ?? -1)));
  return {
    status,
    scorePercent: counts ? score : from.scorePercent,
    moves: from.moves + Number(bookmarkIn(cmi) !== bookmarkIn(known)),
    steps: from.steps + Number(suspendDataIn(cmi) !== suspendDataIn(known)),
    saves: from.saves + 1,
    cmi: text,
  };
}

/** How far a state has come, the weightiest first. A course that is only left open gains nothing but `saves`. */
function reachOf({ status, scorePercent = -1, moves, steps, saves, cmi }: ScoState): number[] {
  return [rankOf(status), isFinished(status) ? scorePercent : -1, moves, steps, saves, scorePercent, cmi.length];
}

/** Suspend data is the course's own, so two cannot be joined: the merge is the maximum of one total order. */
function furtherOf(a: ScoState, b: ScoState): ScoState {
  const theirs = reachOf(b);
  const lead = reachOf(a)
    .map((mine, index) => mine - (theirs[index] ?? 0))
    .find((difference) => difference !== 0);
  return (lead === undefined ? a.cmi >= b.cmi : lead > 0) ? a : b;
}

/** Undefined if there are none, so that other lessons' rows stay as they were. */
export function mergeScos(all: readonly (Scos | undefined)[]): Scos | undefined {
  const merged = new Map<string, ScoState>();
  for (const [key, state] of all.flatMap((scos) => Object.entries(scos ?? {}))) {
    merged.set(key, furtherOf(merged.get(key) ?? state, state));
  }
  const sorted = [...merged]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, { status, scorePercent, moves, steps, saves, cmi }]): [string, ScoState] => [
      key,
      { status, scorePercent, moves, steps, saves, cmi },
    ]);
  return sorted.length > 0 ? Object.fromEntries(sorted) : undefined;
}

export function scoStateOf(scos: Scos | undefined, lesson: OfLesson, scoId: string): ScoState | undefined {
  return scos?.[scoKeyOf(lesson, scoId)];
}

/** Pages that are no SCO report nothing, and do not count. Undefined for a lesson without any. */
export function scoKeysOf(lesson: OfLesson): string[] | undefined {
  const keys = lesson.course?.items.flatMap(({ id, sco }) => (sco ? scoKeyOf(lesson, id) : []));
  return keys?.length ? keys : undefined;
}

/** Every SCO has reported passed, or completed and not failed. */
export function finishesCourse(scos: Scos | undefined, keys: readonly string[] | undefined): boolean {
  return !!keys && keys.every((key) => isFinished(scos?.[key]?.status));
}

/** For a row without room: the statuses and scores that `reported` would bring, beside the CMI data that is held. */
export function resultsOnly(held: Scos | undefined, reported: Scos): Scos {
  const results = Object.entries(reported).map(([key, state]): [string, ScoState] => {
    const kept = held?.[key];
    const { status, scorePercent } = furtherOf(kept ?? state, state);
    return [key, { ...(kept ?? NOT_BEGUN), status, scorePercent }];
  });
  return Object.fromEntries(results);
}

/**
 * One result for the course whose SCOs have `keys`, with the mean of the scores reported. Until she has opened any of
 * them, it is that of the package which the lesson had before.
 */
export function courseResultOf(scos: Scos | undefined, keys: readonly string[] = []): CourseResult | undefined {
  if (!scos) return undefined;
  const current = keys.map((key) => scos[key]);
  const states = current.some(Boolean) ? current : Object.values(scos);
  const statuses = states.map((state) => state?.status ?? "incomplete");
  const scores = states.flatMap((state) => state?.scorePercent ?? []);
  return {
    status: (["failed", "incomplete", "passed"] as const).find((status) => statuses.includes(status)) ?? "completed",
    scorePercent: scores.length > 0 ? scores.reduce((sum, score) => sum + score) / scores.length : undefined,
  };
}

/** Whether it says more than the lesson's state does. */
export function isGraded({ status, scorePercent }: CourseResult): boolean {
  return scorePercent !== undefined || status === "passed" || status === "failed";
}
