import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { areaSchema, type Area } from "@/domain/schemas/catalog";
import { useApiList } from "../api/useApiList";

/** Every area. They come as one page. */
export function useAreas(): UseInfiniteQueryResult<Area[]> {
  return useApiList("GET /areas", {}, { saved: areaSchema });
}

export function nameAreas(areas: Area[] | undefined, ids: string[]): string[] {
  return (areas ?? []).filter((area) => ids.includes(area.id)).map((area) => area.name);
}
