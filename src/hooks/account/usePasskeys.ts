import type { UseMutationResult } from "@tanstack/react-query";
import type { CreationOptions } from "@/domain/schemas/passkeys";
import { createPasskey } from "@/platform/passkeys";
import { useServerAction } from "../useServerAction";

export const PASSKEYS_PATH = "/me/passkeys";

export function useAddPasskey(): UseMutationResult<unknown, Error, void> {
  return useServerAction(async (link) => {
    const options = await link.json<CreationOptions>(`${PASSKEYS_PATH}/options`, { method: "POST" });
    return link.json(PASSKEYS_PATH, { method: "POST", body: { credential: await createPasskey(options) } });
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
  return useServerAction((link, id: string) => link.json(`${PASSKEYS_PATH}/${id}`, { method: "DELETE" }));
}
