import type { FastifyBaseLogger } from "fastify";
import type { WebSocket } from "ws";
import { postEvent } from "@/domain/forums";
import { createPause } from "@/domain/pause";
import type { SocketMessage, ThreadEvent } from "@/domain/schemas/forums";
import type { Caller } from "../http/caller";
import type { School } from "../school";
import { mayUseForum } from "../visibility/forums";
import type { FeedListener, ThreadChange } from "./changeFeed";
import { findPost, findThread } from "./reading";

export type Subscriber = { socket: WebSocket; caller: Caller; threadIds: Set<string> };

/** This instance's sockets. */
export type Hub = FeedListener & { add(subscriber: Subscriber): void; stop(): Promise<void> };

export const SESSION_ENDED = 4401;
/** The standard code that tells a client to connect again. Ours then fetches what it has missed. */
export const RECONNECT = 1012;

const SWEEP_MS = 5_000;
const SERVED_AT_ONCE = 250;
const UNREAD_BYTES = 1_000_000;

const encode = (message: SocketMessage): Buffer => Buffer.from(JSON.stringify(message));

function sendEncoded({ socket }: Subscriber, message: Buffer): void {
  if (socket.bufferedAmount > UNREAD_BYTES) socket.terminate();
  else socket.send(message, { binary: false });
}

export function send(subscriber: Subscriber, message: SocketMessage): void {
  sendEncoded(subscriber, encode(message));
}

/** Other requests are answered between batches. */
async function inBatches(all: Subscriber[], serve: (batch: Subscriber[]) => Promise<unknown>): Promise<void> {
  const pause = createPause();
  for (let start = 0; start < all.length; start += SERVED_AT_ONCE) {
    await serve(all.slice(start, start + SERVED_AT_ONCE));
    await pause();
  }
}

export function createHub({ db, now }: School, log: FastifyBaseLogger): Hub {
  const subscribers = new Set<Subscriber>();
  const sweeper = setInterval(() => inTurn(() => inBatches([...subscribers], admit)), SWEEP_MS);
  let queue: Promise<unknown> = Promise.resolve();

  function onGap(): void {
    for (const { socket } of subscribers) socket.close(RECONNECT);
  }

  /** One at a time, so that events arrive in the order in which they happened. */
  function inTurn(work: () => Promise<unknown>): void {
    queue = queue.then(work).catch((err: unknown) => {
      log.error({ err }, "forum sockets could not be served");
      onGap();
    });
  }

  /** Closes the sockets whose session has ended, and gives those of the rest that may read the thread now. */
  async function admit(batch: Subscriber[], threadId = ""): Promise<Subscriber[]> {
    const sessions = await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .leftJoin("threads", (join) =>
        join
          .on("threads.id", "=", threadId)
          .on((eb) => mayUseForum(eb.ref("sessions.userId").$notNull(), eb.ref("forumId"))),
      )
      .select(["tokenHash", "threads.id as readable"])
      .where("tokenHash", "in", [...new Set(batch.map(({ caller }) => caller.tokenHash))])
      .where("suspendedAt", "is", null)
      .where("expiresAt", ">", now())
      .execute();
    const readable = new Map(sessions.map((session) => [session.tokenHash, session.readable]));
    const admitted: Subscriber[] = [];
    for (const subscriber of batch) {
      const { tokenHash } = subscriber.caller;
      if (!readable.has(tokenHash)) subscriber.socket.close(SESSION_ENDED);
      else if (readable.get(tokenHash)) admitted.push(subscriber);
      else if (subscriber.threadIds.delete(threadId)) send(subscriber, { type: "error", code: "not_found", threadId });
    }
    return admitted;
  }

  async function toEvent(change: ThreadChange): Promise<ThreadEvent | undefined> {
    if (change.type === "thread.locked") return change;
    if (change.type === "post.deleted") return { ...change, type: change.type };
    const post = await findPost(db, change.postId, now());
    return post && postEvent(change.type, post);
  }

  async function deliver(change: ThreadChange): Promise<void> {
    const { threadId } = change;
    const listeners = [...subscribers].filter(({ threadIds }) => threadIds.has(threadId));
    const event = listeners.length > 0 && (await toEvent(change));
    if (!event) return;
    // With the thread in the message, no reader has to ask for its count or title.
    const message = encode({ ...event, thread: await findThread(db, threadId) });
    await inBatches(listeners, async (batch) => {
      for (const subscriber of await admit(batch, threadId)) sendEncoded(subscriber, message);
    });
  }

  return {
    onGap,
    onChange: (change) => inTurn(() => deliver(change)),
    add(subscriber) {
      subscribers.add(subscriber);
      subscriber.socket.once("close", () => subscribers.delete(subscriber));
    },
    async stop() {
      clearInterval(sweeper);
      for (const { socket } of subscribers) socket.terminate();
      await queue;
    },
  };
}
