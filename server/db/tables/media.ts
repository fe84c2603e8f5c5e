import type { Flag, Json } from "../columns";

export type MediaPurpose = "lesson" | "forum";
export type MediaKind = "video" | "simulation" | "pdf" | "image" | "document";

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
};
