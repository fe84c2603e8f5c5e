import { randomUUID } from "node:crypto";
import { limits } from "@/domain/limits";
import type { AssignmentInput, Stamped } from "@/domain/schemas/authoring";
import type { Assignment } from "@/domain/schemas/catalog";
import { readAssignments } from "../catalog/packages";
import { toAssignment } from "../catalog/rows";
import type { Db } from "../db/tables";
import { found, refuse } from "../http/errors";
import type { School } from "../school";
import { editProgram } from "./editing";
import { saveChange, saveNew } from "./saving";
import { versionOf } from "./versions";

async function storeAssignment(trx: Db, { id, programId, title, dueAt }: Assignment): Promise<Assignment> {
  const row = { id, programId, title, dueAt: Date.parse(dueAt) };
  await trx
    .insertInto("assignments")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ title, dueAt: row.dueAt }))
    .execute();
  return toAssignment(row);
}

export function addAssignment(school: School, programId: string, input: Stamped<AssignmentInput>): Promise<Assignment> {
  return editProgram(school, programId, async (trx) => {
    const assignments = await readAssignments(trx, programId);
    return saveNew(trx, input, {
      versionOf: versionOf.assignment,
      find: async (id) => assignments.find((assignment) => assignment.id === id),
      create() {
        const max = limits.programAssignments;
        if (assignments.length >= max) throw refuse(409, "too_many_assignments", { max });
        return storeAssignment(trx, { id: randomUUID(), programId, ...input });
      },
      change: (before) => storeAssignment(trx, { ...before, ...input }),
    });
  });
}

async function readAssignment(db: Db, id: string): Promise<Assignment> {
  const row = await db.selectFrom("assignments").selectAll().where("id", "=", id).executeTakeFirst();
  return toAssignment(found(row, "assignment"));
}

async function editAssignment(
  school: School,
  id: string,
  edit: (trx: Db, before: Assignment) => Promise<Assignment>,
): Promise<Assignment> {
  const { programId } = await readAssignment(school.db, id);
  return editProgram(school, programId, async (trx) => edit(trx, await readAssignment(trx, id)));
}

export function changeAssignment(
  school: School,
  id: string,
  change: Stamped<Partial<AssignmentInput>>,
): Promise<Assignment> {
  return editAssignment(school, id, (trx, before) =>
    saveChange(trx, change, before, {
      versionOf: versionOf.assignment,
      change: () => storeAssignment(trx, { ...before, ...change }),
    }),
  );
}

export function deleteAssignment(school: School, id: string): Promise<Assignment> {
  return editAssignment(school, id, async (trx, before) => {
    await trx.deleteFrom("assignments").where("id", "=", id).execute();
    return before;
  });
}
