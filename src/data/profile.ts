import { profileSchema, type Profile, type ProfileChange } from "@/domain/schemas/accounts";
import type { Api } from "@/offline/connection";
import { observable, type Observable } from "@/offline/observable";
import type { KeyValueStore } from "@/offline/ports";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { PROFILE_KEY } from "@/offline/takeOver";

/** The one owner of the profile on a device. */
export type KeptProfile = Observable<Profile> & {
  /** Costs a 304 when nothing has changed, and never rejects. Callers at the same moment share one request. */
  refresh(): Promise<void>;
  save(change: ProfileChange): Promise<Profile>;
  /** The server has given it in this session. */
  confirmed(): boolean;
};

export async function readProfile(store: KeyValueStore): Promise<Profile | "damaged" | undefined> {
  const stored = await store.get(PROFILE_KEY);
  return stored === null ? undefined : (decodeOrReport(stored, profileSchema, "reading the profile") ?? "damaged");
}

export function writeProfile(store: KeyValueStore, profile: Profile): Promise<void> {
  return store.set(PROFILE_KEY, encodeStored(profile));
}

/** Takes the place of a damaged profile until the server answers, so that downloads still open offline. */
export function blankProfile(id: string): Profile {
  return {
    id,
    email: "",
    displayName: "",
    role: "learner",
    isModerator: false,
    areaIds: [],
    goals: [],
    level: "beginner",
    notificationPrefs: { newPrograms: false, deadlines: false, events: false, replies: false },
    pushTokens: [],
    createdAt: new Date(0).toISOString(),
  };
}

export const needsOnboarding = ({ email, displayName, awaitsOnboarding }: Profile): boolean =>
  email !== "" && (displayName === "" || awaitsOnboarding === true);

/** The profile is kept on the device, so that the app starts without the server. */
export function keepProfile(initial: Profile, api: Api, store: KeyValueStore): KeptProfile {
  const current = observable(initial);
  // Not stored, so that each start also mends damage that a schema cannot see.
  let etag: string | undefined;
  let saves = 0;
  let confirmed = false;
  let refreshing: Promise<void> | undefined;

  async function adopt(profile: Profile): Promise<void> {
    confirmed = true;
    if (JSON.stringify(profile) === JSON.stringify(current.get())) return;
    current.set(profile);
    await writeProfile(store, profile).catch(reportAs("storing the profile"));
  }

  async function readIfChanged(): Promise<void> {
    const savesBefore = saves;
    const reply = await api.callIfChanged("GET /me", etag);
    if (!reply || saves !== savesBefore) return;
    etag = reply.etag;
    await adopt(reply.body);
  }

  return {
    get: current.get,
    subscribe: current.subscribe,
    confirmed: () => confirmed,
    refresh: () =>
      (refreshing ??= readIfChanged()
        .catch(reportAs("refreshing the profile"))
        .finally(() => (refreshing = undefined))),
    async save(change) {
      const profile = await api.call("PATCH /me", { body: change });
      saves += 1;
      etag = undefined;
      await adopt(profile);
      return profile;
    },
  };
}
