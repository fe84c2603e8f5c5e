import { readFile, writeFile } from "node:fs/promises";
import { decodeHTMLStrict } from "entities";
import { writeCues, type Cue } from "@/domain/captions";
import { refuse } from "../http/errors";
import { encodingOf } from "./text";

const TIME = String.raw`(?:(\d{1,3}):)?(\d{1,2}):(\d{1,2})(?:[.,:](\d{1,9}))?`;
/** A word processor turns the arrow's hyphens into a dash. */
const ARROW = String.raw`(?:[-–—]{1,3} ?>|→)`;
const TIMES = new RegExp(String.raw`^${TIME} ?${ARROW} ?${TIME}(?: |$)`);
const MEANT_AS_TIMES = /^-?\d+:\d[^ ]* ?-->/;
const SRT_OPENING = /^\s*(\d+\s+)?\d+:\d[\d:.,]*\s*(-+|–|—) ?>/;
const COMMENT = /^(NOTE( |$)|STYLE$|REGION$)/;
const SPEAKER = /<v(?:\.[^ <>]*)? ([^<>]*)>/g;
/** The tags that the two formats and their editors know. Anything else in angle brackets is the caption's own text. */
const FORMATTING =
  /<\/?(?:[biusvc]|em|strong|font|span|lang|ruby|rt)(?:[ .][^<>]*)?>|<\d[\d:.]*>|\{\\[^{}]*\}|\{\/?[biu]\}/gi;

export function looksLikeCaptions(opening: string): boolean {
  return /^\s*WEBVTT/.test(opening) || SRT_OPENING.test(opening);
}

/** With single spaces, and without control characters. */
function linesOf(text: string): string[] {
  return text.split(/\r{0,2}\n|[\r\u2028\u2029]/).map((line) => line.replace(/[\s\p{Control}]+/gu, " ").trim());
}

function plainText(lines: string[]): string {
  const marked = lines.join("\n").replace(/<br ?\/?>/gi, "\n");
  const bare = marked.replace(SPEAKER, (_tag, name: string) => `${name.trim()}: `).replace(FORMATTING, "");
  return linesOf(decodeHTMLStrict(bare)).filter(Boolean).join("\n");
}

function toSeconds([hours = "0", minutes, seconds, fraction = "0"]: string[]): number {
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(`${seconds}.${fraction}`);
}

/**
 * Reads WebVTT and SRT alike: a line of times begins a cue, and all up to the next cue's number or id is its text.
 * The libraries for these formats go by blank lines, which hand-edited files get wrong, and then lose text or give up.
 */
export function parseCaptions(text: string): Cue[] {
  const lines = linesOf(text);
  const isWebVtt = text.trimStart().startsWith("WEBVTT");
  const cues: { startSec: number; endSec: number; lines: string[] }[] = [];
  let inComment = false;

  function isLabel(line: string, index: number): boolean {
    const opensBlock = !lines[index - 1];
    if (TIMES.test(lines[index + 1] ?? "")) return /^\d+$/.test(line) || (isWebVtt && opensBlock);
    return opensBlock && line === String(cues.length + 1) && !lines[index + 1] && TIMES.test(lines[index + 2] ?? "");
  }

  lines.forEach((line, index) => {
    const times = TIMES.exec(line);
    if (!line || times) inComment = false;
    else if (isWebVtt && !lines[index - 1] && COMMENT.test(line)) inComment = true;
    if (inComment) return;
    if (times || MEANT_AS_TIMES.test(line)) {
      const [startSec, endSec] = times ? [toSeconds(times.slice(1, 5)), toSeconds(times.slice(5))] : [NaN, NaN];
      if (!(startSec <= endSec)) throw refuse(400, "damaged_file.captionTime", { line: index + 1 });
      cues.push({ startSec, endSec, lines: [] });
    } else if (!isLabel(line, index)) cues.at(-1)?.lines.push(line);
  });
  return cues
    .map(({ startSec, endSec, lines }) => ({ startSec, endSec, text: plainText(lines) }))
    .filter(({ text }) => text)
    .sort((one, other) => one.startSec - other.startSec);
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes);
  } catch {
    throw refuse(415, "not_utf8.captions");
  }
}

/** Writes an uploaded caption file in the one form that the app reads. */
export async function cleanCaptions(file: string, cleaned: string): Promise<true> {
  const cues = parseCaptions(decode(await readFile(file)));
  if (cues.length === 0) throw refuse(400, "damaged_file.noCaptions");
  await writeFile(cleaned, writeCues(cues));
  return true;
}
