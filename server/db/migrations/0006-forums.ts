import { belongsTo, primaryKey, refersTo, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  const statements = [
    schema
      .createTable("threads")
      .addColumn("id", "text", primaryKey)
      .addColumn("forumId", "text", required)
      .addColumn("authorId", "text", refersTo("users"))
      .addColumn("title", "text", required)
      .addColumn("locked", "integer", required)
      .addColumn("lastPostAt", "bigint", required)
      .addColumn("postCount", "integer", required)
      .addColumn("lastPosition", "integer", required),
    schema.createIndex("threadsByActivity").on("threads").columns(["forumId", "lastPostAt", "id"]),
    schema.createIndex("threadsByAuthor").on("threads").column("authorId"),
    schema
      .createTable("posts")
      .addColumn("id", "text", primaryKey)
      .addColumn("threadId", "text", belongsTo("threads"))
      .addColumn("position", "integer", required)
      .addColumn("authorId", "text", refersTo("users"))
      .addColumn("attachmentPath", "text", (column) => column.references("mediaFiles.path"))
      .addColumn("lessonId", "text", refersTo("lessons"))
      .addColumn("hidden", "integer", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("editedAt", "bigint")
      .addColumn("body", "text", required)
      .addUniqueConstraint("postsInOrder", ["threadId", "position"]),
    schema.createIndex("postsByParticipant").on("posts").columns(["threadId", "authorId"]),
    schema.createIndex("postsByAuthor").on("posts").column("authorId"),
    schema.createIndex("postsByAttachment").on("posts").column("attachmentPath"),
  ];
  for (const statement of statements) await statement.execute();
}
