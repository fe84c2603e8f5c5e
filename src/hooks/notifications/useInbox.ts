import {
  useMutation,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { noteSeen } from "@/data/inboxAlerts";
import type { InboxItem } from "@/domain/schemas/notifications";
import { reportAs } from "@/offline/reportError";
import { useApiList } from "../api/useApiList";
import { useApiQuery } from "../api/useApiQuery";
import { usePolling } from "../usePolling";
import { useSession } from "../useSession";

/** Nothing pushes to the app, so it asks. */
const POLL_MS = 20_000;

export type Inbox = {
  items: UseInfiniteQueryResult<InboxItem[]>;
  /** Without an item, it marks them all. */
  markRead: UseMutationResult<unknown, Error, InboxItem | undefined>;
  open(item: InboxItem): void;
};

/** Reads the inbox and its unread count again, together, so that they agree. */
export function refreshInbox(queries: QueryClient, options?: { cancelRefetch: boolean }): Promise<void> {
  return queries.invalidateQueries(
    { predicate: ({ queryKey }) => String(queryKey[0]).startsWith("/notifications") },
    options,
  );
}

export function useInbox(): Inbox {
  const session = useSession();
  const { api, queries } = session;
  const items = useApiList("GET /notifications", { query: { group: "thread" } });
  useEffect(() => {
    if (items.data) noteSeen(session, items.data).catch(reportAs("noting what the inbox showed"));
  }, [session, items.data, items.dataUpdatedAt]);
  const markRead = useMutation({
    mutationFn: (item?: InboxItem): Promise<unknown> =>
      item
        ? api.call("PATCH /notifications/{id}", { params: { id: item.id }, body: { read: true } })
        : api.call("POST /notifications/read"),
    onSuccess: () => refreshInbox(queries),
  });

  function open(item: InboxItem): void {
    if (!item.read) markRead.mutate(item);
    if (!item.targetGone) router.navigate(item.targetRoute as Href);
  }

  return { items, markRead, open };
}

/** For the tab bar. It asks at intervals and whenever the tab changes, which also keeps an open inbox current. */
export function useUnreadCount(tab: string | undefined): number {
  const { queries } = useSession();
  const { data } = useApiQuery("GET /notifications/unread", {});
  useEffect(() => void refreshInbox(queries, { cancelRefetch: false }), [queries, tab]);
  usePolling(() => refreshInbox(queries, { cancelRefetch: false }), POLL_MS);
  return data?.count ?? 0;
}
