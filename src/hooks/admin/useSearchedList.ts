import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useSettled } from "../forms/useSettled";
import { useServerList } from "../useServerList";

export type SearchedList<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  searching: boolean;
  /** The props of its search field. */
  search: { value: string; onChangeText(text: string): void };
};

/** The list at `path`, narrowed by `?q=` as the user types. Until then it is the one at `wholePath`. */
export function useSearchedList<Item>(path: string, wholePath: string = path): SearchedList<Item> {
  const [value, onChangeText] = useState("");
  const words = useSettled(value.trim());
  const query = useServerList<Item>(words ? `${path}?q=${encodeURIComponent(words)}` : wholePath, {
    keepPrevious: true,
  });
  return { query, searching: words !== "", search: { value, onChangeText } };
}
