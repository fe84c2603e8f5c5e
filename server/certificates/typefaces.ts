import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Font } from "fontkit";
import { sharedFont } from "./sharedFont";

export type Typeface = { name: string; font: Font; characters: Set<number> };
export type Typefaces = Record<"regular" | "strong" | "fallback", Typeface>;

/** Soft hyphens, direction marks and the like, which come along when text is pasted. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** The scripts that the page sets correctly, with their digits, marks and punctuation. */
const SETTABLE = /(?!\p{Cc})[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

async function readTypeface(name: string, file: string): Promise<Typeface> {
  const { create } = await import("fontkit");
  const bytes = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));
  const font = create(bytes);
  if (!("characterSet" in font)) throw new Error(`${file} is not a single font.`);
  return {
    name,
    font: sharedFont(font),
    characters: new Set(font.characterSet.filter((code) => font.hasGlyphForCodePoint(code))),
  };
}

async function readTypefaces(): Promise<Typefaces> {
  return {
    regular: await readTypeface("regular", "inter/400Regular/Inter_400Regular.ttf"),
    strong: await readTypeface("strong", "inter/600SemiBold/Inter_600SemiBold.ttf"),
    // Inter lacks letters of Abkhaz, Kurdish and Khanty, and many combining marks.
    fallback: await readTypeface("fallback", "noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
  };
}

let loaded: Promise<Typefaces> | undefined;

/** Parsing the fonts costs more than many pages do, so a thread does it once. */
export const loadTypefaces = (): Promise<Typefaces> => (loaded ??= readTypefaces());

export type Typesetting = { text: string; typeface: Typeface; missing: string[] };

/** The visible part of `original`, the typeface that has most of it, and the characters that this one lacks. */
export function chooseTypeface(original: string, { strong, fallback }: Typefaces): Typesetting {
  const text = original.replace(INVISIBLE, "").normalize("NFC").trim();
  const setIn = (typeface: Typeface): Typesetting => ({
    text,
    typeface,
    missing: [...new Set(text)].filter(
      (character) => !SETTABLE.test(character) || !typeface.characters.has(character.codePointAt(0) ?? 0),
    ),
  });
  const [first, second] = [setIn(strong), setIn(fallback)];
  return second.missing.length < first.missing.length ? second : first;
}
