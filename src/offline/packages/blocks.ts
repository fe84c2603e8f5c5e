import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "../connection";
import type { Hasher } from "../ports";
import type { ByteRange } from "./types";

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

export function blockRange(file: MediaFile, index: number): ByteRange {
  return { start: index * BLOCK_BYTES, end: Math.min(file.sizeBytes, (index + 1) * BLOCK_BYTES) };
}

/** Of the blocks that lie wholly within the first `length` bytes, those that do not match. Rejects once `stop` holds. */
export async function findBadBlocks(
  file: MediaFile,
  { length, read, hash, stop }: { length: number; read: ReadBytes; hash: Hasher; stop(): boolean },
): Promise<number[]> {
  const bad: number[] = [];
  for (const [index, expected] of file.blocks.entries()) {
    const { start, end } = blockRange(file, index);
    if (end > length) break;
    if (stop()) throw new CancelledError();
    if ((await hash(await read(start, end - start))) !== expected) bad.push(index);
  }
  return bad;
}

/** The bad blocks and all beyond `length`, with neighbours joined. An unfinished block keeps its bytes. */
export function gapsOf(file: MediaFile, badBlocks: number[], length: number): ByteRange[] {
  const ranges = [...badBlocks.map((index) => blockRange(file, index)), { start: length, end: file.sizeBytes }];
  const gaps: ByteRange[] = [];
  for (const range of ranges) {
    const last = gaps.at(-1);
    if (last?.end === range.start) last.end = range.end;
    else if (range.start < range.end) gaps.push(range);
  }
  return gaps;
}
