import type { NotificationCategory } from "@/domain/schemas/notifications";
import { belongsTo, primaryKey, required, type Flag, type Json } from "../db/columns";
import type { Db } from "../db/tables";

/** One thing to tell, in the words that every recipient gets. */
export type Notice = { id: string; category: NotificationCategory; title: string; body: string; targetRoute: string };

export type NotificationTables = {
  notifications: Notice & { userId: string; read: Flag; sentAt: number };
  /** A notice for more people than one request should write to. The scheduler works through it in batches. */
  announcements: Notice & {
    /** The program, assignment or event, or for a reply the notice itself. */
    subjectId: string;
    /** A reminder's date, and how many hours before it the reminder opens. Both are 0 for anything else. */
    date: number;
    hours: number;
    /** `Audience[]`. */
    audiences: Json;
    /** How far sending has come: the audience in hand, and the last user of it that was dealt with. */
    audienceIndex: number;
    lastUserId: string;
    finished: Flag;
  };
};

export async function createNotificationTables({ schema }: Db): Promise<void> {
  const noticeTable = (name: string): ReturnType<typeof schema.createTable> =>
    schema
      .createTable(name)
      .addColumn("id", "text", primaryKey)
      .addColumn("category", "text", required)
      .addColumn("title", "text", required)
      .addColumn("body", "text", required)
      .addColumn("targetRoute", "text", required);
  const statements = [
    noticeTable("notifications")
      .addColumn("userId", "text", belongsTo("users"))
      .addColumn("read", "integer", required)
      .addColumn("sentAt", "bigint", required),
    schema.createIndex("notificationsByUser").on("notifications").columns(["userId", "sentAt", "id"]),
    noticeTable("announcements")
      .addColumn("subjectId", "text", required)
      .addColumn("date", "bigint", required)
      .addColumn("hours", "integer", required)
      .addColumn("audiences", "text", required)
      .addColumn("audienceIndex", "integer", required)
      .addColumn("lastUserId", "text", required)
      .addColumn("finished", "integer", required)
      .addUniqueConstraint("announcementsOnce", ["subjectId", "date", "hours"]),
  ];
  for (const statement of statements) await statement.execute();
}
