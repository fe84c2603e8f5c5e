import { z } from "zod";
import { createPause } from "@/domain/pause";
import { programSchema, publishedProgramSchema, type Area, type Program } from "@/domain/schemas/catalog";
import { pageOf } from "@/domain/schemas/fields";
import { indexCatalog, toCatalogEntry, type CatalogEntry } from "@/domain/search/catalogIndex";
import { searchCatalog, type CatalogSearch } from "@/domain/search/searchCatalog";
import type { Api } from "@/offline/connection";
import type { SavedReplies } from "@/offline/savedReplies";

/** Three quarters of the room for saved replies, or about 2,000 programs. */
const PAGE_KEYS = ["/published-programs/1", "/published-programs/2", "/published-programs/3"];

const savedPageSchema = z.object({ body: pageOf(publishedProgramSchema), etag: z.string().optional() });
type SavedPage = z.infer<typeof savedPageSchema>["body"];

export type SavedCatalog = {
  /** False where the device holds only the newest programs. */
  whole: boolean;
  search(search: CatalogSearch): Promise<Program[]>;
};

/** Brings the device's copy of the catalog up to date. An unchanged page costs a 304. */
export async function saveCatalog({ api, savedReplies }: { api: Api; savedReplies: SavedReplies }): Promise<void> {
  let cursor: string | null | undefined;
  for (const key of PAGE_KEYS) {
    if (cursor === null) {
      await savedReplies.remove(key);
      continue;
    }
    const held = await savedReplies.read(key, savedPageSchema);
    const changed: z.infer<typeof savedPageSchema> | null = await api.callIfChanged(
      "GET /published-programs",
      held?.etag,
      { query: { cursor } },
    );
    if (changed) await savedReplies.write(key, changed);
    cursor = (changed ?? held)?.body.next ?? null;
  }
}

async function readPages(savedReplies: SavedReplies): Promise<SavedPage[]> {
  const pages: SavedPage[] = [];
  for (const key of PAGE_KEYS) {
    const page = (await savedReplies.read(key, savedPageSchema))?.body;
    if (page) pages.push(page);
    if (!page?.next) break;
  }
  if (pages.length > 0) return pages;
  // The Catalog's first screenful has a copy of its own, which lacks the formats.
  const first = await savedReplies.read("/programs", pageOf(programSchema));
  return first ? [{ items: first.items.map((program) => ({ ...program, formats: [] })), next: "unsaved" }] : [];
}

/** The device's copy, searched by the server's own rules. Null if there is none. */
export async function openSavedCatalog(savedReplies: SavedReplies, areas: Area[]): Promise<SavedCatalog | null> {
  const pages = await readPages(savedReplies);
  if (pages.length === 0) return null;
  const pause = createPause();
  // By id, because pages saved at different times may overlap.
  const entries = new Map<string, CatalogEntry>();
  for (const { formats, ...program } of pages.flatMap((page) => page.items)) {
    if (!entries.has(program.id)) entries.set(program.id, toCatalogEntry(program, formats, areas));
    await pause();
  }
  const index = await indexCatalog([...entries.values()]);
  return {
    whole: pages.at(-1)?.next === null,
    search: async (search) =>
      (await searchCatalog(index, search, { limit: entries.size })).map(({ program }) => program),
  };
}
