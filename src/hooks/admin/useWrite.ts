import type { CallOptions } from "@/offline/connection";
import { useServerAction } from "../useServerAction";

export type Write = <Reply = void>(method: CallOptions["method"], path: string, body?: unknown) => Promise<Reply>;

/** Sends a change, after which what is on screen is read again. */
export function useWrite(): Write {
  const { mutateAsync } = useServerAction((link, { path, ...options }: CallOptions & { path: string }) =>
    link.json(path, options),
  );
  return <Reply>(method: CallOptions["method"], path: string, body?: unknown) =>
    mutateAsync({ method, path, body }) as Promise<Reply>;
}
