import { DEFAULT_QUIZ_SETTINGS, type LessonInput, type QuestionInput } from "@/domain/schemas/authoring";
import type { LessonType, PackagedLesson, Question } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import type { Db, Row } from "../db/tables";
import type { MediaKind } from "../db/tables/media";
import { invalid } from "../http/errors";
import { toMediaFile } from "../media/ingest";

export type LessonContent = Omit<Row<"lessonVersions">, "lessonId" | "version">;

type TypeRule = {
  name: string;
  field: "mediaPath" | "attachmentPaths" | "questions";
  kinds: MediaKind[];
  needs: string;
};

/** Beside its title and body, each type of lesson has one field of its own. */
const RULES: Record<LessonType, TypeRule> = {
  video: { name: "A video lesson", field: "mediaPath", kinds: ["video"], needs: "needs an MP4 or MOV video" },
  simulation: { name: "A simulation", field: "mediaPath", kinds: ["simulation"], needs: "needs an HTML file" },
  quiz: { name: "A quiz", field: "questions", kinds: [], needs: "needs at least one question" },
  caseStudy: {
    name: "A case study",
    field: "attachmentPaths",
    kinds: ["pdf", "image", "document"],
    needs: "takes PDFs, images and office documents",
  },
};

function checkFields(input: LessonInput): void {
  const { name, field, needs } = RULES[input.type];
  if (input.type !== "caseStudy" && !input[field]?.length) throw invalid(`${field}: ${name} ${needs}.`);
  for (const other of ["mediaPath", "attachmentPaths", "questions"] as const) {
    if (other !== field && input[other]?.length)
      throw invalid(`${other}: ${name} has no such field. It ${needs}, in ${field}.`);
  }
}

/** Only files uploaded for lessons qualify: attaching a forum's file would open it to a whole program. */
async function readFiles(db: Db, type: LessonType, paths: string[]): Promise<Map<string, MediaFile>> {
  if (paths.length === 0) return new Map();
  const { name, field, kinds, needs } = RULES[type];
  const rows = await db
    .selectFrom("mediaFiles")
    .selectAll()
    .where("path", "in", paths)
    .where("purpose", "=", "lesson")
    .execute();
  if (rows.length < paths.length)
    throw invalid(`${field}: No file was uploaded for a lesson under this path. Upload it first.`);
  const misfit = rows.find((row) => !kinds.includes(row.kind));
  if (misfit) throw invalid(`${field}: ${name} ${needs}, and “${misfit.name}” is another kind of file.`);
  return new Map(rows.map((row) => [row.path, toMediaFile(row)]));
}

function toQuestion(
  lessonId: string,
  { kind, text, options, correct, points }: QuestionInput,
  index: number,
): Question {
  return {
    id: `${lessonId}-${index + 1}`,
    lessonId,
    kind,
    text,
    options,
    correct: [...new Set(correct)].sort((a, b) => a - b),
    points,
  };
}

/** Checks the input against its type, and brings it into one form, so that equal lessons compare equal. */
export async function toLessonContent(
  db: Db,
  lessonId: string,
  input: LessonInput,
): Promise<{ content: LessonContent; files: Map<string, MediaFile> }> {
  checkFields(input);
  const paths = [...new Set(input.mediaPath ? [input.mediaPath] : input.attachmentPaths)];
  const settings = input.type === "quiz" ? { ...DEFAULT_QUIZ_SETTINGS, ...input.quizSettings } : undefined;
  const content = {
    title: input.title,
    body: input.body || null,
    mediaPath: input.mediaPath ?? null,
    attachmentPaths: input.type === "caseStudy" ? JSON.stringify(paths) : null,
    questions: settings
      ? JSON.stringify(input.questions?.map((question, index) => toQuestion(lessonId, question, index)))
      : null,
    passPercent: settings?.passPercent ?? null,
    maxAttempts: settings?.maxAttempts ?? null,
  };
  return { content, files: await readFiles(db, input.type, paths) };
}

/** A file counts by its bytes, not by its upload. Only an attachment also shows its name. */
export function whatLearnersSee({ type, title, body, quizSettings, questions, files }: PackagedLesson): string {
  const shownFiles = files.map((file) => [file.sha256, type === "caseStudy" && file.name]);
  return JSON.stringify([title, body, quizSettings, questions, shownFiles]);
}
