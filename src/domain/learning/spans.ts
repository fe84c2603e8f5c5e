import type { Span, Watched } from "../schemas/progress";

/** Sorted spans that neither overlap nor touch, covering the same seconds. */
export function uniteSpans(spans: readonly Span[]): Span[] {
  const united: Span[] = [];
  for (const [from, to] of spans.filter((span) => span[0] < span[1]).sort((a, b) => a[0] - b[0])) {
    const last = united[united.length - 1];
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else united.push([from, to]);
  }
  return united;
}

export function mergeWatched(a: Watched, b: Watched): Watched {
  const merged: Watched = {};
  for (const file of Object.keys({ ...a, ...b }).sort()) {
    const spans = uniteSpans([...(a[file] ?? []), ...(b[file] ?? [])]);
    if (spans.length > 0) merged[file] = spans;
  }
  return merged;
}
