import { belongsTo, primaryKey, refersTo, required, type AnyDb } from "./columns";

const STARTER_AREAS = {
  budgeting: "Budgeting",
  "data-protection": "Data protection",
  "digital-government": "Digital government",
  "human-resources": "Human resources",
  integrity: "Integrity",
  leadership: "Leadership",
  procurement: "Procurement",
  "public-policy": "Public policy",
};

export async function up(db: AnyDb): Promise<void> {
  const { schema } = db;
  const statements = [
    // Short columns come first: SQLite reads a row from its start.
    schema
      .createTable("programs")
      .addColumn("id", "text", primaryKey)
      .addColumn("status", "text", required)
      .addColumn("level", "text", required)
      .addColumn("hours", "double precision", required)
      .addColumn("publishedAt", "bigint")
      .addColumn("createdAt", "bigint", required)
      .addColumn("revision", "integer", required)
      .addColumn("title", "text", required)
      .addColumn("foldedTitle", "text", required)
      .addColumn("areaIds", "text", required)
      .addColumn("moduleOrder", "text", required)
      .addColumn("outcomes", "text", required)
      .addColumn("description", "text", required)
      .addColumn("outline", "text", required),
    schema.createIndex("programsByPublication").on("programs").columns(["status", "publishedAt", "id"]),
    // With the title, a search of the administrators' list reads only the rows that match.
    schema.createIndex("programsByCreation").on("programs").columns(["createdAt", "id", "foldedTitle"]),
    schema
      .createTable("modules")
      .addColumn("id", "text", primaryKey)
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("title", "text", required)
      .addColumn("deletedAt", "bigint")
      .addColumn("lessonOrder", "text", required),
    schema.createIndex("modulesByProgram").on("modules").column("programId"),
    schema
      .createTable("lessons")
      .addColumn("id", "text", primaryKey)
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("moduleId", "text", belongsTo("modules"))
      .addColumn("type", "text", required)
      .addColumn("version", "integer", required)
      .addColumn("manifestBytes", "integer", required)
      .addColumn("deletedAt", "bigint"),
    schema.createIndex("lessonsByProgram").on("lessons").columns(["programId", "deletedAt"]),
    schema
      .createTable("lessonVersions")
      .addColumn("lessonId", "text", belongsTo("lessons"))
      .addColumn("version", "integer", required)
      .addColumn("title", "text", required)
      .addColumn("passPercent", "integer")
      .addColumn("maxAttempts", "integer")
      .addColumn("mediaPath", "text")
      .addColumn("attachmentPaths", "text")
      .addColumn("questions", "text")
      .addColumn("body", "text")
      .addPrimaryKeyConstraint("lessonVersionsKey", ["lessonId", "version"]),
    schema
      .createTable("lessonFiles")
      .addColumn("lessonId", "text", belongsTo("lessons"))
      .addColumn("path", "text", (column) => column.notNull().references("mediaFiles.path"))
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("inUse", "integer", required)
      .addPrimaryKeyConstraint("lessonFilesKey", ["lessonId", "path"]),
    schema.createIndex("lessonFilesByPath").on("lessonFiles").columns(["path", "programId"]),
    schema.createIndex("lessonFilesByProgram").on("lessonFiles").columns(["programId", "inUse"]),
    schema
      .createTable("enrollments")
      .addColumn("id", "text", primaryKey)
      .addColumn("userId", "text", belongsTo("users"))
      .addColumn("email", "text", required)
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("status", "text", required)
      .addColumn("percent", "integer", required)
      .addColumn("startedAt", "bigint", required)
      .addColumn("completedAt", "bigint")
      .addUniqueConstraint("enrollmentsOnce", ["userId", "programId"]),
    schema.createIndex("enrollmentsByStatus").on("enrollments").columns(["programId", "status", "userId"]),
    schema.createIndex("enrollmentsByStart").on("enrollments").columns(["programId", "startedAt", "id"]),
    schema.createIndex("enrollmentsByEmail").on("enrollments").columns(["programId", "email"]),
    schema
      .createTable("recounts")
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("lastUserId", "text", required)
      .addPrimaryKeyConstraint("recountsKey", ["programId"]),
    schema
      .createTable("assignments")
      .addColumn("id", "text", primaryKey)
      .addColumn("programId", "text", belongsTo("programs"))
      .addColumn("title", "text", required)
      .addColumn("dueAt", "bigint", required),
    schema.createIndex("assignmentsByProgram").on("assignments").columns(["programId", "dueAt"]),
    schema.createIndex("assignmentsByDate").on("assignments").column("dueAt"),
    schema
      .createTable("events")
      .addColumn("id", "text", primaryKey)
      .addColumn("programId", "text", refersTo("programs"))
      .addColumn("title", "text", required)
      .addColumn("startsAt", "bigint", required)
      .addColumn("areaIds", "text", required),
    schema.createIndex("eventsByProgram").on("events").columns(["programId", "startsAt"]),
    schema.createIndex("eventsByDate").on("events").columns(["startsAt", "id"]),
    schema
      .createTable("eventAreas")
      .addColumn("areaId", "text", belongsTo("areas"))
      .addColumn("eventId", "text", belongsTo("events"))
      .addPrimaryKeyConstraint("eventAreasKey", ["eventId", "areaId"]),
  ];
  for (const statement of statements) await statement.execute();

  const areas = Object.entries(STARTER_AREAS).map(([id, name]) => ({ id, name, foldedName: name.toLowerCase() }));
  await db.insertInto("areas").values(areas).execute();
}
