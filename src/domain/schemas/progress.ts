import { z } from "zod";
import { limits } from "../limits";
import { idSchema, sha256Schema, timestampSchema, verbatimText } from "./fields";

export const lessonStateSchema = z.enum(["notStarted", "inProgress", "completed"]);
export type LessonState = z.infer<typeof lessonStateSchema>;

const secondsSchema = z.number().min(0).max(2_147_483_647);

/** The played spans of each video file that the lesson has had. */
export const watchedSchema = z.record(sha256Schema, z.array(z.tuple([secondsSchema, secondsSchema])));
export type Watched = z.infer<typeof watchedSchema>;

/** `seen` is a version vector: an edit raises its device's counter. */
export const reflectionSchema = z.object({
  text: verbatimText(limits.reflectionChars),
  seen: z.record(idSchema, z.int().min(0)),
});
export type Reflection = z.infer<typeof reflectionSchema>;

export const lessonProgressSchema = z.object({
  id: z.string(),
  userId: idSchema,
  lessonId: idSchema,
  programId: idSchema,
  state: lessonStateSchema,
  positionSec: secondsSchema,
  timeSpentSec: secondsSchema,
  updatedAt: timestampSchema,
  watched: watchedSchema,
  reflections: z.array(reflectionSchema),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const quizAttemptSchema = z.object({
  id: z.string(),
  userId: idSchema,
  lessonId: idSchema,
  programId: idSchema,
  lessonVersion: z.number(),
  answers: z.array(z.array(z.number())),
  scorePercent: z.number(),
  passed: z.boolean(),
  overLimit: z.boolean(),
  at: timestampSchema,
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

export const enrollmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  programId: idSchema,
  status: z.enum(["active", "completed", "withdrawn"]),
  percent: z.number(),
  startedAt: timestampSchema,
  completedAt: timestampSchema.optional(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;
