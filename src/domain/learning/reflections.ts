import type { Reflection } from "../schemas/progress";

/** A version vector: how many edits of each writer a text descends from. */
export type Seen = Reflection["seen"];

function editsBy(writer: string, seen: Seen): number {
  const count = seen[writer];
  // A writer called "constructor" would otherwise find Object's.
  return typeof count === "number" ? count : 0;
}

function join(vectors: readonly Seen[]): Seen {
  const highest = new Map<string, number>();
  for (const [writer, count] of vectors.flatMap((seen) => Object.entries(seen))) {
    if (count > (highest.get(writer) ?? 0)) highest.set(writer, count);
  }
  return Object.fromEntries([...highest].sort(byKey));
}

function byKey(a: readonly [string, unknown], b: readonly [string, unknown]): number {
  return a[0] < b[0] ? -1 : 1;
}

/** The texts that share one vector. `counts` is that vector, sorted by writer. */
type Edit = { key: string; seen: Seen; counts: [writer: string, count: number][]; texts: Set<string> };

function editsIn(reflections: readonly Reflection[]): Edit[] {
  const edits = new Map<string, Edit>();
  for (const reflection of reflections) {
    const seen = join([reflection.seen]);
    const key = JSON.stringify(seen);
    const edit = edits.get(key) ?? { key, seen, counts: Object.entries(seen).sort(byKey), texts: new Set() };
    edits.set(key, edit);
    edit.texts.add(reflection.text);
  }
  return [...edits.values()];
}

/** Dictionary order, highest first, in which an edit comes before all that it descends from. */
function descendantsFirst({ counts: a }: Edit, { counts: b }: Edit): number {
  for (let index = 0; ; index += 1) {
    const [mine, theirs] = [a[index], b[index]];
    if (!mine || !theirs) return b.length - a.length;
    if (mine[0] !== theirs[0]) return byKey(mine, theirs);
    if (mine[1] !== theirs[1]) return theirs[1] - mine[1];
  }
}

/** The edits that no other descends from. Each is compared only with the survivors that know its rarest writer. */
function* survivingEdits(reflections: readonly Reflection[]): Generator<Edit> {
  const survivors: Edit[] = [];
  const byWriter = new Map<string, Edit[]>();
  for (const edit of editsIn(reflections).sort(descendantsFirst)) {
    const rivals = edit.counts
      .map(([writer]) => byWriter.get(writer) ?? [])
      .reduce((fewest, others) => (others.length < fewest.length ? others : fewest), survivors);
    if (rivals.some(({ seen }) => edit.counts.every(([writer, count]) => editsBy(writer, seen) >= count))) continue;
    survivors.push(edit);
    for (const [writer] of edit.counts) {
      if (!byWriter.get(writer)?.push(edit)) byWriter.set(writer, [edit]);
    }
    yield edit;
  }
}

/** Keeps every text that no other descends from, in an order that is the same on every device. */
export function latestReflections(reflections: readonly Reflection[]): Reflection[] {
  return [...survivingEdits(reflections)]
    .flatMap(({ key, seen, texts }) => [...texts].map((text) => [key + text, { text, seen }] as const))
    .sort(byKey)
    .map(([, reflection]) => reflection);
}

/**
 * Whether a merge would keep more than `limit` texts. Ask before merging what a stranger sent: thousands of rival
 * edits by the same few writers can only be compared in pairs, and this stops at the limit.
 */
export function keepsMoreThan(limit: number, reflections: readonly Reflection[]): boolean {
  let kept = 0;
  for (const { texts } of survivingEdits(reflections)) {
    kept += texts.size;
    if (kept > limit) return true;
  }
  return false;
}

/**
 * The vector of an edit, made on this device, of the text that has `typedInto`.
 *
 * Raising a counter claims descent from all of that writer's earlier edits. If this device's last edit went into
 * another text, the claim would erase that text, so the device then writes as "<id>-2", "<id>-3" and so on.
 */
export function vectorOfEdit(held: readonly Reflection[], typedInto: Seen, deviceId: string): Seen {
  const issued = join(held.map(({ seen }) => seen));
  for (let line = 1; ; line += 1) {
    const writer = line === 1 ? deviceId : `${deviceId}-${line}`;
    const count = editsBy(writer, typedInto);
    if (count >= editsBy(writer, issued)) return join([typedInto, { [writer]: count + 1 }]);
  }
}

/** The texts to show. A discarded text is an empty one, and equal texts count as one. */
export function shownReflections(held: readonly Reflection[]): Reflection[] {
  return [...new Set(held.map(({ text }) => text))].filter((text) => text !== "").map((text) => copiesOf(text, held));
}

/** All held copies of `text` as one, so that an edit replaces them together. */
export function copiesOf(text: string, held: readonly Reflection[]): Reflection {
  return { text, seen: join(held.filter((other) => other.text === text).map(({ seen }) => seen)) };
}

/** The server refuses NUL and half of a surrogate pair, and a paste can bring either. */
export function storableText(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, "\ufffd");
}
