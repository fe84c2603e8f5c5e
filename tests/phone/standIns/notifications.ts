const silent = () => ({ addListener: () => ({ remove() {} }), removeListeners() {} });

/** The native modules of expo-notifications, on a phone whose owner has allowed notifications. */
export const notificationModules = {
  ExpoNotificationChannelManager: (phone) => ({
    setNotificationChannelAsync: async (id) => void phone.channels.add(id),
  }),
  ExpoNotificationChannelGroupManager: silent,
  ExpoTopicSubscriptionModule: silent,
  ExpoNotificationsEmitter: (phone) => ({
    ...silent(),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => void (phone.lastTap = null),
  }),
  ExpoNotificationPresenter: (phone) => ({ dismissAllNotificationsAsync: async () => void (phone.onShow = []) }),
  ExpoNotificationPermissionsModule: () => ({
    getPermissionsAsync: async () => ({ status: "granted", granted: true, canAskAgain: true }),
  }),
  ExpoNotificationScheduler: (phone) => ({
    async scheduleNotificationAsync(id, content, trigger) {
      if (phone.android && !phone.channels.has(trigger.channelId)) throw new Error("There is no such channel.");
      (trigger?.type === "date" ? phone.reminders : phone.onShow).push({ content, trigger });
      return id;
    },
    cancelAllScheduledNotificationsAsync: async () => void (phone.reminders = []),
  }),
};
