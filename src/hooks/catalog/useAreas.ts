import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { iconOfArea, type AreaIcon } from "@/domain/areaIcons";
import { areaSchema, type Area } from "@/domain/schemas/catalog";
import { useApiList } from "../api/useApiList";

/** Every area. They come as one page. */
export function useAreas(): UseInfiniteQueryResult<Area[]> {
  return useApiList("GET /areas", {}, { saved: areaSchema });
}

export function nameAreas(areas: Area[] | undefined, ids: string[]): string[] {
  return (areas ?? []).filter((area) => ids.includes(area.id)).map((area) => area.name);
}

/** What a form offers. A retired area is there only if the form has held it, so that it can be taken off and put back. */
export function useAreaOptions(chosen: string[]): (areas: Area[]) => { value: string; label: string }[] {
  const [held] = useState(chosen);
  return (areas) =>
    areas
      .filter(({ id, retired }) => !retired || held.includes(id) || chosen.includes(id))
      .map(({ id, name }) => ({ value: id, label: name }));
}

/** The icon of the area that `nameAreas` names first. */
export function iconOfAreas(areas: Area[] | undefined, ids: string[]): AreaIcon {
  return iconOfArea(areas?.find(({ id }) => ids.includes(id)));
}
