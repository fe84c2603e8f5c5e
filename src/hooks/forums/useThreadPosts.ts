import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ThreadLog } from "@/data/forums/threadLog";
import { applyEvents } from "@/domain/forums";
import type { Post } from "@/domain/schemas/forums";
import { useApiList } from "../api/useApiList";
import { useObservable } from "../useObservable";

export type PostOrder = "oldest" | "newest";

export const POSTS_PER_PAGE = 50;

export type ThreadPosts = {
  query: UseInfiniteQueryResult<Post[]>;
  /** What the list shows, in the order asked for. */
  posts: Post[] | undefined;
  /** Every post that the screen has heard of, shown or not. */
  known: Post[];
  /** The last reply that arrived while the screen was open, also when it belongs beyond the loaded pages. */
  arrival: Post | undefined;
};

export function useThreadPosts(threadId: string, order: PostOrder, log: ThreadLog): ThreadPosts {
  const query = useApiList("GET /threads/{id}/posts", {
    params: { id: threadId },
    query: { order, limit: POSTS_PER_PAGE },
  });
  const events = useObservable(log.events);
  const { data: fetched, hasNextPage } = query;

  const view = useMemo(() => {
    if (!fetched) return { posts: undefined, known: [], arrival: undefined };
    const all = applyEvents(fetched, events);
    const created = new Set(events.map((event) => event.type === "post.created" && event.postId));
    const arrival = all.filter((post) => created.has(post.id)).at(-1);
    // Past the last loaded post lie others that are not loaded, so nothing may be shown there.
    const edge = hasNextPage ? fetched.at(-1)?.position : undefined;
    const posts =
      order === "oldest"
        ? all.filter(({ position }) => position <= (edge ?? Infinity))
        : all.filter(({ position }) => position >= (edge ?? 0)).reverse();
    return { posts, known: all, arrival };
  }, [fetched, hasNextPage, events, order]);

  return { query, ...view };
}
