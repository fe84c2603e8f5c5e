import { sql } from "kysely";
import { belongsTo, required, type AnyDb } from "./columns";

const NOTICE_TABLES = ["notifications", "announcements"];

/** A title is kept once, with its thread, and only while its first post exists. */
async function removeStrayTitles(db: AnyDb): Promise<void> {
  await sql`update threads set title = '', "authorId" = null
    where not exists (select 1 from posts where "threadId" = threads.id and position = 1)`.execute(db);
  for (const table of NOTICE_TABLES) {
    await sql`update ${sql.table(table)}
      set title = '', body = '', "threadId" = replace(replace("targetRoute", '/thread/', ''), '?at=latest', '')
      where category = 'replies'`.execute(db);
  }
}

/** Reminders that are still current learn their subject, in the inbox too, so they follow it if it moves. */
async function recordSubjects(db: AnyDb): Promise<void> {
  type Announced = { id: string; subjectId: string; body: string; category: string; date: number; hours: number };
  const { rows } = await sql<Announced>`select * from announcements
    where category != 'replies'`.execute(db);
  for (const { id, subjectId, category, body, date, hours } of rows) {
    // A deadline's body was "<name> (<program>)". Wherever it is split, the two parts give that text again.
    const split = category === "deadlines" ? body.indexOf(" (") : -1;
    const names = split < 0 ? { name: body } : { name: body.slice(0, split), program: body.slice(split + 2, -1) };
    const subject = JSON.stringify(hours > 0 ? { id: subjectId, ...names, date, hours } : names);
    await sql`update announcements set subject = ${subject} where id = ${id}`.execute(db);
    await sql`update notifications set subject = ${subject}
      where id in (select ${`${id}-`} || id from users) and body = ${body}`.execute(db);
  }
}

export async function up(db: AnyDb): Promise<void> {
  const { schema } = db;
  for (const table of NOTICE_TABLES) {
    for (const column of ["subject", "threadId"]) await schema.alterTable(table).addColumn(column, "text").execute();
  }
  await removeStrayTitles(db);
  await recordSubjects(db);
  for (const column of ["title", "body"]) await schema.alterTable("announcements").dropColumn(column).execute();
  await schema
    .createIndex("notificationsByThread")
    .on("notifications")
    .columns(["userId", "threadId", "sentAt", "id"])
    .where("threadId", "is not", null)
    .execute();
  await schema
    .createTable("skippedReminders")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("noticeId", "text", required)
    .addPrimaryKeyConstraint("skippedOnce", ["userId", "noticeId"])
    .execute();
}
