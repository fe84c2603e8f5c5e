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

export function foldedWords(text: string): string[] {
  return [...new Set(foldText(text).match(/[\p{Letter}\p{Number}\p{Mark}]+/gu))];
}
