import { join } from "node:path";
import { Kysely, sql } from "kysely";
import { SettingError, type Settings } from "../settings";
import type { Db, Tables } from "./tables";

export const SQLITE_FILE = "school.sqlite";

export async function openDatabase(settings: Settings, onStatement?: (text: string) => void): Promise<Db> {
  const dialect = settings.DATABASE_URL
    ? (await import("./postgres")).postgresDialect(settings.DATABASE_URL)
    : (await import("./sqlite")).sqliteDialect(join(settings.DATA_DIR, SQLITE_FILE));
  const db = new Kysely<Tables>({ dialect, log: onStatement && ((event) => onStatement(event.query.sql)) });
  try {
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    await db.destroy().catch(() => undefined);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingError(
      `The database in ${settings.DATABASE_URL ? "DATABASE_URL" : "DATA_DIR"} cannot be opened (${message || code}).`,
    );
  }
}
