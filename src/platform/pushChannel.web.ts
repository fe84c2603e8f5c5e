import {
  LOCAL_PUSH_TOKEN,
  type DeviceReminder,
  type PushChannel,
  type PushPermission,
  type ReceivedPush,
} from "./pushChannel.types";

/** A page can schedule nothing, so it looks at the clock while it is open. */
const CHECK_EVERY_MS = 30_000;

const listeners = new Set<(push: ReceivedPush) => void>();
const onShow = new Set<Notification>();
let timer: ReturnType<typeof setInterval> | undefined;

function permission(): PushPermission {
  if (typeof Notification === "undefined") return "denied";
  return Notification.permission === "default" ? "unasked" : Notification.permission;
}

function show({ id, title, body, targetRoute }: DeviceReminder): void {
  const tell = (opened: boolean): void => listeners.forEach((listener) => listener({ targetRoute, opened }));
  tell(false);
  const notification = new Notification(title, { body, tag: id });
  onShow.add(notification);
  notification.onclose = () => onShow.delete(notification);
  notification.onclick = () => {
    window.focus();
    tell(true);
  };
}

export const pushChannel: PushChannel = {
  getPermission: async () => permission(),

  async requestPermission() {
    if (permission() === "unasked") await Notification.requestPermission();
    return permission();
  },

  getToken: async () => LOCAL_PUSH_TOKEN,

  onReceive(callback) {
    listeners.add(callback);
    return () => void listeners.delete(callback);
  },

  async schedule(reminders) {
    const waiting = new Set(reminders);
    clearInterval(timer);
    timer = setInterval(() => {
      for (const reminder of waiting) {
        if (reminder.fireAt <= Date.now() && waiting.delete(reminder)) show(reminder);
      }
    }, CHECK_EVERY_MS);
  },

  async clear() {
    clearInterval(timer);
    onShow.forEach((notification) => notification.close());
  },
};
