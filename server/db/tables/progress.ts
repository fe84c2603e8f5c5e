import type { Generated } from "kysely";
import type { Enrollment, LessonState } from "@/domain/schemas/progress";
import type { Flag, Json } from "../columns";

/** A `stamp` says when its row was last written: see `progress/stamps.ts`. */
export type ProgressTables = {
  enrollments: {
    id: string;
    userId: string;
    /** `users.email` again, which never changes, to find a program's learners by index. */
    email: string;
    programId: string;
    status: Enrollment["status"];
    percent: number;
    startedAt: number;
    /** By the learner's device, between `startedAt` and `completionReceivedAt`. */
    completedAt: number | null;
    completionReceivedAt: Generated<number | null>;
    stamp: Generated<number>;
    /** The stamp with which it last became active. */
    startStamp: Generated<number>;
    /** What administrators have granted, by lesson id. */
    extraAttempts: Generated<Json | null>;
  };
  outlineStamps: { programId: string; stamp: number };
  /** A program whose lessons have changed, and the last of its learners whose percent has followed. */
  recounts: { programId: string; lastUserId: string };
  lessonProgress: {
    userId: string;
    lessonId: string;
    programId: string;
    state: LessonState;
    positionSec: number;
    timeSpentSec: number;
    updatedAt: number;
    watched: Json;
    reflections: Json;
    scos: Generated<Json | null>;
    /** Null until it is completed, and in rows that release 0.1.0 completed. */
    completedAt: Generated<number | null>;
    stamp: Generated<number>;
  };
  /** The id is the device's, so it is unique per user only. `at` is the device's time and `storedAt` the server's. */
  quizAttempts: {
    userId: string;
    id: string;
    lessonId: string;
    programId: string;
    lessonVersion: number;
    deviceId: string;
    scorePercent: number;
    passed: Flag;
    overLimit: Flag;
    at: number;
    storedAt: number;
    answers: Json;
    passPercent: Generated<number | null>;
    quizId: Generated<string | null>;
    stamp: Generated<number>;
  };
};
