import { backoffMs } from "../backoff";
import { CancelledError, NoAnswerError, ServerError } from "../connection";
import { DiskFullError } from "../fileStore";
import type { Halt } from "./activity";
import type { Engine } from "./engine";
import { BadBlockError } from "./incomingFile";
import { TooLargeError } from "./manifest";
import { sleep } from "./timing";
import type { Attempt, Problem } from "./types";

const RETRIES = 3;

/** A link that has just carried bytes is likely to carry more, and on a train it is up only for moments. */
const AFTER_BYTES_MS = 100;

/** What an error means for the learner. Only "failed" is worth another try. */
export function verdictOn(error: unknown): Problem | Halt {
  if (error instanceof DiskFullError) return "diskFull";
  if (error instanceof TooLargeError) return "tooLarge";
  if (!(error instanceof ServerError)) return "failed";
  if (error.status === 401) return "needsSignIn";
  if (error.status === 403) return "notAllowed";
  return error.status === 404 ? "unavailable" : "failed";
}

/** `/health` can take as long as a silent server likes, and a pause or a delete must not wait for it. */
function isOnline({ api }: Pick<Engine, "api">, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve(false);
    signal.addEventListener("abort", giveUp);
    void api.probe().then((online) => {
      signal.removeEventListener("abort", giveUp);
      resolve(online);
    });
  });
}

/** Rejects with the last error when the retries are used up, and at once with one that no retry can mend. */
export async function withRetries(
  engine: Pick<Engine, "api" | "clock" | "random">,
  signal: AbortSignal,
  tryOnce: (attempt: Attempt, onBytes: () => void) => Promise<unknown>,
): Promise<void> {
  const badBlocks: number[] = [];
  let failures = 0;
  let lastError: unknown;
  while (!signal.aborted) {
    let added = false;
    try {
      await tryOnce({ signal, lastError, isLast: failures === RETRIES }, () => void (added = true));
      return;
    } catch (error) {
      if (signal.aborted || verdictOn(error) !== "failed") throw error;
      lastError = error;
      if (error instanceof BadBlockError) badBlocks.push(error.index);
      const dropped = error instanceof NoAnswerError;
      if (added) failures = 1;
      else if (!dropped || (await isOnline(engine, signal))) failures += 1;

      const checks = error instanceof BadBlockError ? badBlocks.filter((index) => index === error.index).length : 0;
      const strikes = Math.max(1, failures, checks);
      if (strikes > RETRIES) throw error;
      const backoff = added && dropped ? AFTER_BYTES_MS * engine.random.fraction() : backoffMs(strikes, engine.random);
      const asked = error instanceof ServerError ? (error.retryAfterMs ?? 0) : 0;
      await sleep(engine.clock, Math.max(backoff, asked), signal);
    }
  }
  throw new CancelledError();
}
