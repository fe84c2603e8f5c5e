import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWide } from "@/hooks/layout/useWide";
import { theme, type SpacingName } from "@/theme";
import { Column } from "./Column";

export type TwoColumnsProps = {
  first: ReactNode;
  second: ReactNode;
  /** Which column gets three fifths of the width. They are equal by default. */
  wider?: "first" | "second";
  gap?: SpacingName;
};

/** Side by side on a tablet and stacked on a phone. Turning the device keeps the children's state. */
export function TwoColumns({ first, second, wider, gap = "lg" }: TwoColumnsProps): ReactElement {
  const wide = useWide();
  return (
    <View style={wide ? styles.beside : { gap: theme.spacing[gap] }}>
      <Column gap={gap} style={wide && { flex: wider === "first" ? 3 : 2 }}>
        {first}
      </Column>
      <Column gap={gap} style={wide && { flex: wider === "second" ? 3 : 2 }}>
        {second}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: "row", alignItems: "flex-start", gap: theme.spacing.xl } });
