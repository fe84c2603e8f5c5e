import { damagedFiles, heldBytes, isCurrent, namesOf, recordsOf } from "./contents";
import type { Engine } from "./engine";
import { filesOf, sumBytes, type ManifestLesson } from "./manifest";
import { jobsOf, manifestKey, obstacleTo, type Job } from "./plan";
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

function statusOf(engine: Engine, job: Job): DownloadStatus {
  const isMoving = job.kind !== "manifest" && [...job.files.keys()].some((name) => engine.activity.inFlight.has(name));
  return obstacleTo(engine, job) ?? (isMoving ? "downloading" : "queued");
}

/** An unchanged lesson keeps its object, so that a long outline redraws only the rows that moved. */
function reused(before: LessonDownload | undefined, now: LessonDownload): LessonDownload {
  const keys = Object.keys(now) as (keyof LessonDownload)[];
  return before && keys.every((key) => before[key] === now[key]) ? before : now;
}

export function describePackage(engine: Engine, request: PackageRequest, before?: PackageDownload): PackageDownload {
  const { contents } = engine.storage;
  const { programId, title, keptBytes } = request;
  const manifest = contents.manifests.get(programId);
  const entries = manifest?.lessons ?? [];
  const bytesHeld = (lessons: ManifestLesson[]): number =>
    sumBytes(filesOf(lessons), (name, file) => heldBytes(contents, name, file));

  const jobs = new Map(jobsOf(contents, request).map((job) => [job.kind === "manifest" ? null : job.entry, job]));
  const offered = new Set(entries.filter((entry) => jobs.get(entry)?.kind !== "lesson" && !isCurrent(contents, entry)));
  const asked = entries.filter((entry) => !offered.has(entry));

  const lessons: PackageDownload["lessons"] = {};
  const statuses = new Set<DownloadStatus | undefined>([engine.activity.problems.get(manifestKey(programId))]);
  for (const entry of entries) {
    const { id } = entry.lesson;
    const settled = offered.has(entry) ? "updateAvailable" : "done";
    const job = jobs.get(entry);
    const status = job ? statusOf(engine, job) : settled;
    statuses.add(status);
    lessons[id] = reused(before?.lessons[id], {
      status,
      saved: contents.downloads.has(id),
      damaged: damagedFiles(contents, id).size > 0,
      doneBytes: bytesHeld([entry]),
      totalBytes: sumBytes(entry.files),
    });
  }
  const manifestJob = jobs.get(null);
  if (manifestJob) statuses.add(statusOf(engine, manifestJob));
  // With nothing in flight, a package is between two files or in another tab's hands, not behind another package.
  if (statuses.has("queued") && engine.activity.inFlight.size === 0) statuses.add("downloading");

  return {
    programId,
    title,
    status: PRECEDENCE.find((status) => statuses.has(status)) ?? "done",
    established: request.phase !== "firstDownload",
    doneBytes: Math.max(0, bytesHeld(asked) - keptBytes),
    totalBytes: Math.max(0, sumBytes(filesOf(asked)) - keptBytes),
    updateBytes: offered.size > 0 ? sumBytes(filesOf([...offered])) - bytesHeld([...offered]) : null,
    diskBytes: [...namesOf(contents, request)].reduce((sum, name) => sum + (contents.sizes.get(name) ?? 0), 0),
    savedLessons: recordsOf(contents, programId).length,
    damagedLessons: Object.values(lessons).filter(({ damaged }) => damaged).length,
    onlyRepair: jobs.size > 0 && [...jobs.values()].every(({ kind }) => kind === "repair"),
    lessonCount: entries.length,
    lessons,
  };
}
