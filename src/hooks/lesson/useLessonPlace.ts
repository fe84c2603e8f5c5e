import { router, useLocalSearchParams } from "expo-router";
import type { Course, CourseLesson } from "@/offline/sync";
import { useCourse } from "../sync/useCourses";

export type LessonPlace = {
  programId: string;
  lessonId: string;
  /** Null when the user is not enrolled, and undefined until that is known. */
  course: Course | null | undefined;
  /** -1 until the program's outline is known, and for a lesson that was removed from it. */
  index: number;
  next: CourseLesson | undefined;
  /** Lessons replace each other, so that Back always leaves the player. */
  goTo(lessonId: string): void;
  /** To the next lesson, or after the last to the program. */
  goOn(): void;
  goToProgram(): void;
};

/** Where the open lesson stands in its program. */
export function useLessonPlace(): LessonPlace {
  const { programId, lessonId } = useLocalSearchParams<{ programId: string; lessonId: string }>();
  const course = useCourse(programId).data;
  const index = course?.lessons.findIndex(({ id }) => id === lessonId) ?? -1;
  const next = index === -1 ? course?.nextLesson : course?.lessons[index + 1];
  const goTo = (id: string): void => router.replace(`/lesson/${programId}/${id}`);
  const goToProgram = (): void => router.dismissTo(`/program/${programId}`);
  const goOn = (): void => (next ? goTo(next.id) : goToProgram());
  return { programId, lessonId, course, index, next, goTo, goOn, goToProgram };
}
