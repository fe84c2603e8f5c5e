import { videoOf } from "@/domain/learning/completion";
import { NO_WORK, type Work } from "@/domain/learning/merge";
import { earnsExtraAttempt, resultsOf, type QuizResults } from "@/domain/learning/scoring";
import { startingPoint } from "@/domain/learning/watching";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { LessonState } from "@/domain/schemas/progress";
import type { LocalAttempt, LocalProgress, QuizDraft, Records, SavedCourse } from "./types";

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
  const video = videoOf(lesson);
  return video ? startingPoint(sec, work.watched, video) : 0;
}

export type QuizStatus = QuizResults & {
  attemptsLeft: number;
  locked: boolean;
  /** An earlier attempt would pass the quiz as it is now, which earns one more. */
  wouldPassNow: boolean;
  /** The attempt that was begun and not submitted. */
  draft: QuizDraft | undefined;
};

/** A quiz's limit and this learner's grants, as the server last gave them. */
export function knownTermsOf(
  course: SavedCourse | undefined,
  lessonId: string,
): { maxAttempts: number; extraAttempts: number } {
  return {
    maxAttempts: course?.outline.lessons.find(({ id }) => id === lessonId)?.quizSettings?.maxAttempts ?? 0,
    extraAttempts: course?.enrollment.extraAttempts?.[lessonId] ?? 0,
  };
}

/** `lesson` is a whole lesson or its line in an outline. The limit is the highest that this device has heard of. */
export function quizStatusOf(
  records: Pick<Records, "attempts" | "drafts"> & Partial<Pick<Records, "courses">>,
  { id, programId, questions, quizSettings }: Pick<PackagedLesson, "id"> & Partial<PackagedLesson>,
): QuizStatus {
  const attempts = attemptsOf(records, id);
  const results = resultsOf(attempts);
  const stored = records.drafts.get(id);
  const draft = stored && !records.attempts.has(stored.attemptId) ? stored : undefined;
  const listed = knownTermsOf(programId ? records.courses?.get(programId) : undefined, id);
  const limits = [quizSettings, draft?.quizSettings, listed].map((known) => known?.maxAttempts ?? 0);
  const wouldPassNow = !!quizSettings && earnsExtraAttempt({ questions: questions ?? [], quizSettings }, attempts);
  const limit = Math.max(...limits) + Number(wouldPassNow) + listed.extraAttempts;
  const attemptsLeft = Math.max(0, limit - results.attemptsUsed);
  return { ...results, attemptsLeft, locked: attemptsLeft === 0, wouldPassNow, draft };
}

/** The learner's latest attempt at the lesson, if the server refused it. */
export function refusedLastAttempt(
  { attempts }: Pick<Records, "attempts">,
  lessonId: string,
): LocalAttempt | undefined {
  const last = [...attempts.values()]
    .filter((attempt) => attempt.lessonId === lessonId)
    .sort(byTime)
    .at(-1);
  return last?.refused ? last : undefined;
}
