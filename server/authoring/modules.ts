import { randomUUID } from "node:crypto";
import { limits } from "@/domain/limits";
import type { ModuleChange } from "@/domain/schemas/authoring";
import type { Module } from "@/domain/schemas/catalog";
import { toModule } from "../catalog/rows";
import { ApiError } from "../http/errors";
import type { School } from "../school";
import { appended, editPart, editProgram, reordered, without } from "./editing";
import { retireLessons } from "./lessons";

export function addModule(school: School, programId: string, title: string): Promise<Module> {
  return editProgram(school, programId, async (trx, program) => {
    if (JSON.parse(program.moduleOrder).length >= limits.programModules) {
      throw new ApiError(409, "too_many_modules", `A program can have at most ${limits.programModules} modules.`);
    }
    const row = { id: randomUUID(), programId, title, lessonOrder: "[]", deletedAt: null };
    await trx.insertInto("modules").values(row).execute();
    await trx
      .updateTable("programs")
      .set({ moduleOrder: appended(program.moduleOrder, row.id) })
      .where("id", "=", programId)
      .execute();
    return toModule(row);
  });
}

export function changeModule(school: School, id: string, change: ModuleChange): Promise<Module> {
  return editPart(school, "modules", id, async (trx, module) => {
    const changed = {
      title: change.title ?? module.title,
      lessonOrder: reordered(module.lessonOrder, change.lessonOrder),
    };
    await trx.updateTable("modules").set(changed).where("id", "=", id).execute();
    return toModule({ ...module, ...changed });
  });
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
