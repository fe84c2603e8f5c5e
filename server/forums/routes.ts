import { pageOf } from "@/domain/schemas/fields";
import {
  forumSchema,
  postChangeSchema,
  postInputSchema,
  postSchema,
  threadChangeSchema,
  threadInputSchema,
  threadSchema,
} from "@/domain/schemas/forums";
import type { Caller } from "../http/caller";
import { pageQuery } from "../http/paging";
import { idParams as params, type Routes } from "../http/routes";
import { openChangeFeed } from "./changeFeed";
import { listForums, readForum } from "./forumList";
import { createHub } from "./hub";
import { listPosts, listThreads, postsQuery, readThread } from "./reading";
import { serveForumSocket } from "./socket";
import { createThread, deletePost, editPost, reply, setHidden, setLocked, type Write } from "./writing";

/** Each post may notify hundreds of people. This is one every two seconds, kept up for ten minutes. */
export const POSTING_LIMIT = { hits: 300, windowMs: 600_000 };

export const forumRoutes: Routes = async (app, school) => {
  const { db } = school;
  const hub = createHub(school, app.log);
  const feed = await openChangeFeed(school, hub);
  app.addHook("onClose", feed.close);
  await serveForumSocket(app, school, hub);

  function asWrite<Result>(caller: Caller, work: (write: Write) => Promise<Result>): Promise<Result> {
    return feed.transact((trx, announce) => work({ trx, caller, announce, now: school.now() }));
  }

  const config = { rateLimit: POSTING_LIMIT };
  const thread = { 200: threadSchema };
  const post = { 200: postSchema };

  app.get(
    "/forums",
    {
      schema: {
        summary: "List the general forum, then those of the caller's programs, then the others",
        querystring: pageQuery,
        response: { 200: pageOf(forumSchema) },
      },
    },
    ({ caller, query }) => listForums(db, caller.userId, query),
  );

  app.get(
    "/forums/:id",
    { schema: { summary: "Read a forum", params, response: { 200: forumSchema } } },
    ({ caller, params: { id } }) => readForum(db, caller.userId, id),
  );

  app.get(
    "/forums/:id/threads",
    {
      schema: {
        summary: "List a forum's threads, by their last post",
        params,
        querystring: pageQuery,
        response: { 200: pageOf(threadSchema) },
      },
    },
    ({ caller, params: { id }, query }) => listThreads(db, caller.userId, id, query),
  );

  app.post(
    "/forums/:id/threads",
    {
      config,
      schema: { summary: "Start a thread with its first post", params, body: threadInputSchema, response: thread },
    },
    ({ caller, params: { id }, body }) => asWrite(caller, (write) => createThread(write, id, body)),
  );

  app.get("/threads/:id", { schema: { summary: "Read a thread", params, response: thread } }, (request) =>
    readThread(db, request.caller.userId, request.params.id),
  );

  app.patch(
    "/threads/:id",
    { schema: { summary: "Lock or unlock a thread (moderators)", params, body: threadChangeSchema, response: thread } },
    ({ caller, params: { id }, body }) => asWrite(caller, (write) => setLocked(write, id, body.locked)),
  );

  app.get(
    "/threads/:id/posts",
    {
      schema: {
        summary: "List a thread's posts",
        params,
        querystring: postsQuery,
        response: { 200: pageOf(postSchema) },
      },
    },
    ({ caller, params: { id }, query }) => listPosts(school, caller.userId, id, query),
  );

  app.post(
    "/threads/:id/posts",
    { config, schema: { summary: "Reply to a thread", params, body: postInputSchema, response: post } },
    ({ caller, params: { id }, body }) => asWrite(caller, (write) => reply(write, id, body)),
  );

  app.patch(
    "/posts/:id",
    {
      schema: {
        summary:
          "Edit one's own post, and a first post's title, within 30 minutes, or hide or restore any post (moderators)",
        params,
        body: postChangeSchema,
        response: post,
      },
    },
    ({ caller, params: { id }, body }) =>
      asWrite(caller, (write) =>
        body.hidden === undefined ? editPost(write, id, body) : setHidden(write, id, body.hidden),
      ),
  );

  app.delete("/posts/:id", { schema: { summary: "Delete one's own post", params, response: post } }, (request) =>
    asWrite(request.caller, (write) => deletePost(write, request.params.id)),
  );
};
