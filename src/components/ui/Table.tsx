import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useDesk } from "@/hooks/layout/useWide";
import { PagedList, type PagedListProps } from "./PagedList";
import { TableFrame, TableRow, type TableLayout } from "./TableRow";

export type { TableColumn } from "./TableRow";

export type TableProps<Item> = TableLayout<Item> & { items: readonly Item[] };

/** A table from 1,024 wide and rows below that, for a short list inside a page that scrolls. */
export function Table<Item extends { id: string }>({ items, ...layout }: TableProps<Item>): ReactElement {
  const rows = items.map((item) => <TableRow key={item.id} item={item} {...layout} />);
  return useDesk() ? <TableFrame {...layout}>{rows}</TableFrame> : <View>{rows}</View>;
}

export type PagedTableProps<Item> = TableLayout<Item> & Pick<PagedListProps<Item>, "query" | "header" | "empty">;

/** A `Table` that is virtualised and fetches pages. It fills a `Screen` whose body is "list". */
export function PagedTable<Item extends { id: string }>(props: PagedTableProps<Item>): ReactElement {
  const { query, header, empty, ...layout } = props;
  const desk = useDesk();
  const frame = (rows: ReactNode): ReactNode => (desk ? <TableFrame {...layout}>{rows}</TableFrame> : rows);
  return (
    <PagedList
      shape="row"
      query={query}
      header={header}
      empty={empty}
      frame={frame}
      renderItem={(item) => <TableRow item={item} {...layout} />}
    />
  );
}
