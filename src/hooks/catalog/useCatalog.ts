import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Program } from "@/domain/schemas/catalog";
import { NoAnswerError } from "@/offline/connection";
import { useSettled } from "../forms/useSettled";
import { useServerList } from "../useServerList";

export type CatalogFilters = { q?: string; match?: string; area?: string; level?: string; format?: string };

export type Catalog = {
  programs: UseInfiniteQueryResult<Program[]>;
  narrowed: boolean;
  /** The search could not reach the server, so `programs` is the whole saved catalog. */
  unfiltered: boolean;
};

export function useCatalog({ q = "", match, area, level, format }: CatalogFilters): Catalog {
  const words = useSettled(q.trim());
  const search = Object.entries({ q: words, match: words && match, area, level, format })
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join("&");
  const narrowed = search !== "";

  const found = useServerList<Program>(narrowed ? `/programs?${search}` : "/programs", {
    saved: !narrowed,
    keepPrevious: true,
  });
  const unreached = narrowed && found.data === undefined && found.error instanceof NoAnswerError;
  const all = useServerList<Program>("/programs", { saved: true, enabled: unreached });
  const unfiltered = unreached && all.data !== undefined;
  return { programs: unfiltered ? all : found, narrowed, unfiltered };
}
