import { randomInt } from "node:crypto";

/** No vowels, so no words, and nothing that is misread as 0 or 1. */
const ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ";

const spokenId = (length: number): string =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

/** It is part of every serial. It is random, because a restored server would count to the id of a lost program again. */
export const newProgramId = (): string => spokenId(8);

/** 76 bits. */
export const newVerifyCode = (): string => spokenId(16);
