import { z } from "zod";
import { lessonTypeSchema, type Program } from "@/domain/schemas/catalog";
import { idSchema, levelSchema, type Page } from "@/domain/schemas/fields";
import { pageQuery, readCursor, toPage } from "../http/paging";
import { addPoints, bestPlaces } from "./finding";
import { newestFirst, type Catalog } from "./published";
import { foldedWords } from "./words";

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

const FILTERS = ["area", "level", "format"] as const;
const MAX_WORDS = 30;
const positionSchema = z.tuple([z.int(), z.int(), idSchema]);

/**
 * A word is found inside others, which serves compounds and scripts without spaces. One or two letters of an
 * alphabet would be found everywhere: they must begin a word or, in a sentence such as a goal, be one.
 */
function toNeedle(word: string, match: CatalogQuery["match"]): string {
  const isShort = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]{1,2}$/u.test(word);
  return isShort ? ` ${word}${match === "any" ? " " : ""}` : word;
}

/** Best match first, then newest first. Long words weigh more than short ones, and the title more than the rest. */
export function searchCatalog(catalog: Catalog, query: CatalogQuery): Page<Program> {
  const { entries } = catalog;
  const { match, limit } = query;
  const words = foldedWords(query.q ?? "").slice(0, MAX_WORDS);
  if (words.length === 0 && query.q?.trim()) return { items: [], next: null };
  const cursor = readCursor(query.cursor, positionSchema);
  const last = cursor && { score: cursor[0], publishedAt: cursor[1], program: { id: cursor[2] } };

  const required = FILTERS.flatMap((name) => (query[name] ? [catalog.tagged(`${name} ${query[name]}`)] : []));
  const scores = new Uint32Array(entries.length);
  for (const word of words) {
    const needle = toNeedle(word, match);
    const holding = catalog.holding(needle);
    addPoints(scores, holding, word.length);
    addPoints(scores, catalog.titled(needle), word.length);
    if (match === "all") required.push(holding);
  }

  function accepts(place: number): boolean {
    if (words.length > 0 && scores[place] === 0) return false;
    for (const marks of required) if (!marks[place]) return false;
    return !last || (last.score - scores[place]! || newestFirst(entries[place]!, last)) > 0;
  }
  return toPage(
    bestPlaces(scores, limit + 1, accepts),
    limit,
    (place) => [scores[place], entries[place]!.publishedAt, entries[place]!.program.id],
    (place) => entries[place]!.program,
  );
}
