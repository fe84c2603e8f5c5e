import type { z } from "zod";
import type { Settable } from "../observable";
import type { KeyValueStore } from "../ports";
import { reportAs, reportError } from "../reportError";
import { DamagedValueError, decodeStored, encodeStored } from "../storedValue";
import { SyncError } from "./errors";
import { OWN_IDS, storedSchemas, type Tables } from "./storedSchemas";
import type { Records, SyncState } from "./types";

type Table = keyof Tables;

/** Returns the value to store, the same value to write nothing, or undefined to have none. */
export type Change<Value> = (current: Value | undefined) => Value | undefined;

/** The stored records and their copy in `state`. Every change reads, merges and writes one key under its lock. */
export type RecordStore = {
  /** Reads every record again. */
  load(): Promise<void>;
  /** Takes over what another browser tab wrote. */
  refresh(key: string): Promise<void>;
  read<T extends Table>(table: T, id: string): Promise<Tables[T] | undefined>;
  update<T extends Table>(table: T, id: string, change: Change<Tables[T]>): Promise<void>;
  /** Tells subscribers once. One key that fails does not hold back the others. */
  updateAll<T extends Table>(table: T, changes: [id: string, change: Change<Tables[T]>][]): Promise<void>;
  /** How many values of this record have been set aside as damaged. */
  timesDamaged(table: Table, id: string): number;
};

export const PREFIX = "sync/";
const KEYS_PER_READ = 1_000;

/** Only a later release writes a whole value in a later format, and it will want to find it again. */
const NEWER_FORMAT = /^\{"format":(?:[2-9]|[1-9]\d+),.*\}$/s;

/** Undefined if the text cannot be read. */
export function decodeRecord<T extends Table>(table: T, id: string, text: string): Tables[T] | undefined {
  try {
    const value = decodeStored(text, storedSchemas[table] as z.ZodType) as Tables[T];
    return OWN_IDS[table]?.(value).some((own) => own !== id) ? undefined : value;
  } catch (error) {
    if (error instanceof DamagedValueError) return undefined;
    throw error;
  }
}

export function emptyRecords(): { [T in Table]: Map<string, Tables[T]> } {
  return {
    progress: new Map(),
    attempts: new Map(),
    drafts: new Map(),
    courses: new Map(),
    marks: new Map(),
    damaged: new Map(),
  };
}

/** Asks for every part at once, so that the device reads the later ones while the first are being checked. */
async function readInParts(
  store: KeyValueStore,
  keys: string[],
  take: (key: string, text: string | null) => void,
): Promise<void> {
  const parts: { keys: string[]; reading: Promise<(string | null)[]> }[] = [];
  for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
    const some = keys.slice(from, from + KEYS_PER_READ);
    parts.push({ keys: some, reading: store.getMany(some) });
  }
  // The first failure is thrown below, and those after it must not count as unhandled.
  void Promise.allSettled(parts.map(({ reading }) => reading));
  for (const part of parts) {
    const texts = await part.reading;
    part.keys.forEach((key, index) => take(key, texts[index] ?? null));
  }
}

