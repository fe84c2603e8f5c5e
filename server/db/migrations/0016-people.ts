import { defaultsTo, primaryKey, refersTo, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  const statements = [
    schema.alterTable("users").addColumn("organisation", "text", defaultsTo("")),
    schema.alterTable("users").addColumn("language", "text"),
    schema.alterTable("users").addColumn("suspendedAt", "bigint"),
    schema.alterTable("users").addColumn("awaitsOnboarding", "integer", defaultsTo(0)),
    schema.alterTable("users").addColumn("namedAt", "bigint", defaultsTo(0)),
    schema.createIndex("usersByNaming").on("users").columns(["namedAt", "id"]),
    schema.createIndex("usersByOrganisation").on("users").columns(["organisation", "id"]),
    schema
      .createIndex("enrollmentsByStatusAndStart")
      .on("enrollments")
      .columns(["programId", "status", "startedAt", "id"]),
    schema
      .createTable("auditEntries")
      .addColumn("id", "text", primaryKey)
      .addColumn("place", "bigint", required)
      .addColumn("at", "bigint", required)
      .addColumn("action", "text", required)
      .addColumn("actorId", "text", refersTo("users"))
      .addColumn("subjectId", "text", refersTo("users"))
      .addColumn("params", "text", required),
    schema.createIndex("auditEntriesInOrder").on("auditEntries").columns(["place", "id"]),
    schema.createIndex("auditEntriesByActor").on("auditEntries").column("actorId"),
    schema.createIndex("auditEntriesBySubject").on("auditEntries").column("subjectId"),
  ];
  for (const statement of statements) await statement.execute();
}
