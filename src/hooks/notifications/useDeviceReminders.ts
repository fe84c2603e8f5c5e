import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { readFromServer } from "@/data/queries";
import { planReminders } from "@/domain/reminders";
import type { Agenda } from "@/domain/schemas/catalog";
import { pushChannel } from "@/platform/pushChannel";
import { useProfile } from "../useProfile";
import { useSession } from "../useSession";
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
    queryFn: (context) => readFromServer<Agenda>(session, context, "/agenda", { saved: true }),
  });

  // Also when the agenda is read again unchanged: reminders that have fired make room for later ones.
  useEffect(() => {
    if (!allowed || !agenda) return;
    const reminders = planReminders(agenda, { deadlines, events }, Date.now()).map((reminder) => ({
      ...reminder,
      body: t(`notifications.device.${reminder.category}`, { hours: reminder.hours }),
    }));
    pushChannel.schedule(reminders).catch(String);
  }, [agenda, dataUpdatedAt, allowed, deadlines, events, t]);

  useEffect(() => {
    async function registerToken(): Promise<void> {
      const token = await pushChannel.getToken();
      const { pushTokens } = session.profile.get();
      if (!pushTokens.includes(token)) await session.profile.save({ pushTokens: [...pushTokens, token] });
    }
    if (allowed) registerToken().catch(String);
  }, [allowed, session]);

  useEffect(
    () =>
      pushChannel.onReceive(({ opened, targetRoute }) => {
        void session.queries.invalidateQueries({ queryKey: ["/notifications"] });
        if (opened) router.navigate(targetRoute as Href);
      }),
    [session],
  );
}
