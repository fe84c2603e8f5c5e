import type { UseMutationResult } from "@tanstack/react-query";
import type { CreationOptions } from "@/domain/schemas/passkeys";
import { createPasskey } from "@/platform/passkeys";
import { useApiMutation } from "../api/useApiMutation";

export const PASSKEYS_PATH = "/me/passkeys";

export function useAddPasskey(): UseMutationResult<unknown, Error, void> {
  return useApiMutation(async (api) => {
    const options = await api.json<CreationOptions>(`${PASSKEYS_PATH}/options`, { method: "POST" });
    return api.json(PASSKEYS_PATH, { method: "POST", body: { credential: await createPasskey(options) } });
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  return useApiMutation((api, id: string) => api.json(`${PASSKEYS_PATH}/${id}`, { method: "DELETE" }));
}
