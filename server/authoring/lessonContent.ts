import { DEFAULT_QUIZ_SETTINGS, type LessonInput, type QuestionInput } from "@/domain/schemas/authoring";
import type { LessonType, Question } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import type { Db, Row } from "../db/tables";
import type { MediaKind } from "../db/tables/media";
import { refuse } from "../http/errors";
import { toMediaFile } from "../media/ingest";

export type LessonContent = Omit<Row<"lessonVersions">, "lessonId" | "version">;

/** Beside its title and body, each type of lesson has one field of its own. */
const OWN_FIELD = {
  video: "mediaPath",
  simulation: "mediaPath",
  quiz: "questions",
  caseStudy: "attachmentPaths",
} as const;

const FILE_KINDS: Record<Exclude<LessonType, "quiz">, MediaKind[]> = {
  video: ["video"],
  simulation: ["simulation"],
  caseStudy: ["pdf", "image", "document"],
};

function checkFields({ type, ...input }: LessonInput): void {
  if (type !== "caseStudy" && !input[OWN_FIELD[type]]?.length) throw refuse(400, `invalid_input.${type}Missing`);
  for (const field of Object.values(OWN_FIELD)) {
    if (field !== OWN_FIELD[type] && input[field]?.length) throw refuse(400, `invalid_input.${type}Field`, { field });
  }
}

/** Only files uploaded for lessons qualify: attaching a forum's file would open it to a whole program. */
async function readFiles(db: Db, type: LessonType, paths: string[]): Promise<Map<string, MediaFile>> {
  if (type === "quiz" || paths.length === 0) return new Map();
  const rows = await db
    .selectFrom("mediaFiles")
    .selectAll()
    .where("path", "in", paths)
    .where("purpose", "=", "lesson")
    .execute();
  if (rows.length < paths.length) throw refuse(400, "invalid_input.notUploaded", { field: OWN_FIELD[type] });
  const misfit = rows.find((row) => !FILE_KINDS[type].includes(row.kind));
  if (misfit) throw refuse(400, `invalid_input.${type}File`, { name: misfit.name });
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
