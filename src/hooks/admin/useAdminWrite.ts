import { ServerError, type Api } from "@/offline/connection";
import { useSession } from "../useSession";

export type AdminWrite = <Result>(send: (api: Api) => Promise<Result>) => Promise<Result>;

/** Sends a change and reads what is on screen again, also after a failure: only the reply may have been lost. */
export function useAdminWrite(): AdminWrite {
  const { api, queries } = useSession();
  return async (send) => {
    try {
      const result = await send(api);
      void queries.invalidateQueries();
      return result;
    } catch (error) {
      const reading = queries.invalidateQueries();
      // A conflict is told together with the change that caused it.
      if (error instanceof ServerError && error.status === 409) await reading;
      throw error;
    }
  };
}
