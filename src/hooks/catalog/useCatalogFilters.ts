import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import type { CatalogFilters } from "./useCatalog";

export type FilterControls = { filters: CatalogFilters; change(part: CatalogFilters): void; reset(): void };

/** A search that arrives in the address, as from a goal on Home, replaces the filters and matches any of its words. */
export function useCatalogFilters(): FilterControls {
  const { q } = useLocalSearchParams<{ q?: string }>();
  const [filters, setFilters] = useState<CatalogFilters>({});
  const [received, setReceived] = useState<string>();

  if (q !== received) {
    setReceived(q);
    if (q) setFilters({ q: String(q), match: "any" });
  }

  // Once the learner takes over, the address forgets the goal, so that tapping it again is a change.
  useEffect(() => {
    if (q && (filters.q !== q || filters.area || filters.level || filters.format)) router.setParams({ q: undefined });
  }, [q, filters]);

  return {
    filters,
    change: (part) => setFilters((current) => ({ ...current, ...part })),
    reset: () => setFilters({}),
  };
}
