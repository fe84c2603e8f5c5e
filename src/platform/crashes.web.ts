import { reportError } from "@/offline/reportError";

export function reportUncaughtErrors(): void {
  window.addEventListener("error", ({ error }) => reportError(error, "uncaught"));
  window.addEventListener("unhandledrejection", ({ reason }) => reportError(reason, "uncaught"));
}
