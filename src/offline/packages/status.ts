import { jobKey, type Context } from "./context";
import { heldBytes, isCurrent, namesOf, pendingLessons, recordsOf } from "./inventory";
import { filesOf, sumBytes, type ManifestLesson } from "./manifest";
import { holdOn, problemOf } from "./plan";
import type { PackageRequest } from "./records";
import type { DownloadStatus, LessonDownload, PackageDownload } from "./types";

/** A package shows the first of these that any of its lessons has. */
const PRECEDENCE: DownloadStatus[] = [
  "paused",
  "diskFull",
  "downloading",
  "needsSignIn",
  "needsConnection",
  "needsWifi",
  "queued",
  "tooLarge",
  "notAllowed",
  "failed",
  "unavailable",
  "updateAvailable",
];

function lessonStatus(context: Context, request: PackageRequest, entry: ManifestLesson): DownloadStatus {
  const isMoving = [...entry.files.keys()].some((name) => context.activity.inFlight.has(name));
  return problemOf(context, request, entry) ?? holdOn(context, request, entry) ?? (isMoving ? "downloading" : "queued");
}

/** An unchanged lesson keeps its object, so that a long outline redraws only the rows that moved. */
function reused(before: LessonDownload | undefined, now: LessonDownload): LessonDownload {
  const keys = Object.keys(now) as (keyof LessonDownload)[];
  return before && keys.every((key) => before[key] === now[key]) ? before : now;
}

export function describePackage(context: Context, request: PackageRequest, before?: PackageDownload): PackageDownload {
  const { inventory } = context.shelf;
  const { programId, title, keptBytes = 0 } = request;
  const manifest = inventory.manifests.get(programId);
  const entries = manifest?.lessons ?? [];
  const bytesHeld = (lessons: ManifestLesson[]): number =>
    sumBytes(filesOf(lessons), (name, file) => heldBytes(inventory, name, file));

  const pending = new Set(pendingLessons(inventory, request));
  const offered = new Set(entries.filter((entry) => !pending.has(entry) && !isCurrent(inventory, entry)));
  const asked = entries.filter((entry) => !offered.has(entry));

  const lessons: PackageDownload["lessons"] = {};
  const statuses = new Set<DownloadStatus | undefined>([context.activity.problems.get(jobKey(programId))]);
  for (const entry of entries) {
    const { id } = entry.lesson;
    const settled = offered.has(entry) ? "updateAvailable" : "done";
    const status = pending.has(entry) ? lessonStatus(context, request, entry) : settled;
    statuses.add(status);
    lessons[id] = reused(before?.lessons[id], {
      status,
      saved: inventory.downloads.has(id),
      doneBytes: bytesHeld([entry]),
      totalBytes: sumBytes(entry.files),
    });
  }
  if (!manifest && !problemOf(context, request)) statuses.add(holdOn(context, request) ?? "queued");
  // With nothing in flight, a package is between two files or in another tab's hands, not behind another package.
  if (statuses.has("queued") && context.activity.inFlight.size === 0) statuses.add("downloading");

  return {
    programId,
    title,
    status: PRECEDENCE.find((status) => statuses.has(status)) ?? "done",
    established: request.keptBytes !== undefined,
    doneBytes: Math.max(0, bytesHeld(asked) - keptBytes),
    totalBytes: Math.max(0, sumBytes(filesOf(asked)) - keptBytes),
    updateBytes: offered.size > 0 ? sumBytes(filesOf([...offered])) - bytesHeld([...offered]) : null,
    diskBytes: [...namesOf(inventory, request)].reduce((sum, name) => sum + (inventory.disk.get(name) ?? 0), 0),
    savedLessons: recordsOf(inventory, programId).length,
    lessonCount: entries.length,
    lessons,
  };
}
