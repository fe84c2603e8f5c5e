/** A bit for each run of three letters in a text. It rules out most texts that lack a word, without reading them. */
export type TrigramSet = Uint8Array;

const BITS = 4096;

export function trigramsOf(text: string): number[] {
  return Array.from({ length: Math.max(text.length - 2, 0) }, (_, at) => {
    return ((text.charCodeAt(at) * 131 + text.charCodeAt(at + 1)) * 131 + text.charCodeAt(at + 2)) % BITS;
  });
}

export function toTrigramSet(text: string): TrigramSet {
  const set = new Uint8Array(BITS / 8);
  for (const bit of trigramsOf(text)) set[bit >> 3] = (set[bit >> 3] ?? 0) | (1 << (bit & 7));
  return set;
}

export function mayHold(set: TrigramSet, trigrams: number[]): boolean {
  for (const bit of trigrams) if (((set[bit >> 3] ?? 0) & (1 << (bit & 7))) === 0) return false;
  return true;
}
