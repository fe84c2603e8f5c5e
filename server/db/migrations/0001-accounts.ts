import { belongsTo, defaultsTo, primaryKey, refersTo, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  const statements = [
    schema.createTable("facts").addColumn("name", "text", primaryKey).addColumn("value", "text", required),
    schema
      .createTable("users")
      .addColumn("id", "text", primaryKey)
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("displayName", "text", defaultsTo(""))
      .addColumn("role", "text", defaultsTo("learner"))
      .addColumn("isModerator", "integer", defaultsTo(0))
      .addColumn("areaIds", "text", defaultsTo("[]"))
      .addColumn("goals", "text", defaultsTo("[]"))
      .addColumn("level", "text", defaultsTo("beginner"))
      .addColumn("notifyNewPrograms", "integer", defaultsTo(1))
      .addColumn("notifyDeadlines", "integer", defaultsTo(1))
      .addColumn("notifyEvents", "integer", defaultsTo(1))
      .addColumn("notifyReplies", "integer", defaultsTo(1))
      .addColumn("pushTokens", "text", defaultsTo("[]"))
      .addColumn("createdAt", "bigint", required),
    schema.createIndex("usersByRole").on("users").columns(["role", "email"]),
    schema
      .createTable("areas")
      .addColumn("id", "text", primaryKey)
      .addColumn("name", "text", required)
      .addColumn("foldedName", "text", (column) => column.notNull().unique()),
    schema
      .createTable("userAreas")
      .addColumn("areaId", "text", belongsTo("areas"))
      .addColumn("userId", "text", belongsTo("users"))
      .addPrimaryKeyConstraint("userAreasKey", ["areaId", "userId"]),
    schema.createIndex("userAreasByUser").on("userAreas").column("userId"),
    schema
      .createTable("devices")
      .addColumn("userId", "text", belongsTo("users"))
      .addColumn("deviceId", "text", required)
      .addColumn("firstSignedInAt", "bigint", required)
      .addPrimaryKeyConstraint("devicesKey", ["userId", "deviceId"]),
    schema
      .createTable("sessions")
      .addColumn("tokenHash", "text", primaryKey)
      .addColumn("userId", "text")
      .addColumn("deviceId", "text")
      .addColumn("expiresAt", "bigint", required)
      .addForeignKeyConstraint("sessionsDevice", ["userId", "deviceId"], "devices", ["userId", "deviceId"], (key) =>
        key.onDelete("set null"),
      ),
    schema.createIndex("sessionsByUser").on("sessions").columns(["userId", "deviceId"]),
    schema
      .createTable("signInCodes")
      .addColumn("emailHash", "text", primaryKey)
      .addColumn("codeHash", "text", required)
      .addColumn("tries", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("rateLimits")
      .addColumn("key", "text", primaryKey)
      .addColumn("hits", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("mediaFiles")
      .addColumn("path", "text", primaryKey)
      .addColumn("purpose", "text", required)
      .addColumn("kind", "text", required)
      .addColumn("uploaderId", "text", refersTo("users"))
      .addColumn("name", "text", required)
      .addColumn("mime", "text", required)
      .addColumn("sizeBytes", "bigint", required)
      .addColumn("durationSec", "double precision")
      .addColumn("sha256", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("blocks", "text", required),
    schema.createIndex("mediaFilesByPurpose").on("mediaFiles").columns(["purpose", "createdAt"]),
    schema.createIndex("mediaFilesByUploader").on("mediaFiles").columns(["uploaderId", "purpose"]),
  ];
  for (const statement of statements) await statement.execute();
}
