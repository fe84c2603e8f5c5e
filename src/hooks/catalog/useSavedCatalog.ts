import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Program } from "@/domain/schemas/catalog";
import type { CatalogSearch } from "@/domain/search/searchCatalog";
import { useSession } from "../useSession";
import { useAreas } from "./useAreas";

/** The search rules stay out of the first screen's bundle. */
const loadSavedCatalog = () => import("@/data/savedCatalog");

export type SavedMatches = { programs: Program[]; whole: boolean };

/**
 * Keeps the device's copy of the catalog current while the screen shows, and searches it when it is `needed`.
 * Undefined while searching. Null where it is not needed, or the device has no copy.
 */
export function useSavedCatalog(search: CatalogSearch, needed: boolean): SavedMatches | null | undefined {
  const session = useSession();
  const { data: areas = [] } = useAreas();
  const { dataUpdatedAt: savedAt } = useQuery({
    queryKey: ["saved catalog", "refresh"],
    queryFn: async () => (await loadSavedCatalog()).saveCatalog(session).then(() => null),
    subscribed: useIsFocused(),
  });
  const opened = useQuery({
    queryKey: ["saved catalog", "index", savedAt, areas],
    queryFn: async () => (await loadSavedCatalog()).openSavedCatalog(session.savedReplies, areas),
    enabled: needed,
    gcTime: 0,
  });
  const catalog = opened.data;
  const { data: matches } = useQuery({
    queryKey: ["saved catalog", "matches", opened.dataUpdatedAt, search],
    queryFn:
      catalog && needed ? async () => ({ programs: await catalog.search(search), whole: catalog.whole }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!needed || catalog === null || opened.isError) return null;
  return matches;
}
