import type { Assignment, Module, Program, SchoolEvent } from "@/domain/schemas/catalog";
import type { Enrollment } from "@/domain/schemas/progress";
import { toIso } from "../db/columns";
import type { Row } from "../db/tables";

export const programColumns = [
  "id",
  "title",
  "description",
  "markdown",
  "outcomes",
  "areaIds",
  "level",
  "hours",
  "status",
  "publishedAt",
  "moduleOrder",
] as const;

export function toProgram(row: Pick<Row<"programs">, (typeof programColumns)[number]>): Program {
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    markdown: !!row.markdown || undefined,
    outcomes: JSON.parse(row.outcomes),
    areaIds: JSON.parse(row.areaIds),
    level: row.level,
    hours: row.hours,
    status: row.status,
    publishedAt: row.publishedAt === null ? null : toIso(row.publishedAt),
    moduleOrder: JSON.parse(row.moduleOrder),
  };
}

export function toModule({ id, programId, title, lessonOrder }: Row<"modules">): Module {
  return { id, programId, title, lessonOrder: JSON.parse(lessonOrder) };
}

export function toAssignment({ id, programId, title, dueAt }: Row<"assignments">): Assignment {
  return { id, programId, title, dueAt: toIso(dueAt) };
}

export function toEvent(row: Row<"events">): SchoolEvent {
  return {
    id: row.id,
    title: row.title,
    startsAt: toIso(row.startsAt),
    areaIds: JSON.parse(row.areaIds),
    programId: row.programId ?? undefined,
    place: row.place || undefined,
    description: row.description || undefined,
  };
}

export function toEnrollment(row: Row<"enrollments">): Enrollment {
  const { id, userId, programId, status, percent, startedAt, completedAt } = row;
  return {
    id,
    userId,
    programId,
    status,
    percent,
    startedAt: toIso(startedAt),
    completedAt: completedAt === null ? undefined : toIso(completedAt),
  };
}
