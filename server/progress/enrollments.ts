import { randomUUID } from "node:crypto";
import { sql, type InsertObject } from "kysely";
import type { Enrollment, LostEnrollment } from "@/domain/schemas/progress";
import { visibleProgram } from "../catalog/access";
import type { Db, Row, Tables } from "../db/tables";
import type { Caller } from "../http/caller";
import { forbidden, found, refuse } from "../http/errors";
import { catchUpReminders } from "../notifications/announcements";
import type { School } from "../school";
import { settleEnrollments } from "./recompute";
import { proofOfStart, toOwnEnrollment } from "./rows";
import { nextStamp } from "./stamps";

type Start = Pick<Row<"enrollments">, "programId" | "status" | "startedAt">;

function newEnrollment(trx: Db, userId: string, start: Start, stamp: number): InsertObject<Tables, "enrollments"> {
  const email = trx.selectFrom("users").select("email").where("id", "=", userId);
  return { id: randomUUID(), userId, email, percent: 0, stamp, startStamp: stamp, ...start };
}

/** Resolves to those who were not enrolled before. */
export async function enrollUsers(trx: Db, programId: string, userIds: string[], now: number): Promise<string[]> {
  const start = { programId, status: "active", startedAt: now } as const;
  const stamp = nextStamp(now);
  // This locks the enrollments, also where it changes nothing.
  const started = await trx
    .insertInto("enrollments")
    .values([...userIds].sort().map((userId) => newEnrollment(trx, userId, start, stamp)))
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "programId"])
        .doUpdateSet(({ ref }) => ({
          status: "active",
          // Devices tell one enrollment from the next by its start, so it rises whatever the clock does.
          startedAt: sql<number>`case when enrollments."startedAt" < ${now} then ${now} else enrollments."startedAt" + 1 end`,
          stamp: ref("excluded.stamp"),
          startStamp: ref("excluded.stamp"),
        }))
        .where("enrollments.status", "=", "withdrawn"),
    )
    .returning("userId")
    .execute();
  await settleEnrollments(trx, { programIds: [programId], userIds }, now);
  return started.map(({ userId }) => userId);
}

/** Enrolling twice changes nothing, and enrolling again finds earlier work as it was left. */
export async function enroll(school: School, caller: Caller, programId: string): Promise<Enrollment> {
  const { userId } = caller;
  const program = await visibleProgram(school.db, caller, programId);
  if (program.status !== "published" && !program.enrolled) {
    throw refuse(409, "not_published");
  }
  const row = await school.db.transaction().execute(async (trx) => {
    await enrollUsers(trx, programId, [userId], school.now());
    return trx
      .selectFrom("enrollments")
      .selectAll()
      .where("userId", "=", userId)
      .where("programId", "=", programId)
      .executeTakeFirstOrThrow();
  });
  await catchUpReminders(school.db, userId, school.now());
  return toOwnEnrollment(school, row);
}

/** The row stays, as withdrawn, so that the user's other devices hear of it. */
export async function unenroll(school: School, caller: Caller, enrollmentId: string): Promise<Enrollment> {
  const { db, now } = school;
  const owner = await db.selectFrom("enrollments").select("userId").where("id", "=", enrollmentId).executeTakeFirst();
  if (found(owner, "enrollment").userId !== caller.userId) throw forbidden();
  const row = await db
    .updateTable("enrollments")
    .set({ status: "withdrawn", stamp: nextStamp(now()) })
    .where("id", "=", enrollmentId)
    .where("percent", "=", 0)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw refuse(409, "has_progress");
  return toOwnEnrollment(school, row);
}

/**
 * Takes back the enrollments and withdrawals that a restore lost, and returns what now stands for their programs.
 * The later start wins, and at the same start a withdrawal does. A start without its proof counts as now, so this allows
 * nothing that enrolling and unenrolling do not.
 */
export async function returnEnrollments(school: School, userId: string, lost: LostEnrollment[]): Promise<Enrollment[]> {
  const claims = new Map(lost.map((claim) => [claim.programId, claim]));
  const programIds = [...claims.keys()];
  const rows = await school.db.transaction().execute(async (trx) => {
    const now = school.now();
    const stamp = nextStamp(now);
    const open = await trx
      .selectFrom("programs")
      .select("id")
      .where("id", "in", programIds)
      .where("status", "=", "published")
      .orderBy("id")
      .execute();
    const user = await trx.selectFrom("users").select("email").where("id", "=", userId).executeTakeFirst();
    const { email } = found(user, "account");
    const values = open.map(({ id: programId }) => {
      const claim = claims.get(programId)!;
      const claimed = { email, programId, startedAt: Date.parse(claim.startedAt) };
      const startedAt = claim.startProof === proofOfStart(school, claimed) ? claimed.startedAt : now;
      const status = claim.status === "withdrawn" ? "withdrawn" : "active";
      return newEnrollment(trx, userId, { programId, status, startedAt }, stamp);
    });
    if (values.length > 0) {
      await trx
        .insertInto("enrollments")
        .values(values)
        .onConflict((conflict) =>
          conflict
            .columns(["userId", "programId"])
            .doUpdateSet(({ ref }) => ({
              status: ref("excluded.status"),
              startedAt: ref("excluded.startedAt"),
              stamp,
              startStamp: stamp,
            }))
            .where(
              sql<boolean>`enrollments.status <> 'completed' and case when excluded.status = 'withdrawn'
                then excluded."startedAt" >= enrollments."startedAt" and enrollments.percent = 0
                else excluded."startedAt" > enrollments."startedAt" end`,
            ),
        )
        .execute();
      await settleEnrollments(trx, { programIds: open.map(({ id }) => id), userIds: [userId] }, now);
    }
    const own = trx.selectFrom("enrollments").selectAll().where("userId", "=", userId);
    return own.where("programId", "in", programIds).execute();
  });
  await catchUpReminders(school.db, userId, school.now());
  return rows.map((row) => toOwnEnrollment(school, row));
}
