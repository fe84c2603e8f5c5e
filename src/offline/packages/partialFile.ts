import { BLOCK_BYTES, MB } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { DiskFullError, type OpenFile } from "../fileStore";
import type { Context, Position } from "./context";
import { pathOf } from "./folder";
import { partialName } from "./manifest";

/** Downloads stop short of a full disk, so that progress can still be saved. */
const RESERVED_BYTES = 4 * MB;

export class BadBlockError extends Error {
  override name = "BadBlockError";

  /** @param checks How often this one block has failed. */
  constructor(readonly checks: number) {
    super("A block does not match the manifest.");
  }
}

/** A file on its way. Every whole block before `position.offset` has matched the manifest. */
export type PartialFile = {
  position: Position;
  /** Writes the bytes at once. When they finish a block that fails its check, the position goes back to its start. */
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

const blockStart = (offset: number): number => offset - (offset % BLOCK_BYTES);
const blockEnd = (file: MediaFile, offset: number): number =>
  Math.min(file.sizeBytes, blockStart(offset) + BLOCK_BYTES);

/** The start of the first bad block, or else the end of what is there: an unfinished block keeps its bytes. */
async function soundBytes({ hash }: Context, handle: OpenFile, file: MediaFile, signal: AbortSignal): Promise<number> {
  for (const [index, expected] of file.blocks.entries()) {
    const start = index * BLOCK_BYTES;
    const end = blockEnd(file, start);
    if (end > handle.sizeBytes) break;
    if (signal.aborted) throw new Error("The check was interrupted.");
    if ((await hash(await handle.read(start, end - start))) !== expected) return start;
  }
  return handle.sizeBytes;
}

export async function openPartial(
  context: Context,
  name: string,
  file: MediaFile,
  signal: AbortSignal,
): Promise<PartialFile> {
  const { files, hash, activity, shelf } = context;
  const path = pathOf(partialName(name));
  if (((await files.size(path)) ?? 0) > file.sizeBytes) await files.remove(path);

  const handle = await files.open(path);
  const block = new Uint8Array(Math.min(file.sizeBytes, BLOCK_BYTES));
  const position = activity.positions.get(name) ?? { offset: Infinity };

  async function requireRoom(): Promise<void> {
    const needed = blockEnd(file, position.offset) - position.offset;
    if (needed > 0 && (await files.freeBytes()) < needed + RESERVED_BYTES) throw new DiskFullError("No room is left.");
  }

  async function checkBlock(start: number): Promise<void> {
    const index = start / BLOCK_BYTES;
    const end = blockEnd(file, start);
    if ((await hash(block.subarray(0, end - start))) === file.blocks[index]) {
      position.offset = end;
      return requireRoom();
    }
    position.offset = start;
    position.badBlock = { index, checks: position.badBlock?.index === index ? position.badBlock.checks + 1 : 1 };
    throw new BadBlockError(position.badBlock.checks);
  }

  async function append(bytes: Uint8Array): Promise<void> {
    for (let rest = bytes; rest.length > 0;) {
      const { offset } = position;
      const piece = rest.subarray(0, blockEnd(file, offset) - offset);
      await handle.write(offset, piece);
      block.set(piece, offset - blockStart(offset));
      shelf.inventory.disk.set(partialName(name), offset + piece.length);
      if (offset + piece.length === blockEnd(file, offset)) await checkBlock(blockStart(offset));
      else position.offset += piece.length;
      rest = rest.subarray(piece.length);
    }
    context.progressed();
  }

  try {
    if (position.offset > handle.sizeBytes) position.offset = await soundBytes(context, handle, file, signal);
    activity.positions.set(name, position);
    const start = blockStart(position.offset);
    if (position.offset > start) block.set(await handle.read(start, position.offset - start));
    await requireRoom();
  } catch (error) {
    await handle.close();
    throw error;
  }
  return { position, append, close: handle.close };
}
