import { belongsTo, primaryKey, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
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
