import { percentOf } from "@/domain/learning/completion";
import { resultsOf, type QuizResults } from "@/domain/learning/scoring";
import { courseResultOf, isGraded } from "@/domain/learning/scos";
import type { Program } from "@/domain/schemas/catalog";
import type { CourseResult, Enrollment, LessonState, Outline, OutlineLesson } from "@/domain/schemas/progress";
import { attemptsOf, lessonStateOf, quizStatusOf } from "./lessonViews";
import type { Records, SavedCourse } from "./types";

type Learned = Pick<Records, "progress" | "attempts" | "drafts" | "courses">;

/** `locked` is a quiz that is not passed and has no attempt left. */
export type CourseLesson = OutlineLesson & { state: LessonState; locked: boolean };
export type CourseQuiz = QuizResults & { lessonId: string; title: string };

/** An enrolled program, with this device's unsent work counted in. */
export type Course = Pick<Outline, "programId" | "title" | "details"> & {
  /** As the server last gave it. */
  enrollment: Enrollment;
  lessons: CourseLesson[];
  completedLessons: number;
  percent: number;
  /** The lesson last worked on, or else the next one that is neither finished nor locked. */
  nextLesson: CourseLesson | undefined;
  /** Also on lessons that have since been deleted. */
  timeSpentSec: number;
  /** Every quiz of the program, also those not yet taken. */
  quizzes: CourseQuiz[];
  /** The SCORM courses that have reported a score or a verdict. */
  courseResults: (CourseResult & { lessonId: string; title: string })[];
  /** Undefined until a lesson has been opened. */
  lastWorkedAt: string | undefined;
  /** Finished here, and the server has yet to hear of it. */
  awaitingCertificate: boolean;
};

type Activity = { timeSpentSec: number; at: string; lessonId: string };

/** For each program that has any work: its total time, and the latest work. */
function activityOf({ progress, attempts }: Learned): Map<string, Activity> {
  const activity = new Map<string, Activity>();
  function note({ programId, lessonId }: { programId: string; lessonId: string }, at: string, seconds: number): void {
    const known = activity.get(programId) ?? { timeSpentSec: 0, at, lessonId };
    if (at > known.at) Object.assign(known, { at, lessonId });
    known.timeSpentSec += seconds;
    activity.set(programId, known);
  }
  for (const row of progress.values()) note(row, row.work.updatedAt, row.work.timeSpentSec);
  for (const attempt of attempts.values()) note(attempt, attempt.at, 0);
  return activity;
}

function withState(records: Learned, programId: string, lesson: OutlineLesson): CourseLesson {
  const state = lessonStateOf(records, lesson.id);
  const locked =
    state === "inProgress" && !!lesson.quizSettings && quizStatusOf(records, { ...lesson, programId }).locked;
  // A spread that comes first is slower, and Progress does this for every lesson.
  return { state, locked, ...lesson };
}

function nextLessonOf(lessons: CourseLesson[], lastLessonId: string | undefined): CourseLesson | undefined {
  const last = lessons.findIndex(({ id }) => id === lastLessonId);
  const isOpen = ({ state, locked }: CourseLesson): boolean => state !== "completed" && !locked;
  return lessons.find((lesson, index) => index >= last && isOpen(lesson)) ?? lessons.find(isOpen);
}

function viewOf(records: Learned, { enrollment, outline }: SavedCourse, activity: Activity | undefined): Course {
  const lessons = outline.lessons.map((lesson) => withState(records, outline.programId, lesson));
  const completedLessons = lessons.filter(({ state }) => state === "completed").length;
  const completed = enrollment.status === "completed";
  const percent = completed ? 100 : percentOf(completedLessons, lessons.length);
  return {
    ...outline,
    enrollment,
    lessons,
    completedLessons,
    percent,
    nextLesson: nextLessonOf(lessons, activity?.lessonId),
    timeSpentSec: activity?.timeSpentSec ?? 0,
    quizzes: lessons
      .filter(({ type }) => type === "quiz")
      .map(({ id, title }) => ({ lessonId: id, title, ...resultsOf(attemptsOf(records, id)) })),
    courseResults: lessons.flatMap(({ id, type, title, scoKeys }) => {
      const result = type === "simulation" && courseResultOf(records.progress.get(id)?.work.scos, scoKeys);
      return result && isGraded(result) ? { lessonId: id, title, ...result } : [];
    }),
    lastWorkedAt: activity?.at,
    awaitingCertificate: percent === 100 && !completed,
  };
}

const isEnrolled = ({ enrollment }: SavedCourse): boolean => enrollment.status !== "withdrawn";

/** Undefined unless the learner is enrolled. */
export function courseOf(records: Learned, programId: string): Course | undefined {
  const saved = records.courses.get(programId);
  return saved && isEnrolled(saved) ? viewOf(records, saved, activityOf(records).get(programId)) : undefined;
}

/** The most recently worked on first. One that has no work yet counts from its enrollment. */
export function coursesOf(records: Learned): Course[] {
  const activity = activityOf(records);
  const usedAt = ({ lastWorkedAt, enrollment }: Course): number => Date.parse(lastWorkedAt ?? enrollment.startedAt);
  return [...records.courses.values()]
    .filter(isEnrolled)
    .map((saved) => viewOf(records, saved, activity.get(saved.outline.programId)))
    .sort((a, b) => usedAt(b) - usedAt(a) || (a.programId < b.programId ? -1 : 1));
}

/** Takes the order of `coursesOf`. A program that was only enrolled in does not displace one with work in it. */
export function courseToContinue(courses: Course[]): Course | undefined {
  const open = courses.filter(({ enrollment, nextLesson }) => enrollment.status === "active" && nextLesson);
  return open.find(({ lastWorkedAt }) => lastWorkedAt) ?? open[0];
}

/** Archived or set back to draft: its learners keep it, and nobody can enroll. */
export const isWithdrawn = (program: Program | undefined): boolean => !!program && program.status !== "published";
