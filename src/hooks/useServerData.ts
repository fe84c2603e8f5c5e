import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { readFromServer } from "@/data/queries";
import { useSession } from "./useSession";

export type ServerReadOptions = { saved?: boolean; enabled?: boolean };

/**
 * One reply of the server, keyed `[path]` and asked for again whenever its screen comes back into view.
 * `data` stays when a refresh fails, so show it first, and `error` only without it.
 */
export function useServerData<Body>(path: string, { saved, enabled }: ServerReadOptions = {}): UseQueryResult<Body> {
  const session = useSession();
  return useQuery({
    queryKey: [path],
    queryFn: (context) => readFromServer<Body>(session, context, path, { saved }),
    enabled,
    subscribed: useIsFocused(),
  });
}
