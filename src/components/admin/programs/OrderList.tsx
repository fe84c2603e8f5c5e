import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Text } from "@/components/ui";
import { moved } from "@/domain/authoringDrafts";
import { theme } from "@/theme";
import { Gradually } from "../shared/Gradually";
import { MoveButtons } from "../shared/MoveButtons";
import type { DragListProps, DrawDragList } from "./Dragging";

/** Without `drawDraggable`, the rows have only their move buttons. */
export type OrderListProps = Omit<DragListProps, "renderRow"> & { drawDraggable?: DrawDragList };

export function OrderList({ ids, titleOf, drawDraggable, onChange }: OrderListProps): ReactElement {
  const renderRow = (id: string, index: number, handle?: ReactNode): ReactElement => (
    <Card key={id} style={[styles.row, !!handle && styles.withHandle]}>
      {handle}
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

  if (drawDraggable) return drawDraggable({ ids, titleOf, renderRow, onChange });
  return (
    <Column gap="sm">
      <Gradually of="rows">{ids.map((id, index) => renderRow(id, index))}</Gradually>
    </Column>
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
});
