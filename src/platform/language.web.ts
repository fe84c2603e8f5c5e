export const deviceLanguages = (): readonly string[] => navigator.languages;

export function watchDeviceLanguages(listener: () => void): void {
  addEventListener("languagechange", listener);
}

export function setPageLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
