import { z } from "zod";
import { limits } from "../limits";
import { assignmentSchema, lessonSchema, moduleSchema, programSchema } from "./catalog";
import { idSchema, sha256Schema, timestampSchema, verbatimText } from "./fields";

export const lessonStateSchema = z.enum(["notStarted", "inProgress", "completed"]);
export type LessonState = z.infer<typeof lessonStateSchema>;

const secondsSchema = z.number().min(0).max(2_147_483_647);

const spanSchema = z.tuple([secondsSchema, secondsSchema]).refine(([from, to]) => from <= to, "Ends before it starts.");
export type Span = z.infer<typeof spanSchema>;

/** The played spans of each video file that the lesson has had. */
export const watchedSchema = z.record(sha256Schema, z.array(spanSchema));
export type Watched = z.infer<typeof watchedSchema>;

/** `seen` is a version vector: an edit raises its device's counter. */
export const reflectionSchema = z.object({
  text: verbatimText(limits.reflectionChars),
  seen: z.record(idSchema, z.int().min(0)),
});
export type Reflection = z.infer<typeof reflectionSchema>;

/** From the least to the furthest. "completed" is completed and not failed. */
export const scoStatusSchema = z.enum(["incomplete", "failed", "completed", "passed"]);
export type ScoStatus = z.infer<typeof scoStatusSchema>;

const countSchema = z.int32().min(0);

/** Where a learner is in one SCO of a SCORM course. The counts run on through every launch that led here. */
export const scoStateSchema = z.object({
  status: scoStatusSchema.describe("The furthest that it has reported."),
  scorePercent: z.number().min(0).max(100).optional(),
  moves: countSchema.describe("Changes of the bookmark."),
  steps: countSchema.describe("Changes of the suspend data."),
  saves: countSchema.describe("Changes of anything."),
  cmi: z.string().describe('The elements that the course has set, as JSON: {"cmi.location":"3"}.'),
});
export type ScoState = z.infer<typeof scoStateSchema>;

export const courseResultSchema = scoStateSchema.pick({ status: true, scorePercent: true });
export type CourseResult = z.infer<typeof courseResultSchema>;

