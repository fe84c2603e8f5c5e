import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ThreadLog } from "@/data/forums/threadLog";
import { postEvent } from "@/domain/forums";
import type { Post, PostChange } from "@/domain/schemas/forums";
import { useSession } from "../useSession";

/** The result goes into the log instead of setting off a refetch, which in a long thread is many pages. */
export function usePostChange(
  { id: postId, threadId }: Post,
  log: ThreadLog,
): UseMutationResult<void, Error, PostChange | "delete"> {
  const { api } = useSession();
  return useMutation({
    async mutationFn(change) {
      const path = `/posts/${postId}`;
      if (change === "delete") {
        await api.json(path, { method: "DELETE" });
        log.record({ type: "post.deleted", threadId, postId });
      } else log.record(postEvent("post.updated", await api.json<Post>(path, { method: "PATCH", body: change })));
    },
  });
}
