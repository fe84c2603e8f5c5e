import { useApiMutation } from "../api/useApiMutation";

export type Write = <Reply = void>(method: string, path: string, body?: unknown) => Promise<Reply>;

/** Sends a change, after which what is on screen is read again. */
export function useWrite(): Write {
  const { mutateAsync } = useApiMutation(
    (api, { path, ...options }: { path: string; method: string; body?: unknown }) => api.json(path, options),
  );
  return <Reply>(method: string, path: string, body?: unknown) =>
    mutateAsync({ method, path, body }) as Promise<Reply>;
}
