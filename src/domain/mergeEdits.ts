type Fields = Record<string, unknown>;

/** A field that both editors changed, each to something else. */
export type Clash = { field: string; theirs: unknown };

const inKeyOrder = (_key: string, value: unknown): unknown =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const textOf = (value: unknown): string => JSON.stringify(value, inKeyOrder);

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === "object" && textOf(a) === textOf(b));
}

/** Both editors' additions and removals. An item that both rewrote is kept in both forms. */
export function mergeLists<Item>(base: Item[], mine: Item[], theirs: Item[]): Item[] {
  const textsOf = (items: Item[]): string[] => items.map(textOf);
  const [before, own, other] = [textsOf(base), textsOf(mine), textsOf(theirs)];
  const [inBefore, inOwn, inOther] = [new Set(before), new Set(own), new Set(other)];
  const shared = (texts: string[]): string[] => texts.filter((text) => inBefore.has(text) && inOwn.has(text));
  // My order wins only if I changed it.
  const [leading, following] = sameValue(shared(own), shared(before)) ? [theirs, mine] : [mine, theirs];

  const isKept = (text: string): boolean => !inBefore.has(text) || (inOwn.has(text) && inOther.has(text));
  const merged = leading.filter((item) => isKept(textOf(item)));
  const texts = textsOf(merged);
  let place = 0;
  for (const item of following) {
    const text = textOf(item);
    if (!isKept(text)) continue;
    if (texts.includes(text)) place = Math.max(place, texts.indexOf(text) + 1);
    else {
      // After all that came before it, and after what the other editor added there.
      while (place < texts.length && !inBefore.has(texts[place] ?? "")) place += 1;
      merged.splice(place, 0, item);
      texts.splice(place++, 0, text);
    }
  }
  return merged;
}

/** Joins two edits of `base`, field by field. In a clash mine stands, and theirs is returned to be shown. */
export function mergeEdits<Values extends Fields>(
  base: Values,
  mine: Values,
  theirs: Values,
): { merged: Values; clashes: Clash[] } {
  const merged: Fields = { ...theirs };
  const clashes: Clash[] = [];
  for (const [field, own] of Object.entries(mine)) {
    const [before, other] = [base[field], theirs[field]];
    if (sameValue(own, before) || sameValue(own, other)) continue;
    merged[field] = own;
    if (sameValue(other, before)) continue;
    if (Array.isArray(own) && Array.isArray(before) && Array.isArray(other))
      merged[field] = mergeLists(before, own, other);
    else clashes.push({ field, theirs: other });
  }
  return { merged: merged as Values, clashes };
}
