import { AccessibilityInfo, type GestureResponderEvent } from "react-native";
import { DOUBLE_TAP } from "@/domain/doubleTap";

let last: { pageX: number; pageY: number; timestamp: number } | undefined;

// VoiceOver activates a control by simulating a touch at its centre.
let screenReaderOn = false;
const follow = (on: boolean): void => void (screenReaderOn = on);
void AccessibilityInfo.isScreenReaderEnabled().then(follow);
AccessibilityInfo.addEventListener("screenReaderChanged", follow);

/** False for the second tap of a double tap, which was aimed at what the first one changed or replaced. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  // A key press has no place on the screen.
  if (screenReaderOn || event?.nativeEvent.pageX === undefined) return true;
  // The system's own time of the touch, which a busy app does not stretch.
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const repeats =
    last !== undefined &&
    timestamp - last.timestamp < DOUBLE_TAP.withinMs &&
    Math.max(Math.abs(pageX - last.pageX), Math.abs(pageY - last.pageY)) <= DOUBLE_TAP.reach;
  if (!repeats) last = { pageX, pageY, timestamp };
  return !repeats;
}
