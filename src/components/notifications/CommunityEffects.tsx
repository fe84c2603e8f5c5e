import { useDeviceReminders } from "@/hooks/notifications/useDeviceReminders";

/** Mounted for as long as someone is signed in, whichever screen is open. */
export function CommunityEffects(): null {
  useDeviceReminders();
  return null;
}
