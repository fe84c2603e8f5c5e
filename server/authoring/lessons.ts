import { randomUUID } from "node:crypto";
import { GB, limits, MB } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import type { LessonChange, LessonInput, Stamped } from "@/domain/schemas/authoring";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { readLessonsWithId, toPackagedLesson } from "../catalog/packages";
import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";
import type { School } from "../school";
import { appended, editPart, readPart, without } from "./editing";
import { toLessonContent, type CheckedLesson } from "./lessonContent";
import { saveChange, saveNew } from "./saving";
import { versionOf } from "./versions";

// A quiz can hold megabytes of text, and SQLite's statements never give up the thread by themselves.
const pause = createPause();

async function checkPackageLimits(trx: Db, programId: string): Promise<void> {
  const files = trx
    .selectFrom("lessonFiles")
    .innerJoin("mediaFiles", "mediaFiles.path", "lessonFiles.path")
    .leftJoin("recordings", "recordings.sha256", "mediaFiles.sha256")
    .leftJoin("mediaFiles as full", "full.path", "fullPath")
    .leftJoin("courses", "courses.sha256", "mediaFiles.sha256")
    .select("mediaFiles.sha256")
    .select(({ fn }) => fn.coalesce("full.sizeBytes", "unpackedBytes", "mediaFiles.sizeBytes").as("sizeBytes"))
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
  if (lessons > limits.packageLessons)
    throw refuse(409, "package_too_large.lessons", { max: limits.packageLessons.toLocaleString("en") });
  if ((fileBytes ?? 0) > limits.packageBytes)
    throw refuse(409, "package_too_large.files", { gigabytes: limits.packageBytes / GB });
  if (manifestBytes > limits.manifestBytes)
    throw refuse(409, "package_too_large.text", { megabytes: limits.manifestBytes / MB });
}

/** Makes this the lesson's current version. Earlier versions stay, and so does access to their files. */
async function storeVersion(
  trx: Db,
  lesson: PackagedLesson,
  { content, uploads }: CheckedLesson,
): Promise<PackagedLesson> {
  const { id: lessonId, programId, moduleId, type, version } = lesson;
  await pause();
  const current = { version, manifestBytes: Buffer.byteLength(JSON.stringify(lesson)) };
  await trx
    .insertInto("lessons")
    .values({ id: lessonId, programId, moduleId, type, ...current })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(current))
    .execute();
  await pause();
  await trx
    .insertInto("lessonVersions")
    .values({ lessonId, version, ...content, markdown: lesson.markdown ? 1 : 0 })
    .execute();
  await trx.updateTable("lessonFiles").set({ inUse: 0 }).where("lessonId", "=", lessonId).execute();
  if (uploads.size > 0) {
    await trx
      .insertInto("lessonFiles")
      .values([...uploads.keys()].map((path) => ({ lessonId, path, programId, inUse: 1 })))
      .onConflict((conflict) => conflict.columns(["lessonId", "path"]).doUpdateSet({ inUse: 1 }))
      .execute();
  }
  await checkPackageLimits(trx, programId);
  await pause();
  return lesson;
}

async function setLessonOrder(trx: Db, moduleId: string, lessonOrder: string): Promise<void> {
  await trx.updateTable("modules").set({ lessonOrder }).where("id", "=", moduleId).execute();
}

async function leaveModule(trx: Db, { id, moduleId }: PackagedLesson): Promise<void> {
  await setLessonOrder(trx, moduleId, without((await readPart(trx, "modules", moduleId)).lessonOrder, id));
}

/** Its id and its version stay, and so do everyone's progress and downloads. */
async function moveLesson(trx: Db, lesson: PackagedLesson, moduleId = lesson.moduleId): Promise<PackagedLesson> {
  if (moduleId === lesson.moduleId) return lesson;
  const { programId, lessonOrder } = await readPart(trx, "modules", moduleId);
  if (programId !== lesson.programId) throw refuse(400, "invalid_input.otherProgram");
  await leaveModule(trx, lesson);
  await setLessonOrder(trx, moduleId, appended(lessonOrder, lesson.id));
  await trx.updateTable("lessons").set({ moduleId }).where("id", "=", lesson.id).execute();
  return { ...lesson, moduleId };
}

