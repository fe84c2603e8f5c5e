import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Area } from "@/domain/schemas/catalog";
import { useServerList } from "../useServerList";

/** Every area, however many pages they take. */
export function useAreas(): UseInfiniteQueryResult<Area[]> {
  const areas = useServerList<Area>("/areas", { saved: true });
  const { hasNextPage, isFetching, isError, fetchNextPage } = areas;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return areas;
}

export function nameAreas(areas: Area[] | undefined, ids: string[]): string[] {
  return (areas ?? []).filter((area) => ids.includes(area.id)).map((area) => area.name);
}
