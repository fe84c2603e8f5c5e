import { randomUUID } from "node:crypto";
import { createPause } from "@/domain/pause";
import type { ProgramCopy, Stamped } from "@/domain/schemas/authoring";
import type { Program, Question } from "@/domain/schemas/catalog";
import { foldText } from "@/domain/search/words";
import { inOrder } from "../catalog/packages";
import { toProgram } from "../catalog/rows";
import { newProgramId } from "../certificates/spokenIds";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import type { School } from "../school";
import { editProgramIn } from "./editing";
import { questionIdsOf } from "./lessonContent";
import { saveNew } from "./saving";
import { versionOf } from "./versions";

type Place = Pick<Row<"lessons">, "id" | "moduleId" | "programId">;

// SQLite's statements never give up the thread by themselves.
const pause = createPause();

/** The idle update locks the row, so that no edit shows by halves. */
function lockProgram(trx: Db, id: string): Promise<Row<"programs"> | undefined> {
  return trx.updateTable("programs").set({ id }).where("id", "=", id).returningAll().executeTakeFirst();
}

/** The copy names the same uploads, so no file is stored again. */
async function copyLesson(trx: Db, lesson: Row<"lessons">, place: Place): Promise<void> {
  const { id: lessonId, programId } = place;
  const content = await trx
    .selectFrom("lessonVersions")
    .selectAll()
    .where((row) => row.and({ lessonId: lesson.id, version: lesson.version }))
    .executeTakeFirstOrThrow();
  await pause();
  const asked: Question[] | undefined = content.questions ? JSON.parse(content.questions) : undefined;
  const questions = asked?.map((question, index) => ({ ...question, ...questionIdsOf(lessonId, index) }));
  await trx
    .insertInto("lessons")
    .values({ ...lesson, ...place, version: 1 })
    .execute();
  await trx
    .insertInto("lessonVersions")
    .values({ ...content, lessonId, version: 1, questions: questions ? JSON.stringify(questions) : null })
    .execute();
  const files = await trx
    .selectFrom("lessonFiles")
    .selectAll()
    .where((row) => row.and({ lessonId: lesson.id, inUse: 1 }))
    .execute();
  if (files.length === 0) return;
  await trx
    .insertInto("lessonFiles")
    .values(files.map((file) => ({ ...file, lessonId, programId })))
    .execute();
}

/** Resolves with the ids of the copies, in order. */
async function copyModules(trx: Db, source: Row<"programs">, programId: string): Promise<string[]> {
  const modules = await trx.selectFrom("modules").selectAll().where("programId", "=", source.id).execute();
  const lessons = await trx.selectFrom("lessons").selectAll().where("programId", "=", source.id).execute();
  const moduleOrder: string[] = [];
  for (const module of inOrder(JSON.parse(source.moduleOrder), modules)) {
    const moduleId = randomUUID();
    const copies = inOrder(JSON.parse(module.lessonOrder), lessons).map((lesson) => ({ lesson, id: randomUUID() }));
    await trx
      .insertInto("modules")
      .values({ ...module, id: moduleId, programId, lessonOrder: JSON.stringify(copies.map(({ id }) => id)) })
      .execute();
    for (const { lesson, id } of copies) await copyLesson(trx, lesson, { id, moduleId, programId });
    moduleOrder.push(moduleId);
    await pause();
  }
  return moduleOrder;
}

async function insertCopy(trx: Db, school: School, sourceId: string, newTitle?: string): Promise<Program> {
  const source = found(await lockProgram(trx, sourceId), "program");
  const [id, title] = [newProgramId(), newTitle ?? source.title];
  const asNew = { status: "draft", publishedAt: null, createdAt: school.now(), revision: 1, outline: "[]" } as const;
  await trx
    .insertInto("programs")
    .values({ ...source, ...asNew, id, title, foldedTitle: foldText(title) })
    .execute();
  return editProgramIn(trx, school, id, async (_, copy) => {
    const moduleOrder = JSON.stringify(await copyModules(trx, source, id));
    await trx.updateTable("programs").set({ moduleOrder }).where("id", "=", id).execute();
    return toProgram({ ...copy, moduleOrder });
  });
}

/** A draft with the same details, modules and lessons. Learners, deadlines, events and the forum stay with the original. */
export function copyProgram(school: School, id: string, input: Stamped<ProgramCopy>): Promise<Program> {
  return school.db.transaction().execute((trx) =>
    saveNew(trx, input, {
      versionOf: versionOf.program,
      find: (copyId) => lockProgram(trx, copyId).then((row) => row && toProgram(row)),
      create: () => insertCopy(trx, school, id, input.title),
      change: async (copy) => copy,
    }),
  );
}
