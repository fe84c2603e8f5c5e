import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { theme, type SpacingName } from "@/theme";

export type ColumnProps = ViewProps & { gap?: SpacingName; grow?: boolean };

export function Column({ gap = "md", grow, style, ...rest }: ColumnProps): ReactElement {
  return <View style={[{ gap: theme.spacing[gap] }, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
