import type { IncomingHttpHeaders } from "node:http";
import Negotiator from "negotiator";
import { baseOf, chooseLanguage, SHIPPED_LANGUAGES } from "@/domain/languages/choice";
import type { LanguageList } from "@/domain/schemas/languages";
import { readSchoolSettings } from "../identity/settings";
import type { School } from "../school";
import { translations } from "./shipped";
import { wordingOf, type Wording } from "./word";

/** `chosen` is `users.language`, and `headers` are those of the request that the reader's device made. */
export type Reader = { chosen?: string | null; headers?: IncomingHttpHeaders };

export const defaultLanguage = async (school: School): Promise<string> => (await readSchoolSettings(school)).language;

/** The shipped languages, then those that the school has added. */
export async function offeredLanguages(school: School): Promise<LanguageList["items"]> {
  const own = (await school.ownLanguages()).map(({ tag, name, version }) => ({ tag, name, version }));
  return [...new Map([...SHIPPED_LANGUAGES, ...own].map((language) => [language.tag, language])).values()];
}

/** The reader's choice, or else her device's language, or else the school's default, or else English. */
export async function wordingFor(school: School, { chosen, headers }: Reader = {}): Promise<Wording> {
  const onDevice = headers ? new Negotiator({ headers }).languages() : [];
  const language = chooseLanguage(await offeredLanguages(school), [chosen, ...onDevice, await defaultLanguage(school)]);
  const own = (await school.ownLanguages()).find(({ tag }) => tag === language);
  return wordingOf(language, translations[baseOf(language)], own?.texts);
}
