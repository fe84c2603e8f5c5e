import { stemOf, type Texts } from "@/domain/languages/texts";
import { english } from "./shipped";

const FORMS = ["zero", "one", "two", "few", "many", "other"] as const;
/** These forms may spell their number out: "One lesson". */
const SPELT_OUT = /_(zero|one|two)$/;

/** "{{ total }}" and "{{total, number}}" are "{{total}}". */
export const withPlainPlaceholders = (text: string): string => text.replace(/\{\{\s*(\w+)\s*(,[^{}]*)?\}\}/g, "{{$1}}");

const placeholdersIn = (text: string): string[] => withPlainPlaceholders(text).match(/\{\{[^{}]*\}\}/g) ?? [];
const isPlural = (stem: string): boolean => Object.hasOwn(english, `${stem}_other`);

/** The plural forms that whole numbers below 1,000 and fractions take in a language. */
function formsOf(tag: string): string[] {
  const rules = new Intl.PluralRules(tag);
  const used = new Set(Array.from({ length: 2_000 }, (_, halves) => rules.select(halves / 2)));
  return FORMS.filter((form) => form === "other" || used.has(form));
}

/** The English that a key is translated from. */
export function sourceOf(key: string): string | undefined {
  const source = [key, `${stemOf(key)}_other`, stemOf(key)].find((candidate) => Object.hasOwn(english, candidate));
  return source && english[source];
}

/** The keys of a complete file. A text that has no plural in English has one if `texts` gives it any form. */
export function keysOf(tag: string, texts: Texts): string[] {
  const forms = formsOf(tag);
  return [...new Set(Object.keys(english).map(stemOf))].flatMap((stem) => {
    if (!isPlural(stem) && !FORMS.some((form) => `${stem}_${form}` in texts)) return [stem];
    const hasZero = Object.hasOwn(english, `${stem}_zero`);
    return FORMS.filter((form) => forms.includes(form) || (form === "zero" && hasZero)).map(
      (form) => `${stem}_${form}`,
    );
  });
}

/** Why a line of a language file cannot be used, if it cannot. */
export function faultIn(key: string, text: unknown): string | undefined {
  const source = sourceOf(key);
  if (source === undefined) return "is not a key of this release.";
  if (typeof text !== "string") return "must be a text in double quotes.";
  if (/\{\{|\}\}/.test(text.replace(/\{\{[^{}]*\}\}/g, ""))) return "has a placeholder without both pairs of braces.";

  const given = placeholdersIn(text);
  const allowed = placeholdersIn(source + (english[`${stemOf(key)}_other`] ?? ""));
  const unknown = given.find((name) => !allowed.includes(name));
  if (unknown) return `has ${unknown}, which its English does not: ${JSON.stringify(source)}`;
  const needed = placeholdersIn(source).filter((name) => name !== "{{count}}" || !SPELT_OUT.test(key));
  const missing = needed.find((name) => !given.includes(name));
  return missing && `lacks ${missing}, which its English has: ${JSON.stringify(source)}`;
}
