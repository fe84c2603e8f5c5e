import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import type { EnrolledLearner, LearnerFilter, LearnerRecord } from "@/domain/schemas/administration";
import type { AuthoredEvent, RemovalEffect } from "@/domain/schemas/authoring";
import type { Program } from "@/domain/schemas/catalog";
import { useApiList } from "../api/useApiList";
import { useApiQuery } from "../api/useApiQuery";
import { useSettled } from "../forms/useSettled";
import { useSession } from "../useSession";

export type SearchedList<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  searching: boolean;
  /** The props of its search field. */
  search: { value: string; onChangeText(text: string): void };
};

export const whileTyping = { keepPrevious: true };

export function useSearchWords(): Omit<SearchedList<never>, "query"> & { q: string | undefined } {
  const [value, onChangeText] = useState("");
  const q = useSettled(value.trim()) || undefined;
  return { q, searching: q !== undefined, search: { value, onChangeText } };
}

export function useProgramSearch(): SearchedList<Program> {
  const { q, ...field } = useSearchWords();
  return { ...field, query: useApiList("GET /admin/programs", { query: { q } }, whileTyping) };
}

export function useLearnerSearch(id: string, filter: LearnerFilter): SearchedList<EnrolledLearner> {
  const { q, ...field } = useSearchWords();
  const request = { params: { id }, query: { q, ...filter } };
  return { ...field, query: useApiList("GET /admin/programs/{id}/enrollments", request, whileTyping) };
}

export function useLearnerRecord(id: string): UseQueryResult<LearnerRecord> {
  return useApiQuery("GET /admin/enrollments/{id}", { params: { id } });
}

export function useEvents(): UseInfiniteQueryResult<AuthoredEvent[]> {
  return useApiList("GET /admin/events", {});
}

export function useProgramWithId(id: string | null | undefined): Program | undefined {
  return useApiQuery("GET /programs/{id}", { params: { id: id ?? "" } }, { enabled: !!id }).data;
}

/** Never cached: the count is only worth showing if it is today's. */
export function useRemovalEffect(kind: "modules" | "lessons", id: string): UseQueryResult<RemovalEffect> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["removal", id],
    queryFn: ({ signal }) => api.call(`GET /admin/${kind}/{id}/removal`, { params: { id }, signal }),
    gcTime: 0,
    staleTime: "static",
  });
}
