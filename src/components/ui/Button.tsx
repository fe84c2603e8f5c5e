import { use, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme, type Surface } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { SurfaceContext } from "./surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export type ButtonVariant = "primary" | "accent" | "quiet" | "plain" | "danger" | "quietDanger";

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows the icon alone. `label` is still its name. */
  iconOnly?: boolean;
  /** A pill as wide as its label. */
  compact?: boolean;
  /** Ignores presses but keeps the focus. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name that contains the label, where several buttons share one. */
  "aria-label"?: string;
};

function colorsOf(variant: ButtonVariant, surface: Surface): { fill: string; ink: string } {
  const { inset, inks } = theme.surfaces[surface];
  return {
    primary: surface === "hero" ? theme.tones.accent : theme.tones.primary,
    accent: theme.tones.accent,
    danger: theme.tones.danger,
    quiet: { fill: inset, ink: inks.brand },
    quietDanger: { fill: inset, ink: inks.danger },
    plain: { fill: theme.colors.clear, ink: inks.brand },
  }[variant];
}

function BusyMark({ color }: { color: string }): ReactElement {
  if (!useMotion()) return <Icon name="hourglass-empty" size="medium" color={color} />;
  return (
    <View aria-hidden>
      <ActivityIndicator color={color} />
    </View>
  );
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, iconOnly, compact, busy, disabled, variant = iconOnly ? "quiet" : "primary" } = props;
  const { fill, ink } = colorsOf(variant, use(SurfaceContext));
  const shape = iconOnly ? styles.round : compact ? styles.compact : styles.full;
  return (
    <Tappable
      aria-label={props["aria-label"] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, shape, { backgroundColor: fill }, disabled && styles.disabled]}
    >
      {busy ? <BusyMark color={ink} /> : icon && <Icon name={icon} size={iconOnly ? "large" : "medium"} color={ink} />}
      {!iconOnly && (
        <Text variant={compact ? "label" : "strong"} centered style={{ color: ink }}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: theme.spacing.sm },
  full: {
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.control,
    maxWidth: "100%",
  },
  compact: {
    alignSelf: "flex-start",
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.card,
    maxWidth: "100%",
  },
  round: { width: theme.sizes.target, height: theme.sizes.target, borderRadius: theme.radius.round },
  disabled: { opacity: theme.opacity.disabled },
});
