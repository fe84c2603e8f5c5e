import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { blockRange } from "./blocks";
import type { Engine } from "./engine";
import { pathOf } from "./folder";
import { storedName } from "./manifest";
import type { ByteRange } from "./types";

type Reading = { range: ByteRange; take(bytes: Uint8Array): void; repair(): Promise<unknown> };

/** Hands over a part of a stored file, checking only the blocks that it lies in. False if one stays bad after `repair`. */
export async function readRange({ files, hash }: Engine, file: MediaFile, reading: Reading): Promise<boolean> {
  const { range, take, repair } = reading;

  /** Null if it is wrong or cannot be read. The repair finds out which, and reports it. */
  async function readBlock(index: number): Promise<Uint8Array | null> {
    const { start, end } = blockRange(file, index);
    const bytes = await files.readBytes(pathOf(storedName(file)), start, end - start).catch(() => null);
    return bytes && (await hash(bytes)) === file.blocks[index] ? bytes : null;
  }

  for (let index = Math.floor(range.start / BLOCK_BYTES); index * BLOCK_BYTES < range.end; index += 1) {
    const bytes = (await readBlock(index)) ?? (await repair().then(() => readBlock(index)));
    if (!bytes) return false;
    const offset = index * BLOCK_BYTES;
    take(bytes.subarray(Math.max(0, range.start - offset), range.end - offset));
  }
  return true;
}
