import { useMutation, useQuery, type UseInfiniteQueryResult, type UseMutationResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { certificateStorage, openCertificate } from "@/data/certificates";
import { addressOf } from "@/domain/endpoints";
import { keptCertificateSchema, type Certificate } from "@/domain/schemas/certificates";
import { reportAs } from "@/offline/reportError";
import { listCertificates, mendCopies, readCopies, type ListedCertificate } from "@/offline/storedCertificates";
import type { SyncState } from "@/offline/sync";
import type { Handover } from "@/platform/sharing.types";
import { useApiList } from "../api/useApiList";
import { useSession } from "../useSession";

const LIST = { queryKey: [addressOf("GET /certificates")] };
const COPIES = { queryKey: ["stored certificates"] };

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
      void queries.cancelQueries(LIST).then(() => queries.invalidateQueries(LIST));
    });
  }, [sync, queries]);
}

/** Each answer of the server is a chance to replace copies that are damaged or out of date. */
function useMending({ data: issued, isSuccess, isFetching }: UseInfiniteQueryResult<Certificate[]>): void {
  const session = useSession();
  useEffect(() => {
    if (!isSuccess || isFetching) return;
    mendCopies(certificateStorage(session), session.api, issued)
      .then((mended) => (mended ? session.queries.invalidateQueries(COPIES) : undefined))
      .catch(reportAs("mending stored certificates"));
  }, [session, issued, isSuccess, isFetching]);
}

export function useCertificates(): { listed: ListedCertificate[]; query: UseInfiniteQueryResult<Certificate[]> } {
  const session = useSession();
  const query = useApiList("GET /certificates", {}, { saved: keptCertificateSchema });
  const { data: copies = [] } = useQuery({
    ...COPIES,
    queryFn: () => readCopies(certificateStorage(session)),
    subscribed: useIsFocused(),
  });
  useRefetchOnCompletion();
  useMending(query);
  return { listed: listCertificates(copies, query.data ?? [], !!query.data && !query.hasNextPage), query };
}

export function useOpenCertificate(certificate: Certificate): UseMutationResult<"kept" | "notKept", Error, Handover> {
  const session = useSession();
  return useMutation({
    mutationFn: (how) => openCertificate(session, certificate, how),
    // The list may name a PDF that has since been replaced.
    onError: () => void session.queries.invalidateQueries(LIST),
    // Also after a failure: the copy may have turned out to be damaged.
    onSettled: () => session.queries.invalidateQueries(COPIES),
  });
}
