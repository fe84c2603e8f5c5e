import type { Needle } from "./wordIndex";
import { foldedWords } from "./words";

/** Whether a program needs all the words of a search, or any, as for a goal. */
export type Match = "all" | "any";

const MAX_WORDS = 30;
const ALPHABETIC = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]+$/u;
const FILLERS = new Set(
  `about all am an and any are as at be by can do for from has have how if in into is me more my not of on or our
  so than that the their them this to up want we what when will with you your`.split(/\s+/),
);

const isFiller = (word: string): boolean => FILLERS.has(word) || (word.length === 1 && ALPHABETIC.test(word));

/** In a sentence such as a goal, "a" and "the" would match every program. */
export function searchedWords(text: string, match: Match): string[] {
  const words = foldedWords(text);
  const telling = match === "any" ? words.filter((word) => !isFiller(word)) : [];
  return (telling.length > 0 ? telling : words).slice(0, MAX_WORDS);
}

function singularsOf(word: string): string[] {
  if (!/^[a-z]{2,}[^siu]s$/.test(word)) return [];
  if (word.endsWith("ies")) return [` ${word.slice(0, -3)}y `, ` ${word.slice(0, -1)} `];
  return /(ss|x|ch|sh)es$/.test(word) ? [` ${word.slice(0, -2)}`] : [` ${word.slice(0, -1)}`];
}

/**
 * A word is found inside others, which serves compounds and scripts without spaces, and an English plural finds its
 * singular. One or two letters of an alphabet would be found everywhere: they must begin a word or, in a goal, be one.
 */
export function needlesFor(word: string, match: Match): Needle[] {
  if (word.length <= 2 && ALPHABETIC.test(word)) return [` ${word}${match === "any" ? " " : ""}`];
  return [word, ...singularsOf(word)];
}

/** The words that one slip after the first letter turns into this one: a letter wrong, extra, missing or swapped. */
export function needlesForTypo(word: string): Needle[] {
  if (word.length < 5 || word.length > 30 || !ALPHABETIC.test(word)) return [];
  const [first, ...rest] = word;
  const spellings = rest.flatMap((letter, at) => {
    const [before, after] = [rest.slice(0, at).join(""), rest.slice(at + 1)];
    const swapped = [after[0], letter, ...after.slice(1)];
    return [`[^ ]?${after.join("")}`, `[^ ]${letter}${after.join("")}`, swapped.join("")].map((end) => before + end);
  });
  return [new RegExp(` ${first}(?:${spellings.join("|")})s? `, "g")];
}
