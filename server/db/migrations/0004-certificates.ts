import { belongsTo, primaryKey, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  await schema
    .createTable("certificates")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("programId", "text", (column) => column.notNull().references("programs.id"))
    .addColumn("serial", "text", (column) => column.notNull().unique())
    .addColumn("learnerName", "text", required)
    .addColumn("programTitle", "text", required)
    .addColumn("hours", "double precision", required)
    .addColumn("issuedAt", "bigint", required)
    .addUniqueConstraint("certificatesOnce", ["userId", "programId"])
    .execute();
  await schema
    .createTable("certificateCounters")
    .addColumn("programId", "text", belongsTo("programs"))
    .addColumn("year", "integer", required)
    .addColumn("issued", "integer", required)
    .addPrimaryKeyConstraint("certificateCountersKey", ["programId", "year"])
    .execute();
}
