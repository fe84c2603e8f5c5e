/** As a player shows it: "4:05", "1:04:05". */
export function timestamp(sec: number): string {
  return new Date(sec * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, "");
}
