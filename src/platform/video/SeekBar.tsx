import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { theme } from "@/theme";
import type { SeekBarProps } from "./types";

export function SeekBar({ label, valueText, positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  // A new value would pull the thumb from under her finger.
  const [heldAtSec, setHeldAtSec] = useState<number>();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={heldAtSec ?? positionSec}
      maximumValue={durationSec}
      minimumTrackTintColor={theme.colors.primary}
      maximumTrackTintColor={theme.colors.outline}
      thumbTintColor={theme.colors.primary}
      style={styles.bar}
      onSlidingStart={() => setHeldAtSec(positionSec)}
      onSlidingComplete={(sec) => {
        onSeek(sec);
        setHeldAtSec(undefined);
      }}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: theme.sizes.target } });
