import { defaultsTo, primaryKey, required, type AnyDb } from "./columns";

export async function up(db: AnyDb): Promise<void> {
  await db.schema.alterTable("lessonVersions").addColumn("captions", "text").execute();
  await db.schema.createIndex("mediaFilesByHash").on("mediaFiles").column("sha256").execute();
  await db.schema
    .createTable("recordings")
    .addColumn("sha256", "text", primaryKey)
    .addColumn("playsAsIs", "integer", defaultsTo(1))
    .addColumn("fullPath", "text", (column) => column.references("mediaFiles.path"))
    .addColumn("smallPath", "text", (column) => column.references("mediaFiles.path"))
    .addColumn("step", "text", defaultsTo("full"))
    .addColumn("percent", "integer", defaultsTo(0))
    .addColumn("failure", "text")
    .addColumn("failureDetail", "text")
    .addColumn("tries", "integer", defaultsTo(0))
    .addColumn("queuedAt", "bigint", required)
    .addColumn("leaseId", "text")
    .addColumn("leaseUntil", "bigint", defaultsTo(0))
    .execute();
  await db.schema.createIndex("recordingsByStep").on("recordings").column("step").execute();
  await db
    .insertInto("recordings")
    .columns(["sha256", "queuedAt"])
    .expression(
      db
        .selectFrom("mediaFiles")
        .select(({ fn }) => ["sha256", fn.min("createdAt").as("queuedAt")])
        .where("kind", "=", "video")
        .groupBy("sha256"),
    )
    .execute();
}
