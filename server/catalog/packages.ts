import { filesInQuality, type Quality } from "@/domain/recordings";
import type { Assignment, Lesson, Package, PackagedLesson, ProgramDetail } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import { selectUploads, withMembers, type UploadVersions } from "../media/versions";
import { programColumns, toAssignment, toModule, toProgram } from "./rows";

export type LessonRow = Pick<Row<"lessons">, "id" | "moduleId" | "programId" | "type"> &
  Omit<Row<"lessonVersions">, "lessonId">;

/** Equal files are downloaded and stored once, so they count once. */
function bytesOf(lessons: Parameters<typeof filesInQuality>[0][], quality: Quality): number {
  const files = lessons.flatMap((lesson) => filesInQuality(lesson, quality));
  const sizes = new Map(files.map((file) => [file.sha256, file.sizeBytes]));
  return [...sizes.values()].reduce((sum, size) => sum + size, 0);
}

/** The fields of a lesson that name its files. */
function mediaOf(
  row: LessonRow,
  uploads: Map<string, UploadVersions>,
): Partial<PackagedLesson> & Pick<PackagedLesson, "files"> {
  const attachmentPaths: string[] | undefined = row.attachmentPaths ? JSON.parse(row.attachmentPaths) : undefined;
  const main = row.mediaPath ? uploads.get(row.mediaPath) : undefined;
  if (!main)
    return { attachmentPaths, files: (attachmentPaths ?? []).flatMap((path) => uploads.get(path)?.upload ?? []) };

  const { kind, upload, full, small, failed, unzipped } = main;
  const { blocks: _blocks, ...described } = upload;
  if (unzipped) return { ...unzipped, upload: described };
  const listed: { language: string; path: string }[] | undefined = row.captions ? JSON.parse(row.captions) : undefined;
  return {
    // Release 0.1.0 looks for this path among the files.
    mediaPath: (full ?? upload).path,
    durationSec: (full ?? upload).durationSec,
    audioOnly: kind === "audio" || undefined,
    preparing: !full || undefined,
    preparingFailed: (!full && failed) || undefined,
    files: full ? [full] : [],
    smallFile: small,
    upload: full === upload ? undefined : described,
    captions: listed?.flatMap(({ language, path }) => {
      const file = uploads.get(path)?.upload;
      return file ? { ...file, language } : [];
    }),
  };
}

export function toPackagedLesson(row: LessonRow, uploads: Map<string, UploadVersions>): PackagedLesson {
  const { id, moduleId, programId, type, title, version, passPercent, maxAttempts } = row;
  const media = mediaOf(row, uploads);
  return {
    id,
    moduleId,
    programId,
    type,
    title,
    version,
    sizeBytes: bytesOf([media], "full"),
    smallSizeBytes: media.smallFile && bytesOf([media], "small"),
    body: row.body ?? undefined,
    markdown: (!!row.body && !!row.markdown) || undefined,
    quizSettings: passPercent === null || maxAttempts === null ? undefined : { passPercent, maxAttempts },
    questions: row.questions ? JSON.parse(row.questions) : undefined,
    ...media,
  };
}

type ById = { id: string };

/** Reads the current versions of the lessons that are not deleted and have the given id in `column`. */
function lessonReader(column: "id" | "programId"): (db: Db, id: string) => Promise<PackagedLesson[]> {
  const current = (db: Db, id: string) =>
    db.selectFrom("lessons").where(`lessons.${column}`, "=", id).where("deletedAt", "is", null);
  const findVersions = prepared((db, { id }: ById) =>
    current(db, id)
      .innerJoin("lessonVersions", (join) =>
        join.onRef("lessonId", "=", "id").onRef("lessonVersions.version", "=", "lessons.version"),
      )
      .select(["id", "moduleId", "programId", "type"])
      .selectAll("lessonVersions"),
  );
  const findFiles = prepared((db, { id }: ById) => {
    const paths = current(db, id).innerJoin("lessonFiles", "lessonId", "id").where("inUse", "=", 1).select("path");
    return selectUploads(db).where("mediaFiles.path", "in", paths);
  });
  return async (db, id) => {
    const rows = await findVersions(db, { id });
    const files = await withMembers(db, await findFiles(db, { id }));
    const uploads = new Map(files.map((file) => [file.upload.path, file]));
    return rows.map((row) => toPackagedLesson(row, uploads));
  };
}

