import { primaryKey, type AnyDb } from "./columns";

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable("edits")
    .addColumn("id", "text", primaryKey)
    .addColumn("itemId", "text")
    .addColumn("version", "text")
    .execute();
}
