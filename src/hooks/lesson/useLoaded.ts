import { useCallback, useEffect, useState } from "react";

type Outcome<Value> = { value?: Value; error?: unknown };
export type Loaded<Value> = Outcome<Value> & { reload(): void };

/**
 * Runs `load` once for as long as it is the same function. Nothing is cached or refreshed behind the screen, so an
 * open lesson never changes under the learner. `signal` aborts when the result is no longer shown.
 */
export function useLoaded<Value>(load: (signal: AbortSignal) => Promise<Value>): Loaded<Value> {
  const [round, setRound] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>({});

  useEffect(() => {
    const shown = new AbortController();
    load(shown.signal).then(
      (value) => shown.signal.aborted || setOutcome({ value }),
      (error: unknown) => shown.signal.aborted || setOutcome({ error }),
    );
    return () => {
      shown.abort();
      setOutcome({});
    };
  }, [load, round]);

  return { ...outcome, reload: useCallback(() => setRound((count) => count + 1), []) };
}
