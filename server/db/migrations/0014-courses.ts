import { primaryKey, required, type AnyDb } from "./columns";

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable("courses")
    .addColumn("sha256", "text", primaryKey)
    .addColumn("unpackedBytes", "bigint", required)
    .addColumn("description", "text", required)
    .execute();
  await db.schema
    .createTable("courseMembers")
    .addColumn("courseSha256", "text", (column) => column.notNull().references("courses.sha256"))
    .addColumn("position", "integer", required)
    .addColumn("name", "text", required)
    .addColumn("mime", "text", required)
    .addColumn("sizeBytes", "bigint", required)
    .addColumn("sha256", "text", required)
    .addColumn("blocks", "text", required)
    .addPrimaryKeyConstraint("courseMembersKey", ["courseSha256", "position"])
    .execute();
}
