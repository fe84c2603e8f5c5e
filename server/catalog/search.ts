import { z } from "zod";
import { lessonTypeSchema, type Program, type PublishedProgram } from "@/domain/schemas/catalog";
import { idSchema, levelSchema, type Page } from "@/domain/schemas/fields";
import { newestFirst } from "@/domain/search/catalogIndex";
import { searchCatalog } from "@/domain/search/searchCatalog";
import { pageQuery, readCursor, timeAndId, toPage } from "../http/paging";
import type { Catalog } from "./published";

/** A form sends a filter that is not set as an empty value. */
const filter = <Value extends z.ZodType>(value: Value): z.ZodOptional<z.ZodUnion<readonly [Value, z.ZodLiteral<"">]>> =>
  z.union([value, z.literal("")]).optional();

export const catalogQuery = pageQuery.extend({
  area: filter(idSchema),
  level: filter(levelSchema),
  format: filter(lessonTypeSchema),
  q: z.string().max(500).optional(),
  match: z.enum(["all", "any"]).default("all").describe("Whether a program needs all the words of `q`, or any"),
});
export type CatalogQuery = z.infer<typeof catalogQuery>;

const positionSchema = z.tuple([z.int(), z.int(), idSchema]);

export async function searchPage(catalog: Catalog, query: CatalogQuery): Promise<Page<Program>> {
  const cursor = readCursor(query.cursor, positionSchema);
  const after = cursor && { score: cursor[0], publishedAt: cursor[1], program: { id: cursor[2] } };
  return toPage(
    await searchCatalog(catalog, query, { limit: query.limit + 1, after }),
    query.limit,
    ({ score, publishedAt, program }) => [score, publishedAt, program.id],
    ({ program }) => program,
  );
}

/** A device stores each page as one value. */
const PAGE_CHARS = 500_000;

/** The whole catalog, newest first, for a device to search offline. */
export function publishedPage({ entries }: Catalog, cursor: string | undefined): Page<PublishedProgram> {
  const key = readCursor(cursor, timeAndId);
  const after = key && { publishedAt: key[0], program: { id: key[1] } };
  const rest = after ? entries.filter((entry) => newestFirst(entry, after) > 0) : entries;
  let chars = 0;
  const tooMany = rest.findIndex(
    ({ program, formats }) => (chars += JSON.stringify({ ...program, formats }).length) > PAGE_CHARS,
  );
  return toPage(
    rest,
    tooMany < 0 ? rest.length : Math.max(tooMany, 1),
    ({ publishedAt, program }) => [publishedAt, program.id],
    ({ program, formats }) => ({ ...program, formats }),
  );
}
