import type { Db } from "../db/tables";

export type PasskeyTables = Record<never, never>;

export async function createPasskeyTables(_db: Db): Promise<void> {}
