import { REMINDER_OPENED } from "../src/domain/reminders";

type AppWindow = { focus(): Promise<unknown>; postMessage(message: unknown): void };
type Tap = {
  notification: { data: { targetRoute: string }; close(): void };
  waitUntil(work: Promise<unknown>): void;
};
declare const self: {
  addEventListener(type: "notificationclick", listener: (event: Tap) => void): void;
  clients: { matchAll(options: { type: "window" }): Promise<AppWindow[]>; openWindow(url: string): Promise<unknown> };
};

/** An open app navigates by itself, since loading another address would end what it is doing. */
async function open(targetRoute: string): Promise<unknown> {
  const [app] = await self.clients.matchAll({ type: "window" });
  if (!app) return self.clients.openWindow(targetRoute);
  app.postMessage({ type: REMINDER_OPENED, targetRoute });
  return app.focus();
}

export function openTappedReminders(): void {
  self.addEventListener("notificationclick", (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data.targetRoute));
  });
}
