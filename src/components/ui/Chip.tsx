import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { theme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { usePalette } from "./surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export type ChipProps = {
  label: string;
  onPress: () => void;
  active?: boolean;
  /** Makes it a switch. */
  checked?: boolean;
  /** After the label: "expand-more" for a chip that opens a sheet, "close" for one that removes itself. */
  icon?: IconName;
  "aria-label"?: string;
};

export function Chip({ label, onPress, checked, active = checked, icon, "aria-label": name }: ChipProps): ReactElement {
  const { inset, inks } = usePalette();
  const { fill, ink } = active ? theme.tones.primary : { fill: inset, ink: inks.main };
  return (
    <Tappable
      aria-label={name}
      onPress={onPress}
      style={styles.target}
      {...(checked !== undefined && { role: "switch", "aria-checked": checked })}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: fill }]}>
        <Text variant="label" style={{ color: ink }}>
          {label}
        </Text>
        {icon && <Icon name={icon} size="medium" color={ink} />}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", borderRadius: theme.radius.card },
  chip: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm, borderRadius: theme.radius.card },
});
