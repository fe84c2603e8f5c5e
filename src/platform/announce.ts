import { AccessibilityInfo, Platform } from "react-native";

/** Android and browsers speak live regions by themselves. iOS has none. */
export function announce(message: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}
