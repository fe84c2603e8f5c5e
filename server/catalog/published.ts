import { randomUUID } from "node:crypto";
import type { LessonType, Program } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db, OutlineLesson } from "../db/tables";
import { programColumns, toProgram } from "./rows";
import { toTrigramSet, type TrigramSet } from "./trigrams";
import { foldedWords } from "./words";

/** `title` and `text` are folded words, each between spaces. `text` includes the title. */
export type CatalogEntry = {
  program: Program;
  revision: number;
  publishedAt: number;
  formats: LessonType[];
  title: string;
  text: string;
  trigrams: TrigramSet;
};

/** The published programs, newest first. `edition` changes whenever one of them does. */
export type Catalog = { edition: string; entries: CatalogEntry[] };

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

const searchable = (text: string): string => ` ${foldedWords(text).join(" ")} `;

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
    const text = searchable([program.title, program.description, ...program.outcomes].join(" "));
    return {
      program,
      revision: row.revision,
      publishedAt: row.publishedAt ?? 0,
      formats: [...new Set(outline.map((lesson) => lesson.type))],
      title: searchable(program.title),
      text,
      trigrams: toTrigramSet(text),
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
    return { edition, entries: entries.sort(newestFirst) };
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
