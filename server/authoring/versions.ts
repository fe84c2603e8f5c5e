import { createHash } from "node:crypto";
import type { Area, Assignment, Module, PackagedLesson, Program, SchoolEvent } from "@/domain/schemas/catalog";
import { schoolSettingsSchema, type SchoolSettings } from "@/domain/schemas/school";

/** Made from the content, because a restored server would give a counted version out twice. */
function digest(...fields: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(fields)).digest("hex").slice(0, 32);
}

/** Each version covers what one form edits, so that publishing or reordering is no conflict for someone renaming. */
export const versionOf = {
  school: (settings: SchoolSettings) => digest(schoolSettingsSchema.parse(settings)),
  area: ({ name, icon }: Area) => digest(name, icon),
  program: ({ title, description, outcomes, areaIds, level, hours }: Program) =>
    digest(title, description, outcomes, areaIds, level, hours),
  order: ({ modules }: { modules: Module[] }) => digest(modules.map(({ id, lessonOrder }) => [id, lessonOrder])),
  module: ({ title }: Module) => digest(title),
  /** A file counts by the bytes that were uploaded, so a conversion is no edit. A course counts by its members, however it was zipped. */
  lesson: ({ type, title, body, quizSettings, questions, files, upload, captions, course }: PackagedLesson) =>
    digest(
      title,
      body,
      quizSettings,
      questions,
      (upload && !course ? [upload] : files).map((file) => [
        file.sha256,
        (type === "caseStudy" || !!course) && file.name,
      ]),
      captions?.map(({ language, sha256 }) => [language, sha256]),
    ),
  assignment: ({ title, dueAt }: Assignment) => digest(title, dueAt),
  event: ({ title, startsAt, areaIds, programId, place, description }: SchoolEvent) =>
    digest(title, startsAt, areaIds, programId, place, description),
};
