import type { Db } from "../db/tables";

/** Runs in the transaction that first publishes a program. */
export async function announceProgram(_trx: Db, _programId: string): Promise<void> {}

/** Runs after a user has enrolled or changed areas. */
export async function catchUpReminders(_db: Db, _userId: string, _now: number): Promise<void> {}
