import type { FastifyBaseLogger } from "fastify";
import type { WebSocket } from "ws";
import { postEvent } from "@/domain/forums";
import type { SocketMessage, ThreadEvent } from "@/domain/schemas/forums";
import type { Caller } from "../http/caller";
import type { School } from "../school";
import { mayUseForum } from "./access";
import type { FeedListener, ThreadChange } from "./changeFeed";
import { findPost } from "./reading";

export type Subscriber = { socket: WebSocket; caller: Caller; threadIds: Set<string> };

/** This instance's sockets. */
export type Hub = FeedListener & { add(subscriber: Subscriber): void; stop(): Promise<void> };

export const SESSION_ENDED = 4401;
/** The standard code that tells a client to connect again. Ours then fetches what it has missed. */
export const RECONNECT = 1012;

const SWEEP_MS = 5_000;
const CHECKED_AT_ONCE = 1_000;
const UNREAD_BYTES = 1_000_000;

export function send({ socket }: Subscriber, message: SocketMessage): void {
  if (socket.bufferedAmount > UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function createHub({ db, now }: School, log: FastifyBaseLogger): Hub {
  const subscribers = new Set<Subscriber>();
  const sweeper = setInterval(() => inTurn(() => admit([...subscribers])), SWEEP_MS);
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
  async function admit(candidates: Subscriber[], threadId = ""): Promise<Subscriber[]> {
    const admitted: Subscriber[] = [];
    for (let start = 0; start < candidates.length; start += CHECKED_AT_ONCE) {
      const batch = candidates.slice(start, start + CHECKED_AT_ONCE);
      const sessions = await db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .leftJoin("threads", (join) =>
          join.on("threads.id", "=", threadId).on((eb) => mayUseForum(eb.ref("users.id"), eb.ref("forumId"))),
        )
        .select(["tokenHash", "threads.id as readable"])
        .where("tokenHash", "in", [...new Set(batch.map(({ caller }) => caller.tokenHash))])
        .where("expiresAt", ">", now())
        .execute();
      const readable = new Map(sessions.map((session) => [session.tokenHash, session.readable]));
      for (const subscriber of batch) {
        const { tokenHash } = subscriber.caller;
        if (!readable.has(tokenHash)) subscriber.socket.close(SESSION_ENDED);
        else if (readable.get(tokenHash)) admitted.push(subscriber);
        else if (subscriber.threadIds.delete(threadId))
          send(subscriber, { type: "error", code: "not_found", threadId });
      }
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
    const audience = await admit(
      [...subscribers].filter(({ threadIds }) => threadIds.has(change.threadId)),
      change.threadId,
    );
    const event = audience.length > 0 && (await toEvent(change));
    if (event) for (const subscriber of audience) send(subscriber, event);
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
