import { AppState } from "react-native";
import type { Observable } from "@/offline/observable";

/** False already while iOS is about to leave the app, which is when a transfer must start if it is to run at once. */
export const inFront: Observable<boolean> = {
  get: () => AppState.currentState !== "background" && AppState.currentState !== "inactive",
  subscribe(listener) {
    const watcher = AppState.addEventListener("change", listener);
    return () => watcher.remove();
  },
};
