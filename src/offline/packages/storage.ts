import { mapAtOnce } from "@/domain/atOnce";
import { packagedLessonSchema } from "@/domain/schemas/catalog";
import { CancelledError } from "../connection";
import { reportAs } from "../reportError";
import { encodeStored } from "../storedValue";
import { namesOf, type Contents } from "./contents";
import { CALLS_AT_ONCE, pathOf, readJsonFile, type JsonFile } from "./folder";
import { filesOfLesson, partialName, type Manifest } from "./manifest";
import { emptyReading, readDevice, type DevicePorts } from "./readDevice";
import { DAMAGE, KEYS, LESSONS, QUALITY, RECORDS_LOCK, REQUESTS, WIFI_ONLY, writeRecord } from "./records";
import type { Damage, DownloadRecord, PackageRequest } from "./records";
import type { Quality } from "./types";

/** The changes to records and files. They are handed only to work that holds the lock. */
export type Writer = {
  putRequest(request: PackageRequest): Promise<void>;
  /** Stores the manifest's file, then the request that names it. */
  putManifest(request: PackageRequest, manifest: Manifest, file: JsonFile): Promise<void>;
  removeRequest(programId: string): Promise<void>;
  /** Stores the lesson's JSON, if given, then the record that makes the lesson usable. */
  putLesson(record: DownloadRecord, json?: JsonFile): Promise<void>;
  removeLesson(lessonId: string): Promise<void>;
  putDamage(name: string, damage: Damage): Promise<void>;
  /** For a file whose every block has matched: it gets its final name, or is no longer marked as damaged. */
  finishFile(name: string, sizeBytes: number, wasPartial: boolean): Promise<void>;
  setWifiOnly(wifiOnly: boolean): Promise<void>;
  setQuality(quality: Quality): Promise<void>;
  /** Leaves the settings. */
  removeAll(): Promise<void>;
};

/** The one writer of what downloads keep. Records change and files are swept under one lock, shared by all tabs. */
export type DownloadStorage = {
  readonly contents: Contents;
  /** Rejects once downloads have stopped. */
  locked<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
  /** Like `locked`, with the request as it is stored at that moment. */
  withRequest(programId: string, work: (request: PackageRequest | undefined, writer: Writer) => unknown): Promise<void>;
  /** Changes a request if it is there and `edit` returns a change. */
  editRequest(programId: string, edit: (request: PackageRequest) => Partial<PackageRequest> | null): Promise<void>;
  /** A file was seen to have this size, or to be gone. */
  noteSize(name: string, sizeBytes: number | null): void;
  /** Spares the files of an open lesson from every sweep, until the returned function is called. */
  pin(lessonId: string, names: string[]): () => void;
  openLessons(): string[];
  /** Reads the device again, puts its records right, and removes the files that nothing refers to. */
  reconcile(): Promise<void>;
};

const isJson = (name: string): boolean => name.endsWith(".json");

