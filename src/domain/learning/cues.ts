import type { Cue } from "../captions";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_MARK = "\u200f";
/** Cues may overlap, and no screen has room for more. */
const MOST_AT_ONCE = 4;

/** The last cue that has begun by `sec`, or -1. */
export function cueIndexAt(cues: readonly Cue[], sec: number): number {
  let [from, to] = [0, cues.length];
  while (from < to) {
    const middle = (from + to) >> 1;
    // A player may land a hair before the place that it was sent to.
    if ((cues[middle]?.startSec ?? 0) <= sec + 0.001) from = middle + 1;
    else to = middle;
  }
  return from - 1;
}

export function captionAt(cues: readonly Cue[], sec: number): string {
  const shown = cues.slice(0, cueIndexAt(cues, sec) + 1).filter(({ endSec }) => sec < endSec);
  return shown
    .slice(-MOST_AT_ONCE)
    .map(({ text }) => text)
    .join("\n");
}

/**
 * A line takes its direction from its first letter. In captions that mostly run right to left, one that begins with a
 * name in Latin letters would come out in the wrong order, so it gets an invisible mark.
 */
export function withDirection(cues: Cue[]): Cue[] {
  if (cues.filter(({ text }) => RIGHT_TO_LEFT.test(text)).length <= cues.length / 2) return cues;
  const marked = (line: string): string =>
    RIGHT_TO_LEFT.test(line) && !RIGHT_TO_LEFT.test(line.charAt(0)) ? RIGHT_TO_LEFT_MARK + line : line;
  return cues.map((cue) => ({ ...cue, text: cue.text.split("\n").map(marked).join("\n") }));
}

/** The track in the wanted language, or in another variant of it, or else the first. */
export function closestTrack<Track extends { language: string }>(
  tracks: readonly Track[],
  wanted: string,
): Track | undefined {
  const base = (tag: string): string | undefined => tag.toLowerCase().split("-")[0];
  return (
    tracks.find(({ language }) => language === wanted) ??
    tracks.find(({ language }) => base(language) === base(wanted)) ??
    tracks[0]
  );
}
