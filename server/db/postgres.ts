import { PostgresDialect, type Dialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { statementNames } from "./prepared";

function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ name: statementNames.get(text), text, values });
  return { query: query as PostgresPoolClient["query"], release: () => client.release() };
}

/** Times, sizes and counts all fit a JavaScript number. */
export function integerTypes(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, types: integerTypes(), max: 10, connectionTimeoutMillis: 60_000 });
  // A broken connection fails its query and leaves the pool. Unheard, its event would also end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return new PostgresDialect({
    pool: { connect: async () => namingStatements(await pool.connect()), end: () => pool.end() },
  });
}
