import type { Enrollment, LessonState } from "@/domain/schemas/progress";
import type { Flag, Json } from "../columns";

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
    completedAt: number | null;
  };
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
  };
};
