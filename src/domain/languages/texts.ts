/** One language's texts by their whole keys, such as "common.cancel". A plural's keys end in "_one", "_other" and so on. */
export type Texts = Record<string, string>;

export type NestedTexts = { readonly [key: string]: string | NestedTexts };

export function flatten(nested: NestedTexts, prefix = ""): Texts {
  return Object.fromEntries(
    Object.entries(nested).flatMap(([key, value]) =>
      typeof value === "string" ? [[prefix + key, value]] : Object.entries(flatten(value, `${prefix}${key}.`)),
    ),
  );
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
