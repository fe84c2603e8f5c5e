import type { Pause } from "../pause";
import type { Marks } from "./ranking";

/** What to look for in a word. A space in it stands for an end of the word. A pattern needs the `g` flag. */
export type Needle = string | RegExp;

/** Marks with 1 the programs with a word that holds any of the needles. */
export type WordIndex = (needles: Needle[], pause: Pause) => Promise<Marks>;

/** Searching one part takes a few milliseconds, whatever the size of the catalog. */
const CHARS_PER_PART = 200_000;

/** `text` has each different word once, between spaces. Those grow far more slowly than the catalog. */
type Part = { text: string; places: Map<string, number[]> };

function positionOf(needle: Needle, text: string, from: number): number {
  if (typeof needle === "string") return text.indexOf(needle, from);
  needle.lastIndex = from;
  return needle.exec(text)?.index ?? -1;
}

function mark(marks: Marks, { text, places }: Part, needle: Needle): void {
  for (let at = positionOf(needle, text, 0); at >= 0;) {
    const end = text.indexOf(" ", at + 1);
    for (const place of places.get(text.slice(text.lastIndexOf(" ", at) + 1, end))!) marks[place] = 1;
    at = positionOf(needle, text, end);
  }
}

export async function indexWords(wordsOfEach: string[][], pause: Pause): Promise<WordIndex> {
  const parts: Part[] = [];
  for (let place = 0; place < wordsOfEach.length;) {
    const places = new Map<string, number[]>();
    for (let chars = 0; chars < CHARS_PER_PART && place < wordsOfEach.length; place += 1) {
      for (const word of wordsOfEach[place]!) {
        const repeated = places.get(word)?.push(place);
        if (!repeated) places.set(word, [place]);
        chars += repeated ? 1 : word.length;
      }
      await pause();
    }
    parts.push({ text: ` ${[...places.keys()].join(" ")} `, places });
  }

  return async (needles, pauseSearch) => {
    const marks = new Uint8Array(wordsOfEach.length);
    for (const part of parts) {
      for (const needle of needles) mark(marks, part, needle);
      await pauseSearch();
    }
    return marks;
  };
}
