import {
  bytesHeldOf,
  damagedFiles,
  isCurrent,
  isSavedInSize,
  namesOf,
  recordsOf,
  wantedInBothSizes,
  wantedLessons,
  type Contents,
} from "./contents";
import type { Engine } from "./engine";
import { filesOf, sumBytes } from "./manifest";
import { jobsOf, manifestKey, obstacleTo, type Job } from "./plan";
import type { PackageRequest } from "./records";
import type { DownloadStatus, LessonDownload, PackageDownload, Quality } from "./types";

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
  "converting",
  "updateAvailable",
];

function statusOf(engine: Engine, job: Job, moving: string[]): DownloadStatus {
  const isMoving = job.kind !== "manifest" && moving.some((name) => job.files.has(name));
  return obstacleTo(engine, job) ?? (isMoving ? "downloading" : "queued");
}

const FIELDS = ["status", "saved", "damaged", "next", "doneBytes", "totalBytes"] as const;

/** An unchanged lesson keeps its object, so that a long outline redraws only the rows that moved. */
function reused(before: LessonDownload | undefined, now: LessonDownload): LessonDownload {
  return before && FIELDS.every((key) => before[key] === now[key]) ? before : now;
}

function otherSizeOf(contents: Contents, request: PackageRequest): PackageDownload["otherSize"] {
  const { quality } = contents;
  const other = quality === "small" ? "full" : "small";
  const lessons = wantedInBothSizes(contents, request).filter(({ small, full }) => {
    if (small === full || !isCurrent(contents, full)) return false;
    const savedIn = isSavedInSize(contents, small) ? "small" : "full";
    return savedIn === other;
  });
  if (lessons.length === 0 || request.resizing) return null;
  const bytesIn = (size: Quality): number => sumBytes(filesOf(lessons.map((sizes) => sizes[size])));
  return { count: lessons.length, nowBytes: bytesIn(other), thenBytes: bytesIn(quality) };
}

export function describePackage(engine: Engine, request: PackageRequest, before?: PackageDownload): PackageDownload {
  const { contents } = engine.storage;
  const { programId, title, keptBytes } = request;
  const lessonCount = contents.manifests.get(programId)?.lessons.length ?? 0;
  const entries = wantedLessons(contents, request);

  const jobs = new Map(jobsOf(contents, request).map((job) => [job.kind === "manifest" ? null : job.entry, job]));
  const offered = new Set(entries.filter((entry) => jobs.get(entry)?.kind !== "lesson" && !isCurrent(contents, entry)));
  const asked = filesOf(entries.filter((entry) => !offered.has(entry)));
  const updates = [...offered].filter(({ lesson }) => !lesson.preparing);

  const moving = [...engine.activity.inFlight];
  const lessons: PackageDownload["lessons"] = {};
  const statuses = new Set<DownloadStatus | undefined>([engine.activity.problems.get(manifestKey(programId))]);
  for (const entry of entries) {
    const { id } = entry.lesson;
    const settled = !offered.has(entry) ? "done" : entry.lesson.preparing ? "converting" : "updateAvailable";
    const job = jobs.get(entry);
    const status = job ? statusOf(engine, job, moving) : settled;
    statuses.add(status);
    lessons[id] = reused(before?.lessons[id], {
      status,
      saved: contents.downloads.has(id),
      damaged: damagedFiles(contents, id).size > 0,
      next: !!request.keepNext && !!request.next?.includes(id),
      doneBytes: bytesHeldOf(contents, entry.files),
      totalBytes: sumBytes(entry.files),
    });
  }
  const manifestJob = jobs.get(null);
  if (manifestJob) statuses.add(statusOf(engine, manifestJob, moving));
  // With nothing in flight, a package is between two files or in another tab's hands, not behind another package.
  if (statuses.has("queued") && moving.length === 0) statuses.add("downloading");

  return {
    programId,
    title,
    status:
      PRECEDENCE.find((status) => statuses.has(status)) ?? (entries.length < lessonCount ? "partlySaved" : "done"),
    established: request.phase !== "firstDownload",
    doneBytes: Math.max(0, bytesHeldOf(contents, asked) - keptBytes),
    totalBytes: Math.max(0, sumBytes(asked) - keptBytes),
    updateBytes: updates.length > 0 ? sumBytes(filesOf(updates)) - bytesHeldOf(contents, filesOf(updates)) : null,
    diskBytes: [...namesOf(contents, request)].reduce((sum, name) => sum + (contents.sizes.get(name) ?? 0), 0),
    savedLessons: recordsOf(contents, programId).length,
    damagedLessons: Object.values(lessons).filter(({ damaged }) => damaged).length,
    onlyRepair: jobs.size > 0 && [...jobs.values()].every(({ kind }) => kind === "repair"),
    replacing: request.phase === "updating",
    whole: !request.chosen,
    keepsNext: !!request.keepNext,
    otherSize: otherSizeOf(contents, request),
    lessonCount,
    lessons,
  };
}
