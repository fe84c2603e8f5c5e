import { connection } from "@/data/device";
import { useObservable } from "./useObservable";

/** For telling the user. Never choose a source of data by it. */
export function useReachable(): boolean {
  return useObservable(connection.reachable);
}
