import { scoreAnswers } from "@/domain/learning/scoring";
import type { AttemptItem } from "@/domain/schemas/progress";
import { toFlag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { Caller } from "../http/caller";
import { refuse, type Judged } from "./items";
import type { KnownLesson } from "./standing";

type Attempt = Row<"quizAttempts">;
type Offered = Judged<AttemptItem> & { lesson: KnownLesson };
type QuizVersion = Pick<Row<"lessonVersions">, "passPercent" | "maxAttempts" | "questions">;

/** The versions that were taken and the current ones, by "<lesson id> <version>". */
async function readVersions(trx: Db, offered: Offered[]): Promise<Map<string, QuizVersion>> {
  const rows = await trx
    .selectFrom("lessonVersions")
    .select(["lessonId", "version", "passPercent", "maxAttempts", "questions"])
    .where("lessonId", "in", [...new Set(offered.map(({ lesson }) => lesson.id))])
    .where("version", "in", [...new Set(offered.flatMap(({ item, lesson }) => [item.lessonVersion, lesson.version]))])
    .execute();
  return new Map(rows.map((row) => [`${row.lessonId} ${row.version}`, row]));
}

/**
 * Scores and stores the attempts that the rule allows, and returns them with those that were stored before.
 *
 * A device answers for its own attempts and for those it could have known of when it first signed in. So it can never
 * exceed the limit, a new device gains nothing, and a pass earned on a second offline device stands.
 */
export async function storeAttempts(trx: Db, caller: Caller, offered: Offered[], now: number): Promise<Attempt[]> {
  if (offered.length === 0) return [];
  const { userId, deviceId } = caller;
  const versions = await readVersions(trx, offered);
  const earlier = await trx
    .selectFrom("quizAttempts")
    .selectAll()
    .where("userId", "=", userId)
    .where(({ eb, or }) =>
      or([
        eb("lessonId", "in", [...new Set(offered.map(({ lesson }) => lesson.id))]),
        eb("id", "in", [...new Set(offered.map(({ item }) => item.id))]),
      ]),
    )
    .execute();
  const { firstSignedInAt } = await trx
    .selectFrom("devices")
    .select("firstSignedInAt")
    .where("userId", "=", userId)
    .where("deviceId", "=", deviceId)
    .executeTakeFirstOrThrow();

  const byId = new Map<string, Attempt>();
  const tallies = new Map<string, { all: number; charged: number }>();
  function tally(attempt: Attempt): void {
    const { all, charged } = tallies.get(attempt.lessonId) ?? { all: 0, charged: 0 };
    const chargedHere = attempt.deviceId === deviceId || attempt.storedAt < firstSignedInAt;
    tallies.set(attempt.lessonId, { all: all + 1, charged: charged + Number(chargedHere) });
    byId.set(attempt.id, attempt);
  }
  earlier.forEach(tally);

  function judge({ item, lesson, verdict }: Offered): Attempt | void {
    if (lesson.type !== "quiz") return refuse(verdict, "invalid");
    const taken = versions.get(`${lesson.id} ${item.lessonVersion}`);
    if (!taken?.questions) return refuse(verdict, "unknown_version");
    const current = versions.get(`${lesson.id} ${lesson.version}`);
    const maxAttempts = Math.max(taken.maxAttempts ?? 0, current?.maxAttempts ?? 0);
    const { all = 0, charged = 0 } = tallies.get(lesson.id) ?? {};
    if (charged >= maxAttempts) return refuse(verdict, "quiz_locked");

    const quizSettings = { passPercent: taken.passPercent ?? 0, maxAttempts };
    const { scorePercent, passed } = scoreAnswers(
      { questions: JSON.parse(taken.questions), quizSettings },
      item.answers,
    );
    return {
      ...item,
      userId,
      deviceId,
      programId: lesson.programId,
      answers: JSON.stringify(item.answers),
      scorePercent,
      passed: toFlag(passed),
      overLimit: toFlag(all >= maxAttempts),
      at: Math.max(0, Math.min(Date.parse(item.at), now)),
      storedAt: now,
    };
  }

  const added: Attempt[] = [];
  for (const entry of offered) {
    const attempt = !byId.has(entry.item.id) && judge(entry);
    if (!attempt) continue;
    tally(attempt);
    added.push(attempt);
  }
  if (added.length > 0) await trx.insertInto("quizAttempts").values(added).execute();
  return [...new Set(offered.flatMap(({ item }) => byId.get(item.id) ?? []))];
}
