import type { Flag } from "../columns";

/** Forums have no table: a thread's `forumId` is a program's id, or that of the general forum. */
export type ForumTables = {
  threads: {
    id: string;
    forumId: string;
    authorId: string | null;
    title: string;
    locked: Flag;
    lastPostAt: number;
    postCount: number;
    /** The position last given to a post. Unlike `postCount`, it never falls. */
    lastPosition: number;
  };
  posts: {
    id: string;
    threadId: string;
    position: number;
    authorId: string | null;
    attachmentPath: string | null;
    lessonId: string | null;
    hidden: Flag;
    createdAt: number;
    editedAt: number | null;
    body: string;
  };
};
