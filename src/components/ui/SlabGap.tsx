import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWide } from "@/hooks/layout/useWide";
import { theme } from "@/theme";

const GAP = 6;

/** Splits a page into white slabs with rounded corners. On a phone it runs through the gutters. */
export function SlabGap(): ReactElement {
  if (useWide()) return <View style={styles.rule} />;
  return (
    <View style={styles.gap}>
      <View style={[styles.edge, styles.above]} />
      <View style={[styles.edge, styles.below]} />
    </View>
  );
}

const corner = theme.radius.control;
const styles = StyleSheet.create({
  rule: { height: GAP, borderRadius: theme.radius.round, backgroundColor: theme.colors.card },
  gap: {
    gap: GAP,
    marginHorizontal: -theme.spacing.lg,
    marginVertical: -theme.spacing.sm,
    backgroundColor: theme.colors.card,
    zIndex: -1,
  },
  edge: { height: corner, backgroundColor: theme.colors.page },
  above: { borderBottomLeftRadius: corner, borderBottomRightRadius: corner },
  below: { borderTopLeftRadius: corner, borderTopRightRadius: corner },
});
