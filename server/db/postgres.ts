import { PostgresDialect, type Dialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import { DatabaseUnreachableError } from "./failures";
import { statementNames } from "./prepared";
import { SET_TIMEOUTS } from "./timeouts";

const CONNECT_WITHIN_MS = 10_000;
const READING = /^(select|start transaction .*read only)/;

/** Times, sizes and counts all fit a JavaScript number. */
export function integerTypes(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

function createPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    types: integerTypes(),
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A broken connection fails its query and leaves the pool. Unheard, its event would also end the process.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types say not.
    onConnect: (client) => client.on("error", () => undefined).query(SET_TIMEOUTS),
  });
  return pool.on("error", () => undefined);
}

/** Reads wait for no row lock. With connections of their own, they go on while every writer waits for one. */
export function postgresDialect(connectionString: string): Dialect {
  const readers = createPool(connectionString, 5);
  const writers = createPool(connectionString, 10);

  /** The first statement chooses the pool, so a transaction runs on a writer unless it is marked read-only. */
  function connect(): Promise<PostgresPoolClient> {
    let client: pg.PoolClient | undefined;
    async function query(text: string, values: unknown[]): Promise<unknown> {
      client ??= await (READING.test(text) ? readers : writers).connect().catch((cause: Error) => {
        throw new DatabaseUnreachableError(cause.message || (cause as NodeJS.ErrnoException).code, { cause });
      });
      return client.query({ name: statementNames.get(text), text, values });
    }
    return Promise.resolve({ query: query as PostgresPoolClient["query"], release: () => client?.release() });
  }

  const end = async (): Promise<void> => void (await Promise.all([readers.end(), writers.end()]));
  return new PostgresDialect({ pool: { connect, end } });
}
