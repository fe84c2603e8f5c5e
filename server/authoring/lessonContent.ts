import { limits, MB } from "@/domain/limits";
import { DEFAULT_QUIZ_SETTINGS, type LessonInput, type QuestionInput } from "@/domain/schemas/authoring";
import type { LessonType, Question } from "@/domain/schemas/catalog";
import type { Db, Row } from "../db/tables";
import type { MediaKind } from "../db/tables/media";
import { refuse } from "../http/errors";
import { selectUploads, splitVersionPath, withMembers, type UploadVersions } from "../media/versions";

export type LessonContent = Omit<Row<"lessonVersions">, "lessonId" | "version" | "markdown">;
/** What is stored of a lesson, and the uploads that it names, by path. */
export type CheckedLesson = { content: LessonContent; uploads: Map<string, UploadVersions> };

/** Beside its title and body, each type of lesson has one field of its own. */
const OWN_FIELD = {
  video: "mediaPath",
  simulation: "mediaPath",
  quiz: "questions",
  caseStudy: "attachmentPaths",
} as const;

const FILE_KINDS: Record<Exclude<LessonType, "quiz">, MediaKind[]> = {
  video: ["video", "audio"],
  simulation: ["simulation", "course"],
  caseStudy: ["pdf", "image", "document", "audio"],
};

function checkFields({ type, ...input }: LessonInput): void {
  if (type !== "caseStudy" && !input[OWN_FIELD[type]]?.length) throw refuse(400, `invalid_input.${type}Missing`);
  for (const field of Object.values(OWN_FIELD)) {
    if (field !== OWN_FIELD[type] && input[field]?.length) throw refuse(400, `invalid_input.${type}Field`, { field });
  }
  if (type !== "video" && input.captions?.length)
    throw refuse(400, `invalid_input.${type}Field`, { field: "captions" });
}

/** Only files uploaded for lessons qualify: attaching a forum's file would open it to a whole program. */
async function readUploads(db: Db, field: string, paths: string[]): Promise<UploadVersions[]> {
  if (paths.length === 0) return [];
  const rows = await selectUploads(db)
    .where("mediaFiles.path", "in", paths)
    .where("mediaFiles.purpose", "=", "lesson")
    .execute();
  if (rows.length < new Set(paths).size) throw refuse(400, "invalid_input.notUploaded", { field });
  return withMembers(db, rows);
}

async function readFiles(db: Db, type: LessonType, paths: string[]): Promise<UploadVersions[]> {
  if (type === "quiz") return [];
  const files = await readUploads(db, OWN_FIELD[type], paths);
  const misfit = files.find(({ kind }) => !FILE_KINDS[type].includes(kind));
  if (misfit) throw refuse(400, `invalid_input.${type}File`, { name: misfit.upload.name });
  const maxBytes = limits.caseStudyAttachmentBytes;
  if (type === "caseStudy" && files.some(({ kind, upload }) => kind === "audio" && upload.sizeBytes > maxBytes))
    throw refuse(413, "file_too_large.attachment", { size: `${maxBytes / MB} MB` });
  return files;
}

function canonicalLanguage(language: string): string {
  try {
    return new Intl.Locale(language).toString();
  } catch {
    throw refuse(400, "invalid_input.captionLanguage", { language });
  }
}

async function readCaptions(db: Db, input: LessonInput): Promise<{ stored: string | null; files: UploadVersions[] }> {
  const captions = (input.captions ?? []).map(({ language, path }) => ({
    language: canonicalLanguage(language),
    path,
  }));
  const twice = captions.find((one, index) => captions.findIndex(({ language }) => language === one.language) < index);
  if (twice) throw refuse(400, "invalid_input.captionTwice", { language: twice.language });
  const files = await readUploads(
    db,
    "captions",
    captions.map(({ path }) => path),
  );
  const misfit = files.find(({ kind }) => kind !== "captions");
  if (misfit) throw refuse(400, "invalid_input.captionFile", { name: misfit.upload.name });
  return { stored: captions.length > 0 ? JSON.stringify(captions) : null, files };
}

export function questionIdsOf(lessonId: string, index: number): Pick<Question, "id" | "lessonId"> {
  return { id: `${lessonId}-${index + 1}`, lessonId };
}

function toQuestion(
  lessonId: string,
  { kind, text, options, correct, points, explanation }: QuestionInput,
  index: number,
): Question {
  return {
    ...questionIdsOf(lessonId, index),
    kind,
    text,
    options,
    correct: [...new Set(correct)].sort((a, b) => a - b),
    points,
    explanation: explanation || undefined,
  };
}

/** Checks the input against its type, and brings it into one form, so that equal lessons compare equal. */
export async function toLessonContent(db: Db, lessonId: string, input: LessonInput): Promise<CheckedLesson> {
  checkFields(input);
  const mediaPath = input.mediaPath ? splitVersionPath(input.mediaPath).uploadPath : null;
  const paths = [...new Set(mediaPath ? [mediaPath] : input.attachmentPaths)];
  const files = await readFiles(db, input.type, paths);
  const captions = await readCaptions(db, input);
  const settings = input.type === "quiz" ? { ...DEFAULT_QUIZ_SETTINGS, ...input.quizSettings } : undefined;
  const content = {
    title: input.title,
    body: input.body || null,
    mediaPath,
    captions: captions.stored,
    attachmentPaths: input.type === "caseStudy" ? JSON.stringify(paths) : null,
    questions: settings
      ? JSON.stringify(input.questions?.map((question, index) => toQuestion(lessonId, question, index)))
      : null,
    passPercent: settings?.passPercent ?? null,
    maxAttempts: settings?.maxAttempts ?? null,
  };
  return { content, uploads: new Map([...files, ...captions.files].map((file) => [file.upload.path, file])) };
}
