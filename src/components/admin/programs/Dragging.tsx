// Import this lazily: it brings the gesture and animation libraries with it. It imports only them and what Sign-in has, because
// whatever else it shared with the other screens would be moved into the first screen's download.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import type Animated from "react-native-reanimated";
import { useAnimatedRef, type AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/ui";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme } from "@/theme";

type ScrollRef = AnimatedRef<Animated.ScrollView>;

export type DragListProps = {
  ids: string[];
  titleOf: (id: string) => string;
  renderRow: (id: string, index: number, handle: ReactNode) => ReactElement;
  onChange: (ids: string[], movedId: string) => void;
};
export type DrawDragList = (list: DragListProps) => ReactElement;

export type DraggingProps = { children: (scrollRef: ScrollRef, drawList: DrawDragList) => ReactNode };

/** Wraps a screen with draggable lists. Given `scrollRef`, the screen scrolls when a row is dragged to its edge. */
export function Dragging({ children }: DraggingProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView>
      {children(scrollRef, (list) => (
        <DragList {...list} scrollRef={scrollRef} />
      ))}
    </GestureHandlerRootView>
  );
}

function DragList({
  ids,
  titleOf,
  renderRow,
  onChange,
  scrollRef,
}: DragListProps & { scrollRef: ScrollRef }): ReactElement {
  const still = !useMotion() && { activeItemScale: 1, activationAnimationDuration: 0, dropAnimationDuration: 0 };
  const handle = (id: string): ReactElement => (
    <Sortable.Handle>
      <View testID={`drag-${titleOf(id)}`} style={styles.handle}>
        <Icon name="drag-indicator" ink="faint" />
      </View>
    </Sortable.Handle>
  );
  return (
    <Sortable.Grid
      customHandle
      data={ids}
      rowGap={theme.spacing.sm}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      scrollableRef={scrollRef}
      onDragEnd={({ data, key }) => onChange(data, key)}
      renderItem={({ item, index }) => renderRow(item, index, handle(item))}
      {...still}
    />
  );
}

const styles = StyleSheet.create({
  handle: { width: theme.sizes.target, height: theme.sizes.target, alignItems: "center", justifyContent: "center" },
});
