import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconGlyph } from "@/platform/IconGlyph";
import type { Ink } from "@/theme";
import { usePalette } from "./surface";

const SIZES = { small: 16, medium: 20, large: 24, huge: 40 } as const;

export type IconName = ComponentProps<typeof IconGlyph>["name"];
export type IconProps = { name: IconName; size?: keyof typeof SIZES; ink?: Ink; color?: string };

/** Always decorative: the control or text beside it carries the name. Its box is kept while the font loads. */
export function Icon({ name, size = "large", ink = "brand", color }: IconProps): ReactElement {
  const { inks } = usePalette();
  const side = SIZES[size];
  return (
    <View aria-hidden style={[styles.box, { width: side, height: side }]}>
      <IconGlyph name={name} size={side} color={color ?? inks[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: "center", justifyContent: "center" } });
