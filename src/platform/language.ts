import { getLocales } from "expo-localization";

/** BCP 47 tags, the most wanted first. */
export const deviceLanguages = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);

/** A phone's languages change in its settings, and are read again when the app comes back to the front. */
export function watchDeviceLanguages(_listener: () => void): void {}

/** A phone has no page. */
export function setPageLanguage(_tag: string): void {}
