import { randomUUID } from "node:crypto";
import { limits } from "@/domain/limits";
import type { LessonChange, LessonInput } from "@/domain/schemas/authoring";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { readLessonsWithId, toPackagedLesson } from "../catalog/packages";
import type { Db } from "../db/tables";
import { ApiError, found, invalid } from "../http/errors";
import { sizeInWords } from "../media/refusals";
import type { School } from "../school";
import { appended, editPart, readPart, without } from "./editing";
import { toLessonContent, whatLearnersSee, type LessonContent } from "./lessonContent";

const overLimit = (limit: string): ApiError =>
  new ApiError(409, "package_too_large", `A program can have at most ${limit}. Split it into two programs.`);

async function checkPackageLimits(trx: Db, programId: string): Promise<void> {
  const files = trx
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .select(["sha256", "sizeBytes"])
    .distinct()
    .where("programId", "=", programId)
    .where("inUse", "=", 1);
  const { lessons, manifestBytes, fileBytes } = await trx
    .selectFrom("lessons")
    .select(({ fn }) => [
      fn.countAll<number>().as("lessons"),
      fn.sum<number>("manifestBytes").as("manifestBytes"),
      trx
        .selectFrom(files.as("files"))
        .select((file) => file.fn.sum<number>("sizeBytes").as("sum"))
        .as("fileBytes"),
    ])
    .where("programId", "=", programId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow();
  if (lessons > limits.packageLessons) throw overLimit(`${limits.packageLessons.toLocaleString("en")} lessons`);
  if ((fileBytes ?? 0) > limits.packageBytes) throw overLimit(`${sizeInWords(limits.packageBytes)} of files`);
  if (manifestBytes > limits.manifestBytes)
    throw overLimit(`${sizeInWords(limits.manifestBytes)} of text, questions and file lists`);
}

/** Makes this the lesson's current version. Earlier versions stay, and so does access to their files. */
async function storeVersion(trx: Db, lesson: PackagedLesson, content: LessonContent): Promise<PackagedLesson> {
  const { id: lessonId, programId, moduleId, type, version, files } = lesson;
  const current = { version, manifestBytes: Buffer.byteLength(JSON.stringify(lesson)) };
  await trx
    .insertInto("lessons")
    .values({ id: lessonId, programId, moduleId, type, ...current })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(current))
    .execute();
  await trx
    .insertInto("lessonVersions")
    .values({ lessonId, version, ...content })
    .execute();
  await trx.updateTable("lessonFiles").set({ inUse: 0 }).where("lessonId", "=", lessonId).execute();
  if (files.length > 0) {
    await trx
      .insertInto("lessonFiles")
      .values(files.map(({ path }) => ({ lessonId, path, programId, inUse: 1 })))
      .onConflict((conflict) => conflict.columns(["lessonId", "path"]).doUpdateSet({ inUse: 1 }))
      .execute();
  }
  await checkPackageLimits(trx, programId);
  return lesson;
}

export function addLesson(school: School, moduleId: string, input: LessonInput): Promise<PackagedLesson> {
  return editPart(school, "modules", moduleId, async (trx, { programId, lessonOrder }) => {
    const id = randomUUID();
    const { content, files } = await toLessonContent(trx, id, input);
    await trx
      .updateTable("modules")
      .set({ lessonOrder: appended(lessonOrder, id) })
      .where("id", "=", moduleId)
      .execute();
    return storeVersion(
      trx,
      toPackagedLesson({ id, moduleId, programId, type: input.type, version: 1, ...content }, files),
      content,
    );
  });
}

async function readLesson(db: Db, id: string): Promise<PackagedLesson> {
  return found((await readLessonsWithId(db, id))[0], "lesson");
}

/** The version rises when, and only when, something that a learner sees changes. */
export function changeLesson(school: School, id: string, change: LessonChange): Promise<PackagedLesson> {
  return editPart(school, "lessons", id, async (trx, row) => {
    if (change.type && change.type !== row.type)
      throw invalid("type: A lesson keeps its type. Add a new lesson and delete this one.");
    const before = await readLesson(trx, id);
    const quizSettings = { ...before.quizSettings, ...change.quizSettings };
    const { content, files } = await toLessonContent(trx, id, { ...before, ...change, quizSettings });
    const after = toPackagedLesson({ ...row, ...content, version: row.version + 1 }, files);
    return whatLearnersSee(after) === whatLearnersSee(before) ? before : storeVersion(trx, after, content);
  });
}

/** The rows stay: a device may still hold these lessons, and send work done on them. */
export async function retireLessons(trx: Db, ids: string[], now: number): Promise<void> {
  if (ids.length === 0) return;
  await trx.updateTable("lessons").set({ deletedAt: now }).where("id", "in", ids).execute();
  await trx.updateTable("lessonFiles").set({ inUse: 0 }).where("lessonId", "in", ids).execute();
}

export function deleteLesson(school: School, id: string): Promise<PackagedLesson> {
  return editPart(school, "lessons", id, async (trx, { moduleId }) => {
    const lesson = await readLesson(trx, id);
    const { lessonOrder } = await readPart(trx, "modules", moduleId);
    await trx
      .updateTable("modules")
      .set({ lessonOrder: without(lessonOrder, id) })
      .where("id", "=", moduleId)
      .execute();
    await retireLessons(trx, [id], school.now());
    return lesson;
  });
}
