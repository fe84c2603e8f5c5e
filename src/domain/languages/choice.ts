/** `tag` is BCP 47, and `name` is what the language calls itself. */
export type Language = { tag: string; name: string };

export const ENGLISH = "en";

export const SHIPPED_LANGUAGES: readonly Language[] = [
  { tag: ENGLISH, name: "English" },
  { tag: "es", name: "Español" },
  { tag: "fr", name: "Français" },
  { tag: "pl", name: "Polski" },
];

/** "pt" of "pt-BR". */
export const baseOf = (tag: string): string => tag.toLowerCase().replace(/[-_].*/, "");

/**
 * The first wanted language that is on offer, or else English. Wishes come in this order: the person's choice, her
 * device's languages, the school's default. "fr-CA" is met by "fr", and "pt" by "pt-BR".
 */
export function chooseLanguage(offered: readonly Language[], wanted: (string | null | undefined)[]): string {
  const tags = offered.map(({ tag }) => tag);
  for (const wish of wanted) {
    if (!wish) continue;
    const match =
      tags.find((tag) => tag.toLowerCase() === wish.toLowerCase()) ??
      tags.find((tag) => tag === baseOf(wish)) ??
      tags.find((tag) => baseOf(tag) === baseOf(wish));
    if (match) return match;
  }
  return ENGLISH;
}

/** For dates and numbers. English is written day first, as the app's own texts are British. */
export const localeOf = (language: string): string => (language === ENGLISH ? "en-GB" : language);
