import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { tabStop } from "@/platform/arrowKeys";
import { haptics } from "@/platform/haptics";
import { theme } from "@/theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const MARK = 24;
const DOT = 10;

export type ChoiceRowProps = {
  role: "radio" | "checkbox";
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  /** Tab passes it by, and its group's arrow keys reach it. */
  skipped?: boolean;
  onPress: () => void;
};

export function ChoiceRow({ role, label, hint, checked, disabled, skipped, onPress }: ChoiceRowProps): ReactElement {
  const tick =
    role === "radio" ? <View style={styles.dot} /> : <Icon name="check" size="small" color={theme.colors.accent} />;
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      {...tabStop(!skipped)}
      style={[styles.row, checked && styles.checkedRow]}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="detail" ink="secondary">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.mark, styles[role], checked && styles.checkedMark]}>{checked && tick}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: theme.sizes.control,
    padding: theme.spacing.md,
    borderRadius: theme.radius.field,
  },
  checkedRow: { backgroundColor: theme.colors.selected },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: theme.sizes.line,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.page,
  },
  radio: { borderRadius: theme.radius.round },
  checkbox: { borderRadius: theme.radius.mark },
  checkedMark: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
  dot: { width: DOT, height: DOT, borderRadius: theme.radius.round, backgroundColor: theme.colors.accent },
});
