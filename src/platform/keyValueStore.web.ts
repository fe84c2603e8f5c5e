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
  async getMany(keys) {
    const { store } = (await database()).transaction(TABLE);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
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
