import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Times, sizes and counts all fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 60_000 });
  // A broken connection fails its query and leaves the pool. Unheard, its event would also end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return new PostgresDialect({ pool });
}
