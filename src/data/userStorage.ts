import type { KeyValueStore } from "@/offline/ports";
import { reportAs } from "@/offline/reportError";
import { aheadOfSavedReplies, createSavedReplies, dropSavedReplies, type SavedReplies } from "@/offline/savedReplies";
import { scopedStore } from "@/offline/scopedStore";
import { clearUserStore, fileFolderOf, finishTakeOvers, PROFILE_KEY, type DeviceStorage } from "@/offline/takeOver";
import { sha256 } from "@/platform/crypto";
import { createFileStore } from "@/platform/files";
import { serverUrl } from "@/platform/http";
import { keyValueStore } from "@/platform/keyValueStore";

const USERS = "user/";

/** All that a device keeps for one user of one server. */
export type UserStorage = {
  store: KeyValueStore;
  files: ReturnType<typeof createFileStore>;
  /** Where `files` lie among the app's documents. */
  folder: string;
  savedReplies: SavedReplies;
  wipe(): Promise<void>;
};

const userStore = (store: KeyValueStore, owner: string): KeyValueStore =>
  scopedStore(aheadOfSavedReplies(store), `${USERS}${owner}/`);

export const deviceStorage: DeviceStorage = {
  storeOf: (owner) => userStore(keyValueStore, owner),
  clearFolder: (folder) => createFileStore(folder).clear(),
};

/** The name under which a user's keys and files lie. */
export async function ownerOf(userId: string): Promise<string> {
  return (await sha256(new TextEncoder().encode(`${serverUrl} ${userId}`))).slice(0, 24);
}

export async function storedOwners(): Promise<string[]> {
  const paths = (await keyValueStore.keys(USERS)).map((key) => key.split("/"));
  return paths.flatMap(([, owner, key, ...deeper]) => (owner && key === PROFILE_KEY && !deeper.length ? [owner] : []));
}

export async function openUserStorage(userId: string): Promise<UserStorage> {
  const owner = await ownerOf(userId);
  await finishTakeOvers(deviceStorage, owner).catch(reportAs("taking over an earlier account's work"));
  let wiped = false;
  // A lesson that closes while the account is being deleted must not write itself back.
  const untilWiped: KeyValueStore = {
    ...keyValueStore,
    set: async (key, value) => (wiped ? undefined : keyValueStore.set(key, value)),
  };
  const store = userStore(untilWiped, owner);
  const folder = await fileFolderOf(store, owner);
  const files = createFileStore(folder);

  return {
    store,
    files,
    folder,
    savedReplies: createSavedReplies(untilWiped, owner),
    async wipe() {
      wiped = true;
      await files.clear();
      await dropSavedReplies(keyValueStore);
      await clearUserStore(store);
    },
  };
}
