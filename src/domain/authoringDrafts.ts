/** What an administrator's forms hold while they are typed, and how that becomes the input of a route. */
import { z } from "zod";
import {
  DEFAULT_QUIZ_SETTINGS,
  eventInputSchema,
  languageTagSchema,
  lessonInputSchema,
  programInputSchema,
  questionInputSchema,
  quizSettingsInputSchema,
  type AssignmentInput,
  type EventInput,
  type LessonInput,
  type QuestionInput,
} from "./schemas/authoring";
import type { Assignment, LessonType, PackagedLesson, Program, SchoolEvent } from "./schemas/catalog";
import { captionFileSchema, mediaFileSchema } from "./schemas/media";
import { parseTypedNumber } from "./typedNumber";

/** What any of these forms may have left on the device. Text need not be valid yet. */
export const draftFieldsSchema = z
  .object({
    areaIds: z.array(z.string()),
    programId: z.string().nullable(),
    files: z.array(mediaFileSchema),
    captions: z.array(captionFileSchema),
    questions: z.array(questionInputSchema),
    options: z.array(z.object({ text: z.string() })),
    correct: z.array(z.number()),
  })
  .partial()
  .catchall(z.string());

function typedNumber(rule: z.ZodType<number, number>, unit?: RegExp): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseTypedNumber(text, unit))
    .pipe(rule);
}

/** One item per line, without the bullets of a pasted list. A line's problem is reported for the whole field. */
const outcomeLines = z.string().transform((text, context) => {
  const lines = text.split(/[\r\n]+/).map((line) => line.replace(/^\s*(•|[-–*]\s)/, "").trim());
  const parsed = programInputSchema.shape.outcomes.safeParse(lines.filter(Boolean));
  for (const issue of parsed.error?.issues ?? []) context.addIssue({ ...issue, path: [] });
  return parsed.data;
});

export const programDraftSchema = programInputSchema.extend({
  outcomes: outcomeLines,
  hours: typedNumber(programInputSchema.shape.hours, /h(ours?|rs?)?$/i),
});
export type ProgramDraft = z.input<typeof programDraftSchema>;

export function draftOfProgram(program?: Program): ProgramDraft {
  if (!program) return { title: "", description: "", outcomes: "", areaIds: [], level: "beginner", hours: "1" };
  const { title, description, outcomes, areaIds, level, hours } = program;
  return { title, description, outcomes: outcomes.join("\n"), areaIds, level, hours: String(hours) };
}

const questionFields = questionInputSchema.shape;

export const questionDraftSchema = z
  .object({
    ...questionFields,
    options: z.array(z.object({ text: questionFields.options.element })),
    points: typedNumber(questionFields.points),
  })
  .transform(({ explanation, ...draft }): z.input<typeof questionInputSchema> => ({
    ...draft,
    options: draft.options.map((option) => option.text),
    ...(explanation && { explanation }),
  }))
  .pipe(questionInputSchema);
export type QuestionDraft = z.input<typeof questionDraftSchema>;

export function draftOfQuestion(question?: QuestionInput): QuestionDraft {
  const { kind = "single", text = "", options = ["", ""], correct = [], points = 1, explanation = "" } = question ?? {};
  return {
    kind,
    text,
    options: options.map((option) => ({ text: option })),
    correct,
    points: String(points),
    explanation,
  };
}

/** The marks of the correct options, once the option at `removed` is gone. */
export function marksWithout(correct: number[], removed: number): number[] {
  return correct.filter((index) => index !== removed).map((index) => (index > removed ? index - 1 : index));
}

const lessonFields = lessonInputSchema.shape;
const settingsFields = quizSettingsInputSchema.shape;

const lessonDraftFields = z.object({
  type: lessonFields.type,
  title: lessonFields.title,
  body: lessonFields.body.unwrap(),
  files: z.array(mediaFileSchema),
  captions: z.array(captionFileSchema.extend({ language: z.string().trim() })),
  questions: lessonFields.questions.unwrap(),
  passPercent: typedNumber(settingsFields.passPercent.unwrap(), /%$/),
  maxAttempts: typedNumber(settingsFields.maxAttempts.unwrap()),
});
export type LessonDraft = z.input<typeof lessonDraftFields>;
export type CheckedLesson = z.output<typeof lessonDraftFields>;

const ESSENTIAL_FIELD = { video: "files", simulation: "files", quiz: "questions", caseStudy: "body" } as const;

