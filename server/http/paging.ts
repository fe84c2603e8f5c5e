import { z } from "zod";
import { idSchema, type Page } from "@/domain/schemas/fields";
import { refuse } from "./errors";

export const pageQuery = z.object({
  cursor: z.string().max(2_000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** The usual sort key: a time, and an id that breaks ties. */
export const timeAndId = z.tuple([z.int(), idSchema]);

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw refuse(400, "invalid_input.cursor");
  }
}

/** Give it up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Source, Item>(
  rows: Source[],
  limit: number,
  keyOf: (row: Source) => unknown,
  toItem: (row: Source) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    next: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}
