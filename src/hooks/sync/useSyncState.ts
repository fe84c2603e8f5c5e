import type { SyncState } from "@/offline/sync";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

/** One part of the engine's state. `pick` must return a part or a plain value, not a new object. */
export function useSyncState<Part>(pick: (state: SyncState) => Part): Part {
  return useObservable(useSession().sync.state, pick);
}
