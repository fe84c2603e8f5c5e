import { STORED_ACCOUNTS_AT_ONCE, type Profile } from "@/domain/schemas/accounts";
import { ServerError, type Api } from "@/offline/connection";
import { reportAs } from "@/offline/reportError";
import { beginTakeOver } from "@/offline/takeOver";
import { needsOnboarding, readProfile, writeProfile } from "./profile";
import { deviceStorage, openUserStorage, ownerOf, storedOwners } from "./userStorage";

/** Everyone else of this school who has signed in here, newest account first. */
async function otherProfiles(ownOwner: string): Promise<Profile[]> {
  const profiles: Profile[] = [];
  for (const owner of await storedOwners()) {
    const profile = owner !== ownOwner && (await readProfile(deviceStorage.storeOf(owner)));
    if (profile && profile !== "damaged" && (await ownerOf(profile.id)) === owner) profiles.push(profile);
  }
  return profiles.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Before her work is sent, since a certificate takes the name that the server has at that moment. */
async function restoreProfile(api: Api, earlier: Profile): Promise<Profile> {
  const current = await api.call("GET /me");
  if (!needsOnboarding(current) || needsOnboarding(earlier)) return current;
  const { displayName, areaIds, goals, level, notificationPrefs, language } = earlier;
  const body = { displayName, goals, level, notificationPrefs, language };
  return api.call("PATCH /me", { body: { ...body, areaIds } }).catch((error: unknown) => {
    // The restore may have taken one of her areas too.
    if (error instanceof ServerError && error.status === 400) return api.call("PATCH /me", { body });
    throw error;
  });
}

/**
 * Asks the server about the other accounts on this device. A deleted one is wiped. One that was this user's until the
 * school went back to a backup is taken over when her storage is next opened, and then the result is true.
 */
export async function settleStoredAccounts(api: Api, userId: string): Promise<boolean> {
  const heir = await ownerOf(userId);
  const others = await otherProfiles(heir);
  let tookOver = false;
  while (others.length > 0) {
    const asked = others.splice(0, STORED_ACCOUNTS_AT_ONCE);
    const accounts = asked.map(({ id, email, createdAt }) => ({ id, email, createdAt }));
    const { fates } = await api.call("POST /me/stored-accounts", { body: { accounts } });
    for (const [index, other] of asked.entries()) {
      if (fates[index] === "deleted") {
        await (await openUserStorage(other.id)).wipe().catch(reportAs("wiping a deleted account"));
      } else if (fates[index] === "yours") {
        await writeProfile(deviceStorage.storeOf(heir), await restoreProfile(api, other));
        await beginTakeOver(deviceStorage, heir, await ownerOf(other.id));
        tookOver = true;
      }
    }
  }
  return tookOver;
}
