import { z } from "zod";
import { mediaFileSchema } from "@/domain/schemas/media";
import { DiskFullError } from "../fileStore";
import type { KeyValueStore } from "../ports";
import { encodeStored } from "../storedValue";

export const qualitySchema = z.enum(["small", "full"]);

/** The learner's request to keep a program, or some of it, on the device. Removing it is what deletes the package. */
export const requestSchema = z
  .object({
    /** Tells this request from an earlier one for the same program, whose replies may still arrive. */
    id: z.string(),
    programId: z.string(),
    title: z.string(),
    position: z.number(),
    /** The file with the newest manifest seen, and its ETag. */
    manifest: z.string().optional(),
    etag: z.string().optional(),
    /** The lessons that she chose by hand. Without it, the whole program is wanted. */
    chosen: z.array(z.string()).optional(),
    /** Whether `next` follows her progress. It is stored, so that nothing is freed before her progress is known. */
    keepNext: z.boolean().optional(),
    next: z.array(z.string()).optional(),
    /** Saved videos of the other size are being replaced. */
    resizing: z.boolean().optional(),
    /** Changed and added lessons that wait for the learner to ask. Every other wanted lesson is fetched unasked. */
    offered: z.array(z.string()),
    /** By lesson, the version whose file the server did not have. */
    unavailable: z.record(z.string(), z.number()),
    paused: z.boolean(),
    mobileData: z.boolean(),
    phase: z.enum(["firstDownload", "adding", "updating", "settled"]).optional(),
    /** The bytes that the present addition or update found already there. */
    keptBytes: z.number().optional(),
  })
  // Release 0.1.0 stored no phase, and left `keptBytes` out during the first download.
  .transform(({ phase, keptBytes, ...request }) => ({
    ...request,
    phase: phase ?? (keptBytes === undefined ? "firstDownload" : "updating"),
    keptBytes: keptBytes ?? 0,
  }));
export type PackageRequest = Readonly<z.output<typeof requestSchema>>;

/** Writing this commits a lesson. Paths are relative, because iOS moves the app's folder. */
export const downloadRecordSchema = z.object({
  lessonId: z.string(),
  programId: z.string(),
  /** The lesson's JSON. */
  localUri: z.string(),
  version: z.number(),
  /** Release 0.1.0 stored none. */
  contentId: z.string().optional(),
  sizeBytes: z.number(),
  downloadedAt: z.string(),
  /** When its files were last hashed, if since then. */
  checkedAt: z.string().optional(),
  /** The size of every file that this version needs, its JSON included. */
  files: z.record(z.string(), z.number()),
});
export type DownloadRecord = Readonly<z.output<typeof downloadRecordSchema>>;

/** The blocks of a stored file that no longer match. It carries the file, which the newest manifest may not list. */
export const damageSchema = z.object({ file: mediaFileSchema, badBlocks: z.array(z.int().nonnegative()) });
export type Damage = Readonly<z.output<typeof damageSchema>>;

export const KEYS = "downloads/";
export const REQUESTS = `${KEYS}request/`;
export const LESSONS = `${KEYS}lesson/`;
export const DAMAGE = `${KEYS}damage/`;
export const WIFI_ONLY = `${KEYS}wifiOnly`;
export const QUALITY = `${KEYS}quality`;
export const RECORDS_LOCK = `${KEYS}records`;

/** The key-value stores give no usable cause, and lack of space is the one that a learner can mend. */
export function writeRecord(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.set(key, encodeStored(value)).catch((cause: unknown) => {
    throw new DiskFullError("A download record could not be stored.", { cause });
  });
}

export function newRequest(asked: Pick<PackageRequest, "id" | "programId" | "title" | "position">): PackageRequest {
  const untouched = { offered: [], unavailable: {}, paused: false, mobileData: false };
  return { ...asked, ...untouched, phase: "firstDownload", keptBytes: 0 };
}

/** The change to a request whose download or update is over. */
export const SETTLED = { phase: "settled", keptBytes: 0, paused: false, mobileData: false, resizing: false } as const;
