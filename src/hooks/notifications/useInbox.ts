import { useMutation, type UseInfiniteQueryResult, type UseMutationResult } from "@tanstack/react-query";
import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import type { InboxItem } from "@/domain/schemas/notifications";
import { useServerList } from "../useServerList";
import { useSession } from "../useSession";

const PATH = "/notifications";
const REFRESH_MS = 20_000;

export type Inbox = {
  items: UseInfiniteQueryResult<InboxItem[]>;
  /** Without an item, it marks them all. */
  markRead: UseMutationResult<unknown, Error, InboxItem | undefined>;
  open(item: InboxItem): void;
};

export function useInbox(): Inbox {
  const { api, queries } = useSession();
  const items = useServerList<InboxItem>(PATH);
  const markRead = useMutation({
    mutationFn: (item?: InboxItem) =>
      item
        ? api.json(`${PATH}/${item.id}`, { method: "PATCH", body: { read: true } })
        : api.json(`${PATH}/read`, { method: "POST" }),
    onSuccess: () => queries.invalidateQueries({ queryKey: [PATH] }),
  });

  // Nothing pushes to the app, so an inbox that is being looked at asks by itself.
  const { refetch } = items;
  useFocusEffect(
    useCallback(() => {
      const refresh = (): unknown => AppState.currentState === "active" && refetch({ cancelRefetch: false });
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );

  function open(item: InboxItem): void {
    if (!item.read) markRead.mutate(item);
    router.navigate(item.targetRoute as Href);
  }

  return { items, markRead, open };
}
