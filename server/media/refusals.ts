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
  course: limits.courseZipBytes,
  attachment: limits.caseStudyAttachmentBytes,
  forum: limits.forumAttachmentBytes,
};
export type SizeLimit = keyof typeof SIZE_LIMITS;

const sizeInWords = (bytes: number): string => (bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`);

export function tooLarge(limit: SizeLimit): ApiError {
  return refuse(413, `file_too_large.${limit}`, { size: sizeInWords(SIZE_LIMITS[limit]) });
}

export const beginsLikeZip = (head: Buffer): boolean => /^PK(\x03\x04|\x05\x06)/.test(head.toString("latin1", 0, 4));

/** The limit up to which an upload is worth receiving, judged by its first bytes. Without conversion, only an MP4, a MOV or a ZIP may be large. */
export function receivingLimit(destination: Destination, head?: Buffer, converts = false): SizeLimit {
  if (destination === "simulation") return !head || beginsLikeZip(head) ? "course" : destination;
  if (destination === "lesson" && head && beginsLikeZip(head)) return "course";
  if (destination !== "lesson" && destination !== "video") return destination;
  return converts || !head || head.toString("latin1", 4, 8) === "ftyp" ? "video" : "attachment";
}
