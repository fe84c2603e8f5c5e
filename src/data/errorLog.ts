import { createErrorLog } from "@/offline/errorLog";
import { onErrorReported } from "@/offline/reportError";
import { systemClock } from "@/offline/systemClock";
import { reportUncaughtErrors } from "@/platform/crashes";
import { keyValueStore } from "@/platform/keyValueStore";

export const errorLog = createErrorLog(keyValueStore, systemClock);

/** Call once, before anything else starts. */
export function startErrorLog(): void {
  onErrorReported((error, during) => {
    if (process.env.NODE_ENV === "development") console.debug(during, error);
    void errorLog.add(error, during);
  });
  reportUncaughtErrors();
}
