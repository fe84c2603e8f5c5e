import { randomUUID } from "node:crypto";
import type { Program } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { OutlineLesson } from "../db/tables/catalog";
import { indexTags, indexWords, type Marks } from "./finding";
import { programColumns, toProgram } from "./rows";
import { foldedWords } from "./words";

/** `tags` are such as "area <id>", "level <level>" and "format <type>". Words are folded, and `words` has the title's too. */
type CatalogEntry = {
  program: Program;
  revision: number;
  publishedAt: number;
  tags: string[];
  titleWords: string[];
  words: string[];
};

/** The published programs, newest first. `edition` changes whenever one of them does. */
export type Catalog = {
  edition: string;
  entries: CatalogEntry[];
  tagged(tag: string): Marks;
  holding(text: string): Marks;
  titled(text: string): Marks;
};

const BATCH = 200;

const findEdition = prepared((db) => db.selectFrom("facts").select("value").where("name", "=", "catalog"));

/** Call in the transaction that changes, publishes or withdraws a program: every instance then reads it anew. */
export async function markCatalogChanged(trx: Db): Promise<void> {
  const value = randomUUID();
  await trx
    .insertInto("facts")
    .values({ name: "catalog", value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

export function newestFirst(a: Pick<CatalogEntry, "publishedAt"> & { program: { id: string } }, b: typeof a): number {
  return b.publishedAt - a.publishedAt || Number(a.program.id < b.program.id) - Number(a.program.id > b.program.id);
}

async function readEntries(db: Db, ids: string[]): Promise<CatalogEntry[]> {
  const rows = await db
    .selectFrom("programs")
    .select([...programColumns, "revision", "outline"])
    .where("id", "in", ids)
    .where("status", "=", "published")
    .execute();
  return rows.map((row) => {
    const program = toProgram(row);
    const outline: OutlineLesson[] = JSON.parse(row.outline);
    return {
      program,
      revision: row.revision,
      publishedAt: row.publishedAt ?? 0,
      tags: [
        ...program.areaIds.map((id) => `area ${id}`),
        `level ${program.level}`,
        ...new Set(outline.map(({ type }) => `format ${type}`)),
      ],
      titleWords: foldedWords(program.title),
      words: foldedWords([program.title, program.description, ...program.outcomes].join(" ")),
    };
  });
}

/** Keeps the catalog in memory. A request costs one look at the edition, and an edit rereads only what it changed. */
export function watchCatalog(db: Db): () => Promise<Catalog> {
  let known = new Map<string, CatalogEntry>();
  let current: { edition: string; catalog: Promise<Catalog> } | undefined;

  async function load(edition: string): Promise<Catalog> {
    const published = await db
      .selectFrom("programs")
      .select(["id", "revision"])
      .where("status", "=", "published")
      .execute();
    const entries: CatalogEntry[] = [];
    const changed: string[] = [];
    for (const { id, revision } of published) {
      const entry = known.get(id);
      if (entry?.revision === revision) entries.push(entry);
      else changed.push(id);
    }
    while (changed.length > 0) entries.push(...(await readEntries(db, changed.splice(0, BATCH))));
    known = new Map(entries.map((entry) => [entry.program.id, entry]));
    entries.sort(newestFirst);
    return {
      edition,
      entries,
      tagged: indexTags(entries.map(({ tags }) => tags)),
      holding: indexWords(entries.map(({ words }) => words)),
      titled: indexWords(entries.map(({ titleWords }) => titleWords)),
    };
  }

  return async () => {
    const edition = (await findEdition(db, {}))[0]?.value ?? "";
    if (current?.edition !== edition) {
      current = { edition, catalog: load(edition) };
      current.catalog.catch(() => (current = undefined));
    }
    return current.catalog;
  };
}
