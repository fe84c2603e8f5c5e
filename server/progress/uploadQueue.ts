import { setImmediate as nextTurn } from "node:timers/promises";
import { limits } from "@/domain/limits";
import type { Receipt } from "@/domain/schemas/progress";
import { refuse, type ApiError } from "../http/errors";
import type { ReceivedUpload } from "./upload";

/** A third of the 15 s after which the app gives a call up. The rest is for the network and for the work itself. */
const LONGEST_WAIT_MS = 5_000;
/** About as many as can be stored in that time. */
const MOST_WAITING = 1_000;
const LONGEST_LISTENING_MS = 300;
const QUIET_TURNS = 3;
/** Each learner's enrollments and attempts are looked for in every program and quiz of the group. */
const GROUP_UPLOADS = 25;

type Waiting = {
  upload: ReceivedUpload;
  timer: NodeJS.Timeout;
  resolve(receipt: Receipt): void;
  reject(error: unknown): void;
};

export type UploadQueue = {
  store(upload: ReceivedUpload): Promise<Receipt>;
  /** Throws while the queue is full. Call it before reading a body, so that turning a crowd away costs little. */
  checkRoom(): void;
};

/** Spread out, so that those who were turned away do not return as one crowd. */
const comeBackLater = (): ApiError => refuse(503, "server_busy").retryAfter(5 + Math.floor(Math.random() * 25));

export type QueueOptions = { groupsAtOnce: number; longestWaitMs?: number };

/** Uploads that wait are stored in groups. One that waits too long is told to come back, while its device still listens. */
export function createUploadQueue(
  store: (uploads: ReceivedUpload[]) => Promise<Receipt[]>,
  { groupsAtOnce, longestWaitMs = LONGEST_WAIT_MS }: QueueOptions,
): UploadQueue {
  const waiting = new Set<Waiting>();
  let arrivals = 0;
  let running = 0;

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

  /** No more items or bytes than the app sends at a time, and one upload of each learner. */
  function takeGroup(): Waiting[] {
    const group = new Map<string, Waiting>();
    let items = 0;
    let bytes = 0;
    for (const entry of waiting) {
      const { caller, items: own } = entry.upload;
      if (group.has(caller.userId)) continue;
      items += own.results.length;
      bytes += entry.upload.bytes;
      const full = items > limits.uploadItems || bytes > limits.uploadBytes || group.size === GROUP_UPLOADS;
      if (full && group.size > 0) break;
      clearTimeout(entry.timer);
      waiting.delete(entry);
      group.set(caller.userId, entry);
    }
    return [...group.values()];
  }

  async function storeGroup(group: Waiting[]): Promise<void> {
    try {
      const receipts = await store(group.map(({ upload }) => upload));
      receipts.forEach((receipt, index) => group[index]?.resolve(receipt));
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // One upload's failure must not be its neighbours'. Each is tried alone, without waiting for the others.
      await Promise.all(group.map((entry) => storeGroup([entry])));
    }
  }

  async function work(): Promise<void> {
    running += 1;
    while (waiting.size > 0) {
      await letArrivalsIn();
      if (waiting.size > 0) await storeGroup(takeGroup());
    }
    running -= 1;
  }

  return {
    checkRoom() {
      arrivals += 1;
      if (waiting.size >= MOST_WAITING) throw comeBackLater();
    },
    store: (upload) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          waiting.delete(entry);
          reject(comeBackLater());
        }, longestWaitMs);
        const entry: Waiting = { upload, timer, resolve, reject };
        waiting.add(entry);
        if (running < groupsAtOnce) void work();
      }),
  };
}
