import { AppState } from "react-native";
import { idSchema } from "@/domain/schemas/fields";
import { createConnection } from "@/offline/connection";
import { observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { systemClock } from "@/offline/systemClock";
import { isIdFromBackup, markIdAsOwn } from "@/platform/backup";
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

let madeId: string | undefined;

/**
 * Random, made once, and kept across sign-ins. With a damaged one, this goes on as a new device. So it does with one
 * from a backup: the merge would take this phone's edits for those of the phone that the backup came from.
 */
export function deviceId(): Promise<string> {
  return keyValueStore.exclusive(DEVICE_ID, async () => {
    const stored = decodeOrReport(await keyValueStore.get(DEVICE_ID), idSchema, "reading the device id");
    if (stored && !isIdFromBackup(stored)) return stored;
    madeId ??= random.uuid();
    markIdAsOwn(madeId);
    await keyValueStore.set(DEVICE_ID, encodeStored(madeId)).catch(reportAs("storing the device id"));
    return madeId;
  });
}
