import type { ColumnBuilderCallback, Kysely } from "kysely";

/** A migration sees the tables as they were in its day, so it gets none of today's types. */
export type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

export const required: ColumnBuilderCallback = (column) => column.notNull();
export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

export function defaultsTo(value: string | number): ColumnBuilderCallback {
  return (column) => column.notNull().defaultTo(value);
}

/** The row goes when its owner does. */
export function belongsTo(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete("cascade");
}

/** The row outlives what it refers to. */
export function refersTo(table: string): ColumnBuilderCallback {
  return (column) => column.references(`${table}.id`).onDelete("set null");
}
