import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { acceptTap } from "@/platform/tapGuard";
import { theme } from "@/theme";
import { usePalette } from "./surface";

export type TappableProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * The base of every control: a button unless `role` says otherwise, with press feedback and a focus ring.
 * It ignores the second tap of a double tap, whichever control took the first.
 */
export function Tappable({ role = "button", style, onPress, ...rest }: TappableProps): ReactElement {
  const outlineColor = usePalette().inks.brand;

  // react-native-web gives Space to buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== " " || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }
  const keys: object = Platform.OS === "web" && role !== "button" && role !== "link" ? { onKeyDown: pressOnSpace } : {};

  return (
    <Pressable
      role={role}
      onPress={(event) => acceptTap(event) && onPress?.()}
      style={({ pressed }) => [styles.target, { outlineColor }, style, pressed && styles.pressed]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The ring stands off, or it would vanish against a button of its own colour.
  target: { minHeight: theme.sizes.target, minWidth: theme.sizes.target, outlineOffset: theme.sizes.focusLine },
  pressed: { opacity: theme.opacity.pressed },
});
