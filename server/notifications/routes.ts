import { pageOf } from "@/domain/schemas/fields";
import { notificationChangeSchema, notificationSchema, type InboxItem } from "@/domain/schemas/notifications";
import { toFlag, toIso } from "../db/columns";
import type { Row } from "../db/tables";
import { found } from "../http/errors";
import { pageQuery, readCursor, timeAndId, toPage } from "../http/paging";
import { idParams, noContent, type Routes } from "../http/routes";

function toItem(row: Row<"notifications">): InboxItem {
  return { ...row, read: row.read === 1, sentAt: toIso(row.sentAt) };
}

export const notificationRoutes: Routes = (app, { db }) => {
  app.get(
    "/notifications",
    {
      schema: {
        summary: "List the caller's inbox, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    async ({ caller, query: { cursor, limit } }) => {
      const after = readCursor(cursor, timeAndId);
      let inbox = db.selectFrom("notifications").selectAll().where("userId", "=", caller.userId);
      if (after) inbox = inbox.where((eb) => eb(eb.refTuple("sentAt", "id"), "<", eb.tuple(...after)));
      const rows = await inbox
        .orderBy("sentAt", "desc")
        .orderBy("id", "desc")
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, ({ sentAt, id }) => [sentAt, id], toItem);
    },
  );

  app.patch(
    "/notifications/:id",
    {
      schema: {
        summary: "Mark a notification as read or unread",
        params: idParams,
        body: notificationChangeSchema,
        response: { 200: notificationSchema },
      },
    },
    async ({ caller, params, body }) => {
      const row = await db
        .updateTable("notifications")
        .set({ read: toFlag(body.read) })
        .where("id", "=", params.id)
        .where("userId", "=", caller.userId)
        .returningAll()
        .executeTakeFirst();
      return toItem(found(row, "notification"));
    },
  );

  app.post(
    "/notifications/read",
    { schema: { summary: "Mark the whole inbox as read", response: noContent } },
    async ({ caller }, reply) => {
      await db
        .updateTable("notifications")
        .set({ read: 1 })
        .where("userId", "=", caller.userId)
        .where("read", "=", 0)
        .execute();
      return reply.code(204).send();
    },
  );
};
