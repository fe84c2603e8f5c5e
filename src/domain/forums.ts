import type { Profile } from "./schemas/accounts";
import type { Post, ThreadEvent } from "./schemas/forums";

export const GENERAL_FORUM_ID = "general";
export const EDIT_WINDOW_MS = 30 * 60_000;
/** The post at this position opens its thread and holds the title. */
export const FIRST_POSITION = 1;

/** What stands in place of a title whose post is gone. */
export const removedTitles = {
  hidden: "Title removed by a moderator",
  deleted: "Title deleted by its author",
} as const;

export const FORUM_SOCKET_PATH = "/ws/forums";
/** A browser cannot set a header on a socket, so it offers this subprotocol and a second one holding its token. */
export const FORUM_PROTOCOL = "forums.v1";
export const TOKEN_PROTOCOL_PREFIX = "bearer.";

export function mayModerate(user: Pick<Profile, "role" | "isModerator">): boolean {
  return user.role === "admin" && user.isModerator;
}

/** The event that tells of a post as it now stands. */
export function postEvent(type: "post.created" | "post.updated", post: Post): ThreadEvent {
  const told = type === "post.updated" && post.hidden ? "post.hidden" : type;
  return { type: told, threadId: post.threadId, postId: post.id, post };
}

/** The posts that were fetched, in reading order, with what has happened to the thread since. */
export function applyEvents(fetched: Post[], events: ThreadEvent[]): Post[] {
  const posts = new Map(fetched.map((post) => [post.id, post]));
  // A creation can be heard twice, from the socket and as the reply to the author, and must not undo what followed.
  const changed = new Set<string>();
  for (const event of events) {
    if (event.type === "thread.locked") continue;
    if (event.type === "post.deleted") posts.delete(event.postId);
    else if (event.type === "post.created") {
      if (!posts.has(event.postId) && !changed.has(event.postId)) posts.set(event.postId, event.post);
    } else if (posts.has(event.postId)) posts.set(event.postId, event.post);
    changed.add(event.postId);
  }
  return [...posts.values()].sort((a, b) => a.position - b.position);
}
