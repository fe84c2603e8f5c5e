import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { readAssignments, readPackage } from "../catalog/packages";
import type { Db } from "../db/tables";
import { versionOf } from "./versions";

export async function readAuthoredProgram(db: Db, id: string): Promise<AuthoredProgram> {
  const { program, modules, lessons } = await readPackage(db, id);
  const assignments = await readAssignments(db, id);
  const editVersions = Object.fromEntries([
    [id, versionOf.program(program)],
    ...modules.map((module) => [module.id, versionOf.module(module)] as const),
    ...lessons.map((lesson) => [lesson.id, versionOf.lesson(lesson)] as const),
    ...assignments.map((assignment) => [assignment.id, versionOf.assignment(assignment)] as const),
  ]);
  return { program, modules, lessons, assignments, editVersions, orderVersion: versionOf.order({ modules }) };
}
