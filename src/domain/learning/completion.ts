import { limits } from "../limits";
import { recordingIdOf } from "../recordings";
import type { PackagedLesson } from "../schemas/catalog";
import type { MediaFile } from "../schemas/media";
import type { Watched } from "../schemas/progress";
import { countChars } from "../text";
import type { Work } from "./merge";

export const WATCHED_PERCENT_NEEDED = 90;

export type VideoFile = Pick<MediaFile, "sha256" | "recordingId" | "durationSec">;

export function videoOf(lesson: Pick<PackagedLesson, "type" | "mediaPath" | "files">): MediaFile | undefined {
  return lesson.type === "video" ? lesson.files.find(({ path }) => path === lesson.mediaPath) : undefined;
}

/** The share of the file really played, rounded down. Summed in whole milliseconds, so that 90 % is exactly 90. */
export function watchedPercent(watched: Watched, video: VideoFile): number {
  const duration = Math.round((video.durationSec ?? 0) * 1000);
  const within = (sec: number): number => Math.min(Math.round(sec * 1000), duration);
  const played = (watched[recordingIdOf(video)] ?? []).reduce((sum, [from, to]) => sum + within(to) - within(from), 0);
  return percentOf(played, duration);
}

/** The length that counts towards completing a case study. */
export function reflectionLength(text: string): number {
  return countChars(text.trim());
}

/**
 * Completes work that meets the rule of a video or a case study. `videos` are the files that the lesson has had.
 * A simulation completes by its message and a quiz by a passed attempt, neither of which is part of the work.
 */
export function applyCompletionRule(work: Work, type: PackagedLesson["type"], videos: readonly VideoFile[]): Work {
  if (work.state === "completed") return work;
  const met =
    (type === "video" && videos.some((video) => watchedPercent(work.watched, video) >= WATCHED_PERCENT_NEEDED)) ||
    (type === "caseStudy" && work.reflections.some(({ text }) => reflectionLength(text) >= limits.reflectionMinChars));
  return met ? { ...work, state: "completed" } : work;
}

/** Rounded down. Multiplying first keeps it exact: 29 / 100 * 100 is 28.999… */
export function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.floor((part * 100) / whole);
}
