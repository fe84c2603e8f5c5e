import { prepared } from "../db/prepared";
import type { School } from "../school";
import { toLessonProgress, toOwnEnrollment, toQuizAttempt } from "./rows";

type Owner = { userId: string };

const findEnrollments = prepared((db, { userId }: Owner) =>
  db
    .selectFrom("enrollments")
    .innerJoin("programs", "programs.id", "enrollments.programId")
    .selectAll("enrollments")
    .select(["title", "outline"])
    .where("userId", "=", userId)
    .where("enrollments.status", "!=", "withdrawn")
    .orderBy("programId"),
);
const findProgress = prepared((db, { userId }: Owner) =>
  db.selectFrom("lessonProgress").selectAll().where("userId", "=", userId).orderBy("lessonId"),
);
const findAttempts = prepared((db, { userId }: Owner) =>
  db.selectFrom("quizAttempts").selectAll().where("userId", "=", userId).orderBy("at").orderBy("id"),
);

/** The JSON of a `Snapshot`. */
export async function readSnapshot(school: School, userId: string): Promise<string> {
  const { db } = school;
  // In this order, an upload in between can never show a completion without the rows that earned it.
  const enrollments = await findEnrollments(db, { userId });
  const progress = await findProgress(db, { userId });
  const attempts = await findAttempts(db, { userId });
  const rows = JSON.stringify({
    progress: progress.map(toLessonProgress),
    attempts: attempts.map(toQuizAttempt),
    enrollments: enrollments.map((row) => toOwnEnrollment(school, row)),
  });
  // An outline is stored as JSON and is most of the reply, so it goes out without being parsed.
  const outlines = enrollments.map(
    ({ programId, title, outline }) => `${JSON.stringify({ programId, title }).slice(0, -1)},"lessons":${outline}}`,
  );
  return `${rows.slice(0, -1)},"outlines":[${outlines.join(",")}]}`;
}
