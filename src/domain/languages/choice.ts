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

/** For dates and numbers: with the device's region if it has this language, since Mexico and Spain differ. English is British. */
export function localeOf(language: string, onDevice: readonly string[] = []): string {
  if (language === ENGLISH) return "en-GB";
  return onDevice.find((tag) => /^[a-z]{2,3}-([A-Z]{2}|\d{3})$/.test(tag) && baseOf(tag) === language) ?? language;
}
