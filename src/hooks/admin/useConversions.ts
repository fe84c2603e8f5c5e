import { useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { addressOf } from "@/domain/endpoints";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import type { Conversion } from "@/domain/schemas/media";
import { useApiMutation } from "../api/useApiMutation";
import { useSession } from "../useSession";

const POLL_MS = 2_000;
const isUnderWay = ({ state }: Conversion): boolean => state === "waiting" || state === "converting";

/** The unfinished conversions of a program's lessons, by lesson. When one ends, the program is read again. */
export function useConversions({
  program: { id: programId },
  lessons,
}: AuthoredProgram): ReadonlyMap<string, Conversion> {
  const { api, queries } = useSession();
  const pending = new Set(lessons.filter(({ type, smallFile }) => type === "video" && !smallFile).map(({ id }) => id));
  const { data = [] } = useQuery({
    queryKey: ["conversions", programId],
    queryFn: async ({ signal }) =>
      (await api.call("GET /admin/programs/{id}/conversions", { params: { id: programId }, signal })).items,
    refetchInterval: ({ state }) => !!state.data?.some(isUnderWay) && POLL_MS,
    enabled: pending.size > 0,
    subscribed: useIsFocused(),
  });

  const unfinished = data.length;
  const before = useRef(unfinished);
  useEffect(() => {
    const program = addressOf("GET /admin/programs/{id}", { params: { id: programId } });
    if (unfinished < before.current) void queries.invalidateQueries({ queryKey: [program] });
    before.current = unfinished;
  }, [unfinished, programId, queries]);

  return new Map(
    data.filter(({ lessonId }) => pending.has(lessonId)).map((conversion) => [conversion.lessonId, conversion]),
  );
}

export function useRetryConversion(id: string): UseMutationResult<unknown, Error, void> {
  return useApiMutation((api) => api.call("POST /admin/lessons/{id}/conversion", { params: { id } }));
}
