import { randomBytes } from "node:crypto";
import { sql, type ExpressionBuilder, type Expression, type SqlBool } from "kysely";
import type { Db, Tables } from "../db/tables";
import type { Notice } from "../db/tables/notifications";

const PREFERENCE = {
  newPrograms: "notifyNewPrograms",
  deadlines: "notifyDeadlines",
  events: "notifyEvents",
  replies: "notifyReplies",
} as const;

type Recipients = (eb: ExpressionBuilder<Tables, "users">) => Expression<SqlBool>;

/** Short, because a notification's id is its notice's id followed by its user's. */
export const newNoticeId = (): string => randomBytes(10).toString("hex");

/** A reminder is gone through again when its audience changes, and must then pass over the same people. */
async function noteSkipped(db: Db, noticeId: string, skipped: Recipients): Promise<void> {
  await db
    .insertInto("skippedReminders")
    .columns(["userId", "noticeId"])
    .expression(
      db
        .selectFrom("users")
        .select((eb) => ["users.id", eb.val(noticeId).as("noticeId")])
        .where(skipped)
        .orderBy("users.id"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Writes a notice to the inbox of each of the chosen users who has its category on. The id makes a second try a
 * no-op, whether it follows a crash or comes from another instance.
 */
export async function deliver(
  db: Db,
  { id, category, subject, threadId, targetRoute }: Notice,
  now: number,
  recipients: Recipients,
): Promise<void> {
  const isReminder = category === "deadlines" || category === "events";
  if (isReminder) await noteSkipped(db, id, (eb) => eb.and([recipients(eb), eb(PREFERENCE[category], "=", 0)]));
  await db
    .insertInto("notifications")
    .columns(["id", "userId", "category", "subject", "threadId", "title", "body", "targetRoute", "read", "sentAt"])
    .expression(
      db
        .selectFrom("users")
        .select((eb) => [
          sql`${`${id}-`} || ${eb.ref("users.id")}`.as("notificationId"),
          "users.id",
          eb.val(category).as("category"),
          eb.val(subject).as("subject"),
          eb.val(threadId).as("threadId"),
          eb.val("").as("title"),
          eb.val("").as("body"),
          eb.val(targetRoute).as("targetRoute"),
          eb.lit(0).as("read"),
          eb.cast(eb.val(now), "bigint").as("sentAt"),
        ])
        .where(PREFERENCE[category], "=", 1)
        .where(recipients)
        .$if(isReminder, (users) =>
          users.where(({ not, exists, selectFrom }) =>
            not(
              exists(
                selectFrom("skippedReminders")
                  .select("noticeId")
                  .whereRef("skippedReminders.userId", "=", "users.id")
                  .where("noticeId", "=", id),
              ),
            ),
          ),
        )
        // Two instances on the same batch then wait for each other instead of deadlocking.
        .orderBy("users.id"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
