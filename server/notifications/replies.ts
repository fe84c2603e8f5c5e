import type { Db, Row } from "../db/tables";
import { mayUseForum } from "../visibility/forums";
import { queueAnnouncement } from "./announcements";
import type { Audience } from "./audiences";
import { deliver, newNoticeId } from "./delivery";

/** In a longer thread the scheduler tells the posters, so that a reply costs the same however many they are. */
export const TOLD_AT_ONCE_POSTS = 200;

/** `thread` is as it was before the reply. The notice holds no text or name, so hiding or deleting leaves nothing. */
export async function notifyOfReply(trx: Db, thread: Row<"threads">, replierId: string, now: number): Promise<void> {
  const id = newNoticeId();
  const targetRoute = `/thread/${thread.id}?at=latest`;
  const notice = { id, category: "replies", subject: null, threadId: thread.id, targetRoute } as const;
  let toldNow = trx.selectFrom("threads").select("authorId").where("id", "=", thread.id);
  if (thread.postCount <= TOLD_AT_ONCE_POSTS) {
    toldNow = toldNow.union(trx.selectFrom("posts").select("authorId").where("threadId", "=", thread.id));
  } else {
    const posters: Audience = { kind: "posters", id: thread.id, before: thread.lastPosition + 1 };
    await queueAnnouncement(trx, { ...notice, subjectId: id, date: 0, hours: 0, audiences: JSON.stringify([posters]) });
  }
  await deliver(trx, notice, now, (eb) =>
    eb.and([
      eb("users.id", "in", toldNow),
      eb("users.id", "!=", replierId),
      mayUseForum(eb.ref("users.id"), thread.forumId),
    ]),
  );
}
