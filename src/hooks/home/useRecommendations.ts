import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { programSchema, type Program } from "@/domain/schemas/catalog";
import { useApiList } from "../api/useApiList";

export function useRecommendations(): UseInfiniteQueryResult<Program[]> {
  return useApiList("GET /recommendations", {}, { saved: programSchema });
}
