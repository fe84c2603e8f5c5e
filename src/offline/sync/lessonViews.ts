import { videoOf } from "@/domain/learning/completion";
import { NO_WORK, type Work } from "@/domain/learning/merge";
import { resultsOf, type QuizResults } from "@/domain/learning/scoring";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { LessonState } from "@/domain/schemas/progress";
import type { LocalAttempt, LocalProgress, QuizDraft, Records } from "./types";

type Learned = Pick<Records, "progress" | "attempts">;

const NO_ATTEMPTS: LocalAttempt[] = [];
const indexes = new WeakMap<Records["attempts"], Map<string, LocalAttempt[]>>();

/** The attempts that count, oldest first. One that the server refused does not. */
export function attemptsOf({ attempts }: Pick<Records, "attempts">, lessonId: string): LocalAttempt[] {
  let byLesson = indexes.get(attempts);
  if (!byLesson) {
    byLesson = new Map();
    for (const attempt of [...attempts.values()].sort(byTime)) {
      if (!attempt.refused) byLesson.set(attempt.lessonId, [...(byLesson.get(attempt.lessonId) ?? []), attempt]);
    }
    indexes.set(attempts, byLesson);
  }
  return byLesson.get(lessonId) ?? NO_ATTEMPTS;
}

export function byTime(a: LocalAttempt, b: LocalAttempt): number {
  return a.at < b.at || (a.at === b.at && a.id < b.id) ? -1 : 1;
}

/** A quiz completes by its attempts alone, so that submitting one is a single write. */
export function lessonStateOf(records: Learned, lessonId: string): LessonState {
  const attempts = attemptsOf(records, lessonId);
  const state = records.progress.get(lessonId)?.work.state ?? "notStarted";
  if (state === "completed" || attempts.some(({ passed }) => passed)) return "completed";
  return attempts.length > 0 ? "inProgress" : state;
}

/** One lesson as this device knows it, unsent work included. */
export type LessonView = Work & { pendingSync: boolean; attempts: LocalAttempt[] };

export function lessonViewOf(records: Learned, lessonId: string): LessonView {
  const row = records.progress.get(lessonId);
  const attempts = attemptsOf(records, lessonId);
  return {
    ...(row?.work ?? NO_WORK),
    state: lessonStateOf(records, lessonId),
    pendingSync: Boolean(row?.pendingSync) || attempts.some(({ pendingSync }) => pendingSync),
    attempts,
  };
}

/** This device's own stop, so that a rewind holds, unless another device has gone further since. */
export function resumePointOf(row: LocalProgress | undefined, lesson: PackagedLesson): number {
  if (!row) return 0;
  const { resume, work } = row;
  const sec = resume && work.positionSec <= resume.mergedSec ? resume.sec : work.positionSec;
  return Math.min(sec, videoOf(lesson)?.durationSec ?? sec);
}

export type QuizStanding = QuizResults & {
  attemptsLeft: number;
  locked: boolean;
  /** The attempt that was begun and not submitted. */
  draft: QuizDraft | undefined;
};

export function standingOf(
  records: Pick<Records, "attempts" | "drafts">,
  lesson: Pick<PackagedLesson, "id" | "quizSettings">,
): QuizStanding {
  const results = resultsOf(attemptsOf(records, lesson.id));
  const stored = records.drafts.get(lesson.id);
  const draft = stored && !records.attempts.has(stored.attemptId) ? stored : undefined;
  const maxAttempts = Math.max(lesson.quizSettings?.maxAttempts ?? 0, draft?.quizSettings.maxAttempts ?? 0);
  const attemptsLeft = Math.max(0, maxAttempts - results.attemptsUsed);
  return { ...results, attemptsLeft, locked: attemptsLeft === 0, draft };
}
