import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useApiQuery } from "../api/useApiQuery";

export function useAuthoredProgram(programId: string): UseQueryResult<AuthoredProgram> {
  return useApiQuery("GET /admin/programs/{id}", { params: { id: programId } });
}

/** Withholds the cached copy. A form filled from it would start out of date. */
export function useFreshProgram(
  programId: string,
): Pick<UseQueryResult<AuthoredProgram>, "data" | "error" | "refetch"> {
  const { data, error, refetch, dataUpdatedAt } = useAuthoredProgram(programId);
  const [cachedAt] = useState(dataUpdatedAt);
  return { data: dataUpdatedAt === cachedAt ? undefined : data, error, refetch };
}
