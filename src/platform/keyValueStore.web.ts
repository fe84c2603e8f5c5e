import { openDB, type IDBPDatabase } from "idb";
import type { KeyValueStore } from "@/offline/ports";

// IndexedDB, because each tab has its own lagging copy of localStorage and would merge into a stale row.
const TABLE = "values";
const otherTabs = new BroadcastChannel("pal.values");
let opening: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const forget = (): void => (opening = undefined);
  if (!opening) {
    opening = openDB("pal", 1, { upgrade: (db) => db.createObjectStore(TABLE), terminated: forget });
    opening.catch(forget);
  }
  return opening;
}

async function write(key: string, value: string | undefined): Promise<void> {
  const { store, done } = (await database()).transaction(TABLE, "readwrite", { durability: "strict" });
  await Promise.all([value === undefined ? store.delete(key) : store.put(value, key), done]);
  otherTabs.postMessage(key);
}

export const keyValueStore: KeyValueStore = {
  get: async (key) => (await (await database()).get(TABLE, key)) ?? null,
  // Callers ask for neighbouring keys, and one request for their range is many times faster than one for each.
  async getMany(keys) {
    const sorted = [...keys].sort();
    if (sorted.length === 0) return [];
    const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
    const { store } = (await database()).transaction(TABLE);
    const [found, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    const byKey = new Map<unknown, string>(found.map((key, index) => [key, values[index]]));
    return keys.map((key) => byKey.get(key) ?? null);
  },
  set: write,
  remove: (key) => write(key, undefined),
  keys: async (prefix) =>
    (await (await database()).getAllKeys(TABLE, IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[],
  exclusive: async (name, work) => navigator.locks.request(name, work),
  watch(listener) {
    const onMessage = (event: MessageEvent<string>): void => listener(event.data);
    otherTabs.addEventListener("message", onMessage);
    return () => otherTabs.removeEventListener("message", onMessage);
  },
};
