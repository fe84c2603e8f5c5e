import { sql } from "kysely";
import { z } from "zod";
import type { Page } from "@/domain/schemas/fields";
import type { InboxItem } from "@/domain/schemas/notifications";
import { toFlag } from "../db/columns";
import type { Db } from "../db/tables";
import { found } from "../http/errors";
import { pageQuery, readCursor, timeAndId, toPage } from "../http/paging";
import { toInboxItems } from "./wording";

export const inboxQuery = pageQuery.extend({
  group: z.enum(["thread"]).optional().describe("Lists only the latest reply of each thread"),
});

const sameThread = sql`from notifications as other
  where other."userId" = notifications."userId" and other."threadId" = notifications."threadId"`;
const isLatestOfThread = sql<boolean>`not exists (select 1 ${sameThread}
  and (other."sentAt", other.id) > (notifications."sentAt", notifications.id))`;
const unreadOfThread = sql<number>`(select count(*) ${sameThread} and other.read = 0)`;

export async function listInbox(
  db: Db,
  userId: string,
  { cursor, limit, group }: z.infer<typeof inboxQuery>,
): Promise<Page<InboxItem>> {
  const after = readCursor(cursor, timeAndId);
  let inbox = db.selectFrom("notifications").selectAll().where("userId", "=", userId);
  if (after) inbox = inbox.where((eb) => eb(eb.refTuple("sentAt", "id"), "<", eb.tuple(...after)));
  const rows = await inbox
    .$if(!!group, (query) => query.where(isLatestOfThread).select(unreadOfThread.as("unreadReplies")))
    .orderBy("sentAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  const items = (await toInboxItems(db, userId, rows)).map((item, index) => {
    const unreadReplies = rows[index]?.unreadReplies;
    return unreadReplies ? { ...item, unreadReplies, read: false } : item;
  });
  return toPage(
    items,
    limit,
    ({ sentAt, id }) => [Date.parse(sentAt), id],
    (item) => item,
  );
}

/** A thread counts once, as it is one row of the app's inbox. */
export function countUnread(db: Db, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom("notifications")
    .select(({ fn }) => fn.count<number>(fn.coalesce("threadId", "id")).distinct().as("count"))
    .where("userId", "=", userId)
    .where("read", "=", 0)
    .executeTakeFirstOrThrow();
}

export async function markAllRead(db: Db, only: { userId: string; threadId?: string }): Promise<void> {
  await db
    .updateTable("notifications")
    .set({ read: 1 })
    .where((eb) => eb.and({ ...only, read: 0 }))
    .execute();
}

/** The replies of one thread are read together. */
export async function setRead(db: Db, userId: string, id: string, read: boolean): Promise<InboxItem> {
  const rows = await db
    .updateTable("notifications")
    .set({ read: toFlag(read) })
    .where((eb) => eb.and({ id, userId }))
    .returningAll()
    .execute();
  const threadId = rows[0]?.threadId;
  if (read && threadId) await markAllRead(db, { userId, threadId });
  return found((await toInboxItems(db, userId, rows))[0], "notification");
}
