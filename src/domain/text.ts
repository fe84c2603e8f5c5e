/** Length as a person counts it: an emoji is one character, not two UTF-16 units. */
export function countChars(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, " ").length;
}
