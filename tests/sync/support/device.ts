import { randomUUID } from "node:crypto";
import type { Upload } from "@/domain/schemas/progress";
import type { SyncEngine, SyncState } from "@/offline/sync";
import type { TestSchool, TestUser } from "../../../server/testing";
import { createMemoryDisk, type MemoryDisk } from "../../support/memoryStore";
import { seededRandom } from "../../support/seededRandom";
import { createVirtualClock, flush, type VirtualClock } from "../../support/virtualClock";
import { openTab, type Tab } from "./tab";
import { deliver, dropped, type WireRequest } from "./wire";

/** `pass` hands the request to the server and gives its reply. */
export type Interference = (request: WireRequest, pass: () => Promise<Response>) => Promise<Response>;

/** A phone with the app running. Its time passes only through `clock.advance`. */
export type Device = {
  readonly engine: SyncEngine;
  readonly state: SyncState;
  tab: Tab;
  user: TestUser;
  disk: MemoryDisk;
  clock: VirtualClock;
  log: (WireRequest & { status?: number })[];
  /** Undefined is a clean link. */
  network: Interference | undefined;
  /** The bodies of the uploads in `log`. */
  uploads(): Upload[];
  /** Waits until nothing moves without time passing. */
  settle(): Promise<void>;
  goOffline(): void;
  /** Heals the link and gives the hint that the system's network monitor would. */
  goOnline(): Promise<void>;
  /** A tab that has not started, for setting its faults first. */
  prepareTab(): Tab;
  /** A second tab beside the first. */
  openAnotherTab(): Promise<Tab>;
  /** Kills the app and starts it again. */
  restart(): Promise<void>;
  /** Ends the session and signs in, as this user or another. */
  signIn(email: string): Promise<void>;
};

/** Signs `email` in on a new device. */
export async function startDevice(school: TestSchool, email: string, { offline = false } = {}): Promise<Device> {
  const random = seededRandom(randomUUID());
  const inFlight = new Set<Promise<unknown>>();

  async function settle(): Promise<void> {
    for (await flush(); inFlight.size > 0; await flush()) await Promise.allSettled(inFlight);
  }

  function carry(request: WireRequest): Promise<Response> {
    const entry: Device["log"][number] = { ...request };
    device.log.push(entry);
    async function pass(): Promise<Response> {
      const reply = deliver(school, request);
      inFlight.add(reply);
      entry.status = (await reply.finally(() => inFlight.delete(reply))).status;
      return reply;
    }
    return device.network ? device.network(request, pass) : pass();
  }

  async function launch(tab = device.prepareTab()): Promise<Tab> {
    await tab.engine.start();
    await settle();
    return tab;
  }

  const setup = { user: await school.signIn(email), disk: createMemoryDisk(), clock: createVirtualClock(settle) };
  const device: Device = {
    ...setup,
    tab: openTab({ ...setup, carry, random }),
    get engine() {
      return device.tab.engine;
    },
    get state() {
      return device.engine.state.get();
    },
    log: [],
    network: offline ? dropped : undefined,
    uploads: () => device.log.flatMap(({ method, body }) => (method === "PUT" && body ? [JSON.parse(body)] : [])),
    settle,
    goOffline: () => void (device.network = dropped),
    async goOnline() {
      device.network = undefined;
      await device.tab.connection.probe();
      await device.engine.syncNow();
      await settle();
    },
    prepareTab: () => openTab({ ...device, carry, random }),
    openAnotherTab: () => launch(),
    async restart() {
      device.tab.store.kill();
      device.tab = await launch();
    },
    async signIn(nextEmail) {
      await device.engine.stop();
      device.user = await school.signIn(nextEmail, device.user.deviceId);
      device.tab = await launch();
    },
  };
  await launch(device.tab);
  return device;
}

/** Lets the next upload reach the server, and holds back its reply until the returned function is called. */
export function holdNextReply(device: Device): () => Promise<void> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  device.network = async ({ method }, pass) => {
    if (method !== "PUT") return pass();
    device.network = undefined;
    const reply = await pass();
    await released;
    return reply;
  };
  return () => {
    release();
    return device.settle();
  };
}

/** How many bytes the device reads as a screen comes into view, before any compression. */
export async function measureRead(device: Device): Promise<number> {
  let bytes = 0;
  device.network = async (_request, pass) => {
    const reply = await pass();
    bytes += (await reply.clone().arrayBuffer()).byteLength;
    return reply;
  };
  await device.engine.readChanges();
  device.network = undefined;
  return bytes;
}
