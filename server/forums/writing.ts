import { randomUUID } from "node:crypto";
import { FIRST_POSITION, mayModerate } from "@/domain/forums";
import type { Post, PostChange, PostInput, Thread, ThreadInput } from "@/domain/schemas/forums";
import { toFlag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { Caller } from "../http/caller";
import { forbidden, found, refuse, type Missing } from "../http/errors";
import { notifyOfReply } from "../notifications/replies";
import { mayUseForum } from "../visibility/forums";
import { requireForum } from "./access";
import { isOwnUpload } from "./attachments";
import type { ThreadChange } from "./changeFeed";
import { findPost, readThread } from "./reading";

/** One write, in one transaction. What it announces reaches the sockets only if it commits. */
export type Write = { trx: Db; caller: Caller; now: number; announce(change: ThreadChange): Promise<void> };

/** Every write to a thread takes its row first, so that a lock, the count and the positions hold under races. */
async function holdThread({ trx, caller }: Write, threadId: string, what: Missing = "thread"): Promise<Row<"threads">> {
  const thread = await trx
    .updateTable("threads")
    .set((eb) => ({ locked: eb.ref("locked") }))
    .where("id", "=", threadId)
    .where((eb) => mayUseForum(caller.userId, eb.ref("threads.forumId")))
    .returningAll()
    .executeTakeFirst();
  return found(thread, what);
}

async function readPost({ trx, now }: Write, postId: string): Promise<Post> {
  return found(await findPost(trx, postId, now), "post");
}

async function holdPost(write: Write, postId: string): Promise<Post> {
  await holdThread(write, (await readPost(write, postId)).threadId, "post");
  return readPost(write, postId);
}

async function checkLinks({ trx, caller }: Write, forumId: string, input: PostInput): Promise<void> {
  if (input.attachmentPath && !(await isOwnUpload(trx, caller.userId, input.attachmentPath))) {
    throw refuse(400, "invalid_input.forum_attachment");
  }
  if (!input.lessonId) return;
  const lesson = await trx
    .selectFrom("lessons")
    .innerJoin("programs", "programs.id", "lessons.programId")
    .select("lessons.id")
    .where("lessons.id", "=", input.lessonId)
    .where("deletedAt", "is", null)
    .where((eb) => eb.or([eb("status", "=", "published"), eb("programs.id", "=", forumId)]))
    .executeTakeFirst();
  if (!lesson) throw refuse(400, "invalid_input.linked_lesson");
}

async function appendPost(write: Write, thread: Row<"threads">, id: string, input: PostInput): Promise<void> {
  const { trx, caller, now } = write;
  await checkLinks(write, thread.forumId, input);
  const position = thread.lastPosition + 1;
  const { body, attachmentPath, lessonId } = input;
  const content = { body, attachmentPath, lessonId, hidden: 0 } as const;
  await trx
    .insertInto("posts")
    .values({ id, threadId: thread.id, position, authorId: caller.userId, createdAt: now, ...content })
    .execute();
  await trx
    .updateTable("threads")
    .set({ lastPosition: position, postCount: thread.postCount + 1, lastPostAt: now })
    .where("id", "=", thread.id)
    .execute();
}

export async function createThread(write: Write, forumId: string, input: ThreadInput): Promise<Thread> {
  const { trx, caller, now } = write;
  await requireForum(trx, caller.userId, forumId);
  const { id = randomUUID(), title } = input;
  const created = await trx
    .insertInto("threads")
    .values({ id, forumId, authorId: caller.userId, title, locked: 0, lastPostAt: now, postCount: 0, lastPosition: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (created) await appendPost(write, created, randomUUID(), input);
  const thread = await readThread(trx, caller.userId, id);
  if (thread.authorId !== caller.userId || thread.forumId !== forumId) throw refuse(409, "id_taken.post");
  return thread;
}

export async function reply(write: Write, threadId: string, input: PostInput): Promise<Post> {
  const { trx, caller, now } = write;
  const thread = await holdThread(write, threadId);
  const sentBefore = input.id && (await findPost(trx, input.id, now));
  if (sentBefore) {
    if (sentBefore.authorId !== caller.userId || sentBefore.threadId !== threadId) throw refuse(409, "id_taken.post");
    return sentBefore;
  }
  if (thread.locked) throw refuse(409, "thread_locked");

  const postId = input.id ?? randomUUID();
  await appendPost(write, thread, postId, input);
  await notifyOfReply(trx, thread, caller.userId, now);
  await write.announce({ type: "post.created", threadId, postId });
  return readPost(write, postId);
}

export async function setLocked(write: Write, threadId: string, locked: boolean): Promise<Thread> {
  const { trx, caller } = write;
  await holdThread(write, threadId);
  if (!mayModerate(caller)) throw forbidden();
  await trx
    .updateTable("threads")
    .set({ locked: toFlag(locked) })
    .where("id", "=", threadId)
    .execute();
  await write.announce({ type: "thread.locked", threadId, locked });
  return readThread(trx, caller.userId, threadId);
}

async function updatePost(write: Write, post: Post, change: Partial<Row<"posts">>): Promise<Post> {
  await write.trx.updateTable("posts").set(change).where("id", "=", post.id).execute();
  await write.announce({ type: "post.updated", threadId: post.threadId, postId: post.id });
  return readPost(write, post.id);
}

export async function setHidden(write: Write, postId: string, hidden: boolean): Promise<Post> {
  const post = await holdPost(write, postId);
  if (!mayModerate(write.caller)) throw forbidden();
  return updatePost(write, post, { hidden: toFlag(hidden) });
}

export async function editPost(write: Write, postId: string, { title, body }: PostChange): Promise<Post> {
  const post = await holdPost(write, postId);
  if (post.authorId !== write.caller.userId) throw forbidden();
  if (post.hidden) throw refuse(409, "post_hidden");
  if (!post.editable) throw refuse(409, "edit_window_over");
  if (title !== undefined) {
    if (post.position !== FIRST_POSITION) throw refuse(400, "invalid_input.reply_title");
    await write.trx.updateTable("threads").set({ title }).where("id", "=", post.threadId).execute();
  }
  return updatePost(write, post, { body, editedAt: write.now });
}

/** The first post takes the thread's title and author along, and the last one the thread. The reply is the post without its content. */
export async function deletePost(write: Write, postId: string): Promise<Post> {
  const { trx, caller } = write;
  const { id, threadId, position, authorId, authorName, hidden, createdAt } = await holdPost(write, postId);
  if (authorId !== caller.userId) throw forbidden();
  await trx.deleteFrom("posts").where("id", "=", id).execute();

  const latest = await trx
    .selectFrom("posts")
    .select("createdAt")
    .where("threadId", "=", threadId)
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
  const settle = latest
    ? trx
        .updateTable("threads")
        .set((eb) => ({ postCount: eb("postCount", "-", 1), lastPostAt: latest.createdAt }))
        .$if(position === FIRST_POSITION, (update) => update.set({ title: "", authorId: null }))
        .where("id", "=", threadId)
    : trx.deleteFrom("threads").where("id", "=", threadId);
  await settle.execute();
  await write.announce({ type: "post.deleted", threadId, postId });
  return { id, threadId, position, authorId, authorName, hidden, createdAt, body: "", editable: false };
}
