import { usePathname } from "expo-router";
import { useEffect } from "react";
import type { Profile, ProfileChange } from "@/domain/schemas/accounts";
import { useObservable } from "./useObservable";
import { useSession } from "./useSession";

export function useProfile(): { profile: Profile; saveProfile(change: ProfileChange): Promise<Profile> } {
  const { profile } = useSession();
  return { profile: useObservable(profile), saveProfile: profile.save };
}

/** The profile, which the server is asked about whenever another screen comes into view. */
export function useFreshProfile(): Profile {
  const { profile } = useSession();
  const pathname = usePathname();
  useEffect(() => void profile.refresh(), [profile, pathname]);
  return useObservable(profile);
}
