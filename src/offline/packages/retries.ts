import { backoffMs } from "../backoff";
import { CancelledError, NoAnswerError, ServerError } from "../connection";
import { DiskFullError } from "../fileStore";
import type { Context } from "./context";
import type { Try } from "./fetchFile";
import { TooLargeError } from "./manifest";
import { BadBlockError } from "./partialFile";
import { sleep } from "./timing";
import type { Hold, Problem } from "./types";

const RETRIES = 3;

/** A link that has just carried bytes is likely to carry more, and on a train it is up only for moments. */
const AFTER_BYTES_MS = 100;

/** What an error means for the learner. Only "failed" is worth another try. */
export function verdictOn(error: unknown): Problem | Extract<Hold, "diskFull" | "needsSignIn"> {
  if (error instanceof DiskFullError) return "diskFull";
  if (error instanceof TooLargeError) return "tooLarge";
  if (!(error instanceof ServerError)) return "failed";
  if (error.status === 401) return "needsSignIn";
  if (error.status === 403) return "notAllowed";
  return error.status === 404 ? "unavailable" : "failed";
}

/** `/health` can take as long as a silent server likes, and a pause or a delete must not wait for it. */
function isOnline({ api }: Pick<Context, "api">, signal: AbortSignal): Promise<boolean> {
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
  context: Pick<Context, "api" | "clock" | "random">,
  signal: AbortSignal,
  tryOnce: (attempt: Try) => Promise<unknown>,
): Promise<void> {
  let failures = 0;
  while (!signal.aborted) {
    let added = false;
    try {
      await tryOnce({ signal, addedBytes: () => void (added = true) });
      return;
    } catch (error) {
      if (signal.aborted || verdictOn(error) !== "failed") throw error;
      const dropped = error instanceof NoAnswerError;
      if (added) failures = 1;
      else if (!dropped || (await isOnline(context, signal))) failures += 1;

      const strikes = Math.max(1, failures, error instanceof BadBlockError ? error.checks : 0);
      if (strikes > RETRIES) throw error;
      const backoff =
        added && dropped ? AFTER_BYTES_MS * context.random.fraction() : backoffMs(strikes, context.random);
      const asked = error instanceof ServerError ? (error.retryAfterMs ?? 0) : 0;
      await sleep(context.clock, Math.max(backoff, asked), signal);
    }
  }
  throw new CancelledError();
}
