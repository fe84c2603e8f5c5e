import type { UseInfiniteQueryResult, UseMutationResult } from "@tanstack/react-query";
import type { Passkey } from "@/domain/schemas/passkeys";
import { createPasskey } from "@/platform/passkeys";
import { useApiList } from "../api/useApiList";
import { useApiMutation } from "../api/useApiMutation";

export function usePasskeys(): UseInfiniteQueryResult<Passkey[]> {
  return useApiList("GET /me/passkeys", {});
}

export function useAddPasskey(): UseMutationResult<unknown, Error, void> {
  return useApiMutation(async (api) => {
    const credential = await createPasskey(await api.call("POST /me/passkeys/options"));
    return api.call("POST /me/passkeys", { body: { credential } });
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  return useApiMutation((api, id: string) => api.call("DELETE /me/passkeys/{id}", { params: { id } }));
}
