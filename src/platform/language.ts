import { getLocales } from "expo-localization";

/** BCP 47 tags, the most wanted first. */
export const deviceLanguages = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);

/** A phone has no page. */
export function setPageLanguage(_tag: string): void {}
