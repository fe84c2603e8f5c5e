import { randomUUID } from "node:crypto";
import { limits } from "@/domain/limits";
import type { ModuleChange, ModuleInput, Stamped } from "@/domain/schemas/authoring";
import type { Module } from "@/domain/schemas/catalog";
import { toModule } from "../catalog/rows";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";
import type { School } from "../school";
import { appended, editPart, editProgram, without } from "./editing";
import { retireLessons } from "./lessons";
import { reordered } from "./order";
import { saveChange, saveNew } from "./saving";
import { versionOf } from "./versions";

async function insertModule(trx: Db, program: Row<"programs">, title: string): Promise<Module> {
  const max = limits.programModules;
  if (JSON.parse(program.moduleOrder).length >= max) throw refuse(409, "too_many_modules", { max });
  const row = { id: randomUUID(), programId: program.id, title, lessonOrder: "[]", deletedAt: null };
  await trx.insertInto("modules").values(row).execute();
  await trx
    .updateTable("programs")
    .set({ moduleOrder: appended(program.moduleOrder, row.id) })
    .where("id", "=", program.id)
    .execute();
  return toModule(row);
}

async function updateModule(trx: Db, before: Module, change: ModuleChange): Promise<Module> {
  const title = change.title ?? before.title;
  const lessonOrder = reordered(before.lessonOrder, change.lessonOrder);
  await trx
    .updateTable("modules")
    .set({ title, lessonOrder: JSON.stringify(lessonOrder) })
    .where("id", "=", before.id)
    .execute();
  return { ...before, title, lessonOrder };
}

export function addModule(school: School, programId: string, input: Stamped<ModuleInput>): Promise<Module> {
  return editProgram(school, programId, (trx, program) =>
    saveNew(trx, input, {
      versionOf: versionOf.module,
      async find(id) {
        const row = await trx
          .selectFrom("modules")
          .selectAll()
          .where((module) => module.and({ id, programId }))
          .executeTakeFirst();
        return row?.deletedAt === null ? toModule(row) : undefined;
      },
      create: () => insertModule(trx, program, input.title),
      change: (before) => updateModule(trx, before, input),
    }),
  );
}

export function changeModule(school: School, id: string, change: Stamped<ModuleChange>): Promise<Module> {
  return editPart(school, "modules", id, (trx, row) =>
    saveChange(trx, change, toModule(row), {
      versionOf: versionOf.module,
      change: (before) => updateModule(trx, before, change),
    }),
  );
}

/** Deletes the module with its lessons, softly. */
export function deleteModule(school: School, id: string): Promise<Module> {
  return editPart(school, "modules", id, async (trx, module, program) => {
    await retireLessons(trx, JSON.parse(module.lessonOrder), school.now());
    await trx.updateTable("modules").set({ deletedAt: school.now() }).where("id", "=", id).execute();
    await trx
      .updateTable("programs")
      .set({ moduleOrder: without(program.moduleOrder, id) })
      .where("id", "=", program.id)
      .execute();
    return toModule(module);
  });
}
