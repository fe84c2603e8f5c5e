import { MutationCache, QueryCache, QueryClient, type QueryFunctionContext } from "@tanstack/react-query";
import type { z } from "zod";
import { NoAnswerError, reconnections, ServerError } from "@/offline/connection";
import { reportAs } from "@/offline/reportError";
import type { SavedReplies } from "@/offline/savedReplies";

export function createQueryClient(): QueryClient {
  // The connection decides what offline means, and the session asks again when it is back.
  const own = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportAs("reading for a screen") }),
    mutationCache: new MutationCache({ onError: reportAs("acting on a tap") }),
    defaultOptions: { queries: { ...own, refetchOnWindowFocus: false }, mutations: own },
  });
}

export type SavedRead<Body> = {
  savedReplies: SavedReplies;
  address: string;
  /** Without it, no copy is kept. */
  saved: z.ZodType<Body> | undefined;
  /** How the query holds a reply, where that is not the reply itself. */
  asData?(body: Body): unknown;
};

/** Asks the server, and meanwhile shows the copy on the device. What the server no longer gives is forgotten. */
export async function readOrShowSaved<Body>(
  { client, queryKey }: Pick<QueryFunctionContext, "client" | "queryKey">,
  read: () => Promise<Body>,
  { savedReplies, address, saved, asData = (body) => body }: SavedRead<Body>,
): Promise<Body> {
  async function showSavedCopy(schema: z.ZodType<Body>): Promise<void> {
    const copy = await savedReplies.read(address, schema);
    if (copy !== undefined) client.setQueryData(queryKey, (shown) => shown ?? asData(copy));
  }

  const showing = saved && client.getQueryData(queryKey) === undefined ? showSavedCopy(saved) : undefined;
  try {
    const before = reconnections.get();
    const body = await read().catch((error: unknown) => {
      // It went out into an outage that has since ended.
      if (error instanceof NoAnswerError && reconnections.get() > before) return read();
      throw error;
    });
    if (saved) void savedReplies.write(address, body);
    return body;
  } catch (error) {
    await showing;
    if (error instanceof ServerError && (error.status === 403 || error.status === 404)) {
      client.getQueryCache().find({ queryKey })?.setState({ data: undefined });
      if (saved) await savedReplies.remove(address);
    }
    throw error;
  }
}
