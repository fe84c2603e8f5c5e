import { reportError } from "@/offline/reportError";

/** Reports what nothing caught, then lets React Native deal with it as it would have. */
export function reportUncaughtErrors(): void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, "uncaught");
    usualHandler(error, isFatal);
  });
}
