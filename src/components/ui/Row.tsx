import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { theme, type SpacingName } from "@/theme";

export type RowProps = ViewProps & {
  gap?: SpacingName;
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
  /** Aligns the children's tops instead of their middles. */
  top?: boolean;
};

export function Row({ gap = "sm", wrap, spread, top, style, ...rest }: RowProps): ReactElement {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <View style={[layout, { gap: theme.spacing[gap] }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
