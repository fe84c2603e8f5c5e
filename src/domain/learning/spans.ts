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

export function mergeWatched(all: readonly Watched[]): Watched {
  const byFile = new Map<string, Span[][]>();
  for (const [file, spans] of all.flatMap((watched) => Object.entries(watched))) {
    if (!byFile.get(file)?.push(spans)) byFile.set(file, [spans]);
  }
  const merged: Watched = {};
  for (const file of [...byFile.keys()].sort()) {
    const spans = uniteSpans(byFile.get(file)?.flat() ?? []);
    if (spans.length > 0) merged[file] = spans;
  }
  return merged;
}

/** The stretches of a video that `played`, which must be united, leaves out. */
export function gapsIn(played: readonly Span[], durationSec: number): Span[] {
  const gaps: Span[] = [];
  let from = 0;
  for (const [start, end] of [...played, [durationSec, durationSec] satisfies Span]) {
    const to = Math.min(start, durationSec);
    if (from < to) gaps.push([from, to]);
    from = end;
  }
  return gaps;
}
