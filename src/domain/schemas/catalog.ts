import { z } from "zod";
import { courseSchema } from "./course";
import { idSchema, levelSchema, timestampSchema } from "./fields";
import { captionFileSchema, mediaFileSchema } from "./media";

export const areaSchema = z.object({
  id: idSchema,
  name: z.string(),
  icon: z.string().optional().describe("A name from Material Icons"),
  retired: z.boolean().optional().describe("No longer offered. Whatever has it keeps it."),
});
export type Area = z.infer<typeof areaSchema>;

/** A newer server may send a value that this app does not know. The lesson then says so, and the rest still opens. */
const orNewer = <Known extends string>({ options }: { options: Known[] }): z.ZodType<Known> =>
  z.string().meta({ enum: options }) as z.ZodType as z.ZodType<Known>;

export const lessonTypeSchema = z.enum(["video", "quiz", "simulation", "caseStudy"]);
export type LessonType = z.infer<typeof lessonTypeSchema>;

export const programStatusSchema = z.enum(["draft", "published", "archived"]);
export type ProgramStatus = z.infer<typeof programStatusSchema>;

export const programSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  markdown: z.boolean().optional().describe("The description is Markdown. Otherwise it is plain text."),
  outcomes: z.array(z.string()),
  areaIds: z.array(idSchema),
  level: levelSchema,
  hours: z.number(),
  status: programStatusSchema,
  publishedAt: timestampSchema.nullable(),
  moduleOrder: z.array(idSchema),
});
export type Program = z.infer<typeof programSchema>;

/** `formats` are the types of its lessons. */
export const publishedProgramSchema = programSchema.extend({ formats: z.array(orNewer(lessonTypeSchema)) });
export type PublishedProgram = z.infer<typeof publishedProgramSchema>;

export const moduleSchema = z.object({
  id: idSchema,
  programId: idSchema,
  title: z.string(),
  lessonOrder: z.array(idSchema),
});
export type Module = z.infer<typeof moduleSchema>;

export const quizSettingsSchema = z.object({ passPercent: z.number(), maxAttempts: z.number() });
export type QuizSettings = z.infer<typeof quizSettingsSchema>;

export const questionKindSchema = z.enum(["single", "multi", "trueFalse"]);
export const questionSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  kind: orNewer(questionKindSchema),
  text: z.string(),
  options: z.array(z.string()),
  correct: z.array(z.number()),
  points: z.number(),
  explanation: z.string().optional().describe("Markdown. A learner sees it once she has passed."),
});
export type Question = z.infer<typeof questionSchema>;

/** A lesson as outlines show it. `sizeBytes` is the size of its files and captions. */
export const lessonSchema = z.object({
  id: idSchema,
  moduleId: idSchema,
  programId: idSchema,
  type: orNewer(lessonTypeSchema),
  title: z.string(),
  mediaPath: z.string().optional(),
  durationSec: z.number().optional(),
  body: z.string().optional(),
  markdown: z.boolean().optional().describe("The body is Markdown. Otherwise it is plain text."),
  attachmentPaths: z.array(z.string()).optional(),
  quizSettings: quizSettingsSchema.optional(),
  sizeBytes: z.number(),
  smallSizeBytes: z.number().optional().describe("`sizeBytes` with the small version, once that is made."),
  audioOnly: z.boolean().optional().describe("A video lesson without a picture."),
  preparing: z.boolean().optional().describe("Its recording is being converted, and `files` is empty until then."),
  version: z.number(),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** One version of a lesson with all that it takes to open it, the answer key included. */
export const packagedLessonSchema = lessonSchema.extend({
  files: z.array(mediaFileSchema),
  course: courseSchema.optional(),
  preparingFailed: z.boolean().optional().describe("It stays `preparing` until an administrator acts."),
  smallFile: mediaFileSchema.optional().describe("Stands in for `files[0]`. The same file if no smaller can be made."),
  captions: z.array(captionFileSchema).optional(),
  upload: mediaFileSchema
    .omit({ blocks: true })
    .optional()
    .describe("The recording or ZIP as uploaded, where that is not among `files`. Only administrators may read it."),
  questions: z.array(questionSchema).optional(),
});
export type PackagedLesson = z.infer<typeof packagedLessonSchema>;

/** `modules` and `lessons` are in the order in which they are taken. */
export const packageSchema = z.object({
  program: programSchema,
  modules: z.array(moduleSchema),
  lessons: z.array(packagedLessonSchema),
});
export type Package = z.infer<typeof packageSchema>;

export const assignmentSchema = z.object({
  id: idSchema,
  programId: idSchema,
  title: z.string(),
  dueAt: timestampSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const schoolEventSchema = z.object({
  id: idSchema,
  title: z.string(),
  startsAt: timestampSchema,
  areaIds: z.array(idSchema),
  programId: idSchema.optional(),
  place: z.string().optional().describe("A place or a link"),
  description: z.string().optional(),
});
export type SchoolEvent = z.infer<typeof schoolEventSchema>;

/** `GET /programs/:id`. `sizeBytes` counts a file once, however many lessons use it. */
export const programDetailSchema = programSchema.extend({
  modules: z.array(moduleSchema.extend({ lessons: z.array(lessonSchema) })),
  assignments: z.array(assignmentSchema),
  sizeBytes: z.number(),
  smallSizeBytes: z.number().optional(),
});
export type ProgramDetail = z.infer<typeof programDetailSchema>;

/** `GET /agenda`: the future deadlines and events that concern the caller, soonest first. */
export const agendaSchema = z.object({
  assignments: z.array(assignmentSchema.extend({ programTitle: z.string() })),
  events: z.array(schoolEventSchema),
});
export type Agenda = z.infer<typeof agendaSchema>;
