import { randomUUID } from "node:crypto";
import { createPause } from "@/domain/pause";
import type { Area } from "@/domain/schemas/catalog";
import { indexCatalog, toCatalogEntry, type CatalogEntry, type CatalogIndex } from "@/domain/search/catalogIndex";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { OutlineLesson } from "../db/tables/catalog";
import { listAreas } from "./areas";
import { programColumns, toProgram } from "./rows";

/** `edition` changes whenever a published program does. */
export type Catalog = CatalogIndex & { edition: string };

type KnownEntry = CatalogEntry & { revision: number };

const BATCH = 100;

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

async function readEntries(db: Db, ids: string[], areas: Area[]): Promise<KnownEntry[]> {
  const pause = createPause();
  const entries: KnownEntry[] = [];
  for (let start = 0; start < ids.length; start += BATCH) {
    const rows = await db
      .selectFrom("programs")
      .select([...programColumns, "revision", "outline"])
      .where("id", "in", ids.slice(start, start + BATCH))
      .where("status", "=", "published")
      .execute();
    for (const row of rows) {
      await pause();
      const outline: OutlineLesson[] = JSON.parse(row.outline);
      const formats = [...new Set(outline.map(({ type }) => type))];
      entries.push({ ...toCatalogEntry(toProgram(row), formats, areas), revision: row.revision });
    }
  }
  return entries;
}

/** Keeps the catalog in memory. A request costs one look at the edition, and an edit rereads only what it changed. */
export function watchCatalog(db: Db): () => Promise<Catalog> {
  let known = new Map<string, KnownEntry>();
  let knownAreas: Area[] = [];
  let current: { edition: string; catalog: Promise<Catalog> } | undefined;

  async function load(edition: string): Promise<Catalog> {
    const published = await db
      .selectFrom("programs")
      .select(["id", "revision"])
      .where("status", "=", "published")
      .execute();
    const areas = await listAreas(db);
    const renamed = knownAreas.filter((old) => areas.find(({ id }) => id === old.id)?.name !== old.name);
    const unchanged: KnownEntry[] = [];
    const changed: string[] = [];
    for (const { id, revision } of published) {
      const entry = known.get(id);
      if (entry?.revision === revision && !renamed.some((area) => entry.program.areaIds.includes(area.id)))
        unchanged.push(entry);
      else changed.push(id);
    }
    const entries = unchanged.concat(await readEntries(db, changed, areas));
    knownAreas = areas;
    known = new Map(entries.map((entry) => [entry.program.id, entry]));
    return { ...(await indexCatalog(entries)), edition };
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
