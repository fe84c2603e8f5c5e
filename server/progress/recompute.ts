import type { ExpressionOrFactory, SqlBool, UpdateQueryBuilder, UpdateResult } from "kysely";
import { percentOf } from "@/domain/learning/completion";
import { issueCertificates } from "../certificates/issue";
import type { Db, Row, Tables } from "../db/tables";
import { isPostgres } from "../db/timeouts";
import { nextStamp } from "./stamps";

type Scope = { programIds: string[]; userIds: string[] };
type Counted = Row<"enrollments"> & { done: number; total: number; finishedAt: number | null };

/** The active enrollments in `scope`, each with its program's current lessons, those completed, and when the last was. */
export function countLessons(db: Db, { programIds, userIds }: Scope, leavingOut: string[] = []): Promise<Counted[]> {
  const lessons = db.selectFrom("lessons").where("programId", "in", programIds);
  // PostgreSQL hashes a "not in" list once, where it would join an "in" list again for every enrollment.
  const gone = lessons
    .select("id")
    .where(({ eb, or }) =>
      or([eb("deletedAt", "is not", null), ...(leavingOut.length > 0 ? [eb("id", "in", leavingOut)] : [])]),
    );
  const totals = lessons
    .select(({ fn }) => ["programId", fn.countAll<number>().as("total")])
    .where("deletedAt", "is", null)
    .$if(leavingOut.length > 0, (current) => current.where("id", "not in", leavingOut))
    .groupBy("programId");
  const finished = db
    .selectFrom("lessonProgress")
    .select(({ fn }) => [
      "userId as learnerId",
      "programId",
      fn.countAll<number>().as("count"),
      fn.max(fn.coalesce("completedAt", "updatedAt")).as("finishedAt"),
    ])
    .where("userId", "in", userIds)
    .where("programId", "in", programIds)
    .where("state", "=", "completed")
    .where("lessonId", "not in", gone)
    .groupBy(["userId", "programId"]);
  // Materialized, because with stale statistics PostgreSQL could count it again for every enrollment.
  return db
    .with(
      (table) => table("finished").materialized(),
      () => finished,
    )
    .selectFrom("enrollments")
    .innerJoin(totals.as("totals"), "totals.programId", "enrollments.programId")
    .leftJoin("finished", (join) =>
      join.onRef("learnerId", "=", "userId").onRef("finished.programId", "=", "enrollments.programId"),
    )
    .selectAll("enrollments")
    .select(({ fn, lit }) => ["total", "finishedAt", fn.coalesce("count", lit(0)).as("done")])
    .where("enrollments.programId", "in", programIds)
    .where("status", "=", "active")
    .where("userId", "in", userIds)
    .execute();
}

/**
 * Updates the percent of the active enrollments in `scope`, completes those with nothing left, and issues their
 * certificates. Returns the rows that changed. The caller must hold their locks from before its own changes are counted.
 */
export async function settleEnrollments(trx: Db, scope: Scope, now: number): Promise<Row<"enrollments">[]> {
  const stamp = nextStamp(now);
  const counted = await countLessons(trx, scope);
  const changed = counted.flatMap(({ done, total, finishedAt, ...row }): Row<"enrollments">[] => {
    const percent = percentOf(done, total);
    if (percent < 100) return percent === row.percent ? [] : [{ ...row, percent, stamp }];
    const completedAt = Math.min(Math.max(finishedAt ?? now, row.startedAt), now);
    return [{ ...row, percent, stamp, status: "completed", completedAt, completionReceivedAt: now }];
  });
  const completed = changed.filter(({ status }) => status === "completed");
  if (changed.length > 0) {
    await trx
      .insertInto("enrollments")
      .values(changed)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          status: ref("excluded.status"),
          percent: ref("excluded.percent"),
          completedAt: ref("excluded.completedAt"),
          completionReceivedAt: ref("excluded.completionReceivedAt"),
          stamp: ref("excluded.stamp"),
        })),
      )
      .execute();
  }
  await issueCertificates(trx, completed, now);
  return changed;
}

/**
 * The statement that locks enrollments. Whichever of an upload and a recount comes second counts what the first has
 * committed. PostgreSQL locks row by row, so both keep to one order, with the withdrawn first as a recount takes them.
 */
export function lockEnrollments(
  trx: Db,
  programIds: string[],
  which: ExpressionOrFactory<Tables, "enrollments", SqlBool>,
): UpdateQueryBuilder<Tables, "enrollments", "enrollments", UpdateResult> {
  const touch = trx.updateTable("enrollments").set(({ ref }) => ({ percent: ref("percent") }));
  if (!isPostgres(trx)) return touch.where("programId", "in", programIds).where(which);
  const rows = trx.selectFrom("enrollments").select("id").where("programId", "in", programIds).where(which);
  const inOrder = rows.orderBy((row) => row("status", "!=", "withdrawn")).orderBy("id");
  return touch.where("id", "in", inOrder.forNoKeyUpdate());
}
