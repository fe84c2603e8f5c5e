import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Link } from "@/offline/connection";
import { useSession } from "./useSession";

/** A write that needs the server. Once it has succeeded, whatever is on screen is read again. */
export function useServerAction<Input = void, Result = unknown>(
  run: (link: Link, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { link, queries } = useSession();
  return useMutation({
    mutationFn: (input) => run(link, input),
    onSuccess: () => void queries.invalidateQueries(),
  });
}
