import "./pluralRules";
import { createInstance, type FormatterModule } from "i18next";
import { initReactI18next } from "react-i18next";
import { ENGLISH, localeOf } from "@/domain/languages/choice";
import { numberIn, type Texts } from "@/domain/languages/texts";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

/** For `Intl`. */
export const currentLocale = (): string => i18n.language;

const numbers: FormatterModule = {
  type: "formatter",
  init() {},
  add() {},
  addCached() {},
  format: (value: unknown) => (typeof value === "number" ? numberIn(currentLocale(), value) : (value as string)),
};

void i18n
  .use(numbers)
  .use(initReactI18next)
  .init({
    lng: localeOf(ENGLISH),
    fallbackLng: ENGLISH,
    resources: { [ENGLISH]: { translation: en } },
    initAsync: false,
    // React shows text as text. Escaping here would put entities into people's names and titles.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

/** Words everything anew. What `texts` lacks stays English. */
export async function showTexts(locale: string, texts: Texts): Promise<void> {
  const before = currentLocale();
  i18n.removeResourceBundle(before, "translation");
  i18n.addResourceBundle(locale, "translation", texts);
  await i18n.changeLanguage(locale);
}
