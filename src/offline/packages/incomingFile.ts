import { BLOCK_BYTES, MB } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { NoAnswerError } from "../connection";
import { DiskFullError, type OpenFile } from "../fileStore";
import { blockRange, findBadBlocks, gapsOf } from "./blocks";
import type { Engine } from "./engine";
import { pathOf } from "./folder";
import { partialName } from "./manifest";
import type { Attempt, ByteRange, IncomingFile } from "./types";

/** Downloads stop short of a full disk, so that progress can still be saved. */
export const RESERVED_BYTES = 4 * MB;

export class BadBlockError extends Error {
  override name = "BadBlockError";

  constructor(readonly index: number) {
    super("A block does not match the manifest.");
  }
}

/** `onBytes` is called whenever some are stored. */
type Target = { name: string; file: MediaFile; handle: OpenFile; isPartial: boolean; onBytes(): void };

/** Writes bytes as they come. A block that fails its check becomes a gap again. */
function incomingFile({ files, hash, activity, storage, progressed }: Engine, target: Target): IncomingFile {
  const { name, file, handle, isPartial } = target;
  const gaps = (): readonly ByteRange[] => activity.gaps.get(name) ?? [];
  const block = new Uint8Array(Math.min(file.sizeBytes, BLOCK_BYTES));
  /** `block` holds the bytes from the start of a block up to this offset. */
  let bufferedTo = -1;
  let length = handle.sizeBytes;

  async function fill(gap: ByteRange, bytes: Uint8Array): Promise<void> {
    const index = Math.floor(gap.start / BLOCK_BYTES);
    const { start, end } = blockRange(file, index);
    if (bufferedTo !== gap.start && gap.start > start) block.set(await handle.read(start, gap.start - start));
    const piece = bytes.subarray(0, end - gap.start);
    await handle.write(gap.start, piece);
    block.set(piece, gap.start - start);
    bufferedTo = gap.start + piece.length;
    length = Math.max(length, bufferedTo);
    if (isPartial) storage.noteSize(partialName(name), length);

    const isBad = bufferedTo === end && (await hash(block.subarray(0, end - start))) !== file.blocks[index];
    const next = isBad ? start : bufferedTo;
    activity.noteGaps(name, [...(next < gap.end ? [{ start: next, end: gap.end }] : []), ...gaps().slice(1)]);
    if (isBad) throw new BadBlockError(index);
    target.onBytes();
    if (next === end) await requireRoom(files, file, length);
  }

  return {
    file,
    gaps,
    async accept(offset, bytes) {
      for (let [gap] = gaps(); gap && gap.start >= offset && gap.start < offset + bytes.length; [gap] = gaps()) {
        await fill(gap, bytes.subarray(gap.start - offset));
      }
      progressed();
    },
  };
}

async function requireRoom(files: Engine["files"], file: MediaFile, length: number): Promise<void> {
  const needed = blockRange(file, Math.floor(length / BLOCK_BYTES)).end - length;
  if (needed > 0 && (await files.freeBytes()) < needed + RESERVED_BYTES) throw new DiskFullError("No room is left.");
}

/** A file that was cut short goes on as a partial one, and one that grew starts again. */
async function preparePartial({ files, storage, activity }: Engine, name: string, file: MediaFile): Promise<void> {
  const path = pathOf(partialName(name));
  if ((storage.contents.sizes.get(name) ?? Infinity) < file.sizeBytes) {
    storage.noteSize(name, null);
    activity.forgetGaps(name);
    await files.rename(pathOf(name), partialName(name));
  }
  if (((await files.size(path)) ?? 0) > file.sizeBytes) await files.remove(path);
}

/**
 * One try at a file, from wherever the last one ended. A new one gets its final name only when every block matched.
 * A damaged one is mended in place, so that its lesson opens meanwhile.
 */
export async function receiveFile(
  engine: Engine,
  [name, file]: [string, MediaFile],
  attempt: Attempt,
  onBytes: () => void,
): Promise<void> {
  const { files, hash, storage, activity } = engine;
  const damage = storage.contents.damage.get(name);
  const isPartial = !damage || (await files.size(pathOf(name))) !== file.sizeBytes;
  if (isPartial) await preparePartial(engine, name, file);

  const handle = await files.open(pathOf(isPartial ? partialName(name) : name));
  try {
    const length = handle.sizeBytes;
    const known = activity.gaps.get(name);
    const last = known?.at(-1);
    if (!known || (last?.end === file.sizeBytes ? last.start : file.sizeBytes) > length) {
      const stop = (): boolean => attempt.signal.aborted;
      const bad = isPartial ? await findBadBlocks(file, { length, read: handle.read, hash, stop }) : damage.badBlocks;
      activity.noteGaps(name, gapsOf(file, bad, length));
    }
    await requireRoom(files, file, length);
    const incoming = incomingFile(engine, { name, file, handle, isPartial, onBytes });
    if (incoming.gaps().length > 0) await engine.fetchFile(incoming, attempt);
    if (!activity.gaps.has(name) || incoming.gaps().length > 0) throw new NoAnswerError("The file is not whole.");
  } finally {
    await handle.close();
  }

  await storage.locked((writer) => writer.finishFile(name, file.sizeBytes, isPartial));
  activity.forgetGaps(name);
}
