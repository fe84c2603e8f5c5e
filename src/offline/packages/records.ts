import { DiskFullError } from "../fileStore";
import type { KeyValueStore } from "../ports";
import { decodeStored, encodeStored } from "../storedValue";

/** The learner's request to keep a program on the device. Removing it is what deletes the package. */
export type PackageRequest = {
  /** Tells this request from an earlier one for the same program, whose replies may still arrive. */
  id: string;
  programId: string;
  title: string;
  position: number;
  /** The file with the newest manifest seen, and its ETag. */
  manifest?: string;
  etag?: string;
  /** Changed and added lessons that wait for the learner to ask. Every other lesson is fetched unasked. */
  offered: string[];
  /** By lesson, the version whose file the server did not have. */
  unavailable: Record<string, number>;
  paused: boolean;
  mobileData: boolean;
  /** Absent during the first download. Afterwards, the bytes that the present update found already there. */
  keptBytes?: number;
};

/** Writing this commits a lesson. Paths are relative, because iOS moves the app's folder. */
export type DownloadRecord = {
  lessonId: string;
  programId: string;
  /** The lesson's JSON. */
  localUri: string;
  version: number;
  sizeBytes: number;
  downloadedAt: string;
  /** The size of every file that this version needs, its JSON included. */
  files: Record<string, number>;
};

export type Records = {
  requests: Map<string, PackageRequest>;
  downloads: Map<string, DownloadRecord>;
  wifiOnly: boolean;
  /** False if a value could not be read, and so may name files that seem to be nobody's. */
  whole: boolean;
};

export const KEYS = "downloads/";
export const REQUESTS = `${KEYS}request/`;
export const LESSONS = `${KEYS}lesson/`;
export const WIFI_ONLY = `${KEYS}wifiOnly`;

export function noRecords(): Records {
  return { requests: new Map(), downloads: new Map(), wifiOnly: true, whole: true };
}

export async function readRecords(store: KeyValueStore): Promise<Records> {
  const keys = await store.keys(KEYS);
  const texts = await store.getMany(keys);
  const records = noRecords();
  keys.forEach((key, index) => {
    const text = texts[index];
    if (typeof text !== "string") return;
    try {
      if (key.startsWith(REQUESTS)) records.requests.set(key.slice(REQUESTS.length), decodeStored(text));
      else if (key.startsWith(LESSONS)) records.downloads.set(key.slice(LESSONS.length), decodeStored(text));
      else if (key === WIFI_ONLY) records.wifiOnly = decodeStored(text);
    } catch {
      records.whole = false;
    }
  });
  return records;
}

/** The key-value stores give no usable cause, and lack of space is the one that a learner can mend. */
export function writeRecord(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.set(key, encodeStored(value)).catch((cause: unknown) => {
    throw new DiskFullError("A download record could not be stored.", { cause });
  });
}
