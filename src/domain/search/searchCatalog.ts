import { createPause, type Pause } from "../pause";
import { newestFirst, type CatalogEntry, type CatalogIndex } from "./catalogIndex";
import { needlesFor, needlesForTypo, searchedWords, type Match } from "./needles";
import { addPoints, bestPlaces, type Marks } from "./ranking";
import type { Needle } from "./wordIndex";

export type CatalogSearch = { q?: string; match?: Match; area?: string; level?: string; format?: string };
export type Hit = CatalogEntry & { score: number };
/** `after` is the last hit of the page before. */
export type Window = { limit: number; after?: { score: number; publishedAt: number; program: { id: string } } };

type Finding = { word: string; needles: Needle[]; marks: Marks };

const FILTERS = ["area", "level", "format"] as const;

/** A word counts as mistyped only where the search would otherwise find nothing. */
async function findWords({ holding }: CatalogIndex, words: string[], match: Match, pause: Pause): Promise<Finding[]> {
  const find = async (word: string, needles: Needle[]): Promise<Finding> => ({
    word,
    needles,
    marks: await holding(needles, pause),
  });
  const findings: Finding[] = [];
  for (const word of words) findings.push(await find(word, needlesFor(word, match)));
  if (match === "any" && findings.some(({ marks }) => marks.includes(1))) return findings;
  for (const [index, { word, marks }] of findings.entries()) {
    if (!marks.includes(1)) findings[index] = await find(word, needlesForTypo(word));
  }
  return findings;
}

/** Best match first, then newest first. Long words weigh more than short ones, and the title more than the rest. */
export async function searchCatalog(catalog: CatalogIndex, search: CatalogSearch, window: Window): Promise<Hit[]> {
  const { entries } = catalog;
  const { q = "", match = "all" } = search;
  const { limit, after } = window;
  const words = searchedWords(q, match);
  if (words.length === 0 && q.trim()) return [];

  const pause = createPause();
  const required = FILTERS.flatMap((name) => (search[name] ? [catalog.tagged(`${name} ${search[name]}`)] : []));
  const scores = new Uint32Array(entries.length);
  for (const { word, needles, marks } of await findWords(catalog, words, match, pause)) {
    addPoints(scores, marks, word.length);
    addPoints(scores, await catalog.titled(needles, pause), word.length);
    if (match === "all") required.push(marks);
  }

  function accepts(place: number): boolean {
    if (words.length > 0 && scores[place] === 0) return false;
    for (const marks of required) if (!marks[place]) return false;
    return !after || (after.score - scores[place]! || newestFirst(entries[place]!, after)) > 0;
  }
  return bestPlaces(scores, limit, accepts).map((place) => ({ ...entries[place]!, score: scores[place]! }));
}
