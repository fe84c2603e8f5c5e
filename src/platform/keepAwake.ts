import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { reportAs } from "@/offline/reportError";

let calls: Promise<unknown> = Promise.resolve();

/** In order, so that the end of one download cannot undo the start of the next. The system may refuse. */
function inOrder(call: (tag: string) => Promise<void>, tag: string): void {
  calls = calls.then(() => call(tag)).catch(reportAs("keeping the screen on"));
}

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag: string): () => void {
  inOrder(activateKeepAwakeAsync, tag);
  // A browser drops the lock whenever its tab is hidden.
  const watcher = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    inOrder(deactivateKeepAwake, tag);
    inOrder(activateKeepAwakeAsync, tag);
  });
  return () => {
    watcher.remove();
    inOrder(deactivateKeepAwake, tag);
  };
}
