import { REMINDER_OPENED } from "@/domain/reminders";
import { reportAs } from "@/offline/reportError";
import {
  LOCAL_PUSH_TOKEN,
  type DeviceNotice,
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

const workers = (): ServiceWorkerContainer | undefined => navigator.serviceWorker;

function tell(push: ReceivedPush): void {
  for (const listener of listeners) listener(push);
}

/** Chrome on Android has only the service worker's way, and a page without a worker only the constructor. */
async function show({ id, title, body, targetRoute }: DeviceNotice): Promise<void> {
  tell({ targetRoute, opened: false });
  const options = { body, tag: id, data: { targetRoute } };
  const registration = await workers()?.getRegistration();
  const shown = await registration
    ?.showNotification(title, options)
    .then(() => true, reportAs("showing a reminder through the service worker"));
  if (shown) return;

  const notification = new Notification(title, options);
  onShow.add(notification);
  notification.onclose = () => onShow.delete(notification);
  notification.onclick = () => {
    window.focus();
    tell({ targetRoute, opened: true });
  };
}

function hearWorker({ data }: MessageEvent<{ type?: string; targetRoute: string } | null>): void {
  if (data?.type === REMINDER_OPENED) tell({ targetRoute: data.targetRoute, opened: true });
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
    workers()?.addEventListener("message", hearWorker);
    return () => void listeners.delete(callback);
  },

  async schedule(reminders) {
    const waiting = new Set(reminders);
    clearInterval(timer);
    timer = setInterval(() => {
      for (const reminder of waiting) {
        if (reminder.fireAt <= Date.now() && waiting.delete(reminder))
          show(reminder).catch(reportAs("showing a reminder"));
      }
    }, CHECK_EVERY_MS);
  },

  show,

  async clear() {
    clearInterval(timer);
    const registration = await workers()?.getRegistration();
    // Safari has no notifications for a site that is not on the Home Screen.
    const fromWorker = (await registration?.getNotifications?.()) ?? [];
    for (const notification of [...onShow, ...fromWorker]) notification.close();
  },
};
