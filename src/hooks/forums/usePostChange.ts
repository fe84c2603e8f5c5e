import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ThreadLog } from "@/data/forums/threadLog";
import { postEvent } from "@/domain/forums";
import type { Post, PostChange } from "@/domain/schemas/forums";
import { ServerError } from "@/offline/connection";
import { useSession } from "../useSession";

/** The result goes into the log instead of setting off a refetch, which in a long thread is many pages. */
export function usePostChange(
  { id, threadId }: Post,
  log: ThreadLog,
): UseMutationResult<void, Error, PostChange | "delete"> {
  const { api } = useSession();
  const params = { id };
  return useMutation({
    async mutationFn(change) {
      if (change !== "delete") {
        return log.record(postEvent("post.updated", await api.call("PATCH /posts/{id}", { params, body: change })));
      }
      await api.call("DELETE /posts/{id}", { params }).catch((error: unknown) => {
        // An earlier try deleted it, and its answer was lost.
        if (!(error instanceof ServerError && error.status === 404)) throw error;
      });
      log.record({ type: "post.deleted", threadId, postId: id });
    },
  });
}
