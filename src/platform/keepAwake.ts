import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

/** Keeps the screen on until the returned function is called. Where the system refuses, nothing happens. */
export function keepAwake(tag: string): () => void {
  const ask = (): Promise<unknown> => activateKeepAwakeAsync(tag).catch(String);
  const letGo = (): Promise<unknown> => deactivateKeepAwake(tag).catch(String);
  let asked = ask();
  // A browser drops the lock whenever its tab is hidden.
  const watcher = AppState.addEventListener("change", (state) => {
    if (state === "active") asked = asked.then(letGo).then(ask);
  });
  return () => {
    watcher.remove();
    void asked.then(letGo);
  };
}
