import { hash } from "node:crypto";
import type { Randomness } from "@/offline/ports";

export type SeededRandom = Randomness & {
  /** From 0 up to, and not including, `bound`. */
  below(bound: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
};

/** The same seed gives the same values on every machine. */
export function seededRandom(seed: number | string): SeededRandom {
  let drawn = 0;
  const digits = (): string => hash("sha1", `${seed} ${drawn++}`);
  const fraction = (): number => parseInt(digits().slice(0, 8), 16) / 2 ** 32;
  const below = (bound: number): number => Math.floor(fraction() * bound);
  return {
    fraction,
    below,
    uuid: () => digits().replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5"),
    chance: (probability) => fraction() < probability,
    pick: (items) => items[below(items.length)]!,
  };
}
