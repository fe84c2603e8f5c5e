import { GB, limits, MB } from "@/domain/limits";
import type { UploadField } from "@/domain/schemas/media";
import type { MediaPurpose } from "../db/tables/media";
import { refuse, type ApiError } from "../http/errors";

/** Where an upload is to go. "lesson" is any of a lesson's fields. */
export type Destination = MediaPurpose | UploadField;

export const SIZE_LIMITS = {
  video: limits.videoBytes,
  captions: limits.captionBytes,
  simulation: limits.simulationBytes,
  attachment: limits.caseStudyAttachmentBytes,
  forum: limits.forumAttachmentBytes,
};
export type SizeLimit = keyof typeof SIZE_LIMITS;

const sizeInWords = (bytes: number): string => (bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`);

export function tooLarge(limit: SizeLimit): ApiError {
  return refuse(413, `file_too_large.${limit}`, { size: sizeInWords(SIZE_LIMITS[limit]) });
}

/** The limit up to which an upload is worth receiving, judged by its first bytes. Without conversion, only an MP4 or MOV may be large. */
export function receivingLimit(destination: Destination, head?: Buffer, converts = false): SizeLimit {
  if (destination !== "lesson" && destination !== "video") return destination;
  return converts || !head || head.toString("latin1", 4, 8) === "ftyp" ? "video" : "attachment";
}
