import { LRUCache } from "lru-cache";
import { quizIdOf } from "@/domain/contentId";
import { scoreAnswers, type Quiz } from "@/domain/learning/scoring";
import { MB } from "@/domain/limits";
import type { Pause } from "@/domain/pause";
import type { AttemptItem } from "@/domain/schemas/progress";
import type { Db, Row } from "../db/tables";
import type { KnownLesson } from "./heldRows";

export type QuizVersion = Quiz & { version: number; quizId: string };
type Taken = { item: AttemptItem; lesson: KnownLesson };

/** By the stored text of their questions, so that none is ever out of date. A crowd takes the same few quizzes. */
const quizzesRead = new LRUCache<string, QuizVersion>({
  maxSize: 8 * MB,
  sizeCalculation: (_quiz, text) => text.length,
});

/** Undefined for a lesson of another type. */
export function toQuizVersion(
  row: Pick<Row<"lessonVersions">, "version" | "passPercent" | "maxAttempts" | "questions">,
): QuizVersion | undefined {
  const { version, passPercent, maxAttempts, questions } = row;
  if (questions === null || passPercent === null || maxAttempts === null) return undefined;
  const known = quizzesRead.get(questions);
  const quizSettings = { passPercent, maxAttempts };
  const parsed: Quiz["questions"] = known?.questions ?? JSON.parse(questions);
  const quizId =
    known?.quizSettings.passPercent === passPercent ? known.quizId : quizIdOf({ questions: parsed, quizSettings });
  const quiz = { questions: parsed, quizSettings, version, quizId };
  if (quizId !== known?.quizId) quizzesRead.set(questions, quiz);
  return quiz;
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
