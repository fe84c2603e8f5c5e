import { z } from "zod";
import { questionSchema, quizSettingsSchema } from "@/domain/schemas/catalog";
import { idSchema, timestampSchema } from "@/domain/schemas/fields";
import {
  enrollmentSchema,
  lessonProgressSchema,
  outlineSchema,
  quizAttemptSchema,
  refusalCodeSchema,
} from "@/domain/schemas/progress";

/** An item waits (`pendingSync`), or was refused, or is on the server (neither). */
const queueFieldsSchema = z.object({
  pendingSync: z.boolean(),
  refused: refusalCodeSchema.catch("invalid").optional(),
  /** The learner has read the refusal, and put it away. */
  dismissed: z.boolean().optional(),
  /** The server's stamp on its copy. */
  stamp: z.int().optional(),
});
export type QueueFields = z.infer<typeof queueFieldsSchema>;

export function queued<Item extends QueueFields>(item: Item): Item {
  return { ...item, pendingSync: true, refused: undefined, dismissed: undefined };
}

const progressSchema = queueFieldsSchema.extend({
  lessonId: idSchema,
  programId: idSchema,
  work: lessonProgressSchema.omit({ id: true, userId: true, lessonId: true, programId: true }),
  /** Raised by every change made here, so that a late receipt cannot clear a newer one. */
  edits: z.number(),
  /** When this device saw the lesson become complete. The enrollment's completion date comes from it. */
  completedAt: timestampSchema.optional(),
  /** Where this device stopped, and the merged position at that moment. */
  resume: z.object({ sec: z.number(), mergedSec: z.number() }).optional(),
});

const attemptSchema = quizAttemptSchema.omit({ userId: true }).extend(queueFieldsSchema.shape);

/** An attempt under way. It holds its questions, so it ends on the version it began with, whatever is updated. */
const draftSchema = z.object({
  attemptId: z.guid(),
  lessonId: idSchema,
  programId: idSchema,
  lessonVersion: z.number(),
  questions: z.array(questionSchema),
  quizSettings: quizSettingsSchema,
  /** One list of chosen options per question, empty while unanswered. */
  answers: z.array(z.array(z.number())),
});

/** The one place on the device that says what an enrolled program holds. A withdrawn enrollment is kept, too. */
const courseSchema = z.object({
  enrollment: enrollmentSchema,
  outline: outlineSchema,
  enrollmentStamp: z.int().optional(),
  outlineStamp: z.int().optional(),
  /** The server has lost this enrollment or withdrawal, and has yet to take it back. */
  lost: z.boolean().optional(),
});

const markSchema = z.object({
  syncedAt: timestampSchema.optional(),
  /** The device holds all that the server wrote up to this stamp. */
  readUpTo: z.int().min(0).optional(),
  /** How many damaged values the learner has been told of. */
  damageDismissed: z.number().optional(),
});

/** What is stored, each value under the key `sync/<table>/<id>`. Each schema also reads what release 0.1.0 stored. */
export const storedSchemas = {
  /** By lesson id. */
  progress: progressSchema,
  /** By attempt id. */
  attempts: attemptSchema,
  /** By lesson id. */
  drafts: draftSchema,
  /** By program id. */
  courses: courseSchema,
  /** One value, under "last". */
  marks: markSchema,
  /** The bare text of each value that could not be read, under `<table>.<id>.<number>`. */
  damaged: z.string(),
};

export type Tables = { [Table in keyof typeof storedSchemas]: z.infer<(typeof storedSchemas)[Table]> };

/** The id under which a record belongs. One that names another is damaged. */
export const OWN_IDS: { [Table in keyof Tables]?: (value: Tables[Table]) => string[] } = {
  progress: ({ lessonId }) => [lessonId],
  attempts: ({ id }) => [id],
  drafts: ({ lessonId }) => [lessonId],
  courses: ({ enrollment, outline }) => [enrollment.programId, outline.programId],
};
