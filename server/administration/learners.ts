import type { SelectQueryBuilder } from "kysely";
import type {
  EnrolledLearner,
  EnrollmentTotals,
  LearnerFilter,
  LearnerRecord,
  LessonResult,
} from "@/domain/schemas/administration";
import type { Page } from "@/domain/schemas/fields";
import { recordAudit } from "../audit/record";
import { toEnrollment } from "../catalog/rows";
import { findCertificates } from "../certificates/reading";
import { toIso } from "../db/columns";
import type { Db, Row, Tables } from "../db/tables";
import type { OutlineLesson } from "../db/tables/catalog";
import { found, refuse } from "../http/errors";
import { readCursor, timeAndId, toPage } from "../http/paging";
import { withDetails } from "../progress/resultDetails";
import { toLessonProgress, toScoredAttempt } from "../progress/rows";
import { nextStamp } from "../progress/stamps";
import type { School } from "../school";
import type { PersonSearch, SearchPeople } from "./peopleSearch";

function toLearner(row: Row<"enrollments"> & Pick<Row<"users">, "displayName" | "organisation">): EnrolledLearner {
  const { email, displayName, organisation, completionReceivedAt: receivedAt } = row;
  return {
    ...toEnrollment(row),
    email,
    displayName,
    organisation,
    completionReceivedAt: receivedAt === null ? undefined : toIso(receivedAt),
  };
}

async function assertProgram(db: Db, programId: string): Promise<void> {
  found(await db.selectFrom("programs").select("id").where("id", "=", programId).executeTakeFirst(), "program");
}

function learnersOf(
  db: Db,
  programId: string,
  filter: LearnerFilter,
): SelectQueryBuilder<Tables, "enrollments", object> {
  const { status, organisation } = filter;
  const enrolled = db.selectFrom("enrollments").where("programId", "=", programId);
  const learners = status ? enrolled.where("status", "=", status) : enrolled.where("status", "<>", "withdrawn");
  if (!organisation) return learners;
  return learners.where("userId", "in", db.selectFrom("users").select("id").where("organisation", "=", organisation));
}

/** Newest first, or by e-mail address when searching. */
export async function listLearners(
  db: Db,
  searchPeople: SearchPeople,
  programId: string,
  search: PersonSearch & LearnerFilter,
): Promise<Page<EnrolledLearner>> {
  await assertProgram(db, programId);
  let learners = learnersOf(db, programId, search)
    .innerJoin("users", "users.id", "userId")
    .selectAll("enrollments")
    .select(["displayName", "organisation"]);
  if (search.q) {
    const { items, next } = await searchPeople(learners, search);
    return { items: items.map(toLearner), next };
  }
  const after = readCursor(search.cursor, timeAndId);
  if (after)
    learners = learners.where((row) => row(row.refTuple("startedAt", "enrollments.id"), "<", row.tuple(...after)));
  const rows = await learners
    .orderBy("startedAt", "desc")
    .orderBy("enrollments.id", "desc")
    .limit(search.limit + 1)
    .execute();
  return toPage(rows, search.limit, (row) => [row.startedAt, row.id], toLearner);
}

export async function countLearners(db: Db, programId: string, filter: LearnerFilter): Promise<EnrollmentTotals> {
  await assertProgram(db, programId);
  const counts = await learnersOf(db, programId, filter)
    .select(({ fn }) => ["status", fn.countAll<number>().as("count")])
    .groupBy("status")
    .execute();
  return { active: 0, completed: 0, ...Object.fromEntries(counts.map(({ status, count }) => [status, count])) };
}

/** Her work stays, and counts again if she is enrolled again. Removing her twice changes nothing. */
export function removeLearner({ db, now }: School, actorId: string, enrollmentId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable("enrollments")
      .set({ status: "withdrawn", stamp: nextStamp(now()) })
      .where("id", "=", enrollmentId)
      .where("status", "=", "active")
      .executeTakeFirstOrThrow();
    const enrollment = await trx
      .selectFrom("enrollments")
      .innerJoin("programs", "programs.id", "programId")
      .select(["userId", "enrollments.status", "title"])
      .where("enrollments.id", "=", enrollmentId)
      .executeTakeFirst();
    const { userId, status, title } = found(enrollment, "enrollment");
    if (status === "completed") throw refuse(409, "program_completed");
    if (!numUpdatedRows) return;
    await recordAudit(trx, { actorId, subjectId: userId, at: now() }, { action: "learnerRemoved", program: title });
  });
}

export async function readLearnerRecord(school: School, enrollmentId: string): Promise<LearnerRecord> {
  const { db } = school;
  const enrollment = found(
    await db
      .selectFrom("enrollments")
      .innerJoin("users", "users.id", "userId")
      .innerJoin("programs", "programs.id", "programId")
      .selectAll("enrollments")
      .select(["displayName", "organisation", "title", "outline"])
      .where("enrollments.id", "=", enrollmentId)
      .executeTakeFirst(),
    "enrollment",
  );
  const theirs = { userId: enrollment.userId, programId: enrollment.programId };
  const [progress, attempts, [certificate]] = await Promise.all([
    db
      .selectFrom("lessonProgress")
      .selectAll()
      .where((row) => row.and(theirs))
      .execute(),
    db
      .selectFrom("quizAttempts")
      .selectAll()
      .where((row) => row.and(theirs))
      .orderBy("at")
      .orderBy("id")
      .execute(),
    findCertificates(school, theirs),
  ]);

  const results = new Map<string, LessonResult>();
  for (const { id, type, title } of JSON.parse(enrollment.outline) as OutlineLesson[]) {
    results.set(id, { id, type, title, state: "notStarted", timeSpentSec: 0, reflections: [], attempts: [] });
  }
  for (const { lessonId, state, timeSpentSec, reflections } of progress.map(toLessonProgress)) {
    const result = results.get(lessonId);
    const texts = reflections.map(({ text }) => text).filter((text) => text.trim() !== "");
    if (result) results.set(lessonId, { ...result, state, timeSpentSec, reflections: texts });
  }
  for (const { lessonId, id, scorePercent, passed, overLimit, passPercent, at } of attempts.map(toScoredAttempt)) {
    results.get(lessonId)?.attempts.push({ id, scorePercent, passed, overLimit, passPercent, at });
  }

  return {
    ...toLearner(enrollment),
    programTitle: enrollment.title,
    lessons: await withDetails(db, enrollment, progress, [...results.values()]),
    certificate,
  };
}
