import type { Db } from "../db/tables";
import type { Caller } from "../http/caller";
import { mayUseForum } from "../visibility/forums";

/** A forum upload of the user's own. Once a post with it is hidden, it is closed to them too. */
export async function isOwnUpload(db: Db, userId: string, path: string): Promise<boolean> {
  const upload = await db
    .selectFrom("mediaFiles")
    .select("path")
    .where((eb) => eb.and({ path, purpose: "forum", uploaderId: userId }))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("posts").select("id").where("attachmentPath", "=", path).where("hidden", "=", 1))),
    )
    .executeTakeFirst();
  return upload !== undefined;
}

/** The one rule for reading a forum file: the caller may read a post that has it, or is about to write one. */
export async function mayReadAttachment(db: Db, { userId }: Caller, path: string): Promise<boolean> {
  const post = await db
    .selectFrom("posts")
    .innerJoin("threads", "threads.id", "posts.threadId")
    .select("posts.id")
    .where("attachmentPath", "=", path)
    .where("hidden", "=", 0)
    .where((eb) => mayUseForum(userId, eb.ref("forumId")))
    .limit(1)
    .executeTakeFirst();
  return post !== undefined || isOwnUpload(db, userId, path);
}
