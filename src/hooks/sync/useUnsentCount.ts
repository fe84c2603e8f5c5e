import { countWaiting, refusedItemsOf } from "@/offline/sync";
import { useSyncState } from "./useSyncState";

/** Items that only this device holds, waiting or refused. Undefined while the queue could not be read. */
export function useUnsentCount(): number | undefined {
  return useSyncState((state) =>
    state.loaded && state.storageFailure !== "read" ? countWaiting(state) + refusedItemsOf(state).length : undefined,
  );
}
