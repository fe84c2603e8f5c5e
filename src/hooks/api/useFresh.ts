import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

export type Fresh<Data> = Pick<UseQueryResult<Data>, "data" | "error" | "refetch">;

/** Withholds the cached copy. A form filled from it would start out of date. */
export function useFresh<Data>({ data, error, refetch, dataUpdatedAt }: UseQueryResult<Data>): Fresh<Data> {
  const [cachedAt] = useState(dataUpdatedAt);
  return { data: dataUpdatedAt === cachedAt ? undefined : data, error, refetch };
}
