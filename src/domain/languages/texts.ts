/** One language's texts by their whole keys, such as "common.cancel". A plural's keys end in "_one", "_other" and so on. */
export type Texts = Record<string, string>;

type Params = Record<string, unknown>;

/** The leaves of nested objects, by their whole keys. */
export function flatten<Leaf = string>(nested: object, prefix = ""): Record<string, Leaf> {
  return Object.fromEntries(
    Object.entries(nested).flatMap(([key, value]: [string, unknown]) =>
      typeof value === "object" && value !== null && !Array.isArray(value)
        ? Object.entries(flatten<Leaf>(value, `${prefix}${key}.`))
        : [[prefix + key, value as Leaf]],
    ),
  );
}

/** The key without its plural form. */
export const stemOf = (key: string): string => key.replace(/_(zero|one|two|few|many|other)$/, "");

/**
 * A language's shipped texts under a school's. A text without plural forms replaces all that was shipped for its key.
 * "_other" stands in for a form that is left out, such as the French for exactly a million.
 */
export function mergeTexts(shipped: Texts = {}, school: Texts = {}): Texts {
  const kept = Object.entries(shipped).filter(([key]) => !(stemOf(key) in school));
  const texts = { ...Object.fromEntries(kept), ...school };
  for (const [key, text] of Object.entries(texts)) if (key.endsWith("_other")) texts[stemOf(key)] = text;
  return texts;
}

/** For a text that English words without a plural: its only number chooses the form in languages that need one. */
export function countedBy(params: Params = {}): { replace: Params; count?: number } {
  const numbers = Object.values(params).filter((value) => typeof value === "number");
  const count = typeof params.count === "number" ? params.count : numbers.length === 1 ? numbers[0] : undefined;
  return { replace: params, count };
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Digits are grouped from 10,000 on, so that a year stays whole. */
export function numberIn(locale: string, value: number): string {
  const useGrouping = Math.abs(value) >= 10_000;
  const key = `${locale} ${useGrouping}`;
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, { useGrouping });
  numberFormats.set(key, format);
  return format.format(value);
}
