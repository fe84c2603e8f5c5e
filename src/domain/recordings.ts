import type { PackagedLesson } from "./schemas/catalog";
import type { MediaFile } from "./schemas/media";

export type Quality = "small" | "full";

/** The key in `watched` that all sizes of a recording share. They share its duration too. */
export function recordingIdOf({ recordingId, sha256 }: Pick<MediaFile, "recordingId" | "sha256">): string {
  return recordingId ?? sha256;
}

/** All the files of a lesson in one quality, captions last. Until a small version is made, both are the same. */
export function filesInQuality(
  { files, smallFile, captions = [] }: Pick<PackagedLesson, "files" | "smallFile" | "captions">,
  quality: Quality,
): MediaFile[] {
  return [...(quality === "small" && smallFile ? [smallFile] : files), ...captions];
}
