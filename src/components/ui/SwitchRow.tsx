import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "@/platform/haptics";
import { theme } from "@/theme";
import { Column } from "./Column";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const TRACK_WIDTH = 48;
const KNOB = 22;

export type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      style={styles.row}
      onPress={() => {
        haptics.select();
        onChange(!value);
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
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md, borderRadius: theme.radius.field },
  track: {
    width: TRACK_WIDTH,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: theme.colors.primary },
  knob: { width: KNOB, height: KNOB, borderRadius: theme.radius.round, backgroundColor: theme.colors.page },
  knobOn: { backgroundColor: theme.colors.accent },
  disabled: { opacity: theme.opacity.disabled },
});
