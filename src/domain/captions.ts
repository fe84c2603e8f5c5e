/** `text` is plain text, with a line feed between its lines. It is never markup, whatever it looks like. */
export type Cue = { startSec: number; endSec: number; text: string };

const ESCAPES = [
  ["&", "&amp;"],
  ["<", "&lt;"],
  [">", "&gt;"],
] as const;

function toTimestamp(sec: number): string {
  const ms = Math.round(sec * 1000);
  return String(Math.floor(ms / 3_600_000)).padStart(2, "0") + new Date(ms).toISOString().slice(13, 23);
}

const toSeconds = (timestamp: string): number => timestamp.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);

/** The one form in which captions are stored: WebVTT without ids, settings or tags. No text may have an empty line. */
export function writeCues(cues: readonly Cue[]): string {
  const blocks = cues.map(({ startSec, endSec, text }) => {
    const escaped = ESCAPES.reduce((all, [sign, escape]) => all.replaceAll(sign, escape), text);
    return `${toTimestamp(startSec)} --> ${toTimestamp(endSec)}\n${escaped}`;
  });
  return `${["WEBVTT", ...blocks].join("\n\n")}\n`;
}

/** Reads what `writeCues` wrote. The server stores cues in the order of their starts, and they may overlap. */
export function readCues(stored: string): Cue[] {
  const [, ...blocks] = stored.trimEnd().split("\n\n");
  return blocks.map((block) => {
    const [times = "", ...lines] = block.split("\n");
    const [startSec = 0, endSec = 0] = times.split(" --> ").map(toSeconds);
    const text = ESCAPES.reduceRight((all, [sign, escape]) => all.replaceAll(escape, sign), lines.join("\n"));
    return { startSec, endSec, text };
  });
}
