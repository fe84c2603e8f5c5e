/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  ـ: "",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Text without case or accents. Going through upper case turns ß into ss and a dotless ı into i. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/(?=\p{Diacritic})\p{Mark}|[\u0653-\u0655]|\p{Format}/gu, "")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}

const WORD = /[\p{Letter}\p{Number}\p{Mark}]+/gu;
const HYPHEN = /[-\u2010\u2011]/g;

export function foldedWords(text: string): string[] {
  return [...new Set(foldText(text).match(WORD))];
}

/** Also has each hyphenated word in one piece, so that "egovernment" finds "e-government". */
export function indexedWords(text: string): string[] {
  const folded = foldText(text);
  return [...new Set(`${folded} ${folded.replace(HYPHEN, "")}`.match(WORD))];
}
