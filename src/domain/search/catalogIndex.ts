import { createPause } from "../pause";
import type { Area, LessonType, Program } from "../schemas/catalog";
import { indexTags, type Marks } from "./ranking";
import { indexWords, type WordIndex } from "./wordIndex";
import { indexedWords } from "./words";

/** `words` has the title's too. */
export type CatalogEntry = {
  program: Program;
  formats: LessonType[];
  publishedAt: number;
  titleWords: string[];
  words: string[];
};

/** The published programs, newest first. Tags are such as "area <id>", "level <level>" and "format <type>". */
export type CatalogIndex = {
  entries: CatalogEntry[];
  tagged(tag: string): Marks;
  holding: WordIndex;
  titled: WordIndex;
};

export function toCatalogEntry(program: Program, formats: LessonType[], areas: Area[]): CatalogEntry {
  const { title, description, outcomes, areaIds, publishedAt } = program;
  const areaNames = areas.filter(({ id }) => areaIds.includes(id)).map(({ name }) => name);
  return {
    program,
    formats,
    publishedAt: publishedAt ? Date.parse(publishedAt) : 0,
    titleWords: indexedWords(title),
    words: indexedWords([title, description, ...outcomes, ...areaNames].join(" ")),
  };
}

export function newestFirst(a: { publishedAt: number; program: { id: string } }, b: typeof a): number {
  return b.publishedAt - a.publishedAt || Number(a.program.id < b.program.id) - Number(a.program.id > b.program.id);
}

function tagsOf({ program, formats }: CatalogEntry): string[] {
  const areas = program.areaIds.map((id) => `area ${id}`);
  return [...areas, `level ${program.level}`, ...formats.map((type) => `format ${type}`)];
}

export async function indexCatalog(unordered: CatalogEntry[]): Promise<CatalogIndex> {
  const pause = createPause();
  const entries = [...unordered].sort(newestFirst);
  const [words, titles] = [entries.map((entry) => entry.words), entries.map((entry) => entry.titleWords)];
  await pause();
  return {
    entries,
    holding: await indexWords(words, pause),
    titled: await indexWords(titles, pause),
    tagged: indexTags(entries.map(tagsOf)),
  };
}
