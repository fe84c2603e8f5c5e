import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "@/i18n";
import { createLocks } from "@/offline/locks";
import { LOCAL_PUSH_TOKEN, type PushChannel, type PushPermission } from "./pushChannel.types";

const ANDROID_CHANNEL = "reminders";
const ANDROID_INBOX_CHANNEL = "inbox";
const exclusive = createLocks();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even the question for permission, until a channel exists. */
async function ensureChannel(id = ANDROID_CHANNEL): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(id, {
    name: i18n.t(id === ANDROID_CHANNEL ? "notifications.device.channel" : "notifications.device.inboxChannel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === "granted") return "granted";
  // Android reports "denied" before it has ever asked, and `granted` for an app that is muted in the settings.
  return canAskAgain && !granted ? "unasked" : "denied";
}

function routeOf({ request }: Notifications.Notification): string {
  return String(request.content.data?.targetRoute ?? "/inbox");
}

export const pushChannel: PushChannel = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status === "granted" ? "granted" : "denied";
  },

  getToken: async () => LOCAL_PUSH_TOKEN,

  onReceive(callback) {
    function opened(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      callback({ targetRoute: routeOf(response.notification), opened: true });
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((shown) =>
        callback({ targetRoute: routeOf(shown), opened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(opened),
    ];
    // The tap that started the app came before any listener.
    opened(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  // Scheduling is many calls. Without the lock, some could land after the clearing at sign-out.
  schedule: (reminders) =>
    exclusive(ANDROID_CHANNEL, async () => {
      await ensureChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { id, title, subtitle, body, fireAt, targetRoute } of reminders) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, subtitle, body, data: { targetRoute } },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: ANDROID_CHANNEL },
        });
      }
    }),

  show: ({ id, title, subtitle, body, targetRoute }) =>
    exclusive(ANDROID_CHANNEL, async () => {
      await ensureChannel(ANDROID_INBOX_CHANNEL);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, subtitle, body, data: { targetRoute } },
        trigger: { channelId: ANDROID_INBOX_CHANNEL },
      });
    }),

  clear: () =>
    exclusive(ANDROID_CHANNEL, async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  openSettings: async () => Linking.openSettings(),
};
