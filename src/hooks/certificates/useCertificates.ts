import { useMutation, useQuery, type UseInfiniteQueryResult, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { downloadCertificate, openStoredCertificate } from "@/data/certificates";
import type { Certificate } from "@/domain/schemas/certificates";
import { listStoredCertificates } from "@/offline/storedCertificates";
import type { SyncState } from "@/offline/sync";
import { useServerList } from "../useServerList";
import { useSession } from "../useSession";

const PATH = "/certificates";
const STORED = ["storedCertificates"];

export type ListedCertificate = { certificate: Certificate; stored: boolean };

function countCompleted({ courses }: SyncState): number {
  return [...courses.values()].filter(({ enrollment }) => enrollment.status === "completed").length;
}

/** The server issues a certificate in the sync that completes its enrollment. */
function useRefetchOnCompletion(): void {
  const { sync, queries } = useSession();
  useEffect(() => {
    let known = countCompleted(sync.state.get());
    return sync.state.subscribe(() => {
      const before = known;
      known = countCompleted(sync.state.get());
      if (known === before) return;
      // A read already on its way may have left before the certificate existed.
      const list = { queryKey: [PATH] };
      void queries.cancelQueries(list).then(() => queries.invalidateQueries(list));
    });
  }, [sync, queries]);
}

/** The server's list joined with the copies on this device, newest first. */
export function useCertificates(): { listed: ListedCertificate[]; query: UseInfiniteQueryResult<Certificate[]> } {
  const session = useSession();
  const query = useServerList<Certificate>(PATH, { saved: true });
  const { data: copies = [] } = useQuery({ queryKey: STORED, queryFn: () => listStoredCertificates(session) });
  useRefetchOnCompletion();

  const storedIds = new Set(copies.map(({ id }) => id));
  const listed = [...copies, ...(query.data ?? []).filter(({ id }) => !storedIds.has(id))]
    .sort((a, b) => b.issuedAt.localeCompare(a.issuedAt) || b.id.localeCompare(a.id))
    .map((certificate) => ({ certificate, stored: storedIds.has(certificate.id) }));
  return { listed, query };
}

export function useOpenCertificate(): UseMutationResult<"kept" | "notKept", Error, ListedCertificate> {
  const session = useSession();
  return useMutation({
    async mutationFn({ certificate, stored }) {
      if (!stored) return downloadCertificate(session, certificate);
      await openStoredCertificate(session, certificate);
      return "kept";
    },
    // Also after a failure: the system may have removed the copy.
    onSettled: () => session.queries.invalidateQueries({ queryKey: STORED }),
  });
}
