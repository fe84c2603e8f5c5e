import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import type Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Card, Column, Icon, Text } from "@/components/ui";
import { moved } from "@/domain/authoringDrafts";
import { useMotion } from "@/hooks/layout/useMotion";
import { theme } from "@/theme";
import { Gradually } from "../shared/Gradually";
import { MoveButtons } from "../shared/MoveButtons";

export type OrderListProps = {
  ids: string[];
  titleOf: (id: string) => string;
  draggable: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange: (ids: string[], movedId: string) => void;
};

export function OrderList({ ids, titleOf, draggable, scrollRef, onChange }: OrderListProps): ReactElement {
  const still = !useMotion() && { activeItemScale: 1, activationAnimationDuration: 0, dropAnimationDuration: 0 };

  const row = (id: string, index: number): ReactElement => (
    <Card key={id} style={[styles.row, draggable && styles.withHandle]}>
      {draggable && (
        <Sortable.Handle>
          <View testID={`drag-${titleOf(id)}`} style={styles.handle}>
            <Icon name="drag-indicator" ink="faint" />
          </View>
        </Sortable.Handle>
      )}
      <Column grow>
        <Text variant="strong">{titleOf(id)}</Text>
      </Column>
      <MoveButtons
        title={titleOf(id)}
        index={index}
        count={ids.length}
        onMove={(to) => onChange(moved(ids, index, to), id)}
      />
    </Card>
  );

  if (!draggable)
    return (
      <Column gap="sm">
        <Gradually of="rows">{ids.map(row)}</Gradually>
      </Column>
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
      renderItem={({ item, index }) => row(item, index)}
      {...still}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderRadius: theme.radius.control,
  },
  withHandle: { paddingLeft: theme.spacing.none },
  handle: { width: theme.sizes.target, height: theme.sizes.target, alignItems: "center", justifyContent: "center" },
});
