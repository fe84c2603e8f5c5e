import { createApi } from "@/data/api";
import { createConnection, type Connection } from "@/offline/connection";
import type { Clock, Randomness } from "@/offline/ports";
import { scopedStore } from "@/offline/scopedStore";
import { createSyncEngine, type SyncEngine } from "@/offline/sync";
import type { MemoryDisk, MemoryStore } from "../../support/memoryStore";
import { fetchThrough, SERVER_URL, silence, type Carrier } from "./wire";

export type TabSetup = {
  user: { id: string; token: string; deviceId: string };
  disk: MemoryDisk;
  carry: Carrier;
  clock: Clock;
  random: Randomness;
};

/** One running app, or one browser tab: the real engine and connection, wired as a session wires them. */
export type Tab = { engine: SyncEngine; store: MemoryStore; connection: Connection; signedOut: boolean };

export const prefixOf = (userId: string): string => `user/${userId}/`;

/** It is not started. Killing its store also silences its timers and its network. */
export function openTab({ user, disk, carry, clock: sharedClock, random }: TabSetup): Tab {
  const store = disk.open();
  const clock: Clock = { ...sharedClock, after: (ms, run) => sharedClock.after(ms, () => store.dead || run()) };
  const fetch = fetchThrough((request) => (store.dead ? silence() : carry(request)));
  const connection = createConnection({ serverUrl: SERVER_URL, fetch, clock, random });
  const api = createApi(connection, {
    token: user.token,
    onRejected() {
      tab.signedOut = true;
      void tab.engine.stop();
    },
  });
  const ports = { deviceId: user.deviceId, api, store: scopedStore(store, prefixOf(user.id)), clock, random };
  const tab: Tab = { engine: createSyncEngine(ports), store, connection, signedOut: false };
  return tab;
}
