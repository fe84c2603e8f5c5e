import type { Generated } from "kysely";
import type { LessonType, ProgramStatus } from "@/domain/schemas/catalog";
import type { Level } from "@/domain/schemas/fields";
import type { Flag, Json } from "../columns";

export type OutlineLesson = { id: string; type: LessonType; title: string };

export type CatalogTables = {
  areas: { id: string; name: string; foldedName: string; icon: string | null; retired: Generated<Flag> };
  programs: {
    id: string;
    status: ProgramStatus;
    level: Level;
    hours: number;
    publishedAt: number | null;
    createdAt: number;
    /** Rises with every edit of the program or its parts. Cached replies are keyed by it. */
    revision: number;
    title: string;
    foldedTitle: string;
    areaIds: Json;
    moduleOrder: Json;
    outcomes: Json;
    description: string;
    /** Unset while the description is the plain text that it was before Markdown. */
    markdown: Generated<Flag>;
    /** `OutlineLesson[]`: the current lessons, in the order in which they are taken. */
    outline: Json;
  };
  modules: { id: string; programId: string; title: string; lessonOrder: Json; deletedAt: number | null };
  lessons: {
    id: string;
    programId: string;
    moduleId: string;
    type: LessonType;
    version: number;
    /** The size of the current version in the manifest. */
    manifestBytes: number;
    deletedAt: number | null;
  };
  /** Every version that a lesson has had. `questions` is `Question[]`; it and the settings are set for quizzes. */
  lessonVersions: {
    lessonId: string;
    version: number;
    title: string;
    passPercent: number | null;
    maxAttempts: number | null;
    mediaPath: string | null;
    /** `{ language, path }[]` */
    captions: Json | null;
    attachmentPaths: Json | null;
    questions: Json | null;
    body: string | null;
    /** Unset while the body is the plain text that it was before Markdown. */
    markdown: Generated<Flag>;
  };
  /** The files of every version. `inUse` marks those of a lesson's current version. */
  lessonFiles: { lessonId: string; path: string; programId: string; inUse: Flag };
  assignments: { id: string; programId: string; title: string; dueAt: number };
  events: {
    id: string;
    programId: string | null;
    title: string;
    startsAt: number;
    areaIds: Json;
    place: Generated<string>;
    description: Generated<string>;
  };
  /** `events.areaIds` again, to join with `userAreas`. */
  eventAreas: { areaId: string; eventId: string };
};
