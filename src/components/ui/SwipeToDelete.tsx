import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme } from "@/theme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

export type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

/** A shortcut for fingers, hidden from keyboards and screen readers: the row needs its own visible button too. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState<number>();
  const motion = useMotion();

  function press(): void {
    strip.current?.scrollTo({ x: 0, animated: motion });
    onDelete();
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.content, { width }]}>{children}</View>
      <Tappable aria-hidden tabIndex={-1} testID="swipe-delete" style={styles.bin} onPress={press}>
        <Icon name="delete-outline" color={theme.tones.danger.ink} />
      </Tappable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -theme.spacing.sm },
  content: { paddingHorizontal: theme.spacing.sm },
  bin: {
    flexGrow: 1,
    width: theme.sizes.row,
    alignItems: "center",
    justifyContent: "center",
    marginRight: theme.spacing.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.tones.danger.fill,
  },
});
