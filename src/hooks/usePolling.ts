import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useReachable } from "./useReachable";

/** Calls `poll` at intervals while its screen is in view, the app is in front and the server can be reached. */
export function usePolling(poll: () => unknown, everyMs: number): void {
  const focused = useIsFocused();
  const reachable = useReachable();
  const tick = useEffectEvent(() => void (AppState.currentState === "active" && poll()));
  useEffect(() => {
    if (!focused || !reachable) return;
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [focused, reachable, everyMs]);
}
