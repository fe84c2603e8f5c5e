import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { theme } from "@/theme";
import { SurfaceContext } from "./surface";
import { Tappable } from "./Tappable";

export type CardProps = {
  /** The dark green card. A screen has at most one. */
  hero?: boolean;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({ hero, onPress, style, testID, children }: CardProps): ReactElement {
  const surface = hero ? "hero" : "card";
  const frame = { testID, style: [styles.card, { backgroundColor: theme.surfaces[surface].fill }, style] };
  const content = <SurfaceContext value={surface}>{children}</SurfaceContext>;
  return onPress ? (
    <Tappable onPress={onPress} {...frame}>
      {content}
    </Tappable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { padding: theme.spacing.lg, gap: theme.spacing.md, borderRadius: theme.radius.card },
});
