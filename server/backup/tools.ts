import { join } from "node:path";
import { SQLITE_FILE } from "../db/connection";
import { SettingError, type Settings } from "../settings";
import type { DatabaseTools } from "./database";
import { postgresTools } from "./postgres";
import { sqliteTools } from "./sqlite";

/** `missing` names lesson files that the database lists and of which there is no whole copy. */
export type CopyReport = { copied: number; missing: string[] };

export function databaseTools({ DATABASE_URL, DATA_DIR }: Settings): DatabaseTools {
  return DATABASE_URL ? postgresTools(DATABASE_URL) : sqliteTools(join(DATA_DIR, SQLITE_FILE));
}

/** Turns a failure into one line for the operator: what it means, then its cause. */
export function failAs(meaning: string): (error: Error) => never {
  return (error) => {
    throw error instanceof SettingError ? error : new SettingError(`${meaning} (${error.message}).`);
  };
}
