import type { QueryClient, QueryFilters } from "@tanstack/react-query";
import { addressOf } from "@/domain/endpoints";
import type { Thread, ThreadEvent } from "@/domain/schemas/forums";

const addressOfThread = (id: string): string => addressOf("GET /threads/{id}", { params: { id } });

/** The thread and the pages of its posts. */
export function queriesOfThread(id: string): QueryFilters {
  const address = addressOfThread(id);
  return { predicate: ({ queryKey }) => String(queryKey[0]).startsWith(address) };
}

export function fetchedThread(queries: QueryClient, id: string): Thread | undefined {
  return queries.getQueryData([addressOfThread(id)]);
}

/** Resolves to whether it succeeded. A failure shows through the queries themselves. */
export async function refetchThread(queries: QueryClient, id: string): Promise<boolean> {
  // A request already on its way may be older than the subscription.
  await queries.cancelQueries(queriesOfThread(id));
  return queries.refetchQueries({ ...queriesOfThread(id), type: "active" }, { throwOnError: true }).then(
    () => true,
    () => false,
  );
}

/** The socket's events bring the count, the lock and the title, so that a reply makes no reader ask the server. */
export function updateThread(queries: QueryClient, { threadId, thread }: ThreadEvent): void {
  const queryKey = [addressOfThread(threadId)];
  if (thread && !queries.isFetching({ queryKey })) queries.setQueryData(queryKey, thread);
  else void queries.invalidateQueries({ queryKey });
}
