import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { useDesk } from "@/hooks/layout/useWide";
import { joinDetails } from "@/i18n/format";
import { acceptTap } from "@/platform/tapGuard";
import { theme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Row } from "./Row";
import { SurfaceContext } from "./surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const ACTIONS_WIDTH = 2 * theme.sizes.control + theme.spacing.sm;

export type TableColumn<Item> = {
  title: string;
  /** Its share of the table's width. The default is 1. */
  share?: number;
  /** Text, or an element such as a badge or a bar. No controls. */
  cell: (item: Item) => ReactNode;
  /** What a row shows instead, having no column titles: "3 modules" for "3", or null for nothing. */
  inRow?: (item: Item) => ReactNode;
};

export type TableLayout<Item> = {
  /** The table's name for screen readers. */
  label: string;
  /** The first names the item. In a row the other texts are joined below it, and the elements follow. */
  columns: readonly [
    Omit<TableColumn<Item>, "cell" | "inRow"> & { cell: (item: Item) => string },
    ...TableColumn<Item>[],
  ];
  icon?: (item: Item) => IconName;
  onOpen?: (item: Item) => void;
  /** At most two icon buttons, at the end of the row. Keep their sheets outside the table, or a tap in one opens the item. */
  actions?: (item: Item) => ReactNode;
};

const widthOf = ({ share = 1 }: { share?: number }): ViewStyle => ({ flex: share });
const isText = (content: ReactNode): content is string | number => ["string", "number"].includes(typeof content);

export function TableFrame<Item>(props: TableLayout<Item> & { children: ReactNode }): ReactElement {
  const { label, columns, actions, children } = props;
  const { t } = useTranslation();
  const titles = columns.map((column) => ({ title: column.title, style: widthOf(column) }));
  if (actions) titles.push({ title: t("common.actions"), style: styles.actions });
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.titles]}>
        {titles.map(({ title, style }) => (
          <View key={title} role="columnheader" style={style}>
            <Text variant="label" ink="secondary">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

export type TableRowProps<Item> = TableLayout<Item> & { item: Item };

export function TableRow<Item>(props: TableRowProps<Item>): ReactElement {
  return useDesk() ? <Cells {...props} /> : <Stacked {...props} />;
}

function Stacked<Item>({
  item,
  columns: [first, ...others],
  icon,
  onOpen,
  actions,
}: TableRowProps<Item>): ReactElement {
  const contents = others.map(({ cell, inRow = cell }) => inRow(item));
  const elements = contents.filter((content) => !!content && !isText(content));
  return (
    <ListRow
      icon={icon?.(item)}
      title={first.cell(item)}
      detail={joinDetails(...contents.filter(isText).map(String))}
      onPress={onOpen && (() => onOpen(item))}
      trailing={actions?.(item)}
    >
      {elements.length > 0 && (
        <Row wrap gap="xs" style={styles.elements}>
          {elements.map((element, index) => (
            <Fragment key={index}>{element}</Fragment>
          ))}
        </Row>
      )}
    </ListRow>
  );
}

/** A pointer opens the item anywhere on its row. Keyboards and screen readers use the button in the first cell. */
function Cells<Item>({ item, columns: [first, ...others], icon, onOpen, actions }: TableRowProps<Item>): ReactElement {
  const [hovered, setHovered] = useState(false);
  const name = (
    <Row gap="md">
      {icon && <Icon name={icon(item)} />}
      <Text variant="strong">{first.cell(item)}</Text>
    </Row>
  );
  const cells = (
    <SurfaceContext value={hovered ? "card" : "page"}>
      <View role="rowheader" style={widthOf(first)}>
        {onOpen ? (
          <Tappable style={styles.name} onPress={() => onOpen(item)}>
            {name}
          </Tappable>
        ) : (
          name
        )}
      </View>
      {others.map((column) => {
        const content = column.cell(item);
        return (
          <Row key={column.title} wrap gap="xs" role="cell" style={widthOf(column)}>
            {isText(content) ? (
              <Text variant="detail" ink="secondary">
                {content}
              </Text>
            ) : (
              content
            )}
          </Row>
        );
      })}
      {actions && (
        <Row role="cell" style={styles.actions}>
          {actions(item)}
        </Row>
      )}
    </SurfaceContext>
  );
  const style = [styles.row, styles.item, hovered && styles.hovered];
  if (!onOpen)
    return (
      <View role="row" style={style}>
        {cells}
      </View>
    );
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      style={style}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={(event) => acceptTap(event) && onOpen(item)}
    >
      {cells}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  titles: { minHeight: theme.sizes.target, borderRadius: theme.radius.field, backgroundColor: theme.colors.card },
  item: {
    minHeight: theme.sizes.target + 2 * theme.spacing.sm,
    borderBottomWidth: theme.sizes.line,
    borderBottomColor: theme.colors.card,
  },
  hovered: { borderRadius: theme.radius.field, backgroundColor: theme.colors.card },
  elements: { paddingVertical: theme.spacing.xxs },
  name: { justifyContent: "center", borderRadius: theme.radius.mark },
  actions: { width: ACTIONS_WIDTH },
});
