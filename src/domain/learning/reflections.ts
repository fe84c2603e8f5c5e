import type { Reflection } from "../schemas/progress";

/** A version vector: how many edits of each writer a text descends from. */
export type Seen = Reflection["seen"];

function editsBy(writer: string, seen: Seen): number {
  const count = seen[writer];
  // A writer called "constructor" would otherwise find Object's.
  return typeof count === "number" ? count : 0;
}

function includes(a: Seen, b: Seen): boolean {
  return Object.entries(b).every(([writer, count]) => editsBy(writer, a) >= count);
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

/** Keeps every text that no other descends from, in an order that is the same on every device. */
export function mergeReflections(a: readonly Reflection[], b: readonly Reflection[]): Reflection[] {
  const distinct = new Map<string, Reflection>();
  for (const { text, seen: given } of [...a, ...b]) {
    const seen = join([given]);
    distinct.set(JSON.stringify(seen) + text, { text, seen });
  }
  const all = [...distinct].sort(byKey).map(([, reflection]) => reflection);
  return all.filter(({ seen }) => !all.some((other) => includes(other.seen, seen) && !includes(seen, other.seen)));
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
