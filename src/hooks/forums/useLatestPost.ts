import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { FlatList, FlatListProps, ViewToken } from "react-native";
import type { Post } from "@/domain/schemas/forums";
import { POSTS_PER_PAGE, type PostOrder } from "./useThreadPosts";

/** Long enough for the list to have laid out a new post and said whether it is in view. */
const SETTLE_MS = 600;

export type LatestPost = {
  order: PostOrder;
  setOrder(order: PostOrder): void;
  listRef: RefObject<FlatList<Post> | null>;
  listProps: Partial<FlatListProps<Post>>;
  /** The furthest position that has been on screen. */
  seenUpTo: number;
  showLatest(): void;
};

/**
 * Brings the latest post into view. A thread of one page scrolls to its end. A longer one turns newest first, which
 * takes one request however many posts lie between.
 */
export function useLatestPost(long: boolean, startAtLatest: boolean): LatestPost {
  const [order, setOrder] = useState<PostOrder>(long && startAtLatest ? "newest" : "oldest");
  const [seenUpTo, setSeenUpTo] = useState(0);
  const listRef = useRef<FlatList<Post>>(null);
  const headingForEnd = useRef(!long && startAtLatest);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);

  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<Post>[] }) => {
    setSeenUpTo((seen) => Math.max(seen, ...viewableItems.map(({ item }) => item.position)));
    // The end moves while posts are being measured. Once that has stopped, scrolling is the reader's again.
    clearTimeout(settling.current);
    if (viewableItems.length > 0) settling.current = setTimeout(() => (headingForEnd.current = false), SETTLE_MS);
  }, []);

  function onContentSizeChange(_width: number, height: number): void {
    if (headingForEnd.current) listRef.current?.scrollToOffset({ offset: height, animated: false });
  }

  function showLatest(): void {
    clearTimeout(settling.current);
    headingForEnd.current = !long && order === "oldest";
    if (headingForEnd.current) return listRef.current?.scrollToEnd({ animated: false });
    setOrder("newest");
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const listProps = { onViewableItemsChanged, onContentSizeChange, initialNumToRender: long ? 10 : POSTS_PER_PAGE };
  return { order, setOrder, listRef, listProps, seenUpTo, showLatest };
}

/** Whether `post` has stayed out of sight for long enough to be pointed out. */
export function useUnseen(post: Post | undefined, seenUpTo: number): boolean {
  const [settledId, setSettledId] = useState<string>();
  const id = post?.id;
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(id), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return !!post && post.id === settledId && post.position > seenUpTo;
}