export function createRecordStore(store: KeyValueStore, state: Settable<SyncState>): RecordStore {
  const records = emptyRecords();
  /** The text behind each record, so that reading an unchanged key costs no parsing and wakes no screen. */
  const texts = new Map<string, string>();
  /** Keys whose value is from a newer release, or damaged and not yet set aside. They are never overwritten. */
  const undecodable = new Set<string>();
  /** For a key that was damaged while the app ran, the last text that could be read. */
  const lastReadable = new Map<string, string>();
  const changedTables = new Set<Table>();
  /** For each load under way, the keys seen since it began: its own reading of them may be older. */
  const loads = new Set<Set<string>>();
  let loaded = false;
  let readFailed = false;
  let writeFailed = false;

  function remember(key: string, text: string | null): void {
    if (text === (texts.get(key) ?? null)) return;
    const [, name = "", id = ""] = key.split("/");
    if (!(name in records)) return;
    const table = name as Table;
    const values: Map<string, unknown> = records[table];
    changedTables.add(table);
    const readable = values.has(id) ? texts.get(key) : lastReadable.get(key);
    undecodable.delete(key);
    lastReadable.delete(key);
    values.delete(id);
    if (text === null) return void texts.delete(key);
    texts.set(key, text);
    // A copy of a damaged value is kept as it was, so it cannot be damaged in its turn.
    const value = table === "damaged" ? text : decodeRecord(table, id, text);
    if (value !== undefined) return void values.set(id, value);
    undecodable.add(key);
    if (readable) lastReadable.set(key, readable);
  }

  function rememberLatest(key: string, text: string | null): void {
    for (const seen of loads) seen.add(key);
    remember(key, text);
  }

  function publish(): void {
    const unread = readFailed || undecodable.size > 0;
    const storageFailure = writeFailed ? "write" : unread ? "read" : undefined;
    const before = state.get();
    if (changedTables.size === 0 && before.loaded === loaded && before.storageFailure === storageFailure) return;
    const copies = [...changedTables].map((table) => [table, new Map<string, unknown>(records[table])]);
    changedTables.clear();
    state.set({ ...before, ...(Object.fromEntries(copies) as Partial<Records>), loaded, storageFailure });
  }

  async function publishing<Result>(work: Promise<Result>): Promise<Result> {
    try {
      return await work;
    } catch (cause) {
      throw new SyncError("storage_failed", { cause });
    } finally {
      publish();
    }
  }

  async function readAll(): Promise<void> {
    const seen = new Set<string>();
    loads.add(seen);
    try {
      const keys = await store.keys(PREFIX);
      const gone = new Set(texts.keys());
      await readInParts(store, keys, (key, text) => {
        gone.delete(key);
        if (!seen.has(key)) remember(key, text);
      });
      for (const key of gone) if (!seen.has(key)) remember(key, null);
      loaded = true;
      readFailed = false;
    } catch (cause) {
      readFailed = true;
      throw cause;
    } finally {
      loads.delete(seen);
    }
    for (const key of [...undecodable]) {
      await store.exclusive(key, () => readAndMend(key)).catch(reportAs("setting a damaged record aside"));
    }
  }

  async function readKey(key: string): Promise<void> {
    try {
      rememberLatest(key, await store.get(key));
    } catch (cause) {
      readFailed = true;
      throw cause;
    }
  }

  async function writeKey(key: string, text: string | null): Promise<void> {
    try {
      await (text === null ? store.remove(key) : store.set(key, text));
    } catch (cause) {
      writeFailed = true;
      throw cause;
    }
    writeFailed = false;
    rememberLatest(key, text);
  }

  function timesDamaged(table: string, id: string): number {
    let count = 0;
    while (records.damaged.has(`${table}.${id}.${count + 1}`)) count += 1;
    return count;
  }

  /** A damaged value moves to a key of its own, which frees its place for the server's copy and for new work. */
  async function readAndMend(key: string): Promise<void> {
    await readKey(key);
    const text = texts.get(key) ?? "";
    if (!undecodable.has(key) || NEWER_FORMAT.test(text)) return;
    const [, table = "", id = ""] = key.split("/");
    reportError(new DamagedValueError(`A record of ${table} cannot be read.`), "reading stored progress");
    let copyKey: string;
    // Another tab may have made a copy of which this one has not heard.
    do {
      copyKey = `${PREFIX}damaged/${table}.${id}.${timesDamaged(table, id) + 1}`;
      await readKey(copyKey);
    } while (texts.has(copyKey));
    await writeKey(copyKey, text);
    await writeKey(key, lastReadable.get(key) ?? null);
  }

  function apply<T extends Table>(table: T, id: string, change: Change<Tables[T]>): Promise<Tables[T] | undefined> {
    const key = `${PREFIX}${table}/${id}`;
    return store.exclusive(key, async () => {
      await readAndMend(key);
      if (undecodable.has(key)) throw new Error(`The value of ${key} cannot be read.`);
      const current = records[table].get(id);
      const next = change(current);
      if (next === current) return next;
      const text = next === undefined ? null : encodeStored(next);
      // Stored, it would be set aside at every read, and the copies would fill the device.
      if (text && !decodeRecord(table, id, text)) throw new Error(`A value for ${table} has the wrong shape.`);
      if (text !== texts.get(key)) await writeKey(key, text);
      return next;
    });
  }

  async function applyAll<T extends Table>(table: T, changes: [string, Change<Tables[T]>][]): Promise<void> {
    const usable = changes.filter(([id]) => !NEWER_FORMAT.test(texts.get(`${PREFIX}${table}/${id}`) ?? ""));
    const outcomes = await Promise.allSettled(usable.map(([id, change]) => apply(table, id, change)));
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (!failure) return;
    writeFailed = true;
    throw failure.reason;
  }

  return {
    load: () => publishing(readAll()),
    async refresh(key) {
      if (key.startsWith(PREFIX)) await publishing(store.exclusive(key, () => readKey(key)));
    },
    read: (table, id) => publishing(apply(table, id, (current) => current)),
    update: async (table, id, change) => void (await publishing(apply(table, id, change))),
    updateAll: (table, changes) => publishing(applyAll(table, changes)),
    timesDamaged,
  };
}
