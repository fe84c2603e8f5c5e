import type { Compilable, CompiledQuery, DialectAdapter } from "kysely";
import type { Db } from "./tables";

class Placeholder {
  constructor(readonly name: string) {}
}

/** PostgreSQL plans a statement once per connection if it has a name. */
export const statementNames = new Map<string, string>();

const placeholders = new Proxy({}, { get: (_target, name: string) => new Placeholder(name) });

/**
 * A query for a hot path, built and compiled once per database instead of once per request.
 * `build` gets placeholders, so it may pass its values on but never look at them.
 */
export function prepared<Values extends Record<string, string | number>, Result>(
  build: (db: Db, values: Values) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const compiled = new WeakMap<DialectAdapter, CompiledQuery<Result>>();
  return async (db, values) => {
    // A transaction is a new handle each time, but has its database's adapter.
    const { adapter } = db.getExecutor();
    let query = compiled.get(adapter);
    if (!query) {
      query = build(db, placeholders as Values).compile();
      compiled.set(adapter, query);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `hot${statementNames.size}`);
    }
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.name] : value));
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
