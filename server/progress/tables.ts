import type { LessonState } from "@/domain/schemas/progress";
import { belongsTo, required, type Flag, type Json } from "../db/columns";
import type { Db } from "../db/tables";

export type ProgressTables = {
  lessonProgress: {
    userId: string;
    lessonId: string;
    programId: string;
    state: LessonState;
    positionSec: number;
    timeSpentSec: number;
    updatedAt: number;
    watched: Json;
    reflections: Json;
  };
  /** The id is the device's, so it is unique per user only. `at` is the device's time and `storedAt` the server's. */
  quizAttempts: {
    userId: string;
    id: string;
    lessonId: string;
    programId: string;
    lessonVersion: number;
    deviceId: string;
    scorePercent: number;
    passed: Flag;
    overLimit: Flag;
    at: number;
    storedAt: number;
    answers: Json;
  };
};

export async function createProgressTables({ schema }: Db): Promise<void> {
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
