import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme } from "@/theme";
import { usePalette } from "./surface";

const CARD_HEIGHT = 132;
const PULSE_MS = 800;

export type SkeletonProps = { shape?: "card" | "row" | "line"; count?: number };

export function Skeleton({ shape = "card", count = 3 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().inset;
  const motion = useMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!motion) return;
    // As an interaction, the endless pulse would keep a list from drawing more items.
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== "web",
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [motion, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={[styles.stack, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles[shape], { backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: theme.spacing.md },
  card: { height: CARD_HEIGHT, borderRadius: theme.radius.card },
  row: { height: theme.sizes.row, borderRadius: theme.radius.control },
  line: { height: theme.typography.detail.lineHeight, borderRadius: theme.radius.mark },
});
