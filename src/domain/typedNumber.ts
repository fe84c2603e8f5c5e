/**
 * A number as people type it: "1,5", "1.5", " 70 % ", "２". Anything else is NaN, and so is "1,000",
 * which is a thousand in some countries and one in others.
 */
export function parseTypedNumber(typed: string, unit?: RegExp): number {
  const text = typed.normalize("NFKC").trim();
  const digits = (unit ? text.replace(unit, "") : text).trim();
  return /^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(digits) ? Number(digits.replace(",", ".")) : NaN;
}
