import type { EnrolledLearner, LearnerRecord, LessonResult } from "@/domain/schemas/administration";
import type { Page } from "@/domain/schemas/fields";
import { toEnrollment } from "../catalog/rows";
import { toCertificate } from "../certificates/issue";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { OutlineLesson } from "../db/tables/catalog";
import { found } from "../http/errors";
import { readCursor, timeAndId, toPage } from "../http/paging";
import { withDetails } from "../progress/resultDetails";
import { toLessonProgress, toScoredAttempt } from "../progress/rows";
import { emailPage, type EmailSearch } from "./people";

function toLearner(row: Row<"enrollments"> & { displayName: string }): EnrolledLearner {
  const { email, displayName, completionReceivedAt: receivedAt } = row;
  return {
    ...toEnrollment(row),
    email,
    displayName,
    completionReceivedAt: receivedAt === null ? undefined : toIso(receivedAt),
  };
}

/** Newest first, or by e-mail address when searching. Either way one index gives the page in order. */
export async function listLearners(db: Db, programId: string, search: EmailSearch): Promise<Page<EnrolledLearner>> {
  found(await db.selectFrom("programs").select("id").where("id", "=", programId).executeTakeFirst(), "program");

  let learners = db
    .selectFrom("enrollments")
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom("users")
        .select("displayName")
        .whereRef("users.id", "=", "userId")
        .$asScalar()
        .$notNull()
        .as("displayName"),
    )
    .where("programId", "=", programId)
    .where("status", "<>", "withdrawn")
    .limit(search.limit + 1);

  if (search.q) {
    const rows = await learners.where(emailPage(search)).orderBy("email").execute();
    return toPage(rows, search.limit, (row) => row.email, toLearner);
  }
  const after = readCursor(search.cursor, timeAndId);
  if (after)
    learners = learners.where((row) => row(row.refTuple("startedAt", "enrollments.id"), "<", row.tuple(...after)));
  const rows = await learners.orderBy("startedAt", "desc").orderBy("enrollments.id", "desc").execute();
  return toPage(rows, search.limit, (row) => [row.startedAt, row.id], toLearner);
}

export async function readLearnerRecord(db: Db, enrollmentId: string): Promise<LearnerRecord> {
  const enrollment = found(
    await db
      .selectFrom("enrollments")
      .innerJoin("users", "users.id", "userId")
      .innerJoin("programs", "programs.id", "programId")
      .selectAll("enrollments")
      .select(["displayName", "title", "outline"])
      .where("enrollments.id", "=", enrollmentId)
      .executeTakeFirst(),
    "enrollment",
  );
  const theirs = { userId: enrollment.userId, programId: enrollment.programId };
  const [progress, attempts, certificate] = await Promise.all([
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
    db
      .selectFrom("certificates")
      .selectAll()
      .where((row) => row.and(theirs))
      .executeTakeFirst(),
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
    certificate: certificate && toCertificate(certificate),
  };
}
