import type { KeyValueStore } from "./ports";
import { takeOverWork } from "./sync/takeOverWork";

/** A user's store is found by this key, so it is the last to go. */
export const PROFILE_KEY = "profile";
// Both of these say what they have to in the key, where a damaged value cannot change it.
/** Names an owner whose store has yet to be moved into this one. */
const PENDING = "taking-over/";
/** Names the folder of this store's files, where that is not its owner's. Files are never moved: they may fill the disk. */
const FOLDER = "file-folder/";

export type DeviceStorage = { storeOf(owner: string): KeyValueStore; clearFolder(folder: string): Promise<void> };

async function nameUnder(store: KeyValueStore, prefix: string): Promise<string | undefined> {
  return (await store.keys(prefix))[0]?.slice(prefix.length);
}

export async function fileFolderOf(store: KeyValueStore, owner: string): Promise<string> {
  return (await nameUnder(store, FOLDER)) ?? owner;
}

export async function clearUserStore(store: KeyValueStore): Promise<void> {
  for (const key of await store.keys("")) if (key !== PROFILE_KEY) await store.remove(key);
  await store.remove(PROFILE_KEY);
}

/** One write decides it. From then on `finishTakeOvers` completes it, offline too and however often it is killed. */
export function beginTakeOver({ storeOf }: DeviceStorage, heir: string, earlier: string): Promise<void> {
  return storeOf(heir).set(PENDING + earlier, "");
}

/** A store has one folder. If both have downloads the heir's stays, and the other's are fetched again. */
async function keepOneFolder(device: DeviceStorage, heir: string, earlier: string): Promise<void> {
  const into = device.storeOf(heir);
  const offered = await fileFolderOf(device.storeOf(earlier), earlier);
  const inUse = (await nameUnder(into, FOLDER)) ?? (await nameUnder(into, "downloads/lesson/"));
  if (inUse === undefined) await into.set(FOLDER + offered, "");
  const kept = await fileFolderOf(into, heir);
  for (const folder of [heir, offered]) if (folder !== kept) await device.clearFolder(folder);
}

async function copyOtherRecords(from: KeyValueStore, into: KeyValueStore): Promise<void> {
  const held = new Set(await into.keys(""));
  for (const key of await from.keys("")) {
    if (held.has(key) || key === PROFILE_KEY || key.startsWith(FOLDER) || key.startsWith("sync/")) continue;
    const value = await from.get(key);
    if (value !== null) await into.set(key, value);
  }
}

/** Moves into `heir` the work, drafts and downloads of each account that it has begun to take over. */
export function finishTakeOvers(device: DeviceStorage, heir: string): Promise<void> {
  const into = device.storeOf(heir);
  return into.exclusive(PENDING, async () => {
    for (let earlier; (earlier = await nameUnder(into, PENDING));) {
      const from = device.storeOf(earlier);
      await keepOneFolder(device, heir, earlier);
      await takeOverWork(from, into);
      await copyOtherRecords(from, into);
      await clearUserStore(from);
      await into.remove(PENDING + earlier);
    }
  });
}
