import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { theme, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { usePalette } from "./surface";
import { Text } from "./Text";

export type BadgeProps = { label: string; tone?: Tone | "neutral"; icon?: IconName };

/** In a column, put it in a `Row` so that it keeps its own width. */
export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { inset, inks } = usePalette();
  const { fill, ink } = tone === "neutral" ? { fill: inset, ink: inks.secondary } : theme.tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="small" color={ink} />}
      <Text variant="tag" style={{ color: ink }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.xs, borderRadius: theme.radius.field },
});
