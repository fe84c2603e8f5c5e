import type { Generated, Kysely, Selectable } from "kysely";
import type { Profile } from "@/domain/schemas/accounts";
import type { LessonType, ProgramStatus } from "@/domain/schemas/catalog";
import type { Level } from "@/domain/schemas/fields";
import type { Enrollment } from "@/domain/schemas/progress";
import type { CertificateTables } from "../certificates/tables";
import type { ForumTables } from "../forums/tables";
import type { NotificationTables } from "../notifications/tables";
import type { PasskeyTables } from "../passkeys/tables";
import type { ProgressTables } from "../progress/tables";
import type { Flag, Json } from "./columns";

export type MediaPurpose = "lesson" | "forum";
export type MediaKind = "video" | "simulation" | "pdf" | "image" | "document";
export type OutlineLesson = { id: string; type: LessonType; title: string };

/** Times are epoch milliseconds. */
type CoreTables = {
  facts: { name: string; value: string };
  users: {
    id: string;
    email: string;
    displayName: Generated<string>;
    role: Generated<Profile["role"]>;
    isModerator: Generated<Flag>;
    areaIds: Generated<Json>;
    goals: Generated<Json>;
    level: Generated<Level>;
    notifyNewPrograms: Generated<Flag>;
    notifyDeadlines: Generated<Flag>;
    notifyEvents: Generated<Flag>;
    notifyReplies: Generated<Flag>;
    pushTokens: Generated<Json>;
    createdAt: number;
  };
  /** `users.areaIds` again, to find an area's learners by index. */
  userAreas: { areaId: string; userId: string };
  devices: { userId: string; deviceId: string; firstSignedInAt: number };
  /** A session without a user is what remains of a deleted account. */
  sessions: { tokenHash: string; userId: string | null; deviceId: string | null; expiresAt: number };
  signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: number };
  rateLimits: { key: string; hits: number; expiresAt: number };
  areas: { id: string; name: string; foldedName: string };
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
    attachmentPaths: Json | null;
    questions: Json | null;
    body: string | null;
  };
  /** The files of every version. `inUse` marks those of a lesson's current version. */
  lessonFiles: { lessonId: string; path: string; programId: string; inUse: Flag };
  mediaFiles: {
    path: string;
    purpose: MediaPurpose;
    kind: MediaKind;
    uploaderId: string | null;
    name: string;
    mime: string;
    sizeBytes: number;
    durationSec: number | null;
    sha256: string;
    createdAt: number;
    blocks: Json;
  };
  enrollments: {
    id: string;
    userId: string;
    /** `users.email` again, which never changes, to find a program's learners by index. */
    email: string;
    programId: string;
    status: Enrollment["status"];
    percent: number;
    startedAt: number;
    completedAt: number | null;
  };
  /** A program whose lessons have changed, and the last of its learners whose percent has followed. */
  recounts: { programId: string; lastUserId: string };
  assignments: { id: string; programId: string; title: string; dueAt: number };
  events: { id: string; programId: string | null; title: string; startsAt: number; areaIds: Json };
  /** `events.areaIds` again, to join with `userAreas`. */
  eventAreas: { areaId: string; eventId: string };
};

export type Tables = CoreTables & ProgressTables & CertificateTables & PasskeyTables & ForumTables & NotificationTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
