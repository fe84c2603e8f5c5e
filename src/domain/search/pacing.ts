const TURN_MS = 10;

export type Pause = () => Promise<void>;

/** For long work on the only thread. Awaited between steps, it lets everything else run once a turn is used up. */
export function createPause(): Pause {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}
