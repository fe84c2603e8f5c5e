import { programSchema, type LessonType, type Program } from "@/domain/schemas/catalog";
import type { Match } from "@/domain/search/needles";
import { NoAnswerError } from "@/offline/connection";
import { useApiList } from "../api/useApiList";
import { useSettled } from "../forms/useSettled";
import { useReachable } from "../useReachable";
import { useSavedCatalog } from "./useSavedCatalog";

export type CatalogFilters = {
  q?: string;
  match?: Match;
  area?: string;
  level?: Program["level"];
  format?: LessonType;
};

export type Catalog = {
  programs: { data: Program[] | undefined; error: unknown; refetch(): unknown; hasNextPage?: boolean };
  narrowed: boolean;
  /** `programs` come from a saved copy that lacks some of the catalog. */
  partial: boolean;
};

/** The server's answer, and while there is none, the same search in the copy on the device. */
export function useCatalog({ q = "", match, area, level, format }: CatalogFilters): Catalog {
  const words = useSettled(q.trim());
  const search = { ...(words && { q: words, match }), area, level, format };
  const narrowed = Object.values(search).some(Boolean);
  const found = useApiList(
    "GET /programs",
    { query: search },
    { saved: narrowed ? undefined : programSchema, keepPrevious: true },
  );
  const saved = useSavedCatalog(search, !useReachable() || found.error instanceof NoAnswerError);
  if (saved === null) return { programs: found, narrowed, partial: false };

  const data = saved?.programs ?? found.data;
  return { programs: { data, error: null, refetch: found.refetch }, narrowed, partial: saved?.whole === false };
}
