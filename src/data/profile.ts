import type { Profile, ProfileChange } from "@/domain/schemas/accounts";
import type { Api } from "@/offline/connection";
import { observable, type Observable } from "@/offline/observable";
import type { KeyValueStore } from "@/offline/ports";
import { decodeStored, encodeStored } from "@/offline/storedValue";

const KEY = "profile";

export type KeptProfile = Observable<Profile> & {
  refresh(): Promise<void>;
  save(change: ProfileChange): Promise<void>;
};

export async function readProfile(store: KeyValueStore): Promise<Profile | undefined> {
  const stored = await store.get(KEY);
  return stored ? decodeStored<Profile>(stored) : undefined;
}

export function writeProfile(store: KeyValueStore, profile: Profile): Promise<void> {
  return store.set(KEY, encodeStored(profile));
}

/** The profile is kept on the device, so that the app starts without the server. */
export function keepProfile(initial: Profile, api: Api, store: KeyValueStore): KeptProfile {
  const current = observable(initial);

  async function adopt(profile: Profile): Promise<void> {
    if (JSON.stringify(profile) === JSON.stringify(current.get())) return;
    // The server has it. A copy that could not be stored is fetched again at the next start.
    await writeProfile(store, profile).catch(String);
    current.set(profile);
  }

  return {
    get: current.get,
    subscribe: current.subscribe,
    async refresh() {
      const before = current.get();
      const profile = await api.json<Profile>("/me");
      if (current.get() === before) await adopt(profile);
    },
    save: async (change) => adopt(await api.json<Profile>("/me", { method: "PATCH", body: change })),
  };
}
