import type { Db } from "../db/tables";
import type { School } from "../school";

/** Brings the program's active enrollments, or one user's, in line with its current lessons. */
export async function recomputeEnrollments(
  _trx: Db,
  _school: School,
  _scope: { programId: string; userId?: string },
): Promise<void> {}

/** How many active enrollments would complete if these lessons were removed from the program. */
export async function countCompletedByRemoval(_db: Db, _programId: string, _lessonIds: string[]): Promise<number> {
  return 0;
}
