import { inOrder } from "../catalog/packages";
import { markCatalogChanged } from "../catalog/published";
import type { Db, Row } from "../db/tables";
import type { OutlineLesson } from "../db/tables/catalog";
import { found, refuse } from "../http/errors";
import { startRecount } from "../progress/recounts";
import { markOutlineChanged } from "../progress/stamps";
import type { School } from "../school";

export type Edit<Result> = (trx: Db, before: Row<"programs">) => Promise<Result>;

async function readOutline(trx: Db, programId: string, moduleOrder: string[]): Promise<OutlineLesson[]> {
  const modules = await trx
    .selectFrom("modules")
    .select(["id", "lessonOrder"])
    .where("programId", "=", programId)
    .execute();
  const lessons = await trx
    .selectFrom("lessons")
    .innerJoin("lessonVersions", (join) =>
      join.onRef("lessonId", "=", "id").onRef("lessonVersions.version", "=", "lessons.version"),
    )
    .select(["id", "type", "title"])
    .where("programId", "=", programId)
    .where("deletedAt", "is", null)
    .execute();
  return inOrder(
    inOrder(moduleOrder, modules).flatMap((module): string[] => JSON.parse(module.lessonOrder)),
    lessons,
  );
}

/**
 * Every change to a program or its parts goes through here. Raising the revision first locks the program, so edits
 * take turns, and retires its cached replies.
 */
export function editProgram<Result>(school: School, programId: string, edit: Edit<Result>): Promise<Result> {
  return school.db.transaction().execute((trx) => editProgramIn(trx, school, programId, edit));
}

/** `editProgram` inside a transaction that has already begun. */
export async function editProgramIn<Result>(
  trx: Db,
  school: School,
  programId: string,
  edit: Edit<Result>,
): Promise<Result> {
  const program = trx.updateTable("programs").where("id", "=", programId);
  const before = found(
    await program
      .set((row) => ({ revision: row("revision", "+", 1) }))
      .returningAll()
      .executeTakeFirst(),
    "program",
  );
  const result = await edit(trx, before);

  const after = await trx
    .selectFrom("programs")
    .select(["status", "moduleOrder"])
    .where("id", "=", programId)
    .executeTakeFirstOrThrow();
  const outline = await readOutline(trx, programId, JSON.parse(after.moduleOrder));
  const lessonsChanged = outline.length !== JSON.parse(before.outline).length;
  if (outline.length === 0 && after.status === "published") {
    throw refuse(409, lessonsChanged ? "needs_lesson.last" : "needs_lesson");
  }
  await program.set({ outline: JSON.stringify(outline) }).execute();
  await markOutlineChanged(trx, programId, school.now());
  if (lessonsChanged) await startRecount(trx, programId, school.now());
  if (before.status === "published" || after.status === "published") await markCatalogChanged(trx);
  return result;
}

export async function readPart<Table extends "modules" | "lessons">(
  db: Db,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await db
    .selectFrom(table as "modules")
    .selectAll()
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return found(row as Row<Table> | undefined, table === "modules" ? "module" : "lesson");
}

/** Edits a module or a lesson, as it stands once its program is locked. */
export async function editPart<Table extends "modules" | "lessons", Result>(
  school: School,
  table: Table,
  id: string,
  edit: (trx: Db, part: Row<Table>, program: Row<"programs">) => Promise<Result>,
): Promise<Result> {
  const { programId } = await readPart<"modules" | "lessons">(school.db, table, id);
  return editProgram(school, programId, async (trx, program) => edit(trx, await readPart(trx, table, id), program));
}

export const appended = (stored: string, id: string): string => JSON.stringify([...JSON.parse(stored), id]);

export const without = (stored: string, id: string): string =>
  JSON.stringify(JSON.parse(stored).filter((other: string) => other !== id));
