import { z } from "zod";
import { pageOf } from "@/domain/schemas/fields";
import { notificationChangeSchema, notificationSchema } from "@/domain/schemas/notifications";
import { idParams, noContent, type Routes } from "../http/routes";
import { countUnread, inboxQuery, listInbox, markAllRead, setRead } from "./inbox";

export const notificationRoutes: Routes = (app, { db }) => {
  app.get(
    "/notifications",
    {
      schema: {
        summary: "List the caller's inbox, newest first",
        querystring: inboxQuery,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    ({ caller, query }) => listInbox(db, caller.userId, query),
  );

  app.get(
    "/notifications/unread",
    {
      schema: {
        summary: "Count the unread notifications, with the replies of one thread as one",
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    ({ caller }) => countUnread(db, caller.userId),
  );

  app.patch(
    "/notifications/:id",
    {
      schema: {
        summary: "Mark a notification as unread, or as read together with the other replies of its thread",
        params: idParams,
        body: notificationChangeSchema,
        response: { 200: notificationSchema },
      },
    },
    ({ caller, params, body }) => setRead(db, caller.userId, params.id, body.read),
  );

  app.post(
    "/notifications/read",
    { schema: { summary: "Mark the whole inbox as read", response: noContent } },
    async ({ caller: { userId } }, reply) => {
      await markAllRead(db, { userId });
      return reply.code(204).send();
    },
  );
};