async function insertLesson(trx: Db, module: Row<"modules">, input: LessonInput): Promise<PackagedLesson> {
  const { id: moduleId, programId, lessonOrder } = module;
  const id = randomUUID();
  await pause();
  const checked = await toLessonContent(trx, id, input);
  await setLessonOrder(trx, moduleId, appended(lessonOrder, id));
  const row = { id, moduleId, programId, type: input.type, version: 1, ...checked.content, markdown: 1 as const };
  return storeVersion(trx, toPackagedLesson(row, checked.uploads), checked);
}

/** The version rises when, and only when, something that a learner sees changes. */
async function updateLesson(trx: Db, before: PackagedLesson, input: LessonInput): Promise<PackagedLesson> {
  if (input.type !== before.type) throw refuse(400, "invalid_input.lessonType");
  await pause();
  const checked = await toLessonContent(trx, before.id, input);
  // A text from before Markdown stays plain until it is itself edited.
  const markdown = before.markdown || checked.content.body !== before.body ? 1 : 0;
  const after = toPackagedLesson(
    { ...before, ...checked.content, markdown, version: before.version + 1 },
    checked.uploads,
  );
  await pause();
  const wanted = versionOf.lesson(after);
  await pause();
  return wanted === versionOf.lesson(before) ? before : storeVersion(trx, after, checked);
}

async function findLesson(db: Db, id: string): Promise<PackagedLesson | undefined> {
  await pause();
  const [lesson] = await readLessonsWithId(db, id);
  await pause();
  return lesson;
}

export function addLesson(school: School, moduleId: string, input: Stamped<LessonInput>): Promise<PackagedLesson> {
  return editPart(school, "modules", moduleId, (trx, module) =>
    saveNew(trx, input, {
      versionOf: versionOf.lesson,
      find: async (id) => (JSON.parse(module.lessonOrder).includes(id) ? findLesson(trx, id) : undefined),
      create: () => insertLesson(trx, module, input),
      change: (before) => updateLesson(trx, before, input),
    }),
  );
}

export function changeLesson(school: School, id: string, change: Stamped<LessonChange>): Promise<PackagedLesson> {
  return editPart(school, "lessons", id, async (trx) =>
    saveChange(trx, change, found(await findLesson(trx, id), "lesson"), {
      versionOf: versionOf.lesson,
      change: async (before) =>
        updateLesson(trx, await moveLesson(trx, before, change.moduleId), {
          ...before,
          ...change,
          quizSettings: { ...before.quizSettings, ...change.quizSettings },
        }),
    }),
  );
}

/** Makes a new version of an unchanged lesson, so that devices hear of something corrected about its files. */
export function renewLesson(school: School, id: string): Promise<PackagedLesson> {
  return editPart(school, "lessons", id, async (trx) => {
    const lesson = found(await findLesson(trx, id), "lesson");
    return storeVersion(trx, { ...lesson, version: lesson.version + 1 }, await toLessonContent(trx, id, lesson));
  });
}

/** The rows stay: a device may still hold these lessons, and send work done on them. */
export async function retireLessons(trx: Db, ids: string[], now: number): Promise<void> {
  if (ids.length === 0) return;
  await trx.updateTable("lessons").set({ deletedAt: now }).where("id", "in", ids).execute();
  await trx.updateTable("lessonFiles").set({ inUse: 0 }).where("lessonId", "in", ids).execute();
}

export function deleteLesson(school: School, id: string): Promise<PackagedLesson> {
  return editPart(school, "lessons", id, async (trx) => {
    const lesson = found(await findLesson(trx, id), "lesson");
    await leaveModule(trx, lesson);
    await retireLessons(trx, [id], school.now());
    return lesson;
  });
}
