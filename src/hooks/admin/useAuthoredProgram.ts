import type { UseQueryResult } from "@tanstack/react-query";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useApiQuery } from "../api/useApiQuery";
import { useFresh, type Fresh } from "../api/useFresh";

export function useAuthoredProgram(programId: string): UseQueryResult<AuthoredProgram> {
  return useApiQuery("GET /admin/programs/{id}", { params: { id: programId } });
}

export const useFreshProgram = (programId: string): Fresh<AuthoredProgram> => useFresh(useAuthoredProgram(programId));
