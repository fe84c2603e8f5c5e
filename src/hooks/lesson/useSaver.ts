import { useCallback, useState } from "react";

type Write = () => Promise<unknown>;

export type SaveFailure = { error: unknown; saveAgain(): void };

export type Saver = {
  save(write: Write): void;
  /** Set while the last write has failed. */
  failure: SaveFailure | undefined;
};

/** Keeps a write that failed, so that the learner can repeat it. Each write must cover those before it. */
export function useSaver(): Saver {
  const [failed, setFailed] = useState<{ write: Write; error: unknown }>();
  const save = useCallback((write: Write): void => {
    write().then(
      () => setFailed(undefined),
      (error: unknown) => setFailed({ write, error }),
    );
  }, []);
  return { save, failure: failed && { error: failed.error, saveAgain: () => save(failed.write) } };
}
