import { QueryClient, type QueryFunctionContext } from "@tanstack/react-query";
import { ServerError, type Link } from "@/offline/connection";
import type { SavedReplies } from "@/offline/savedReplies";

export function createQueryClient(): QueryClient {
  // The connection decides what offline means, and the session asks again when it is back.
  const own = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: { ...own, refetchOnWindowFocus: false }, mutations: own } });
}

export type ReadOptions<Body> = {
  /** Keep a copy on the device, and show it while the server is being asked. */
  saved?: boolean;
  /** How the query holds a reply, where that is not the reply itself. */
  asData?(body: Body): unknown;
};

export async function readFromServer<Body>(
  { link, savedReplies }: { link: Link; savedReplies: SavedReplies },
  { client, queryKey, signal }: Pick<QueryFunctionContext, "client" | "queryKey" | "signal">,
  path: string,
  { saved, asData = (body) => body }: ReadOptions<Body>,
): Promise<Body> {
  async function showSavedCopy(): Promise<void> {
    const copy = await savedReplies.read<Body>(path);
    if (copy !== undefined) client.setQueryData(queryKey, (shown) => shown ?? asData(copy));
  }

  const showing = saved && client.getQueryData(queryKey) === undefined ? showSavedCopy() : undefined;
  try {
    const body = await link.json<Body>(path, { signal });
    if (saved) void savedReplies.write(path, body);
    return body;
  } catch (error) {
    await showing;
    if (error instanceof ServerError && (error.status === 403 || error.status === 404)) {
      client.getQueryCache().find({ queryKey })?.setState({ data: undefined });
      if (saved) await savedReplies.remove(path);
    }
    throw error;
  }
}
