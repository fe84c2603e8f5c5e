import type { Settable } from "../observable";
import type { KeyValueStore } from "../ports";
import { decodeStored, encodeStored } from "../storedValue";
import { SyncError } from "./errors";
import type { Records, SyncState, Tables } from "./types";

type Table = keyof Tables;

/** Returns the value to store, the same value to write nothing, or undefined to have none. */
export type Change<Value> = (current: Value | undefined) => Value | undefined;

/** The stored records and their copy in `state`. Every change reads, merges and writes one key under its lock. */
export type Ledger = {
  /** Reads every record again. */
  load(): Promise<void>;
  /** Takes over what another browser tab wrote. */
  refresh(key: string): Promise<void>;
  read<T extends Table>(table: T, id: string): Promise<Tables[T] | undefined>;
  update<T extends Table>(table: T, id: string, change: Change<Tables[T]>): Promise<void>;
  /** Tells subscribers once. One key that fails does not hold back the others. */
  updateAll<T extends Table>(table: T, changes: [id: string, change: Change<Tables[T]>][]): Promise<void>;
};

const PREFIX = "sync/";

export function emptyRecords(): { [T in Table]: Map<string, Tables[T]> } {
  return { progress: new Map(), attempts: new Map(), drafts: new Map(), courses: new Map(), marks: new Map() };
}

export function createLedger(store: KeyValueStore, state: Settable<SyncState>): Ledger {
  const records = emptyRecords();
  /** The text behind each record, so that reading an unchanged key costs no parsing and wakes no screen. */
  const texts = new Map<string, string>();
  /** Keys whose value is damaged or from a newer release. They are reported and never overwritten. */
  const undecodable = new Set<string>();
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
    undecodable.delete(key);
    values.delete(id);
    if (text === null) return void texts.delete(key);
    texts.set(key, text);
    try {
      values.set(id, decodeStored(text));
    } catch {
      undecodable.add(key);
    }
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
      const values = await store.getMany(keys);
      const found = new Map(keys.map((key, index) => [key, values[index] ?? null]));
      for (const key of new Set([...keys, ...texts.keys()])) {
        if (!seen.has(key)) remember(key, found.get(key) ?? null);
      }
      loaded = true;
      readFailed = false;
    } catch (cause) {
      readFailed = true;
      throw cause;
    } finally {
      loads.delete(seen);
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

  function apply<T extends Table>(table: T, id: string, change: Change<Tables[T]>): Promise<Tables[T] | undefined> {
    const key = `${PREFIX}${table}/${id}`;
    return store.exclusive(key, async () => {
      await readKey(key);
      if (undecodable.has(key)) throw new Error(`The value of ${key} cannot be read.`);
      const current = records[table].get(id);
      const next = change(current);
      if (next === current) return next;
      const text = next === undefined ? null : encodeStored(next);
      if (text !== texts.get(key)) await writeKey(key, text);
      return next;
    });
  }

  async function applyAll<T extends Table>(table: T, changes: [string, Change<Tables[T]>][]): Promise<void> {
    const usable = changes.filter(([id]) => !undecodable.has(`${PREFIX}${table}/${id}`));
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
  };
}
