import { percentOf } from "@/domain/learning/completion";
import { resultsOf, type QuizResults } from "@/domain/learning/scoring";
import type { Enrollment, LessonState, Outline } from "@/domain/schemas/progress";
import { lessonViewOf } from "./lessonViews";
import type { Records, SavedCourse } from "./types";

type Learned = Pick<Records, "progress" | "attempts" | "courses">;

export type CourseLesson = Outline["lessons"][number] & { state: LessonState; pendingSync: boolean };
export type CourseQuiz = QuizResults & { lessonId: string; title: string };

/** An enrollment with this device's unsent work counted in. */
export type Course = {
  programId: string;
  title: string;
  /** As the server last gave it. */
  enrollment: Enrollment;
  lessons: CourseLesson[];
  completedLessons: number;
  percent: number;
  /** The first unfinished lesson. */
  nextLesson: CourseLesson | undefined;
  timeSpentSec: number;
  /** Every quiz of the program, also those not yet taken. */
  quizzes: CourseQuiz[];
  lastActivityAt: string;
  /** Finished here, and the server has yet to hear of it. */
  awaitingCertificate: boolean;
};

function viewOf(records: Learned, { enrollment, outline }: SavedCourse): Course {
  const lessons: CourseLesson[] = [];
  const quizzes: CourseQuiz[] = [];
  let timeSpentSec = 0;
  let lastActivityAt = enrollment.startedAt;
  for (const lesson of outline.lessons) {
    const { state, pendingSync, attempts, ...work } = lessonViewOf(records, lesson.id);
    lessons.push({ ...lesson, state, pendingSync });
    if (lesson.type === "quiz") quizzes.push({ lessonId: lesson.id, title: lesson.title, ...resultsOf(attempts) });
    timeSpentSec += work.timeSpentSec;
    for (const at of [work.updatedAt, ...attempts.map((attempt) => attempt.at)]) {
      if (at > lastActivityAt) lastActivityAt = at;
    }
  }
  const completedLessons = lessons.filter(({ state }) => state === "completed").length;
  const completed = enrollment.status === "completed";
  const percent = completed ? 100 : percentOf(completedLessons, lessons.length);
  return {
    programId: outline.programId,
    title: outline.title,
    enrollment,
    lessons,
    completedLessons,
    percent,
    nextLesson: lessons.find(({ state }) => state !== "completed"),
    timeSpentSec,
    quizzes,
    lastActivityAt,
    awaitingCertificate: percent === 100 && !completed,
  };
}

/** Undefined unless the learner is enrolled. */
export function courseOf(records: Learned, programId: string): Course | undefined {
  const saved = records.courses.get(programId);
  return saved && saved.enrollment.status !== "withdrawn" ? viewOf(records, saved) : undefined;
}

/** The most recently used first. */
export function coursesOf(records: Learned): Course[] {
  return [...records.courses.keys()]
    .sort()
    .flatMap((programId) => courseOf(records, programId) ?? [])
    .sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt));
}
