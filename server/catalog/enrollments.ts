import { randomUUID } from "node:crypto";
import type { Enrollment } from "@/domain/schemas/progress";
import type { Caller } from "../http/caller";
import { ApiError, forbidden, found } from "../http/errors";
import { catchUpReminders } from "../notifications/announcements";
import { settleEnrollments } from "../progress/recompute";
import type { School } from "../school";
import { visibleProgram } from "./access";
import { toEnrollment } from "./rows";

/** Enrolling twice changes nothing, and enrolling again finds earlier work as it was left. */
export async function enroll(school: School, caller: Caller, programId: string): Promise<Enrollment> {
  const { userId } = caller;
  const program = await visibleProgram(school.db, caller, programId);
  if (program.status !== "published" && !program.enrolled) {
    throw new ApiError(409, "not_published", "This program is not open for enrollment.");
  }
  const row = await school.db.transaction().execute(async (trx) => {
    const start = { status: "active", startedAt: school.now() } as const;
    const email = trx.selectFrom("users").select("email").where("id", "=", userId);
    // This locks the enrollment, also where it changes nothing.
    await trx
      .insertInto("enrollments")
      .values({ id: randomUUID(), userId, email, programId, percent: 0, ...start })
      .onConflict((conflict) =>
        conflict.columns(["userId", "programId"]).doUpdateSet(start).where("enrollments.status", "=", "withdrawn"),
      )
      .execute();
    await settleEnrollments(trx, { programIds: [programId], userIds: [userId] }, school.now());
    return trx
      .selectFrom("enrollments")
      .selectAll()
      .where("userId", "=", userId)
      .where("programId", "=", programId)
      .executeTakeFirstOrThrow();
  });
  await catchUpReminders(school.db, userId, school.now());
  return toEnrollment(row);
}

/** The row stays, as withdrawn, so that the user's other devices hear of it. */
export async function unenroll({ db }: School, caller: Caller, enrollmentId: string): Promise<Enrollment> {
  const owner = await db.selectFrom("enrollments").select("userId").where("id", "=", enrollmentId).executeTakeFirst();
  if (found(owner, "enrollment").userId !== caller.userId) throw forbidden();
  const row = await db
    .updateTable("enrollments")
    .set({ status: "withdrawn" })
    .where("id", "=", enrollmentId)
    .where("percent", "=", 0)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError(409, "has_progress", "You can unenroll only while your progress is 0 %.");
  return toEnrollment(row);
}
