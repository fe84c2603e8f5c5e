import { useMutation } from "@tanstack/react-query";
import type { NotificationPrefs } from "@/domain/schemas/accounts";
import type { NotificationCategory } from "@/domain/schemas/notifications";
import { useProfile } from "../useProfile";

export type PrefsEditor = {
  prefs: NotificationPrefs;
  toggle(category: NotificationCategory): void;
  error: Error | null;
};

/** A change shows at once, and is undone if it cannot be saved. */
export function useNotificationPrefs(): PrefsEditor {
  const { profile, saveProfile } = useProfile();
  const save = useMutation({
    // In turn, so that quick taps reach the server in the order in which they were made.
    scope: { id: "notification-preferences" },
    mutationFn: (notificationPrefs: Partial<NotificationPrefs>) => saveProfile({ notificationPrefs }),
  });
  const unsaved = save.isPending ? save.variables : {};
  const prefs = { ...profile.notificationPrefs, ...unsaved };
  return { prefs, toggle: (category) => save.mutate({ ...unsaved, [category]: !prefs[category] }), error: save.error };
}
