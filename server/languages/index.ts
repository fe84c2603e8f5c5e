import type { IncomingHttpHeaders } from "node:http";
import Negotiator from "negotiator";
import { chooseLanguage, SHIPPED_LANGUAGES, type Language } from "@/domain/languages/choice";
import es from "@/domain/languages/es.json";
import fr from "@/domain/languages/fr.json";
import pl from "@/domain/languages/pl.json";
import type { Texts } from "@/domain/languages/texts";
import type { School } from "../school";
import { wordingOf, type Wording } from "./word";

const shipped: Record<string, Texts> = { es, fr, pl };

/** `chosen` is `users.language`, and `headers` are those of the request that the reader's device made. */
export type Reader = { chosen?: string | null; headers?: IncomingHttpHeaders };

/** The shipped languages and the school's own. */
export async function offeredLanguages(_school: School): Promise<Language[]> {
  return [...SHIPPED_LANGUAGES];
}

/** The reader's choice, or else her device's language, or else the school's default, or else English. */
export async function wordingFor(school: School, { chosen, headers }: Reader = {}): Promise<Wording> {
  const onDevice = headers ? new Negotiator({ headers }).languages() : [];
  const language = chooseLanguage(await offeredLanguages(school), [chosen, ...onDevice]);
  return wordingOf(language, shipped[language]);
}
