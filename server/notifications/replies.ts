import type { Db, Row } from "../db/tables";
import { mayUseForum } from "../forums/access";
import { deliver, newNoticeId } from "./delivery";

/** It holds neither the reply's text nor its author's name, so hiding the one or deleting the other leaves nothing. */
export function notifyOfReply(trx: Db, thread: Row<"threads">, replierId: string, now: number): Promise<void> {
  const participants = trx
    .selectFrom("posts")
    .select("authorId")
    .where("threadId", "=", thread.id)
    .union(trx.selectFrom("threads").select("authorId").where("id", "=", thread.id));
  const words = { title: "New reply", body: thread.title, targetRoute: `/thread/${thread.id}?at=latest` };
  return deliver(trx, { id: newNoticeId(), category: "replies", ...words }, now, (eb) =>
    eb.and([
      eb("users.id", "in", participants),
      eb("users.id", "!=", replierId),
      mayUseForum(eb.ref("users.id"), thread.forumId),
    ]),
  );
}
