import type { FastifyBaseLogger } from "fastify";
import { createPause } from "@/domain/pause";
import type { School } from "../school";
import { sendBatch, unfinishedAnnouncements } from "./announcements";
import { recountRound } from "./recounts";
import { queueReminders } from "./reminders";

const IDLE_MS = 2_000;
const BUSY_MS = 5;

/** All of its state is in the database, so every instance runs one and any may be killed at any moment. */
export type Scheduler = {
  start(): void;
  /** Resolves once the round in hand is done. */
  stop(): Promise<void>;
};

/** One batch of each announcement, so that a large one delays no reminder. Resolves to whether work is left. */
export async function sendRound({ db, now }: School): Promise<boolean> {
  await queueReminders(db, now());
  let more = false;
  const pause = createPause();
  for (const announcement of await unfinishedAnnouncements(db)) {
    if (await sendBatch(db, announcement, now())) more = true;
    // SQLite answers without ever leaving the thread.
    await pause();
  }
  return more;
}

export function createScheduler(school: School, log: FastifyBaseLogger): Scheduler {
  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;

  async function work(): Promise<boolean> {
    const failed = (message: string) => (err: unknown) => log.error({ err }, message);
    const sending = await sendRound(school).catch(failed("notifications could not be sent"));
    const counting = await recountRound(school).catch(failed("enrollments could not be recounted"));
    return sending === true || counting === true;
  }

  function runAfter(ms: number): void {
    const own = (timer = setTimeout(() => {
      round = work().then((more) => void (timer === own && runAfter(more ? BUSY_MS : IDLE_MS)));
    }, ms));
  }

  return {
    start: () => void (timer ?? runAfter(0)),
    async stop() {
      clearTimeout(timer);
      timer = undefined;
      await round;
    },
  };
}
