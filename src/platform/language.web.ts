export const deviceLanguages = (): readonly string[] => navigator.languages;

export function setPageLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