export function createStorage(ports: DevicePorts, lifetime: AbortSignal): DownloadStorage {
  const { store, files } = ports;
  const state = emptyReading();
  const pins = new Set<{ lessonId: string; names: string[] }>();

  async function put(key: string, value: unknown): Promise<void> {
    await (value === null ? store.remove(key) : writeRecord(store, key, value));
    state.corrections.delete(key);
    if (value === null) state.texts.delete(key);
    else state.texts.set(key, encodeStored(value));
  }

  async function putFile({ name, bytes }: JsonFile): Promise<void> {
    await files.write(pathOf(name), bytes);
    state.sizes.set(name, bytes.length);
  }

  const writer: Writer = {
    async putRequest(request) {
      await put(REQUESTS + request.programId, request);
      state.requests.set(request.programId, request);
    },
    async putManifest(request, manifest, file) {
      if (state.manifests.get(request.programId)?.name !== file.name) await putFile(file);
      await writer.putRequest(request);
      state.manifests.set(request.programId, manifest);
    },
    async removeRequest(programId) {
      await put(REQUESTS + programId, null);
      state.requests.delete(programId);
    },
    async putLesson(record, json) {
      // Both sizes of a lesson have the same JSON, and a kill must not leave the one in use half written.
      if (json && state.downloads.get(record.lessonId)?.localUri !== record.localUri) await putFile(json);
      await put(LESSONS + record.lessonId, record);
      state.downloads.set(record.lessonId, record);
    },
    async removeLesson(lessonId) {
      await put(LESSONS + lessonId, null);
      state.downloads.delete(lessonId);
    },
    async putDamage(name, damage) {
      await put(DAMAGE + name, damage);
      state.damage.set(name, damage);
    },
    async finishFile(name, sizeBytes, wasPartial) {
      if (wasPartial) await files.rename(pathOf(partialName(name)), name);
      if (state.damage.has(name)) await put(DAMAGE + name, null);
      state.damage.delete(name);
      state.sizes.delete(partialName(name));
      state.sizes.set(name, sizeBytes);
    },
    async setWifiOnly(wifiOnly) {
      await put(WIFI_ONLY, wifiOnly);
      state.wifiOnly = wifiOnly;
    },
    async setQuality(quality) {
      await put(QUALITY, quality);
      state.quality = quality;
    },
    async removeAll() {
      // From the store, which another tab may have added to.
      for (const key of await store.keys(REQUESTS)) await writer.removeRequest(key.slice(REQUESTS.length));
      for (const key of await store.keys(KEYS)) if (key !== WIFI_ONLY && key !== QUALITY) await put(key, null);
    },
  };

  const locked: DownloadStorage["locked"] = (work) =>
    store.exclusive(RECORDS_LOCK, () => (lifetime.aborted ? Promise.reject(new CancelledError()) : work(writer)));

  async function reload(): Promise<void> {
    Object.assign(state, await readDevice(ports, state.manifests));
  }

  async function sweep(): Promise<void> {
    const corrections = [...state.corrections];
    await Promise.all(corrections.flatMap(([key, value]) => (value ? [] : put(key, null))));
    // A full disk must not stop the sweep that would make room.
    for (const [key, value] of corrections)
      if (value) await put(key, value).catch(reportAs("mending a download record"));
    const requested = [...state.requests.values()].flatMap((request) => [...namesOf(state, request)]);
    const named = new Set([...requested, ...[...pins].flatMap(({ names }) => names)]);
    const strays = (): string[] => [...state.sizes.keys()].filter((name) => !named.has(name));
    await removeStrays(strays().filter(isJson));
    // A tab with a course open holds only its JSON, which then stands for all its files.
    for (const name of strays().filter(isJson)) {
      const lesson = await readJsonFile(ports, pathOf(name), packagedLessonSchema);
      if (lesson?.course) filesOfLesson(lesson, "full").forEach((_, member) => named.add(member));
    }
    await removeStrays(strays().filter((name) => !isJson(name)));
  }

  /** A file that another tab still uses stays until the next sweep. */
  async function removeStrays(names: string[]): Promise<void> {
    await mapAtOnce(CALLS_AT_ONCE, names, (name) =>
      files.remove(pathOf(name)).then(
        () => state.sizes.delete(name),
        () => false,
      ),
    );
  }

  const withRequest: DownloadStorage["withRequest"] = (programId, work) =>
    locked(async () => {
      const key = REQUESTS + programId;
      if ((await store.get(key)) !== (state.texts.get(key) ?? null)) await reload();
      await work(state.requests.get(programId), writer);
    });

  return {
    contents: state,
    locked,
    withRequest,
    editRequest: (programId, edit) =>
      withRequest(programId, (request) => {
        const change = request && edit(request);
        return request && change && writer.putRequest({ ...request, ...change });
      }),
    noteSize: (name, size) => void (size === null ? state.sizes.delete(name) : state.sizes.set(name, size)),
    pin(lessonId, names) {
      const pin = { lessonId, names };
      pins.add(pin);
      return () => void pins.delete(pin);
    },
    openLessons: () => [...pins].map(({ lessonId }) => lessonId),
    reconcile: () =>
      locked(async () => {
        await reload();
        if (state.whole) await sweep();
      }),
  };
}