/** By `scoKeyOf` each SCO that the lesson has had. */
export const scosSchema = z.record(z.string().regex(/^[0-9a-f]{16}$/), scoStateSchema);
export type Scos = z.infer<typeof scosSchema>;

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
  scos: scosSchema.optional(),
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
  /** The pass mark that applied, and `quizIdOf` the quiz as it was taken. Release 0.1.0 kept neither. */
  passPercent: z.number().optional(),
  quizId: z.string().optional(),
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
  /** The server's signature of the start, for the learner alone. With it, a restored server believes her device. */
  startProof: idSchema.optional(),
  completedAt: timestampSchema.optional(),
  /** Attempts granted to this learner beyond each quiz's limit, by lesson id. */
  extraAttempts: z.record(idSchema, countSchema).optional(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const attemptAllowanceSchema = z.object({ extraAttempts: countSchema, attemptsLeft: countSchema });
export type AttemptAllowance = z.infer<typeof attemptAllowanceSchema>;

export const attemptGrantSchema = z.object({
  lessonId: idSchema,
  extraAttempts: countSchema
    .optional()
    .describe("As last read. If there are more by now, nothing is granted, which makes the call safe to repeat."),
});
export type AttemptGrant = z.infer<typeof attemptGrantSchema>;

export const progressItemSchema = z.object({
  lessonId: idSchema,
  state: lessonStateSchema,
  positionSec: secondsSchema,
  timeSpentSec: secondsSchema,
  updatedAt: timestampSchema,
  watched: watchedSchema.optional(),
  reflections: z.array(reflectionSchema).optional(),
  scos: scosSchema.optional(),
  /** When the device saw the lesson become complete. Without it, `updatedAt` counts. */
  completedAt: timestampSchema.optional(),
});
export type ProgressItem = z.infer<typeof progressItemSchema>;

/** It has no score: the server works that out from the answers. */
export const attemptItemSchema = z.object({
  id: z.guid(),
  lessonId: idSchema,
  lessonVersion: z.int32().min(1),
  answers: z.array(z.array(z.int32().min(0)).max(100)).max(1_000),
  at: timestampSchema,
  /** `quizIdOf` the quiz that was taken. It outranks `lessonVersion`, which a restored server may have given out again. */
  quizId: idSchema.optional(),
  /** For an attempt without a `quizId`: a version that would score it otherwise is not the one that was taken. */
  shownPercent: z.number().optional(),
});
export type AttemptItem = z.infer<typeof attemptItemSchema>;

/** The body of `PUT /progress`. */
export const uploadSchema = z.object({ progress: z.array(progressItemSchema), attempts: z.array(attemptItemSchema) });
export type Upload = z.infer<typeof uploadSchema>;

export const refusalCodeSchema = z.enum([
  "invalid",
  "unknown_lesson",
  "unknown_version",
  "not_enrolled",
  "quiz_locked",
  "too_large",
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

/** `id` is the lesson's for progress and the attempt's for an attempt. */
export const verdictSchema = z.object({
  kind: z.enum(["progress", "attempt"]),
  id: z.string(),
  status: z.enum(["stored", "refused"]),
  code: refusalCodeSchema.optional(),
  message: z.string().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

const learningSchema = z.object({
  progress: z.array(lessonProgressSchema),
  attempts: z.array(quizAttemptSchema),
  enrollments: z.array(enrollmentSchema),
});

const stampById = z.record(z.string(), z.number());

/** When the server last wrote each row of a reply: by lesson id, attempt id, and program id. */
const stampsSchema = z.object({ progress: stampById, attempts: stampById, enrollments: stampById });
export type Stamps = z.infer<typeof stampsSchema>;

/** The reply to `PUT /progress`: a verdict per item, in the order sent, and the merged rows that they touched. */
export const receiptSchema = learningSchema.extend({
  results: z.array(verdictSchema),
  stamps: stampsSchema.optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const listedLessonSchema = lessonSchema.pick({ id: true, type: true, title: true });

/** `contentId` is `contentIdOf` the current version, and a SCORM course's `scoKeys` are `scoKeysOf` it. */
export const outlineLessonSchema = lessonSchema
  .omit({ programId: true, body: true, attachmentPaths: true })
  .extend({ contentId: z.string(), scoKeys: z.array(z.string()) })
  .partial()
  .extend(listedLessonSchema.shape);
export type OutlineLesson = z.infer<typeof outlineLessonSchema>;

/**
 * An enrolled program as it is now, with its lessons in the order in which they are taken. One that release 0.1.0
 * stored has no `details`, and only the id, type and title of each lesson, until the server is next read.
 */
export const outlineSchema = z.object({
  programId: idSchema,
  title: z.string(),
  lessons: z.array(outlineLessonSchema),
  details: z
    .object({
      program: programSchema,
      modules: z.array(moduleSchema),
      assignments: z.array(assignmentSchema),
      sizeBytes: z.number(),
      smallSizeBytes: z.number().optional(),
    })
    .optional(),
});
export type Outline = z.infer<typeof outlineSchema>;

/** The reply to `GET /progress`: all of the caller's rows, and a short outline for each enrollment. */
export const snapshotSchema = learningSchema.extend({
  outlines: z.array(z.object({ programId: idSchema, title: z.string(), lessons: z.array(listedLessonSchema) })),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The reply to `GET /progress/changes`. `checksum` covers all that the server holds, not only what it sends. */
export const changesSchema = learningSchema.extend({
  outlines: z.array(outlineSchema.extend({ stamp: z.number() })),
  stamps: stampsSchema,
  checksum: z.number(),
});
export type Changes = z.infer<typeof changesSchema>;

/** An enrollment or a withdrawal that a device holds and a restored server lacks. */
export const lostEnrollmentSchema = enrollmentSchema.pick({
  programId: true,
  status: true,
  startedAt: true,
  startProof: true,
});
export type LostEnrollment = z.infer<typeof lostEnrollmentSchema>;
