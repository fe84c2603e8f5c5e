import type { FastifyBaseLogger } from "fastify";
import { removeUnusedAttachments } from "../media/cleanup";
import { sweepIncoming } from "../media/store";
import type { School } from "../school";

const EVERY_MS = 3_600_000;

/** Removes what has run out. Safe to run on several instances at once. */
export async function tidyUp(school: School): Promise<void> {
  const { db } = school;
  const now = school.now();
  await db.deleteFrom("signInCodes").where("expiresAt", "<", now).execute();
  await db.deleteFrom("rateLimits").where("expiresAt", "<", now).execute();
  // A deleted account's sessions stay: its devices wipe themselves when they hear of it, however late.
  await db.deleteFrom("sessions").where("expiresAt", "<", now).where("userId", "is not", null).execute();
  await removeUnusedAttachments(school);
  await sweepIncoming(school.mediaDir, now);
}

/** Tidies up now and every hour. The function returned stops that, and waits for a round in progress. */
export function startHousekeeping(school: School, log: FastifyBaseLogger): () => Promise<void> {
  const run = (): Promise<void> => tidyUp(school).catch((err: unknown) => log.error({ err }, "housekeeping failed"));
  let round = run();
  const timer = setInterval(() => (round = round.then(run)), EVERY_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
