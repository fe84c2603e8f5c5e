import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useServerData } from "../useServerData";

export function useAuthoredProgram(programId: string): UseQueryResult<AuthoredProgram> {
  return useServerData(`/admin/programs/${encodeURIComponent(programId)}`);
}

/** Withholds the cached copy. A form filled from it would save old text over newer. */
export function useFreshProgram(
  programId: string,
): Pick<UseQueryResult<AuthoredProgram>, "data" | "error" | "refetch"> {
  const { data, error, refetch, dataUpdatedAt } = useAuthoredProgram(programId);
  const [cachedAt] = useState(dataUpdatedAt);
  return { data: dataUpdatedAt === cachedAt ? undefined : data, error, refetch };
}
