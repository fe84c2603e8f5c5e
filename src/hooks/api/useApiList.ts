import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { z } from "zod";
import { readOrShowSaved } from "@/data/queries";
import { addressOf, type Endpoint, type ReplyOf, type RequestOf } from "@/domain/endpoints";
import { pageOf, type Page } from "@/domain/schemas/fields";
import { useSession } from "../useSession";

export type ListEndpoint = { [Name in Endpoint]: ReplyOf<Name> extends Page<unknown> ? Name : never }[Endpoint];
export type ItemOf<Name extends ListEndpoint> = ReplyOf<Name> extends Page<infer Item> ? Item : never;

export type ApiListOptions<Item> = {
  /** Keeps the first page on the device, and shows it while the server is being asked if its items fit this schema. */
  saved?: z.ZodType<Item>;
  enabled?: boolean;
  /** Go on showing the last list while the one for a changed search is loading. */
  keepPrevious?: boolean;
};

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A paged list, keyed `[address, "pages"]`. `data` is the items loaded so far. */
export function useApiList<Name extends ListEndpoint>(
  endpoint: Name,
  request: RequestOf<Name>,
  { saved, enabled, keepPrevious }: ApiListOptions<ItemOf<Name>> = {},
): UseInfiniteQueryResult<ItemOf<Name>[]> {
  const { api, savedReplies } = useSession();
  const address = addressOf(endpoint, request);
  const readPage = (signal: AbortSignal, cursor?: string) =>
    api.call(
      endpoint,
      ...([{ ...request, query: { ...request.query, cursor }, signal }] as never),
    ) as unknown as Promise<Page<ItemOf<Name>>>;
  return useInfiniteQuery({
    queryKey: [address, "pages"],
    initialPageParam: "",
    queryFn: (context) =>
      context.pageParam
        ? readPage(context.signal, context.pageParam)
        : readOrShowSaved(context, () => readPage(context.signal), {
            savedReplies,
            address,
            saved: saved && pageOf(saved),
            asData: (page) => ({ pages: [page], pageParams: [""] }),
          }),
    getNextPageParam: (page) => page.next,
    select: allItems<ItemOf<Name>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
    subscribed: useIsFocused(),
  });
}
