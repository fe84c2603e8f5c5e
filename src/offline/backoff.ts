import type { Randomness } from "./ports";

const FIRST_MS = 1_000;
const CAP_MS = 30_000;

/** The wait after `failures` failures in a row. The jitter keeps a train full of devices from retrying together. */
export function backoffMs(failures: number, random: Pick<Randomness, "fraction">): number {
  const ceiling = Math.min(CAP_MS, FIRST_MS * 2 ** (failures - 1));
  return (ceiling * (1 + random.fraction())) / 2;
}
