import type { Db } from "../db/tables";
import { found } from "../http/errors";
import { mayUseForum } from "../visibility/forums";

/** A forum that the user may not see gives the same 404 as one that does not exist. */
export async function requireForum(db: Db, userId: string, forumId: string): Promise<void> {
  const query = db.selectNoFrom((eb) => eb.lit(1).as("allowed")).where(mayUseForum(userId, forumId));
  found(await query.executeTakeFirst(), "forum");
}
