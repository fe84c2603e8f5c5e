import { useQuery } from "@tanstack/react-query";
import type { ProgramDetail } from "@/domain/schemas/catalog";
import { ServerError } from "@/offline/connection";
import { useServerData } from "../useServerData";
import { useSession } from "../useSession";

export type ProgramQuery = { data: ProgramDetail | undefined; error: unknown; refetch(): unknown };

/** The server's reply or its saved copy, and failing both the downloaded package's outline. */
export function useProgramDetail(programId: string): ProgramQuery {
  const { library } = useSession();
  const reply = useServerData<ProgramDetail>(`/programs/${encodeURIComponent(programId)}`, { saved: true });
  const packaged = useQuery({
    queryKey: ["packaged outline", programId],
    queryFn: () => library.savedProgram(programId),
    enabled: reply.data === undefined,
  });
  const refused = reply.error instanceof ServerError && [403, 404].includes(reply.error.status);
  return {
    data: refused ? undefined : (reply.data ?? packaged.data ?? undefined),
    error: packaged.isLoading && !refused ? null : reply.error,
    refetch: reply.refetch,
  };
}
