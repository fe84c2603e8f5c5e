import type { Enrollment, LessonProgress, QuizAttempt, Stamps } from "@/domain/schemas/progress";
import { toEnrollment } from "../catalog/rows";
import { toIso } from "../db/columns";
import type { Row } from "../db/tables";
import type { School } from "../school";
import { sign } from "../signing";

export const progressId = (userId: string, lessonId: string): string => `${userId}_${lessonId}`;

export function toLessonProgress(row: Row<"lessonProgress">): LessonProgress {
  const { userId, lessonId, programId, state, positionSec, timeSpentSec } = row;
  return {
    id: progressId(userId, lessonId),
    userId,
    lessonId,
    programId,
    state,
    positionSec,
    timeSpentSec,
    updatedAt: toIso(row.updatedAt),
    watched: JSON.parse(row.watched),
    reflections: JSON.parse(row.reflections),
    ...(row.scos && { scos: JSON.parse(row.scos) }),
  };
}

export function toQuizAttempt(row: Row<"quizAttempts">): QuizAttempt {
  const { id, userId, lessonId, programId, lessonVersion, scorePercent } = row;
  return {
    id,
    userId,
    lessonId,
    programId,
    lessonVersion,
    answers: JSON.parse(row.answers),
    scorePercent,
    passed: row.passed === 1,
    overLimit: row.overLimit === 1,
    at: toIso(row.at),
  };
}

/** With what it takes to show the attempt truly, and to send it again after a restore. */
export function toScoredAttempt(row: Row<"quizAttempts">): QuizAttempt {
  return Object.assign(toQuizAttempt(row), {
    passPercent: row.passPercent ?? undefined,
    quizId: row.quizId ?? undefined,
  });
}

/** It names the learner by her address, because a restore may lose her account too. */
export function proofOfStart(
  school: School,
  start: Pick<Row<"enrollments">, "email" | "programId" | "startedAt">,
): string {
  return sign(school, "enrollment", start.email, start.programId, start.startedAt);
}

export function extraAttemptsOf({ extraAttempts }: Row<"enrollments">): Enrollment["extraAttempts"] {
  return extraAttempts ? JSON.parse(extraAttempts) : undefined;
}

/** For the learner's own devices, which give it back after a restore. */
export function toOwnEnrollment(school: School, row: Row<"enrollments">): Enrollment {
  return { ...toEnrollment(row), startProof: proofOfStart(school, row), extraAttempts: extraAttemptsOf(row) };
}

type LearnerRows = {
  progress: Pick<Row<"lessonProgress">, "lessonId" | "stamp">[];
  attempts: Row<"quizAttempts">[];
  enrollments: Row<"enrollments">[];
};

function stampsBy<Stamped extends { stamp: number }>(
  rows: Stamped[],
  idOf: (row: Stamped) => string,
): Record<string, number> {
  // Without a prototype it is a plain table. Otherwise the engine makes a new class of object for every id.
  const stamps = Object.create(null) as Record<string, number>;
  for (const row of rows) stamps[idOf(row)] = row.stamp;
  return stamps;
}

export function stampsOf({ progress, attempts, enrollments }: LearnerRows): Stamps {
  return {
    progress: stampsBy(progress, ({ lessonId }) => lessonId),
    attempts: stampsBy(attempts, ({ id }) => id),
    enrollments: stampsBy(enrollments, ({ programId }) => programId),
  };
}
