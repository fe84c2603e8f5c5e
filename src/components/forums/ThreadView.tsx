import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, SegmentedControl } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { postEvent } from "@/domain/forums";
import type { Post, Thread } from "@/domain/schemas/forums";
import { useLatestPost, useUnseen } from "@/hooks/forums/useLatestPost";
import { POSTS_PER_PAGE, useThreadPosts } from "@/hooks/forums/useThreadPosts";
import { useSession } from "@/hooks/useSession";
import { ArrivedReply } from "./ArrivedReply";
import { PostCard } from "./PostCard";
import { ReplyBox } from "./ReplyBox";
import { ThreadHeader } from "./ThreadHeader";

export type ThreadViewProps = { thread: Thread; log: ThreadLog; startAtLatest: boolean };

const ORDERS = ["oldest", "newest"] as const;

export function ThreadView({ thread, log, startAtLatest }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const long = thread.postCount > POSTS_PER_PAGE;
  const { order, setOrder, listRef, listProps, seenUpTo, showLatest } = useLatestPost(long, startAtLatest);
  const { query, posts, known, arrival } = useThreadPosts(thread.id, order, log);
  // The count and the posts come in separate replies, so a thread that is all on screen is counted here.
  const postCount = posts && !query.hasNextPage ? posts.length : thread.postCount;
  const unseen = useUnseen(arrival, seenUpTo);

  function showOwnReply(post: Post): void {
    log.record(postEvent("post.created", post));
    showLatest();
  }

  const footer = (
    <>
      {arrival && unseen && arrival.authorId !== userId && (
        <ArrivedReply post={arrival} quoted={!posts?.includes(arrival)} onShow={showLatest} />
      )}
      <ReplyBox thread={thread} posts={known} onSent={showOwnReply} />
    </>
  );
  const header = (
    <>
      <ThreadHeader thread={{ ...thread, postCount }} log={log} />
      {(long || order === "newest") && (
        <SegmentedControl
          label={t("forums.order.label")}
          options={ORDERS.map((value) => ({ value, label: t(`forums.order.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      )}
    </>
  );

  return (
    <Screen narrow body="list" title={t("forums.thread")} back={`/forum/${thread.forumId}`} footer={footer}>
      <PagedList
        ref={listRef}
        listProps={listProps}
        query={{ ...query, data: posts }}
        header={header}
        empty={null}
        renderItem={(post) => <PostCard post={post} log={log} />}
      />
    </Screen>
  );
}
