import { AccessibilityInfo, TextInput, type Text, type View } from "react-native";

/** Takes the screen reader to a heading. */
export function focusHeading(heading: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(heading, "focus");
}

/** For a screen that has come to the front. Gives what to call when it leaves. */
export function enterScreen(_screen: View, heading: Text): () => void {
  if (!TextInput.State.currentlyFocusedInput()) focusHeading(heading);
  return () => undefined;
}

/** Called before a sheet opens. Gives what to call once it has closed. A phone's own modal returns the focus. */
export function rememberFocus(): () => void {
  return () => undefined;
}
