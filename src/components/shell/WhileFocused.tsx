import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export type WhileFocusedProps = { children: ReactNode };

/** A tab that was left stays mounted behind the open one, where a keyboard would still reach its controls. */
export function WhileFocused({ children }: WhileFocusedProps): ReactElement {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
