import { useCallback, useState } from "react";

type Write = () => Promise<unknown>;

export type Saver = {
  save(write: Write): void;
  /** Set while the last write has failed. */
  saveAgain: (() => void) | undefined;
};

/** Keeps a write that failed, so that the learner can repeat it. Each write must cover those before it. */
export function useSaver(): Saver {
  const [failed, setFailed] = useState<{ write: Write }>();
  const save = useCallback((write: Write): void => {
    write().then(
      () => setFailed(undefined),
      () => setFailed({ write }),
    );
  }, []);
  return { save, saveAgain: failed && (() => save(failed.write)) };
}
