import { PostgresAdapter, sql } from "kysely";
import type { Db } from "./tables";

/** An instance that freezes in a transaction loses its locks after the last of these. */
const TIMEOUTS = { lock_timeout: "5s", statement_timeout: "30s", idle_in_transaction_session_timeout: "10s" };

/** A statement, not a start-up option, because connection poolers refuse those. */
const setEach = (value: (usual: string) => string): string =>
  Object.entries(TIMEOUTS)
    .map(([name, usual]) => `set ${name} = '${value(usual)}'`)
    .join("; ");

export const SET_TIMEOUTS = setEach((usual) => usual);

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** For work that rightly takes long, such as a migration. It must use only the handle that it is given. */
export function withoutTimeouts<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  if (!isPostgres(db)) return work(db);
  return db.connection().execute(async (connection) => {
    await sql.raw(setEach(() => "0")).execute(connection);
    return work(connection).finally(() => sql.raw(SET_TIMEOUTS).execute(connection));
  });
}
