import type { KeyValueStore } from "@/offline/ports";
import { aheadOfSavedReplies, createSavedReplies, dropSavedReplies, type SavedReplies } from "@/offline/savedReplies";
import { scopedStore } from "@/offline/scopedStore";
import { sha256 } from "@/platform/crypto";
import { createFileStore } from "@/platform/files";
import { serverUrl } from "@/platform/http";
import { keyValueStore } from "@/platform/keyValueStore";

/** All that a device keeps for one user of one server. */
export type UserStorage = {
  store: KeyValueStore;
  files: ReturnType<typeof createFileStore>;
  savedReplies: SavedReplies;
  wipe(): Promise<void>;
};

export async function openUserStorage(userId: string): Promise<UserStorage> {
  const owner = (await sha256(new TextEncoder().encode(`${serverUrl} ${userId}`))).slice(0, 24);
  let wiped = false;
  // A lesson that closes while the account is being deleted must not write itself back.
  const untilWiped: KeyValueStore = {
    ...keyValueStore,
    set: async (key, value) => (wiped ? undefined : keyValueStore.set(key, value)),
  };
  const store = scopedStore(aheadOfSavedReplies(untilWiped), `user/${owner}/`);
  const files = createFileStore(owner);

  return {
    store,
    files,
    savedReplies: createSavedReplies(untilWiped, owner),
    async wipe() {
      wiped = true;
      await files.clear();
      await dropSavedReplies(keyValueStore);
      for (const key of await store.keys("")) await store.remove(key);
    },
  };
}
