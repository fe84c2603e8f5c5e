const silent = () => ({ addListener: () => ({ remove() {} }), removeListeners() {} });

/** The native modules of expo-notifications, on a phone whose owner has allowed notifications. */
export const notificationModules = {
  ExpoNotificationChannelManager: (phone) => ({
    setNotificationChannelAsync: async (id) => void phone.channels.add(id),
  }),
  ExpoNotificationChannelGroupManager: silent,
  ExpoTopicSubscriptionModule: silent,
  ExpoNotificationsEmitter: () => ({ ...silent(), getLastNotificationResponse: () => null }),
  ExpoNotificationPermissionsModule: () => ({
    getPermissionsAsync: async () => ({ status: "granted", granted: true, canAskAgain: true }),
  }),
  ExpoNotificationScheduler: (phone) => ({
    async scheduleNotificationAsync(id, content, trigger) {
      if (phone.android && !phone.channels.has(trigger.channelId)) throw new Error("There is no such channel.");
      phone.reminders.push({ content, trigger });
      return id;
    },
    cancelAllScheduledNotificationsAsync: async () => void (phone.reminders = []),
  }),
};
