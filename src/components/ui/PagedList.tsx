import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps, type ScrollViewProps } from "react-native";
import { useWide } from "@/hooks/layout/useWide";
import { theme } from "@/theme";
import { Column } from "./Column";
import { ErrorState } from "./ErrorState";
import { QueryView } from "./QueryView";
import { Skeleton, type SkeletonProps } from "./Skeleton";

/** The part of an infinite query that the list reads. `data` holds the items of all pages so far. */
export type PagedQuery<Item> = {
  data: readonly Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
};

export type PagedListProps<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the items, and stays while they load or fail. */
  header?: ReactNode;
  empty: ReactNode;
  /** Cards stand apart; rows touch. It also shapes the skeleton. */
  shape?: Exclude<SkeletonProps["shape"], "line">;
  /** Two columns from 768 wide. */
  grid?: boolean;
  /** Wraps the items, and neither the header nor the empty state. A table needs that. */
  frame?: (items: ReactNode) => ReactNode;
  /** Passed on to the `FlatList`, over what is set here. */
  listProps?: Partial<FlatListProps<Item>>;
  ref?: Ref<FlatList<Item>>;
};

type FramedItemsProps = ScrollViewProps &
  Pick<PagedListProps<unknown>, "frame"> & { above: ReactNode; below: ReactNode };

function FramedItems({ above, below, frame, children, ...scrolling }: FramedItemsProps): ReactElement {
  return (
    <ScrollView {...scrolling}>
      {above}
      {frame ? frame(children) : children}
      {below}
    </ScrollView>
  );
}

/** A virtualised list that fetches the next page near its end. It fills a `Screen` whose body is "list". */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, header, empty, shape = "card", grid, frame, listProps, ref } = props;
  const columns = useWide() && grid ? 2 : 1;
  // Padding and not a gap, which the list would leave out when it stands in for items that are not drawn.
  const cell = [shape === "card" && styles.apart, columns === 2 && styles.half];
  const more = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={() => void query.fetchNextPage?.()} />
  ) : (
    <Skeleton shape={shape} count={1} />
  );

  const above = header ? <Column style={styles.apart}>{header}</Column> : null;
  const below = query.hasNextPage ? more : null;
  const around: Partial<FlatListProps<Item>> = frame
    ? {
        renderScrollComponent: (scrolling) => (
          <FramedItems {...scrolling} above={above} below={below} frame={query.data?.length ? frame : undefined} />
        ),
      }
    : { ListHeaderComponent: above, ListFooterComponent: below };

  function reachEnd(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage?.();
  }

  return (
    <FlatList
      key={columns}
      ref={ref}
      tabIndex={0}
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={cell}>{renderItem(item)}</View>}
      {...around}
      ListEmptyComponent={
        <View>
          <QueryView query={query} skeleton={<Skeleton shape={shape} count={4} />}>
            {() => empty}
          </QueryView>
        </View>
      }
      // Dropped during a fetch and then armed again, because the list reports each end only once.
      onEndReached={query.isFetching ? undefined : reachEnd}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      columnWrapperStyle={columns === 2 ? styles.pair : undefined}
      {...listProps}
    />
  );
}

const halfGap = theme.spacing.md / 2;
const styles = StyleSheet.create({
  list: { marginHorizontal: -theme.spacing.lg, outlineOffset: -theme.sizes.focusLine },
  content: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.xxs, paddingBottom: theme.spacing.xl },
  apart: { paddingBottom: theme.spacing.md },
  pair: { marginHorizontal: -halfGap },
  half: { width: "50%", paddingHorizontal: halfGap },
});
