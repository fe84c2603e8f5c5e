import type { ConversionFailure } from "@/domain/schemas/media";
import type { Flag, Json } from "../columns";

export type MediaPurpose = "lesson" | "forum";
export type MediaKind = "video" | "audio" | "captions" | "simulation" | "course" | "pdf" | "image" | "document";

export type MediaTables = {
  mediaFiles: {
    path: string;
    purpose: MediaPurpose;
    kind: MediaKind;
    uploaderId: string | null;
    name: string;
    mime: string;
    sizeBytes: number;
    durationSec: number | null;
    sha256: string;
    createdAt: number;
    blocks: Json;
    /** 0 for a picture or video that release 0.1.0 stored, until it has lost its metadata or been measured again. */
    checked: Flag;
  };
  /** What an uploaded ZIP holds. Equal uploads share a row. `description` is a `Course`. */
  courses: { sha256: string; unpackedBytes: number; description: Json };
  /** The files of a course, counted from 0 in the order of their names. Each is stored under its hash. */
  courseMembers: {
    courseSha256: string;
    position: number;
    name: string;
    mime: string;
    sizeBytes: number;
    sha256: string;
    blocks: Json;
  };
  /** The versions of an uploaded video or audio lecture, and the work left on them. Equal uploads share a row. */
  recordings: {
    sha256: string;
    /** Whether learners get the upload itself for as long as there is no full version. */
    playsAsIs: Flag;
    fullPath: string | null;
    /** Null even when all is done, if it would have been no smaller. */
    smallPath: string | null;
    step: "full" | "small" | "done";
    percent: number;
    /** Once set, the step waits for an administrator. */
    failure: ConversionFailure | null;
    failureDetail: string | null;
    /** How often the step was begun by a server that then died. */
    tries: number;
    queuedAt: number;
    /** Whoever converts it renews the lease. Once that has run out, any instance may take the step over. */
    leaseId: string | null;
    leaseUntil: number;
  };
};
