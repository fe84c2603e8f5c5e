import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";
import { observable } from "@/offline/observable";

const allowed = observable(false);
const follow = (reduced: boolean): void => allowed.set(!reduced);

void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener("reduceMotionChanged", follow);

/** False when the system asks for reduced motion, and until it has answered. */
export function useMotion(): boolean {
  return useSyncExternalStore(allowed.subscribe, allowed.get);
}
