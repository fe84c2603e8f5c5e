import { flatten, type Texts } from "@/domain/languages/texts";
import { encodingOf } from "../media/text";
import { faultIn, withPlainPlaceholders } from "./checks";

/** The whole file cannot be used. The message says why, for the operator. */
export class LanguageFileError extends Error {
  override name = "LanguageFileError";
}

/** "pt-BR" for "pt_br". */
export function tagNamed(name: string): string {
  const tag = name.replaceAll("_", "-");
  if (!/^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?$/i.test(tag))
    throw new LanguageFileError(`"${name}" is not a language code such as de or pt-BR.`);
  return new Intl.Locale(tag).toString();
}

/** What the language calls itself. */
export function nameOf(tag: string): string {
  const name = new Intl.DisplayNames([tag, "en"], { type: "language" }).of(tag) ?? tag;
  return name.replace(/^./u, (first) => first.toUpperCase());
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes);
  } catch {
    throw new LanguageFileError("It is not in the UTF-8 encoding. Save it as UTF-8.");
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const [, cause = message, position] = /^(.*?)(?: in JSON)? at position (\d+)/.exec(message) ?? [];
    const line = position && ` on line ${text.slice(0, Number(position)).split(/\r\n?|\n/).length}`;
    throw new LanguageFileError(`It is not valid JSON${line ?? ""}: ${cause.replace(/\s+/g, " ")}`);
  }
}

/** The usable texts of a school's file, and a sentence on each that is left out. An empty text is one not yet translated. */
export function readTexts(bytes: Buffer): { texts: Texts; faults: string[] } {
  const content = parse(decode(bytes));
  if (typeof content !== "object" || content === null || Array.isArray(content))
    throw new LanguageFileError('It must hold one object, such as { "common.save": "Save" }.');

  const texts: Texts = {};
  const faults: string[] = [];
  for (const [key, value] of Object.entries(flatten<unknown>(content))) {
    const text = typeof value === "string" ? withPlainPlaceholders(value.normalize()) : value;
    if (typeof text === "string" && text.trim() === "") continue;
    const fault = faultIn(key, text);
    if (fault) faults.push(`${JSON.stringify(key)} ${fault}`);
    else texts[key] = text as string;
  }
  return { texts, faults };
}
