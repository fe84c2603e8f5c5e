import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { theme } from "@/theme";
import { usePalette } from "./surface";

/** The outlined grey box of text fields and pickers. */
export function useFieldBox({ focused, invalid }: { focused?: boolean; invalid?: boolean }): StyleProp<ViewStyle> {
  const backgroundColor = usePalette().inset;
  return [
    styles.box,
    { backgroundColor },
    (focused || invalid) && styles.marked,
    invalid && styles.invalid,
    invalid && focused && styles.ringed,
  ];
}

const { colors, sizes, spacing } = theme;

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: theme.radius.field,
    borderWidth: sizes.line,
    borderColor: colors.outline,
  },
  // The thicker line takes its room from the padding, so the text stays where it is.
  marked: { borderWidth: sizes.focusLine, borderColor: colors.primary, paddingHorizontal: spacing.md - sizes.line },
  invalid: { borderColor: colors.danger },
  // The line is taken by the error, so the focus needs its own.
  ringed: {
    outlineStyle: "solid",
    outlineWidth: sizes.focusLine,
    outlineOffset: sizes.line,
    outlineColor: colors.primary,
  },
});