export const readLessonsWithId = lessonReader("id");
const readLessonsOfProgram = lessonReader("programId");

const findProgram = prepared((db, { id }: ById) =>
  db.selectFrom("programs").select(programColumns).where("id", "=", id),
);
const findModules = prepared((db, { id }: ById) => db.selectFrom("modules").selectAll().where("programId", "=", id));
const findAssignments = prepared((db, { id }: ById) =>
  db.selectFrom("assignments").selectAll().where("programId", "=", id).orderBy("dueAt").orderBy("id"),
);

export function inOrder<Item extends { id: string }>(order: string[], items: Item[]): Item[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  return order.flatMap((id) => byId.get(id) ?? []);
}

/** An edit in progress never shows by halves. */
function inOneSnapshot<Result>(db: Db, read: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(read);
}

export function readPackage(db: Db, programId: string): Promise<Package> {
  return inOneSnapshot(db, async (trx) => {
    const [row] = await findProgram(trx, { id: programId });
    const program = toProgram(found(row, "program"));
    const modules = inOrder(program.moduleOrder, await findModules(trx, { id: programId })).map(toModule);
    const lessonOrder = modules.flatMap((module) => module.lessonOrder);
    return { program, modules, lessons: inOrder(lessonOrder, await readLessonsOfProgram(trx, programId)) };
  });
}

const findProgramId = prepared((db, { id }: ById) =>
  db.selectFrom("lessons").select("programId").where("id", "=", id).where("deletedAt", "is", null),
);

export async function programIdOfLesson(db: Db, lessonId: string): Promise<string> {
  return found((await findProgramId(db, { id: lessonId }))[0], "lesson").programId;
}

export function readLesson(db: Db, lessonId: string): Promise<PackagedLesson> {
  return inOneSnapshot(db, async (trx) => found((await readLessonsWithId(trx, lessonId))[0], "lesson"));
}

export async function readAssignments(db: Db, programId: string): Promise<Assignment[]> {
  return (await findAssignments(db, { id: programId })).map(toAssignment);
}

/** Named field by field: whatever is added to a lesson later stays with enrolled learners until it is listed here. */
function toOutlineLesson(lesson: PackagedLesson): Lesson {
  const { id, moduleId, programId, type, title, version, sizeBytes, mediaPath, durationSec, quizSettings } = lesson;
  const { smallSizeBytes, audioOnly, preparing } = lesson;
  const media = { sizeBytes, smallSizeBytes, mediaPath, durationSec, audioOnly, preparing };
  return { id, moduleId, programId, type, title, version, quizSettings, ...media };
}

export function toProgramDetail({ program, modules, lessons }: Package, assignments: Assignment[]): ProgramDetail {
  const outlines = new Map(lessons.map((lesson) => [lesson.id, toOutlineLesson(lesson)]));
  return {
    ...program,
    modules: modules.map((module) => ({
      ...module,
      lessons: module.lessonOrder.flatMap((id) => outlines.get(id) ?? []),
    })),
    assignments,
    sizeBytes: bytesOf(lessons, "full"),
    smallSizeBytes: lessons.some(({ smallFile }) => smallFile) ? bytesOf(lessons, "small") : undefined,
  };
}

export async function readProgramDetail(db: Db, programId: string): Promise<ProgramDetail> {
  return toProgramDetail(await readPackage(db, programId), await readAssignments(db, programId));
}
