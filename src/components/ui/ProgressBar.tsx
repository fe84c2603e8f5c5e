import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatPercent } from "@/i18n/format";
import { theme } from "@/theme";
import { Badge } from "./Badge";
import { Column } from "./Column";
import { Row } from "./Row";
import { usePalette } from "./surface";
import { Text } from "./Text";

const HEIGHT = 4;

export type ProgressBarProps = {
  percent: number;
  /** Shown over the bar with the percent pill, and the bar's name for screen readers. */
  label: string;
  /** The bar alone. */
  bare?: boolean;
};

export function ProgressBar({ percent, label, bare }: ProgressBarProps): ReactElement {
  const { track, inks } = usePalette();
  const value = Math.min(100, Math.max(0, Math.floor(percent) || 0));
  return (
    <Column gap="sm">
      {!bare && (
        <Row spread>
          <Text variant="label">{label}</Text>
          <Badge tone="accent" label={formatPercent(value)} />
        </Row>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value}
        style={[styles.bar, { backgroundColor: track }]}
      >
        <View style={[styles.bar, { width: `${value}%`, backgroundColor: inks.brand }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: HEIGHT, borderRadius: theme.radius.round } });
