const TURN_MS = 10;

/** Await it between the steps of a long job. Once the job has had the thread for a turn, it lets everything else run. */
export type Pause = () => Promise<void>;

export function createPause(): Pause {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}
