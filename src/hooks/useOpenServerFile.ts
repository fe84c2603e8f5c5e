import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { openServerFile } from "@/platform/sharing";
import type { Handover, OutgoingFile } from "@/platform/sharing.types";
import { useSession } from "./useSession";

export function useOpenServerFile(file: OutgoingFile): UseMutationResult<void, Error, Handover> {
  const { api } = useSession();
  return useMutation({ mutationFn: (how) => openServerFile(api, file, how) });
}
