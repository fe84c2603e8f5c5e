import { randomBytes } from "node:crypto";
import { sql, type ExpressionOrFactory, type SqlBool } from "kysely";
import type { Db, Tables } from "../db/tables";
import type { Notice } from "../db/tables/notifications";

const PREFERENCE = {
  newPrograms: "notifyNewPrograms",
  deadlines: "notifyDeadlines",
  events: "notifyEvents",
  replies: "notifyReplies",
} as const;

/** Short, because a notification's id is its notice's id followed by its user's. */
export const newNoticeId = (): string => randomBytes(10).toString("hex");

/**
 * Writes a notice to the inbox of each of the chosen users who has its category on. The id makes a second try a
 * no-op, whether it follows a crash or comes from another instance.
 */
export async function deliver(
  db: Db,
  { id, category, title, body, targetRoute }: Notice,
  now: number,
  recipients: ExpressionOrFactory<Tables, "users", SqlBool>,
): Promise<void> {
  await db
    .insertInto("notifications")
    .columns(["id", "userId", "category", "title", "body", "targetRoute", "read", "sentAt"])
    .expression(
      db
        .selectFrom("users")
        .select((eb) => [
          sql`${`${id}-`} || ${eb.ref("users.id")}`.as("notificationId"),
          "users.id",
          eb.val(category).as("category"),
          eb.val(title).as("title"),
          eb.val(body).as("body"),
          eb.val(targetRoute).as("targetRoute"),
          eb.lit(0).as("read"),
          eb.cast(eb.val(now), "bigint").as("sentAt"),
        ])
        .where(PREFERENCE[category], "=", 1)
        .where(recipients)
        // Two instances on the same batch then wait for each other instead of deadlocking.
        .orderBy("users.id"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
