import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { createSocketChannel } from "@/data/forums/threadChannel";
import { createThreadLog, type ThreadLog } from "@/data/forums/threadLog";
import { FORUM_SOCKET_PATH } from "@/domain/forums";
import { systemClock } from "@/offline/systemClock";
import { random } from "@/platform/crypto";
import { openForumSocket } from "@/platform/forumSocket";
import { useReachable } from "../useReachable";
import { useSession } from "../useSession";

/** Keeps a thread current while its screen is in view. */
export function useLiveThread(threadId: string): ThreadLog {
  const { serverUrl, token, queries } = useSession();
  const [log] = useState(createThreadLog);
  const focused = useIsFocused();
  // Starting over when the server answers again saves waiting out the socket's own backoff.
  const reachable = useReachable();

  useEffect(() => {
    if (!focused) return;
    const path = `/threads/${threadId}`;
    const open = (): WebSocket => openForumSocket(serverUrl.replace(/^http/, "ws") + FORUM_SOCKET_PATH, token);
    const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean => String(queryKey[0]).startsWith(path);

    async function refetch(): Promise<boolean> {
      // A request already on its way may be older than the subscription.
      await queries.cancelQueries({ predicate });
      await queries.refetchQueries({ predicate, type: "active" }, { throwOnError: true });
      return true;
    }

    const channel = createSocketChannel({ open, clock: systemClock, random });
    const stopListening = log.follow(channel, threadId, () => refetch().catch(() => false));
    // The count, the lock and whether the thread still exists come from the server, not from adding up events.
    const stopCounting = log.events.subscribe(() => void queries.invalidateQueries({ queryKey: [path] }));
    return () => {
      stopListening();
      stopCounting();
    };
  }, [focused, reachable, log, queries, serverUrl, threadId, token]);

  return log;
}
