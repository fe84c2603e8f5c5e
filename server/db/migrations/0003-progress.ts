import { belongsTo, required, type AnyDb } from "./columns";

export async function up({ schema }: AnyDb): Promise<void> {
  await schema
    .createTable("lessonProgress")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("lessonId", "text", belongsTo("lessons"))
    .addColumn("programId", "text", required)
    .addColumn("state", "text", required)
    .addColumn("positionSec", "integer", required)
    .addColumn("timeSpentSec", "integer", required)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("watched", "text", required)
    .addColumn("reflections", "text", required)
    .addPrimaryKeyConstraint("lessonProgressKey", ["userId", "lessonId"])
    .execute();
  await schema
    .createTable("quizAttempts")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("id", "text", required)
    .addColumn("lessonId", "text", belongsTo("lessons"))
    .addColumn("programId", "text", required)
    .addColumn("lessonVersion", "integer", required)
    .addColumn("deviceId", "text", required)
    .addColumn("scorePercent", "double precision", required)
    .addColumn("passed", "integer", required)
    .addColumn("overLimit", "integer", required)
    .addColumn("at", "bigint", required)
    .addColumn("storedAt", "bigint", required)
    .addColumn("answers", "text", required)
    .addPrimaryKeyConstraint("quizAttemptsKey", ["userId", "id"])
    .execute();
}
