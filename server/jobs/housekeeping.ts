import type { FastifyBaseLogger } from "fastify";
import { removeUnusedAttachments } from "../media/cleanup";
import { sweepIncoming } from "../media/store";
import type { School } from "../school";
import { checkOldFiles } from "./checkOldFiles";

const EVERY_MS = 3_600_000;

/** Removes what has run out. Safe to run on several instances at once. */
export async function tidyUp(school: School): Promise<void> {
  const { db } = school;
  const now = school.now();
  // First, since on a full disk it needs no room and may free some.
  await sweepIncoming(school.mediaDir, now);
  await db.deleteFrom("signInCodes").where("expiresAt", "<", now).execute();
  await db.deleteFrom("rateLimits").where("expiresAt", "<", now).execute();
  // A deleted account's sessions stay: its devices wipe themselves when they hear of it, however late.
  await db.deleteFrom("sessions").where("expiresAt", "<", now).where("userId", "is not", null).execute();
  await removeUnusedAttachments(school);
}

export type Housekeeping = {
  /** Resolves when the round in progress has ended. */
  done(): Promise<void>;
  stop(): Promise<void>;
};

/** Runs now and every hour. */
export function startHousekeeping(school: School, log: FastifyBaseLogger): Housekeeping {
  const stopping = new AbortController();
  const failed = (err: unknown): void => log.error({ err }, "housekeeping failed");
  async function run(): Promise<void> {
    await tidyUp(school).catch(failed);
    await checkOldFiles(school, log, stopping.signal).catch(failed);
  }
  let round = run();
  const timer = setInterval(() => void (round = round.then(run)), EVERY_MS);
  return {
    done: () => round,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return round;
    },
  };
}
