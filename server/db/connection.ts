import { join } from "node:path";
import { Kysely } from "kysely";
import type { Settings } from "../settings";
import type { Db, Tables } from "./tables";

export const SQLITE_FILE = "school.sqlite";

export async function openDatabase(settings: Settings, onStatement?: (sql: string) => void): Promise<Db> {
  const dialect = settings.DATABASE_URL
    ? (await import("./postgres")).postgresDialect(settings.DATABASE_URL)
    : (await import("./sqlite")).sqliteDialect(join(settings.DATA_DIR, SQLITE_FILE));
  return new Kysely<Tables>({ dialect, log: onStatement && ((event) => onStatement(event.query.sql)) });
}
