import { SyncError } from "@/offline/sync";
import { useSession } from "../useSession";
import { useSyncState } from "./useSyncState";

export type StoredLearning = {
  /** The device's records have been read. Until then, "nothing done yet" would be a guess. */
  loaded: boolean;
  /** Set when they could not be read. */
  error: SyncError | undefined;
  retry(): Promise<void>;
};

const UNREADABLE = new SyncError("storage_failed");

export function useStoredLearning(): StoredLearning {
  const { sync } = useSession();
  const loaded = useSyncState((state) => state.loaded);
  const failed = useSyncState((state) => !state.loaded && state.storageFailure !== undefined);
  return { loaded, error: failed ? UNREADABLE : undefined, retry: sync.syncNow };
}
