import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { openSavedCatalog, saveCatalog } from "@/data/savedCatalog";
import type { Program } from "@/domain/schemas/catalog";
import type { CatalogSearch } from "@/domain/search/searchCatalog";
import { useSession } from "../useSession";
import { useAreas } from "./useAreas";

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
    queryFn: () => saveCatalog(session).then(() => null),
    subscribed: useIsFocused(),
  });
  const opened = useQuery({
    queryKey: ["saved catalog", "index", savedAt, areas],
    queryFn: () => openSavedCatalog(session.savedReplies, areas),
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
