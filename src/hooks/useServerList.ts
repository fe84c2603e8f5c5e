import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { readFromServer } from "@/data/queries";
import type { Page } from "@/domain/schemas/fields";
import type { ServerReadOptions } from "./useServerData";
import { useSession } from "./useSession";

export type ServerListOptions = ServerReadOptions & {
  /** Go on showing the last list while the one for a changed search is loading. */
  keepPrevious?: boolean;
};

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A paged list, keyed `[path, "pages"]`. `data` is the items loaded so far; `saved` keeps the first page. */
export function useServerList<Item>(path: string, options: ServerListOptions = {}): UseInfiniteQueryResult<Item[]> {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: [path, "pages"],
    initialPageParam: "",
    queryFn: (context) =>
      context.pageParam
        ? readFromServer<Page<Item>>(session, context, withCursor(path, context.pageParam), {})
        : readFromServer<Page<Item>>(session, context, path, {
            saved: options.saved,
            asData: (page) => ({ pages: [page], pageParams: [""] }),
          }),
    getNextPageParam: (page) => page.next,
    select: allItems<Item>,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    enabled: options.enabled,
    subscribed: useIsFocused(),
  });
}

function withCursor(path: string, cursor: string): string {
  return `${path}${path.includes("?") ? "&" : "?"}cursor=${encodeURIComponent(cursor)}`;
}
