import { localeOf } from "@/domain/languages/choice";
import { flatten, mergeTexts, numberIn, type Texts } from "@/domain/languages/texts";
import { fillIn, type ParamsOf } from "@/domain/template";
import { serverTexts } from "@/domain/texts";

/** A language, ready to write in. It is plain data, so it can be handed to a worker. `locale` is for `Intl`. */
export type Wording = { language: string; locale: string; texts: Texts };

type Entries<Node, Prefix extends string = ""> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? { key: `${Prefix}${Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key}`; text: Node[Key] }
    : Entries<Node[Key], `${Prefix}${Key}.`>;
}[keyof Node & string];
type Entry = Entries<typeof serverTexts>;

export type TextKey = Entry["key"];

const english = flatten(serverTexts);

const SECTIONS = Object.keys(serverTexts).map((section) => `${section}.`);

function forServer(texts: Texts = {}): Texts {
  const keys = Object.keys(texts).filter((key) => SECTIONS.some((section) => key.startsWith(section)));
  return Object.fromEntries(keys.map((key) => [key, texts[key] as string]));
}

/** What both the shipped texts and the school's lack is worded in English. */
export function wordingOf(language: string, shipped?: Texts, own?: Texts): Wording {
  return { language, locale: localeOf(language), texts: mergeTexts(forServer(shipped), forServer(own)) };
}

function pick(texts: Texts, locale: string, key: string, count: unknown): string | undefined {
  const form = typeof count === "number" && new Intl.PluralRules(locale).select(count);
  return (form && texts[`${key}_${form}`]) || texts[key];
}

/** A text of `src/domain/texts`. Numbers are written as the language writes them, and `count` picks the plural form. */
export function word<Key extends TextKey>(
  { locale, texts }: Wording,
  key: Key,
  ...[params]: ParamsOf<Extract<Entry, { key: Key }>["text"]>
): string {
  const values: Record<string, string | number> = params ?? {};
  const text = pick(texts, locale, key, values.count) ?? pick(english, "en", key, values.count) ?? key;
  const written = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === "number" ? numberIn(locale, value) : value,
  ]);
  return fillIn(text, Object.fromEntries(written) as Texts);
}
