import { z } from "zod";
import { lessonTypeSchema, type Program } from "@/domain/schemas/catalog";
import { idSchema, levelSchema, type Page } from "@/domain/schemas/fields";
import { pageQuery, readCursor, toPage } from "../http/paging";
import { newestFirst, type Catalog, type CatalogEntry } from "./published";
import { mayHold, trigramsOf } from "./trigrams";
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

type Needle = { text: string; trigrams: number[]; weight: number };

const MAX_WORDS = 30;
const positionSchema = z.tuple([z.int(), z.int(), idSchema]);

/**
 * A word is found inside others, which serves compounds and scripts without spaces. One or two letters of an
 * alphabet would be found everywhere: they must begin a word or, in a sentence such as a goal, be one.
 */
function toNeedle(word: string, match: CatalogQuery["match"]): Needle {
  const isShort = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]{1,2}$/u.test(word);
  const text = isShort ? ` ${word}${match === "any" ? " " : ""}` : word;
  return { text, trigrams: trigramsOf(text), weight: word.length };
}

/** Zero for no match. Long words weigh more than short ones, and the title more than the rest. */
function relevance(entry: CatalogEntry, needles: Needle[], match: CatalogQuery["match"]): number {
  let score = 0;
  for (const { text, trigrams, weight } of needles) {
    if (mayHold(entry.trigrams, trigrams) && entry.text.includes(text))
      score += weight * (entry.title.includes(text) ? 2 : 1);
    else if (match === "all") return 0;
  }
  return score;
}

/** Best match first, then newest first. */
export function searchCatalog({ entries }: Catalog, query: CatalogQuery): Page<Program> {
  const { area, level, format, match, limit } = query;
  const needles = foldedWords(query.q ?? "")
    .slice(0, MAX_WORDS)
    .map((word) => toNeedle(word, match));
  if (needles.length === 0 && query.q?.trim()) return { items: [], next: null };
  const cursor = readCursor(query.cursor, positionSchema);
  const last = cursor && { score: cursor[0], publishedAt: cursor[1], program: { id: cursor[2] } };
  const topScore = needles.reduce((sum, needle) => sum + needle.weight * 2, 0);

  const hits: { entry: CatalogEntry; score: number }[] = [];
  let unbeatable = 0;
  for (const entry of entries) {
    const { program } = entry;
    if ((area && !program.areaIds.includes(area)) || (level && program.level !== level)) continue;
    if (format && !entry.formats.includes(format)) continue;
    const score = relevance(entry, needles, match);
    if (score === 0 && needles.length > 0) continue;
    if (last && (last.score - score || newestFirst(entry, last)) <= 0) continue;
    hits.push({ entry, score });
    // Older programs cannot displace a page that is full of the best possible matches.
    if (score === topScore && ++unbeatable > limit) break;
  }
  hits.sort((a, b) => b.score - a.score);
  return toPage(
    hits,
    limit,
    ({ entry, score }) => [score, entry.publishedAt, entry.program.id],
    ({ entry }) => entry.program,
  );
}
