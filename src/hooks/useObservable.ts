import { useSyncExternalStore } from "react";
import type { Observable } from "@/offline/observable";

/** With `pick`, the component renders again only when that part changes. It must return a part, not a new object. */
export function useObservable<Value>(source: Observable<Value>): Value;
export function useObservable<Value, Part>(source: Observable<Value>, pick: (value: Value) => Part): Part;
export function useObservable<Value>(source: Observable<Value>, pick?: (value: Value) => unknown): unknown {
  return useSyncExternalStore(source.subscribe, () => (pick ? pick(source.get()) : source.get()));
}
