import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { openServerFile } from "@/platform/sharing";
import type { OutgoingFile } from "@/platform/sharing.types";
import { useSession } from "../useSession";

export function useOpenAttachment(file: OutgoingFile): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  return useMutation({ mutationFn: () => openServerFile(api, file) });
}
