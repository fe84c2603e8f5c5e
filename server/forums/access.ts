import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import { GENERAL_FORUM_ID } from "@/domain/forums";
import type { Db, Tables } from "../db/tables";
import { found } from "../http/errors";

type Id = string | Expression<string>;

export function isEnrolled(userId: Id, programId: Id): Expression<SqlBool> {
  const { exists, selectFrom } = expressionBuilder<Tables>();
  return exists(
    selectFrom("enrollments")
      .select("enrollments.id")
      .where("enrollments.userId", "=", userId)
      .where("enrollments.programId", "=", programId)
      .where("enrollments.status", "!=", "withdrawn"),
  );
}

/** Whoever may see a program may use its forum. It is a condition, so that one query can judge many users or forums. */
export function mayUseForum(userId: Id, forumId: Id): Expression<SqlBool> {
  const eb = expressionBuilder<Tables>();
  const isAdmin = eb.exists(
    eb.selectFrom("users as viewer").select("viewer.id").where("viewer.id", "=", userId).where("role", "=", "admin"),
  );
  return eb.or([
    eb(eb.val(GENERAL_FORUM_ID), "=", forumId),
    eb.exists(
      eb
        .selectFrom("programs as owner")
        .select("owner.id")
        .where("owner.id", "=", forumId)
        .where((row) => row.or([row("owner.status", "=", "published"), isEnrolled(userId, forumId), isAdmin])),
    ),
  ]);
}

/** A forum that the user may not see gives the same 404 as one that does not exist. */
export async function requireForum(db: Db, userId: string, forumId: string): Promise<void> {
  const query = db.selectNoFrom((eb) => eb.lit(1).as("allowed")).where(mayUseForum(userId, forumId));
  found(await query.executeTakeFirst(), "forum");
}
