import { AppState } from "react-native";
import { createConnection } from "@/offline/connection";
import { observable } from "@/offline/observable";
import { decodeStored, encodeStored } from "@/offline/storedValue";
import { systemClock } from "@/offline/systemClock";
import { random } from "@/platform/crypto";
import { httpFetch, serverUrl } from "@/platform/http";
import { keyValueStore } from "@/platform/keyValueStore";
import { watchNetwork } from "@/platform/network";

const DEVICE_ID = "device-id";

export const connection = createConnection({ serverUrl, fetch: httpFetch, clock: systemClock, random });

export const cellular = observable(false);

/** Rises whenever the app comes to the foreground or the server answers again: the moments to catch up. */
export const wakeups = observable(0);

export function watchDevice(): void {
  const wake = (): void => wakeups.set(wakeups.get() + 1);
  watchNetwork(serverUrl, (link) => {
    cellular.set(link.cellular);
    void connection.probe();
  });
  connection.reachable.subscribe(() => connection.reachable.get() && wake());
  AppState.addEventListener("change", (state) => state === "active" && wake());
}

/** Random, made once, and kept across sign-ins. */
export function deviceId(): Promise<string> {
  return keyValueStore.exclusive(DEVICE_ID, async () => {
    const stored = await keyValueStore.get(DEVICE_ID);
    if (stored) return decodeStored<string>(stored);
    const id = random.uuid();
    await keyValueStore.set(DEVICE_ID, encodeStored(id));
    return id;
  });
}
