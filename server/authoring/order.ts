import type { OrderChange, Stamped } from "@/domain/schemas/authoring";
import type { Module } from "@/domain/schemas/catalog";
import { inOrder } from "../catalog/packages";
import { toModule } from "../catalog/rows";
import type { Db } from "../db/tables";
import { refuse } from "../http/errors";
import type { School } from "../school";
import { editProgram } from "./editing";
import { saveChange } from "./saving";
import { versionOf } from "./versions";

/** A new order must name exactly what is there now, or it would drop what another administrator has just added. */
export function reordered(current: string[], order: string[] = current): string[] {
  const named = new Set(order);
  if (order.length === current.length && current.every((id) => named.has(id))) return order;
  throw refuse(409, "stale_order");
}

async function storeOrder(trx: Db, programId: string, modules: Module[], change: OrderChange): Promise<Module[]> {
  const wanted = new Map(change.lessonOrders?.map(({ moduleId, lessonOrder }) => [moduleId, lessonOrder]));
  const ids = modules.map(({ id }) => id);
  if ([...wanted.keys()].some((id) => !ids.includes(id))) throw refuse(409, "stale_order");
  const moduleOrder = reordered(ids, change.moduleOrder);
  await trx
    .updateTable("programs")
    .set({ moduleOrder: JSON.stringify(moduleOrder) })
    .where("id", "=", programId)
    .execute();

  const ordered = inOrder(moduleOrder, modules).map((module) => ({
    ...module,
    lessonOrder: reordered(module.lessonOrder, wanted.get(module.id)),
  }));
  for (const { id, lessonOrder } of ordered) {
    if (!wanted.has(id) || lessonOrder.length < 2) continue;
    await trx
      .updateTable("modules")
      .set({ lessonOrder: JSON.stringify(lessonOrder) })
      .where("id", "=", id)
      .execute();
  }
  return ordered;
}

/** Orders a program's modules and their lessons: all of them, or none. */
export async function changeOrder(school: School, id: string, change: Stamped<OrderChange>): Promise<void> {
  await editProgram(school, id, async (trx, program) => {
    const rows = await trx.selectFrom("modules").selectAll().where("programId", "=", id).execute();
    const modules = inOrder(JSON.parse(program.moduleOrder), rows).map(toModule);
    return saveChange<{ id: string; modules: Module[] }>(
      trx,
      change,
      { id, modules },
      {
        versionOf: versionOf.order,
        change: async () => ({ id, modules: await storeOrder(trx, id, modules, change) }),
      },
    );
  });
}
