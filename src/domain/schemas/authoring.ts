import { z } from "zod";
import { AREA_ICONS } from "../areaIcons";
import { limits } from "../limits";
import {
  assignmentSchema,
  lessonTypeSchema,
  packageSchema,
  programStatusSchema,
  questionKindSchema,
  schoolEventSchema,
} from "./catalog";
import { idSchema, levelSchema, optionalLine, paragraphs, singleLine, timestampSchema } from "./fields";
import { mediaPathSchema } from "./media";

export const DEFAULT_QUIZ_SETTINGS = { passPercent: 70, maxAttempts: 3 } as const;

const titleSchema = singleLine(limits.titleChars);
const areaIdsSchema = z.array(idSchema).max(100);

/** What any create or edit may add to its body. */
export const saveStampSchema = z.object({
  editId: idSchema
    .optional()
    .describe("A random id, the same for every try at one save. A repeat creates nothing new."),
  baseVersion: idSchema
    .optional()
    .describe("The version that was edited. If someone has changed it: 409 edit_conflict."),
});
export type SaveStamp = z.infer<typeof saveStampSchema>;
export type Stamped<Input> = Input & SaveStamp;

export const areaInputSchema = z.object({
  name: singleLine(limits.areaNameChars),
  icon: z.enum(AREA_ICONS).optional(),
});
export type AreaInput = z.infer<typeof areaInputSchema>;
export const areaChangeSchema = areaInputSchema.extend({ retired: z.boolean() }).partial();
export type AreaChange = z.infer<typeof areaChangeSchema>;

export const programInputSchema = z.object({
  title: titleSchema,
  description: paragraphs(limits.descriptionChars),
  outcomes: z.array(singleLine(limits.outcomeChars)).max(limits.outcomes).optional(),
  areaIds: areaIdsSchema,
  level: levelSchema,
  hours: z.number().min(0).max(10_000),
});
export type ProgramInput = z.infer<typeof programInputSchema>;

/** Without a title, the copy has the original's. */
export const programCopySchema = z.object({ title: titleSchema.optional() });
export type ProgramCopy = z.infer<typeof programCopySchema>;

const moduleOrderSchema = z.array(idSchema).max(limits.programModules);
const lessonOrderSchema = z.array(idSchema).max(limits.packageLessons);

export const programChangeSchema = programInputSchema
  .extend({ status: programStatusSchema, moduleOrder: moduleOrderSchema })
  .partial();
export type ProgramChange = z.infer<typeof programChangeSchema>;

export const moduleInputSchema = z.object({ title: titleSchema });
export type ModuleInput = z.infer<typeof moduleInputSchema>;
export const moduleChangeSchema = moduleInputSchema.extend({ lessonOrder: lessonOrderSchema }).partial();
export type ModuleChange = z.infer<typeof moduleChangeSchema>;

/** A list that is left out keeps its order. */
export const orderChangeSchema = z
  .object({
    moduleOrder: moduleOrderSchema,
    lessonOrders: z.array(z.object({ moduleId: idSchema, lessonOrder: lessonOrderSchema })).max(limits.programModules),
  })
  .partial();
export type OrderChange = z.infer<typeof orderChangeSchema>;

export const questionInputSchema = z
  .object({
    kind: questionKindSchema,
    text: paragraphs(limits.questionChars).min(1, "This is required."),
    options: z.array(singleLine(limits.optionChars)).min(2).max(limits.questionOptions),
    correct: z.array(z.int().min(0)).max(limits.questionOptions),
    points: z.int().min(1).max(1_000),
    explanation: paragraphs(limits.explanationChars).optional(),
  })
  .superRefine(({ kind, options, correct }, context) => {
    const refuse = (field: string, code: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message, params: { code } });
    if (kind === "trueFalse" && options.length !== 2)
      refuse("options", "twoOptions", "A true/false question has two options.");
    if (correct.length === 0) refuse("correct", "noCorrectOption", "Mark the correct option.");
    if (kind !== "multi" && new Set(correct).size > 1)
      refuse("correct", "oneCorrectOption", "Mark only one option as correct.");
    if (correct.some((index) => index >= options.length))
      refuse("correct", "unknownOption", "Names an option that does not exist. They count from 0.");
  });
export type QuestionInput = z.infer<typeof questionInputSchema>;

export const quizSettingsInputSchema = z
  .object({ passPercent: z.int().min(0).max(100), maxAttempts: z.int().min(1).max(limits.quizAttempts) })
  .partial();

export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i, "This is not a language code such as en or pt-BR.");
const captionInputSchema = z.object({ language: languageTagSchema, path: mediaPathSchema });

/** A video or a simulation needs `mediaPath`, and a quiz `questions`. A field of another type is refused unless empty. */
export const lessonInputSchema = z.object({
  type: lessonTypeSchema,
  title: titleSchema,
  mediaPath: mediaPathSchema.optional(),
  captions: z.array(captionInputSchema).max(limits.lessonCaptions).optional(),
  body: paragraphs(limits.lessonBodyChars).optional(),
  attachmentPaths: z.array(mediaPathSchema).max(limits.lessonAttachments).optional(),
  questions: z.array(questionInputSchema).max(limits.quizQuestions).optional(),
  quizSettings: quizSettingsInputSchema.optional(),
});
export type LessonInput = z.infer<typeof lessonInputSchema>;

/** `type` may be repeated but not changed: progress made on one type means nothing for another. */
export const lessonChangeSchema = lessonInputSchema
  .extend({ moduleId: idSchema.describe("Moves the lesson to the end of another module of its program.") })
  .partial();
export type LessonChange = z.infer<typeof lessonChangeSchema>;

export const assignmentInputSchema = z.object({ title: titleSchema, dueAt: timestampSchema });
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

export const eventInputSchema = z.object({
  title: titleSchema,
  startsAt: timestampSchema,
  areaIds: areaIdsSchema,
  programId: idSchema.nullish(),
  place: optionalLine(limits.addressChars).optional(),
  description: paragraphs(limits.descriptionChars).optional(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const authoredEventSchema = schoolEventSchema.extend({ editVersion: z.string() });
export type AuthoredEvent = z.infer<typeof authoredEventSchema>;

/** `GET /admin/programs/:id`: the package, answer keys included, and the deadlines. */
export const authoredProgramSchema = packageSchema.extend({
  assignments: z.array(assignmentSchema),
  editVersions: z.record(z.string(), z.string()).describe("The `baseVersion` of the program and of each part, by id."),
  orderVersion: z.string().describe("The `baseVersion` of the order."),
});
export type AuthoredProgram = z.infer<typeof authoredProgramSchema>;

/** What deleting a lesson or a module would do: how many enrollments it would complete. */
export const removalEffectSchema = z.object({ completes: z.number() });
export type RemovalEffect = z.infer<typeof removalEffectSchema>;
