import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ThreadLog } from "@/data/forums/threadLog";
import { useSession } from "../useSession";

export function useThreadLock(id: string, log: ThreadLog): UseMutationResult<unknown, Error, boolean> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (locked) => api.call("PATCH /threads/{id}", { params: { id }, body: { locked } }),
    onSuccess: (_thread, locked) => log.record({ type: "thread.locked", threadId: id, locked }),
  });
}
