import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** All that a phone keeps while its app is closed. The stand-ins read it, and tests look into it and change it. */
export function createPhone() {
  const phone = {
    android: process.env.EXPO_OS === "android",
    folder: "",
    storage: new Map(),
    keychain: new Map(),
    openHandles: new Set(),
    calls: new Set(),
    network: "wifi",

    /** A phone on which the app was just installed. */
    reset() {
      phone.wipe();
      // The space is there to catch addresses that are not encoded, or encoded twice.
      phone.folder = mkdtempSync(join(tmpdir(), "pal phone "));
      for (const name of ["Documents", "Caches"]) mkdirSync(join(phone.folder, name));
      Object.assign(phone, { network: "wifi", freeBytes: 64e9, keychainLocked: false });
      Object.assign(phone, { requests: [], shared: [], reminders: [], channels: new Set() });
    },

    wipe() {
      for (const call of phone.calls) call.destroy();
      for (const handle of phone.openHandles) handle.close();
      if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
      phone.storage.clear();
      phone.keychain.clear();
    },

    /** No address but the test's own server is ever dialled. */
    reaches: (url) => phone.network !== "none" && url.startsWith(`${phone.serverUrl}/`),

    netInfo: () => ({ type: phone.network, isConnected: phone.network !== "none", details: {} }),

    /** "wifi", "cellular" or "none", which is airplane mode. */
    connect(network) {
      phone.network = network;
      for (const call of phone.calls) call.destroy();
      jest.requireActual("react-native").DeviceEventEmitter.emit("netInfo.networkStatusDidChange", phone.netInfo());
    },

    /** Rises when the app is killed. Native modules of an earlier launch then answer nothing. */
    launch: 0,
    /** How far the monotonic clock has been moved on. */
    skippedMs: 0,
  };
  return phone;
}
