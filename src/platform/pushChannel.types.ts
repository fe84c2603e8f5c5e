export type PushPermission = "granted" | "denied" | "unasked";

/** A browser's notifications have no `subtitle`. */
export type DeviceNotice = { id: string; title: string; subtitle?: string; body?: string; targetRoute: string };
export type DeviceReminder = DeviceNotice & { fireAt: number };

/** `opened` is true when the user tapped the notification, and false when it has only just appeared. */
export type ReceivedPush = { targetRoute: string; opened: boolean };

/** The app's way to notifications on this device. The local version contacts no service. */
export type PushChannel = {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Returns the function that stops listening. */
  onReceive(callback: (push: ReceivedPush) => void): () => void;
  /** Replaces all that is scheduled. */
  schedule(reminders: DeviceReminder[]): Promise<void>;
  /** At once. */
  show(notice: DeviceNotice): Promise<void>;
  /** Removes what is scheduled and what is on show. */
  clear(): Promise<void>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
};

/** Stands where a push service's token would. It addresses nothing. */
export const LOCAL_PUSH_TOKEN = "local-reminders";
