/** Length as a person counts it: an emoji is one character, not two UTF-16 units. */
export function countChars(text: string): number {
  return Array.from(text).length;
}
