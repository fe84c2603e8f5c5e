import type { LessonProgress, QuizAttempt } from "@/domain/schemas/progress";
import { toIso } from "../db/columns";
import type { Row } from "../db/tables";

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
  };
}

export function toProgressRow({ id: _derived, ...progress }: LessonProgress): Row<"lessonProgress"> {
  return {
    ...progress,
    updatedAt: Date.parse(progress.updatedAt),
    watched: JSON.stringify(progress.watched),
    reflections: JSON.stringify(progress.reflections),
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
