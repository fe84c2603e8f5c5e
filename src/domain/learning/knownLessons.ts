import { lessonTypeSchema, questionKindSchema, type LessonType } from "../schemas/catalog";

/** A newer server may have lesson types that this app has never heard of. */
export function isKnownType(type: string): type is LessonType {
  return lessonTypeSchema.safeParse(type).success;
}

/** False for a lesson that only a newer app can show. It is still listed, downloaded and counted. */
export function canShow({ type, questions = [] }: { type: string; questions?: { kind: string }[] }): boolean {
  return isKnownType(type) && questions.every(({ kind }) => questionKindSchema.safeParse(kind).success);
}
