import type { Profile, ProfileChange } from "@/domain/schemas/accounts";
import { useObservable } from "./useObservable";
import { useSession } from "./useSession";

export function useProfile(): { profile: Profile; saveProfile(change: ProfileChange): Promise<void> } {
  const { profile, queries } = useSession();
  return {
    profile: useObservable(profile),
    async saveProfile(change) {
      await profile.save(change);
      void queries.invalidateQueries();
    },
  };
}
