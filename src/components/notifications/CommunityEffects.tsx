import { useLanguageUpkeep } from "@/hooks/account/useLanguageChoice";
import { useDeviceReminders } from "@/hooks/notifications/useDeviceReminders";

/** Mounted for as long as someone is signed in, whichever screen is open. */
export function CommunityEffects(): null {
  useLanguageUpkeep();
  useDeviceReminders();
  return null;
}
