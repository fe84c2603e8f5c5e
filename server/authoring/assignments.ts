import { randomUUID } from "node:crypto";
import { limits } from "@/domain/limits";
import type { AssignmentInput } from "@/domain/schemas/authoring";
import type { Assignment } from "@/domain/schemas/catalog";
import { readAssignments } from "../catalog/packages";
import { toAssignment } from "../catalog/rows";
import type { Db, Row } from "../db/tables";
import { ApiError, found } from "../http/errors";
import type { School } from "../school";
import { editProgram } from "./editing";

export function addAssignment(
  school: School,
  programId: string,
  { title, dueAt }: AssignmentInput,
): Promise<Assignment> {
  return editProgram(school, programId, async (trx) => {
    if ((await readAssignments(trx, programId)).length >= limits.programAssignments) {
      throw new ApiError(
        409,
        "too_many_assignments",
        `A program can have at most ${limits.programAssignments} assignments. Delete past ones.`,
      );
    }
    const row = { id: randomUUID(), programId, title, dueAt: Date.parse(dueAt) };
    await trx.insertInto("assignments").values(row).execute();
    return toAssignment(row);
  });
}

async function editAssignment(
  school: School,
  id: string,
  edit: (trx: Db) => Promise<Row<"assignments"> | undefined>,
): Promise<Assignment> {
  const owner = await school.db.selectFrom("assignments").select("programId").where("id", "=", id).executeTakeFirst();
  return toAssignment(found(await editProgram(school, found(owner, "assignment").programId, edit), "assignment"));
}

export function changeAssignment(
  school: School,
  id: string,
  { title, dueAt }: Partial<AssignmentInput>,
): Promise<Assignment> {
  return editAssignment(school, id, (trx) =>
    trx
      .updateTable("assignments")
      .set((row) => ({ title: title ?? row.ref("title"), dueAt: dueAt ? Date.parse(dueAt) : undefined }))
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirst(),
  );
}

export function deleteAssignment(school: School, id: string): Promise<Assignment> {
  return editAssignment(school, id, (trx) =>
    trx.deleteFrom("assignments").where("id", "=", id).returningAll().executeTakeFirst(),
  );
}