export const lessonDraftSchema = lessonDraftFields.superRefine((draft, context) => {
  const field = ESSENTIAL_FIELD[draft.type];
  const refuse = (code: string): void => context.addIssue({ code: "custom", path: [field], params: { code } });
  if (draft[field].length === 0) refuse(`admin.lesson.missing.${field}`);
  // Two administrators have each replaced the file.
  if (field === "files" && draft.files.length > 1) refuse("admin.conflict.twoFiles");

  const languages = draft.captions.map(({ language }) => language.toLowerCase());
  const refuseCaptions = (code: string): void =>
    context.addIssue({ code: "custom", path: ["captions"], params: { code: `admin.captions.${code}` } });
  if (languages.some((language) => !languageTagSchema.safeParse(language).success)) refuseCaptions("noLanguage");
  else if (new Set(languages).size < languages.length) refuseCaptions("twice");
});

export function draftOfLesson(type: LessonType, lesson?: PackagedLesson): LessonDraft {
  const { title = "", body = "", captions = [], upload, quizSettings = DEFAULT_QUIZ_SETTINGS } = lesson ?? {};
  // The recording as it was uploaded, which stays the same while it is converted.
  const files = upload ? [{ ...upload, blocks: [] }] : (lesson?.files ?? []);
  // Without their ids, which follow their places, so that a moved question is still the same question.
  const questions = (lesson?.questions ?? []).map(({ id: _id, lessonId: _lessonId, ...question }) => question);
  const { passPercent, maxAttempts } = quizSettings;
  return {
    type,
    title,
    body,
    files,
    captions,
    questions,
    passPercent: String(passPercent),
    maxAttempts: String(maxAttempts),
  };
}

export function toLessonInput(lesson: CheckedLesson): LessonInput {
  const { type, title, body, files, questions, passPercent, maxAttempts } = lesson;
  const paths = files.map((file) => file.path);
  const ofType = {
    video: { mediaPath: paths[0], captions: lesson.captions.map(({ language, path }) => ({ language, path })) },
    simulation: { mediaPath: paths[0] },
    caseStudy: { attachmentPaths: paths },
    quiz: { questions, quizSettings: { passPercent, maxAttempts } },
  };
  return { type, title, body, ...ofType[type] };
}

/** The lesson as a learner would get it, were it saved now. A recording that is not yet converted is tried as it is. */
export function toPreview(lesson: CheckedLesson, saved?: PackagedLesson): PackagedLesson {
  const { captions, passPercent, maxAttempts } = lesson;
  const isSavedRecording = saved?.type === "video" && (saved.upload ?? saved.files[0])?.path === lesson.files[0]?.path;
  const { files, smallFile } = isSavedRecording && !saved.preparing ? saved : { ...lesson, smallFile: undefined };
  const id = "preview";
  return {
    ...toLessonInput({ ...lesson, files }),
    id,
    moduleId: id,
    programId: id,
    version: 0,
    files,
    smallFile,
    captions,
    audioOnly: lesson.type === "video" && files[0]?.mime.startsWith("audio/"),
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    durationSec: files[0]?.durationSec,
    quizSettings: { passPercent, maxAttempts },
    questions: lesson.questions.map((question, index) => ({ ...question, id: String(index), lessonId: id })),
  };
}

/** The language that a file's name ends in, as in "lecture.pt-BR.vtt" or "captions_it.srt", or else nothing. */
export function languageInName(name: string): string {
  return /(?:^|[._ -])([a-z]{2}(?:[-_](?:[A-Z]{2}|[A-Z][a-z]{3}))?)\.\w+$/.exec(name)?.[1]?.replace("_", "-") ?? "";
}

/** What a new date starts from. */
function noonInAWeek(): string {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + 7, 12).toISOString();
}

export function draftOfAssignment(assignment?: Assignment): AssignmentInput {
  const { title = "", dueAt = noonInAWeek() } = assignment ?? {};
  return { title, dueAt };
}

/** An event with neither an area nor a program would reach nobody. */
export const eventDraftSchema = eventInputSchema.refine(({ areaIds, programId }) => areaIds.length > 0 || !!programId, {
  path: ["areaIds"],
  params: { code: "admin.events.noAudience" },
});

export function draftOfEvent(event?: SchoolEvent): EventInput {
  const { title = "", startsAt = noonInAWeek(), areaIds = [], programId = null } = event ?? {};
  return { title, startsAt, areaIds, programId, place: event?.place ?? "", description: event?.description ?? "" };
}

export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
