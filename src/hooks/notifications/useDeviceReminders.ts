import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { noteScheduled } from "@/data/inboxAlerts";
import { readOrShowSaved } from "@/data/queries";
import { HOUR_MS, planReminders } from "@/domain/reminders";
import { agendaSchema } from "@/domain/schemas/catalog";
import { formatDateTime } from "@/i18n/format";
import { reportAs } from "@/offline/reportError";
import { pushChannel } from "@/platform/pushChannel";
import { useProfile } from "../useProfile";
import { useSession } from "../useSession";
import { refreshInbox } from "./useInbox";
import { usePushPermission } from "./usePushPermission";

/** Keeps the device's scheduled reminders in step with the agenda, so that they also fire offline. */
export function useDeviceReminders(): void {
  const { t } = useTranslation();
  const session = useSession();
  const { deadlines, events } = useProfile().profile.notificationPrefs;
  const allowed = usePushPermission().permission === "granted";
  // Read with or without permission: that keeps Home's saved copy current after enrolling on another screen.
  const { data: agenda, dataUpdatedAt } = useQuery({
    queryKey: ["/agenda"],
    queryFn: (context) =>
      readOrShowSaved(context, () => session.api.call("GET /agenda", { signal: context.signal }), {
        savedReplies: session.savedReplies,
        address: "/agenda",
        saved: agendaSchema,
      }),
  });

  // Also when the agenda is read again unchanged: reminders that have fired make room for later ones.
  useEffect(() => {
    if (!allowed || !agenda) return;
    const reminders = planReminders(agenda, { deadlines, events }, Date.now()).map((reminder) => ({
      ...reminder,
      subtitle: formatDateTime(reminder.fireAt + reminder.hours * HOUR_MS),
      body: t(`notifications.device.${reminder.category}`, { count: reminder.hours }),
    }));
    pushChannel
      .schedule(reminders)
      .then(() => noteScheduled(session, reminders))
      .catch(reportAs("scheduling reminders"));
  }, [agenda, dataUpdatedAt, allowed, deadlines, events, session, t]);

  useEffect(() => {
    async function registerToken(): Promise<void> {
      const token = await pushChannel.getToken();
      const { pushTokens } = session.profile.get();
      if (!pushTokens.includes(token)) await session.profile.save({ pushTokens: [...pushTokens, token] });
    }
    if (allowed) registerToken().catch(reportAs("registering for notifications"));
  }, [allowed, session]);

  useEffect(
    () =>
      pushChannel.onReceive(({ opened, targetRoute }) => {
        void refreshInbox(session.queries);
        if (opened) router.navigate(targetRoute as Href);
      }),
    [session],
  );
}
