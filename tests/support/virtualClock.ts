import type { Clock } from "@/offline/ports";

/** Time that passes only when a test says so. */
export type VirtualClock = Clock & {
  /** Runs the timers that fall due, in order, and waits for `settle` after each. */
  advance(ms: number): Promise<void>;
  /** Sets the wall clock, as a user or a network might. Timers and `monotonic` don't notice. */
  setWall(epochMs: number): void;
  /** How long until each pending timer, soonest first. */
  pending(): number[];
};

/** Lets every promise that needs no real input or output run to its end. */
export const flush = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** Give a `settle` that also waits for real requests, or a timeout may overtake its reply. */
export function createVirtualClock(settle: () => Promise<void> = flush): VirtualClock {
  const timers = new Set<{ at: number; run: () => void }>();
  let elapsed = 0;
  let wallOffset = Date.now();
  const bySoonest = (): { at: number; run: () => void }[] => [...timers].sort((a, b) => a.at - b.at);

  return {
    now: () => wallOffset + elapsed,
    monotonic: () => elapsed,
    after(ms, run) {
      const timer = { at: elapsed + Math.ceil(ms), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = elapsed + ms;
      await settle();
      for (let [next] = bySoonest(); next && next.at <= end; [next] = bySoonest()) {
        timers.delete(next);
        elapsed = Math.max(elapsed, next.at);
        next.run();
        await settle();
      }
      elapsed = Math.max(elapsed, end);
    },
    setWall: (epochMs) => void (wallOffset = epochMs - elapsed),
    pending: () => bySoonest().map(({ at }) => at - elapsed),
  };
}
