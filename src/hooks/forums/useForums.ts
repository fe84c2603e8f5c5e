import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ProgramDetail } from "@/domain/schemas/catalog";
import type { Forum, Thread } from "@/domain/schemas/forums";
import { useApiList } from "../api/useApiList";
import { useApiQuery } from "../api/useApiQuery";

export function useForums(): UseInfiniteQueryResult<Forum[]> {
  return useApiList("GET /forums", {});
}

export function useForum(id: string): UseQueryResult<Forum> {
  return useApiQuery("GET /forums/{id}", { params: { id } });
}

export function useThreads(forumId: string): UseInfiniteQueryResult<Thread[]> {
  return useApiList("GET /forums/{id}/threads", { params: { id: forumId } });
}

/** The program whose lessons a post may link, once there is one. */
export function useLinkableProgram(id = ""): UseQueryResult<ProgramDetail> {
  return useApiQuery("GET /programs/{id}", { params: { id } }, { enabled: id !== "" });
}
