import { setImmediate as nextTurn } from "node:timers/promises";
import { refuse } from "../http/errors";

/** Half of the 15 s after which the app gives a call up. The rest is for the network and for the work itself. */
const LONGEST_WAIT_MS = 7_000;
/** Fewer than PostgreSQL's pool has, so that other writes go on. */
const AT_ONCE = 6;
const LONGEST_LISTENING_MS = 100;
const QUIET_TURNS = 3;

export type UploadQueue = <Result>(upload: () => Promise<Result>) => Promise<Result>;

/** Uploads take turns. One that waits too long is told to come back, while its device is still listening. */
export function createUploadQueue(longestWaitMs = LONGEST_WAIT_MS): UploadQueue {
  const waiting = new Set<() => void>();
  let arrivals = 0;
  let running = 0;
  let starting = false;

  /**
   * Node accepts one connection per turn of its loop. Were an upload stored in every turn, a crowd would wait unseen in
   * the system's backlog, where nobody can tell it to come back. So while uploads keep arriving, they are let in first.
   */
  async function letArrivalsIn(): Promise<void> {
    const until = performance.now() + LONGEST_LISTENING_MS;
    for (let quiet = 0; quiet < QUIET_TURNS && performance.now() < until;) {
      const before = arrivals;
      await nextTurn();
      quiet = arrivals === before ? quiet + 1 : 0;
    }
  }

  async function startWaiting(): Promise<void> {
    if (starting || waiting.size === 0 || running >= AT_ONCE) return;
    starting = true;
    await letArrivalsIn();
    starting = false;
    for (const start of waiting) {
      if (running >= AT_ONCE) break;
      start();
    }
  }

  function turn(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.delete(start);
        // Spread out, so that those who were turned away do not return as one crowd.
        reject(refuse(503, "server_busy").retryAfter(5 + Math.floor(Math.random() * 25)));
      }, longestWaitMs);
      function start(): void {
        clearTimeout(timer);
        waiting.delete(start);
        running += 1;
        resolve();
      }
      waiting.add(start);
      arrivals += 1;
      void startWaiting();
    });
  }

  return async (upload) => {
    await turn();
    try {
      return await upload();
    } finally {
      running -= 1;
      void startWaiting();
    }
  };
}
