import { z } from "zod";
import { contentIdOf } from "@/domain/contentId";
import { packagedLessonSchema } from "@/domain/schemas/catalog";
import { createPause } from "@/domain/pause";
import { reportError } from "../reportError";
import { decodeOrReport } from "../storedValue";
import { isWantedBy } from "./contents";
import { FOLDER, pathOf, readJsonFile } from "./folder";
import { indexManifest, manifestSchema, type Manifest } from "./manifest";
import {
  DAMAGE,
  KEYS,
  LESSONS,
  QUALITY,
  REQUESTS,
  SETTLED,
  WIFI_ONLY,
  damageSchema,
  downloadRecordSchema,
  newRequest,
  qualitySchema,
  requestSchema,
} from "./records";
import type { Damage, DownloadRecord, PackageRequest } from "./records";
import type { DownloadsOptions, Quality } from "./types";

export type DevicePorts = Pick<DownloadsOptions, "store" | "files" | "hash">;

/** The device as it was read, with what must be written to put its records right. */
export type Reading = {
  requests: Map<string, PackageRequest>;
  manifests: Map<string, Manifest>;
  downloads: Map<string, DownloadRecord>;
  sizes: Map<string, number>;
  damage: Map<string, Damage>;
  wifiOnly: boolean;
  quality: Quality;
  /** Each value as it is stored, by key. */
  texts: Map<string, string>;
  /** By key, the value to store instead, or null for a record that no longer stands. */
  corrections: Map<string, object | null>;
  /** False if a file could not be read, and so may name others that seem to be nobody's. */
  whole: boolean;
};

export function emptyReading(): Reading {
  const records = {
    requests: new Map(),
    downloads: new Map(),
    damage: new Map(),
    wifiOnly: true,
    quality: "small" as const,
  };
  return { ...records, manifests: new Map(), sizes: new Map(), texts: new Map(), corrections: new Map(), whole: true };
}

async function decodeAll<Value>(
  reading: Reading,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Map<string, Value>> {
  const pause = createPause();
  const values = new Map<string, Value>();
  for (const [key, text] of reading.texts) {
    if (!key.startsWith(prefix)) continue;
    const value = decodeOrReport(text, schema, "reading a download record");
    if (value === undefined) reading.corrections.set(key, null);
    else values.set(key.slice(prefix.length), value);
    await pause();
  }
  return values;
}

/** The key still says which program was asked for, and its manifest is among the JSON that no record names. */
async function rebuildRequest(ports: DevicePorts, reading: Reading, programId: string): Promise<PackageRequest> {
  const records = [...reading.downloads.values()];
  const named = new Set(records.flatMap(({ files }) => Object.keys(files)));
  const saved = records.filter((record) => record.programId === programId).map(({ lessonId }) => lessonId);
  // What she had chosen is lost, and what is here is the best guess. The whole program might not fit.
  const settled = saved.length > 0 && { ...SETTLED, chosen: saved };
  const request = { ...newRequest({ id: programId, programId, title: "", position: 0 }), ...settled };
  for (const name of reading.sizes.keys()) {
    if (!name.endsWith(".json") || named.has(name)) continue;
    const content = await readJsonFile(ports, pathOf(name), manifestSchema);
    if (content?.program.id !== programId) continue;
    const chosen = saved.length < content.lessons.length ? request.chosen : undefined;
    return { ...request, title: content.program.title, manifest: name, chosen };
  }
  return request;
}

async function readPackage(ports: DevicePorts, reading: Reading, programId: string, known?: Manifest): Promise<void> {
  let request = reading.requests.get(programId);
  if (request?.programId !== programId) {
    reading.requests.delete(programId);
    request = await rebuildRequest(ports, reading, programId);
    reading.requests.set(programId, request);
    reading.corrections.set(REQUESTS + programId, request);
  }
  const name = request.manifest;
  if (!name || !reading.sizes.has(name)) return;
  if (known?.name === name) return void reading.manifests.set(programId, known);
  const manifest = await indexManifest(name, await readJsonFile(ports, pathOf(name), manifestSchema));
  if (manifest) reading.manifests.set(programId, manifest);
}

/** Null if the record no longer stands. One from release 0.1.0 gets its content's id here. */
async function upheld(ports: DevicePorts, { sizes }: Reading, record: DownloadRecord): Promise<DownloadRecord | null> {
  if (Object.entries(record.files).some(([name, size]) => sizes.get(name) !== size)) return null;
  if (record.contentId) return record;
  const lesson = await readJsonFile(ports, record.localUri, packagedLessonSchema);
  return lesson && { ...record, contentId: contentIdOf(lesson) };
}

/** Validates every record and checks it against the files. `known` spares reading unchanged manifests again. */
export async function readDevice(ports: DevicePorts, known: ReadonlyMap<string, Manifest>): Promise<Reading> {
  const reading = emptyReading();
  const { manifests, sizes, texts, corrections } = reading;
  const failed = (error: unknown): undefined => {
    reportError(error, "reading a downloaded file");
    reading.whole = false;
  };

  const keys = await ports.store.keys(KEYS);
  (await ports.store.getMany(keys)).forEach((text, index) => text !== null && texts.set(keys[index] ?? "", text));
  for (const { name, sizeBytes } of await ports.files.list(FOLDER)) sizes.set(name, sizeBytes);
  reading.requests = await decodeAll(reading, REQUESTS, requestSchema);
  reading.downloads = await decodeAll(reading, LESSONS, downloadRecordSchema);
  reading.damage = await decodeAll(reading, DAMAGE, damageSchema);
  reading.wifiOnly = (await decodeAll(reading, WIFI_ONLY, z.boolean())).get("") ?? true;
  reading.quality = (await decodeAll(reading, QUALITY, qualitySchema)).get("") ?? "small";

  for (const programId of keys.filter((key) => key.startsWith(REQUESTS)).map((key) => key.slice(REQUESTS.length))) {
    if (texts.has(REQUESTS + programId))
      await readPackage(ports, reading, programId, known.get(programId)).catch(failed);
  }

  const listed = new Set([...manifests.values()].flatMap(({ lessons }) => lessons.map(({ full }) => full.lesson.id)));
  const wishes = new Map([...reading.requests].map(([programId, request]) => [programId, isWantedBy(request)]));
  for (const [lessonId, record] of reading.downloads) {
    const { programId } = record;
    const wanted = wishes.get(programId)?.(lessonId) && (listed.has(lessonId) || !manifests.has(programId));
    const kept = wanted
      ? await upheld(ports, reading, record).catch((error: unknown) => failed(error) ?? record)
      : null;
    if (kept !== record) corrections.set(LESSONS + lessonId, kept);
    if (kept) reading.downloads.set(lessonId, kept);
    else reading.downloads.delete(lessonId);
  }

  for (const [name, { file }] of reading.damage) {
    if (sizes.get(name) === file.sizeBytes) continue;
    reading.damage.delete(name);
    corrections.set(DAMAGE + name, null);
  }
  return reading;
}
