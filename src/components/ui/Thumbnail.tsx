import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { theme, type Tone } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./surface";

const SIDE = 52;

export type ThumbnailProps = { icon: IconName; tone?: Tone };

export function Thumbnail({ icon, tone }: ThumbnailProps): ReactElement {
  const { inset, inks } = usePalette();
  const { fill, ink } = tone ? theme.tones[tone] : { fill: inset, ink: inks.brand };
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIDE, height: SIDE, borderRadius: theme.radius.field, alignItems: "center", justifyContent: "center" },
});
