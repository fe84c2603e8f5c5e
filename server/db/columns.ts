import type { ColumnBuilderCallback } from "kysely";

export type Flag = 0 | 1;
export type Json = string;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();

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
