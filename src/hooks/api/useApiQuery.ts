import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { z } from "zod";
import { readOrShowSaved } from "@/data/queries";
import { addressOf, type Endpoint, type ReplyOf, type RequestOf } from "@/domain/endpoints";
import { useSession } from "../useSession";

export type ApiQueryOptions<Body> = {
  /** Keeps a copy on the device, and shows it while the server is being asked if it still fits this schema. */
  saved?: z.ZodType<Body>;
  enabled?: boolean;
};

/**
 * One reply of the server, keyed `[address]` and asked for again whenever its screen comes back into view.
 * `data` stays when a refresh fails, so show it first, and `error` only without it.
 */
export function useApiQuery<Name extends Extract<Endpoint, `GET ${string}`>>(
  endpoint: Name,
  request: RequestOf<Name>,
  { saved, enabled }: ApiQueryOptions<ReplyOf<Name>> = {},
): UseQueryResult<ReplyOf<Name>> {
  const { api, savedReplies } = useSession();
  const address = addressOf(endpoint, request);
  return useQuery({
    queryKey: [address],
    queryFn: (context) =>
      readOrShowSaved(context, () => api.call(endpoint, ...([{ ...request, signal: context.signal }] as never)), {
        savedReplies,
        address,
        saved,
      }),
    enabled,
    subscribed: useIsFocused(),
  });
}
