import { hash } from "node:crypto";
import { createPause } from "@/domain/pause";
import type { Package } from "@/domain/schemas/catalog";
import { ENTRY_HASH_CHARS, type PackageIndex } from "@/domain/schemas/packageIndex";

export async function toPackageIndex({ program: { id, title }, lessons }: Package): Promise<PackageIndex> {
  const pause = createPause();
  const index: PackageIndex = { program: { id, title }, lessons: [] };
  for (const lesson of lessons) {
    index.lessons.push({ id: lesson.id, hash: hash("sha256", JSON.stringify(lesson)).slice(0, ENTRY_HASH_CHARS) });
    await pause();
  }
  return index;
}
