import { canonicalEmail, EMAIL_PATTERN } from "@/domain/emailAddress";
import { foldText } from "@/domain/search/words";

export type Listed = { id: string; email: string };
type Entry = Listed & { text: string };
/** The people from one address on, in no order, and a bit for each run of three characters in their texts. */
type Block = { from: string; entries: Entry[]; trigrams: Uint8Array };

/** Words that must all occur, in people whose address comes after `after`. */
export type Needles = { words: string[]; after: string };

/** Finds people by any part of a name or an address. Its results are in the order of their addresses. */
export type PeopleIndex = {
  put(person: Listed & { displayName: string }): void;
  /** At least `count` matches, unless there are no more. */
  find(needles: Needles, count: number): Listed[];
  findAmong(ids: string[], needles: Needles): Listed[];
};

const BLOCK_PEOPLE = 128;
const TRIGRAM_BITS = 16_384;

export function wordsOf(search: string): string[] {
  const pasted = canonicalEmail(search);
  return EMAIL_PATTERN.test(pasted) ? [pasted] : [...new Set(foldText(search).split(/[\s,]+/))];
}

function trigramsOf(text: string): number[] {
  const bits: number[] = [];
  for (let at = 2; at < text.length; at += 1) {
    bits.push((text.charCodeAt(at - 2) * 1_369 + text.charCodeAt(at - 1) * 37 + text.charCodeAt(at)) % TRIGRAM_BITS);
  }
  return bits;
}

function addTo(block: Block, entry: Entry): void {
  block.entries.push(entry);
  for (const bit of trigramsOf(entry.text)) block.trigrams[bit >> 3]! |= 1 << (bit & 7);
}

function blockOf(from: string, entries: Entry[]): Block {
  const block: Block = { from, entries: [], trigrams: new Uint8Array(TRIGRAM_BITS / 8) };
  for (const entry of entries) addTo(block, entry);
  return block;
}

const byAddress = (a: Listed, b: Listed): number => (a.email < b.email ? -1 : 1);

/** No database index serves the middle of a text on both engines. Here a search skips the blocks that cannot match. */
export function createPeopleIndex(): PeopleIndex {
  const current = new Map<string, Entry>();
  const blocks = [blockOf("", [])];

  function placeOf(email: string): number {
    let [low, high] = [0, blocks.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (blocks[middle]!.from <= email) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  function matching(entries: Entry[], { words, after }: Needles): Entry[] {
    const holdsAll = ({ text }: Entry): boolean => words.every((word) => text.includes(word));
    return entries.filter((entry) => holdsAll(entry) && entry.email > after).sort(byAddress);
  }

  return {
    put({ id, email, displayName }) {
      const entry = { id, email, text: [email, foldText(displayName)].join("\n") };
      const earlier = current.get(id);
      if (earlier?.text === entry.text) return;
      if (earlier) {
        const block = blocks[placeOf(earlier.email)]!;
        block.entries = block.entries.filter((other) => other !== earlier);
      }
      current.set(id, entry);
      const place = placeOf(email);
      const block = blocks[place]!;
      addTo(block, entry);
      if (block.entries.length <= BLOCK_PEOPLE) return;

      // A deleted account and a new one may share an address, and must stay in one block.
      const from = block.entries.sort(byAddress)[BLOCK_PEOPLE / 2]!.email;
      const half = block.entries.findIndex((other) => other.email === from);
      if (half === 0) return;
      blocks.splice(
        place,
        1,
        blockOf(block.from, block.entries.slice(0, half)),
        blockOf(from, block.entries.slice(half)),
      );
    },

    find(needles, count) {
      const bits = needles.words.flatMap(trigramsOf);
      const found: Listed[] = [];
      for (const { entries, trigrams } of blocks.slice(placeOf(needles.after))) {
        if (found.length >= count) break;
        if (bits.every((bit) => trigrams[bit >> 3]! & (1 << (bit & 7)))) found.push(...matching(entries, needles));
      }
      return found;
    },

    findAmong: (ids, needles) =>
      matching(
        ids.flatMap((id) => current.get(id) ?? []),
        needles,
      ),
  };
}
