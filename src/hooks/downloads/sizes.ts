import type { Quality } from "@/offline/packages";

/** A lesson or a program as the outline has it. One that release 0.1.0 stored has no size. */
export type Sized = { sizeBytes?: number; smallSizeBytes?: number };
export type Sizes = Record<Quality, number>;

export function sizesOf(parts: Sized[]): Sizes {
  const sizes = { small: 0, full: 0 };
  for (const { sizeBytes = 0, smallSizeBytes = sizeBytes } of parts) {
    sizes.small += smallSizeBytes;
    sizes.full += sizeBytes;
  }
  return sizes;
}
