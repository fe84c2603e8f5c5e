import { damagedFiles, lacksFiles, pendingLessons, requestsInOrder, wantedLessons, type Contents } from "./contents";
import type { Engine } from "./engine";
import { isLarge, type ManifestLesson, type NamedFiles } from "./manifest";
import type { PackageRequest } from "./records";
import type { Hold, Problem } from "./types";

/** A "lesson" job fetches its files and commits it. A "repair" only fetches the bad blocks of its saved version. */
export type Job = { key: string; request: PackageRequest } & (
  { kind: "manifest" } | { kind: "lesson" | "repair"; entry: ManifestLesson; files: NamedFiles }
);

/** The keys of a program's other jobs begin with it. */
export const manifestKey = (programId: string): string => `${programId}/`;

/** All that is left to do for a package, in the order of its lessons, whether or not it can go on now. */
export function jobsOf(contents: Contents, request: PackageRequest): Job[] {
  const prefix = manifestKey(request.programId);
  if (!contents.manifests.has(request.programId)) return [{ kind: "manifest", key: prefix, request }];
  const wanted = wantedLessons(contents, request);
  const pending = new Set(pendingLessons(contents, request, wanted));
  if (pending.size === 0 && contents.damage.size === 0) return [];

  return wanted.flatMap((entry): Job[] => {
    const { id, version } = entry.lesson;
    if (pending.has(entry)) {
      const key = `${prefix}${id}/${version}/${entry.contentId}/${entry.video}`;
      return [{ kind: "lesson", key, request, entry, files: entry.files }];
    }
    const files = damagedFiles(contents, id);
    return files.size > 0 ? [{ kind: "repair", key: `${prefix}${id}/repair`, request, entry, files }] : [];
  });
}

/** A manifest is not media. Nobody tapped for a lesson that is fetched ahead, so it waits for Wi-Fi whatever the switch says. */
export function mayUseMobileData({ wifiOnly }: Contents, job: Job): boolean {
  const { mobileData, next, chosen } = job.request;
  if (job.kind === "manifest" || mobileData) return true;
  const { id } = job.entry.lesson;
  const isAhead = next?.includes(id) && !chosen?.includes(id);
  return !wifiOnly && !isAhead;
}

function holdOn({ activity, api, cellular, storage: { contents } }: Engine, job: Job): Hold | undefined {
  if (job.request.paused) return "paused";
  if (job.kind === "lesson" && job.entry.lesson.preparing) return "converting";
  if (activity.halts.has("diskFull")) return "diskFull";
  // A lesson whose files are all here, such as a quiz, needs no link.
  if (job.kind !== "manifest" && !lacksFiles(contents, job.files)) return undefined;
  if (activity.halts.has("needsSignIn")) return "needsSignIn";
  if (!api.reachable.get()) return "needsConnection";
  return cellular.get() && !mayUseMobileData(contents, job) ? "needsWifi" : undefined;
}

/** Why a job cannot go on now, if it cannot. */
export function obstacleTo(engine: Engine, job: Job): Problem | Hold | undefined {
  const lesson = job.kind === "lesson" ? job.entry.lesson : undefined;
  if (lesson?.preparingFailed) return "unavailable";
  if (lesson && job.request.unavailable[lesson.id] === lesson.version) return "unavailable";
  const { problems } = engine.activity;
  // Looking up a thousand new keys takes a while, and mostly there is nothing to find.
  return (problems.size > 0 ? problems.get(job.key) : undefined) ?? holdOn(engine, job);
}

/** From the learner's next unfinished lesson onward, then what lies before it. */
function inLearningOrder(engine: Engine, request: PackageRequest, jobs: Job[]): Job[] {
  if (jobs.length < 2) return jobs;
  const all = engine.storage.contents.manifests.get(request.programId)?.lessons ?? [];
  const next = all.findIndex(({ full }) => !engine.isLessonCompleted(full.lesson.id));
  const behind = new Set(all.slice(0, Math.max(0, next)).map(({ full }) => full.lesson));
  const isBehind = (job: Job): boolean => job.kind !== "manifest" && behind.has(job.entry.lesson);
  return [...jobs.filter((job) => !isBehind(job)), ...jobs.filter(isBehind)];
}

/** The work that can go on now, in order: repairs, then whatever has no large file, then the rest. */
export function plan(engine: Engine): Job[] {
  const { contents } = engine.storage;
  const repairs: Job[] = [];
  const light: Job[] = [];
  const heavy: Job[] = [];
  for (const request of requestsInOrder(contents)) {
    for (const job of inLearningOrder(engine, request, jobsOf(contents, request))) {
      if (obstacleTo(engine, job)) continue;
      if (engine.handedOver.get() && job.kind !== "manifest" && lacksFiles(contents, job.files)) continue;
      if (job.kind === "repair") repairs.push(job);
      else (job.kind === "lesson" && [...job.files.values()].some(isLarge) ? heavy : light).push(job);
    }
  }
  return [...repairs, ...light, ...heavy];
}
