import type { ReactElement } from "react";
import { AlertPill } from "@/components/ui";
import { useCourseNote } from "@/hooks/program/useCourseNote";
import type { Course } from "@/offline/sync";

export type CourseNoteProps = { course: Course };

export function CourseNote({ course }: CourseNoteProps): ReactElement | null {
  const message = useCourseNote()(course);
  return message ? <AlertPill tone={course.awaitingCertificate ? "success" : undefined} message={message} /> : null;
}
