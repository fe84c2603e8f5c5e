import { quizIdOf } from "@/domain/contentId";
import { scoreAnswers, type Quiz } from "@/domain/learning/scoring";
import type { Pause } from "@/domain/pause";
import type { AttemptItem } from "@/domain/schemas/progress";
import type { Db, Row } from "../db/tables";
import type { KnownLesson } from "./heldRows";

export type QuizVersion = Quiz & { version: number; quizId: string };
type Taken = { item: AttemptItem; lesson: KnownLesson };

/** Undefined for a lesson of another type. */
export function toQuizVersion(
  row: Pick<Row<"lessonVersions">, "version" | "passPercent" | "maxAttempts" | "questions">,
): QuizVersion | undefined {
  const { version, passPercent, maxAttempts, questions } = row;
  if (questions === null || passPercent === null || maxAttempts === null) return undefined;
  const quiz: Quiz = { questions: JSON.parse(questions), quizSettings: { passPercent, maxAttempts } };
  return { ...quiz, version, quizId: quizIdOf(quiz) };
}

/** The version that an attempt was taken on. Its number is only a hint, because a restored server reuses numbers. */
export function versionTaken(versions: QuizVersion[], item: AttemptItem): QuizVersion | undefined {
  const numbered = versions.find(({ version }) => version === item.lessonVersion);
  if (item.quizId) return [numbered, ...versions].find((quiz) => quiz?.quizId === item.quizId);
  if (!numbered || item.shownPercent === undefined) return numbered;
  return scoreAnswers(numbered, item.answers).scorePercent === item.shownPercent ? numbered : undefined;
}

/** By lesson id: the current version and those that the attempts name, or all of them where a name does not fit. */
export async function readQuizVersions(trx: Db, taken: Taken[], pause: Pause): Promise<Map<string, QuizVersion[]>> {
  const byLesson = new Map<string, QuizVersion[]>();
  const numbers = [...new Set(taken.flatMap(({ item, lesson }) => [item.lessonVersion, lesson.version]))];

  async function add(wanted: Taken[], which: "in" | "not in"): Promise<void> {
    if (wanted.length === 0) return;
    const rows = await trx
      .selectFrom("lessonVersions")
      .select(["lessonId", "version", "passPercent", "maxAttempts", "questions"])
      .where("lessonId", "in", [...new Set(wanted.map(({ lesson }) => lesson.id))])
      .where("version", which, numbers)
      .orderBy("version", "desc")
      .execute();
    for (const row of rows) {
      const quiz = toQuizVersion(row);
      if (quiz) byLesson.set(row.lessonId, [...(byLesson.get(row.lessonId) ?? []), quiz]);
      await pause();
    }
  }

  await add(taken, "in");
  const misnamed = taken.filter(({ item }) => item.quizId && !versionTaken(byLesson.get(item.lessonId) ?? [], item));
  await add(misnamed, "not in");
  return byLesson;
}
