import { createLocks } from "@/offline/locks";
import type { KeyValueStore } from "@/offline/ports";

export type StoreCall = { op: "get" | "getMany" | "keys" | "set" | "remove"; key: string; value?: string };

/**
 * "fail" rejects and changes nothing; "failAfter" writes and then rejects. "killBefore" and "killAfter" end the
 * process on either side of the call: neither it nor any later call on that handle ever settles.
 */
export type StoreFault = "fail" | "failAfter" | "killBefore" | "killAfter";

/** One process's, or one browser tab's, handle on a disk. */
export type MemoryStore = KeyValueStore & {
  calls: StoreCall[];
  /** Asked before every call. It may wait, to hold the call back. */
  fault: (call: StoreCall) => StoreFault | undefined | Promise<StoreFault | undefined>;
  dead: boolean;
  /** Resolves when the handle is killed. Race it with whatever may be cut short. */
  killed: Promise<void>;
  /** Frees the handle's locks, as the end of a process does. */
  kill(): void;
};

/** What outlives a process. Open it again to restart, or twice for two tabs. */
export type MemoryDisk = { data: Map<string, string>; open(): MemoryStore };

export const isWrite = ({ op }: StoreCall): boolean => op === "set" || op === "remove";

const never = <Value>(): Promise<Value> => new Promise(() => {});

export function createMemoryDisk(data = new Map<string, string>()): MemoryDisk {
  const locks = createLocks();
  const watchers = new Set<{ owner: MemoryStore; listener: (key: string) => void }>();

  function open(): MemoryStore {
    let announceDeath = (): void => {};
    const holding = new Set<() => void>();

    async function run<Result>(call: StoreCall, act: () => Result): Promise<Result> {
      if (store.dead) return never();
      store.calls.push(call);
      const fault = await store.fault(call);
      if (fault === "killBefore") store.kill();
      if (store.dead) return never();
      if (fault === "fail") throw new Error(`The store failed to ${call.op} ${call.key}.`);
      const result = act();
      if (fault === "killAfter") {
        store.kill();
        return never();
      }
      if (fault === "failAfter") throw new Error(`The store failed after ${call.op} ${call.key}.`);
      for (const { owner, listener } of isWrite(call) ? watchers : []) {
        if (owner !== store && !owner.dead) queueMicrotask(() => listener(call.key));
      }
      return result;
    }

    const store: MemoryStore = {
      calls: [],
      fault: () => undefined,
      dead: false,
      killed: new Promise((resolve) => (announceDeath = resolve)),
      kill() {
        store.dead = true;
        announceDeath();
        for (const release of holding) release();
      },
      get: (key) => run({ op: "get", key }, () => data.get(key) ?? null),
      getMany: (keys) => run({ op: "getMany", key: keys[0] ?? "" }, () => keys.map((key) => data.get(key) ?? null)),
      keys: (prefix) =>
        run({ op: "keys", key: prefix }, () => [...data.keys()].filter((key) => key.startsWith(prefix))),
      set: (key, value) => run({ op: "set", key, value }, () => void data.set(key, value)),
      remove: (key) => run({ op: "remove", key }, () => void data.delete(key)),
      exclusive: (name, work) =>
        new Promise((resolve, reject) => {
          void locks(name, async () => {
            if (store.dead) return;
            let release = (): void => {};
            await new Promise<void>((done) => {
              holding.add((release = done));
              Promise.resolve().then(work).then(resolve, reject).finally(done);
            });
            holding.delete(release);
          });
        }),
      watch(listener) {
        const watcher = { owner: store, listener };
        watchers.add(watcher);
        return () => void watchers.delete(watcher);
      },
    };
    return store;
  }

  return { data, open };
}
