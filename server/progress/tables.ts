import type { Db } from "../db/tables";

export type ProgressTables = Record<never, never>;

export async function createProgressTables(_db: Db): Promise<void> {}
