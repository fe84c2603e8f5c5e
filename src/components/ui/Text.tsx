import type { ReactElement, Ref } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { theme, type Ink, type TextVariant } from "@/theme";
import { usePalette } from "./surface";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  ink?: Ink;
  /** Makes it a heading of this level. The screen's title is level 1. */
  heading?: 1 | 2 | 3 | 4;
  centered?: boolean;
  ref?: Ref<NativeText>;
};

export function Text({ variant = "body", ink = "main", heading, centered, style, ...rest }: TextProps): ReactElement {
  const color = usePalette().inks[ink];
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      maxFontSizeMultiplier={theme.sizes.largestText / theme.typography[variant].fontSize}
      style={[styles.text, styles[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...theme.typography,
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
