import { useEffect, useMemo } from "react";
import { addressOf } from "@/domain/endpoints";
import { programDetailSchema, type Assignment, type Program, type ProgramDetail } from "@/domain/schemas/catalog";
import type { OutlineLesson } from "@/domain/schemas/progress";
import type { Course, CourseLesson } from "@/offline/sync";
import { useApiQuery } from "../api/useApiQuery";
import { useCourse, type Learned } from "../sync/useCourses";
import { useSession } from "../useSession";

export type PageLesson = OutlineLesson & Partial<Pick<CourseLesson, "state" | "locked">>;

/** `program` and `sizeBytes` are missing only for a course that release 0.1.0 stored, until the server is next read. */
export type ProgramPage = {
  id: string;
  title: string;
  program?: Program;
  sizeBytes?: number;
  smallSizeBytes?: number;
  modules: { id: string; title?: string; lessons: PageLesson[] }[];
  assignments: Assignment[];
  /** Set when the learner is enrolled. */
  course?: Course;
};

function visitorPage(program: ProgramDetail): ProgramPage {
  const { id, title, sizeBytes, modules, assignments } = program;
  return { id, title, program, sizeBytes, modules, assignments };
}

/** The lessons are always the course's own. A reply only stands in for details that the course lacks. */
function learnerPage(course: Course, reply: ProgramDetail | undefined): ProgramPage {
  const details = course.details ?? (reply && { ...reply, program: reply });
  const unplaced = new Map(course.lessons.map((lesson) => [lesson.id, lesson]));
  const modules: ProgramPage["modules"] = (details?.modules ?? []).map(({ id, title, lessonOrder }) => {
    const lessons = lessonOrder.flatMap((lessonId) => unplaced.get(lessonId) ?? []);
    for (const lessonId of lessonOrder) unplaced.delete(lessonId);
    return { id, title, lessons };
  });
  return {
    id: course.programId,
    title: course.title,
    program: details?.program,
    sizeBytes: details?.sizeBytes,
    smallSizeBytes: details?.smallSizeBytes,
    modules: [...modules, { id: "other", lessons: [...unplaced.values()] }],
    assignments: details?.assignments ?? [],
    course,
  };
}

/** An enrolled program as the device's own record has it, and any other as the server, or its saved reply, does. */
export function useProgramPage(programId: string): Omit<Learned<ProgramPage>, "refetch"> & { refetch(): unknown } {
  const { savedReplies } = useSession();
  const enrolled = useCourse(programId);
  const course = enrolled.data;
  const hasDetails = !!course?.details;
  const reply = useApiQuery(
    "GET /programs/{id}",
    { params: { id: programId } },
    { saved: programDetailSchema, enabled: course !== undefined && !hasDetails },
  );
  useEffect(() => {
    if (hasDetails) void savedReplies.remove(addressOf("GET /programs/{id}", { params: { id: programId } }));
  }, [hasDetails, savedReplies, programId]);

  const detail = reply.data;
  const data = useMemo(
    () => (course ? learnerPage(course, detail) : course === null && detail ? visitorPage(detail) : undefined),
    [course, detail],
  );
  const { error, refetch } = course === undefined ? enrolled : reply;
  return { data, error, refetch };
}
