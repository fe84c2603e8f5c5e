import { lessonTypeSchema, questionKindSchema, type LessonType } from "../schemas/catalog";
import { courseStandardSchema } from "../schemas/course";

/** A newer server may have lesson types that this app has never heard of. */
export function isKnownType(type: string): type is LessonType {
  return lessonTypeSchema.safeParse(type).success;
}

/** False for a lesson that only a newer app can show. It is still listed, downloaded and counted. */
export function canShow(lesson: {
  type: string;
  questions?: { kind: string }[];
  course?: { standard: string };
}): boolean {
  const { type, questions = [], course } = lesson;
  if (course && !courseStandardSchema.safeParse(course.standard).success) return false;
  return isKnownType(type) && questions.every(({ kind }) => questionKindSchema.safeParse(kind).success);
}
