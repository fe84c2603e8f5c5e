import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Api } from "@/offline/connection";
import { useSession } from "../useSession";

/** A write that needs the server. Once it has succeeded, whatever is on screen is read again. */
export function useApiMutation<Input = void, Result = unknown>(
  run: (api: Api, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, queries } = useSession();
  return useMutation({
    mutationFn: (input) => run(api, input),
    onSuccess: () => void queries.invalidateQueries(),
  });
}
