import { expressionBuilder, type AliasedExpression, type Expression, type SqlBool } from "kysely";
import { FIRST_POSITION, GENERAL_FORUM_ID } from "@/domain/forums";
import type { Flag } from "../db/columns";
import type { Tables } from "../db/tables";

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

/** Selects, beside a thread, what decides whether its title shows: 1 if its first post is hidden, null if deleted. */
export function firstPostHidden(): AliasedExpression<Flag | null, "firstPostHidden"> {
  return expressionBuilder<Tables, "threads">()
    .selectFrom("posts")
    .select("posts.hidden")
    .whereRef("posts.threadId", "=", "threads.id")
    .where("posts.position", "=", FIRST_POSITION)
    .$asScalar()
    .as("firstPostHidden");
}
