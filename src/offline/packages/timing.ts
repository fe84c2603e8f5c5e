import type { Clock } from "../ports";

/** Resolves early when the signal aborts. */
export function sleep(clock: Clock, ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function wake(): void {
      cancel();
      signal.removeEventListener("abort", wake);
      resolve();
    }
    const cancel = clock.after(ms, wake);
    signal.addEventListener("abort", wake);
    if (signal.aborted) wake();
  });
}

/** Returns a function that has `run` called after `ms`, once however often it is called meanwhile. */
export function throttled(clock: Clock, lifetime: AbortSignal, ms: number, run: () => void): () => void {
  let waiting = false;
  return () => {
    if (waiting) return;
    waiting = true;
    void sleep(clock, ms, lifetime).then(() => {
      waiting = false;
      if (!lifetime.aborted) run();
    });
  };
}
