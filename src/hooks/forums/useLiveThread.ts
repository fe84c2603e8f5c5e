import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { createSocketChannel } from "@/data/forums/threadChannel";
import { createThreadLog, type ThreadLog } from "@/data/forums/threadLog";
import { fetchedThread, queriesOfThread, refetchThread, updateThread } from "@/data/forums/threadQueries";
import { FORUM_SOCKET_PATH, postEvent } from "@/domain/forums";
import type { Thread } from "@/domain/schemas/forums";
import { reportAs } from "@/offline/reportError";
import { systemClock } from "@/offline/systemClock";
import { random } from "@/platform/crypto";
import { openForumSocket } from "@/platform/forumSocket";
import { useApiQuery } from "../api/useApiQuery";
import { usePolling } from "../usePolling";
import { useReachable } from "../useReachable";
import { useSession } from "../useSession";

const POLL_MS = 12_000;

/** Keeps a thread current while its screen is in view: through the socket, or by asking where that is refused. */
export function useLiveThread(id: string): { thread: UseQueryResult<Thread>; log: ThreadLog } {
  const { api, serverUrl, token, queries } = useSession();
  const thread = useApiQuery("GET /threads/{id}", { params: { id } });
  const [log] = useState(() => createThreadLog((event) => updateThread(queries, event)));
  const focused = useIsFocused();
  // Starting over when the server answers again saves waiting out the socket's own backoff.
  const reachable = useReachable();

  useEffect(() => {
    if (!focused) return;
    const open = (): WebSocket => openForumSocket(serverUrl.replace(/^http/, "ws") + FORUM_SOCKET_PATH, token);
    const channel = createSocketChannel({ open, clock: systemClock, random });
    return log.follow(channel, id, () => refetchThread(queries, id));
  }, [focused, reachable, log, queries, serverUrl, id, token]);

  const lastPostAtFirst = useRef<string>(undefined);
  async function refetchWithLatest(): Promise<boolean> {
    const since = (lastPostAtFirst.current ??= fetchedThread(queries, id)?.lastPostAt);
    if (!(await refetchThread(queries, id))) return false;
    if (!since || (fetchedThread(queries, id)?.lastPostAt ?? since) <= since) return true;
    // The latest reply may lie beyond the loaded pages, where only an event gets it pointed out.
    const { items } = await api.call("GET /threads/{id}/posts", {
      params: { id },
      query: { order: "newest", limit: 1 },
    });
    for (const post of items) log.record({ ...postEvent("post.created", post), thread: fetchedThread(queries, id) });
    return true;
  }
  usePolling(
    () => queries.isFetching(queriesOfThread(id)) || log.poll(refetchWithLatest).catch(reportAs("polling a thread")),
    POLL_MS,
  );

  return { thread, log };
}
