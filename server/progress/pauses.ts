import { setImmediate as yieldToRequests } from "node:timers/promises";

const SLICE_MS = 10;

/** Await it between the steps of a long job. It lets other requests in once the job has had the thread for a while. */
export type Pause = () => Promise<void> | undefined;

export function createPause(): Pause {
  let since = performance.now();
  return () =>
    performance.now() - since < SLICE_MS
      ? undefined
      : // Twice, because the first may come before the loop has looked at its sockets.
        yieldToRequests()
          .then(() => yieldToRequests())
          .then(() => void (since = performance.now()));
}
