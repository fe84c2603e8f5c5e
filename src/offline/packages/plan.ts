import { jobKey, type Context } from "./context";
import { lacksFiles, pendingLessons, requestsInOrder } from "./inventory";
import { isLarge, type ManifestLesson } from "./manifest";
import type { PackageRequest } from "./records";
import type { Hold, Problem } from "./types";

/** Fetches and commits one lesson or, without `entry`, fetches the manifest. */
export type Job = { key: string; request: PackageRequest; entry?: ManifestLesson };

export function problemOf({ activity }: Context, request: PackageRequest, entry?: ManifestLesson): Problem | undefined {
  if (entry && request.unavailable[entry.lesson.id] === entry.lesson.version) return "unavailable";
  return activity.problems.get(jobKey(request.programId, entry?.lesson));
}

/** A lesson whose files are all here, such as a quiz, needs no link. A manifest is not media, so it may use any. */
export function holdOn(context: Context, request: PackageRequest, entry?: ManifestLesson): Hold | undefined {
  const { activity, api, cellular, shelf } = context;
  if (request.paused) return "paused";
  if (activity.diskFull) return "diskFull";
  if (entry && !lacksFiles(shelf.inventory, entry)) return undefined;
  if (activity.needsSignIn) return "needsSignIn";
  if (!api.reachable.get()) return "needsConnection";
  return entry && cellular.get() && shelf.inventory.wifiOnly && !request.mobileData ? "needsWifi" : undefined;
}

/** From the learner's next unfinished lesson onward, then what lies before it. */
function inLearningOrder(context: Context, request: PackageRequest, all: ManifestLesson[]): ManifestLesson[] {
  const pending = new Set(pendingLessons(context.shelf.inventory, request));
  if (pending.size === 0) return [];
  const next = Math.max(
    0,
    all.findIndex(({ lesson }) => !context.isLessonCompleted(lesson.id)),
  );
  return [...all.slice(next), ...all.slice(0, next)].filter((entry) => pending.has(entry));
}

/** The work that can go on now, in order: whatever has no large file comes first. */
export function plan(context: Context): Job[] {
  const { inventory } = context.shelf;
  const light: Job[] = [];
  const heavy: Job[] = [];
  for (const request of requestsInOrder(inventory)) {
    const manifest = inventory.manifests.get(request.programId);
    for (const entry of manifest ? inLearningOrder(context, request, manifest.lessons) : [undefined]) {
      if (problemOf(context, request, entry) ?? holdOn(context, request, entry)) continue;
      const job = { key: jobKey(request.programId, entry?.lesson), request, entry };
      (entry?.lesson.files.some(isLarge) ? heavy : light).push(job);
    }
  }
  return [...light, ...heavy];
}
