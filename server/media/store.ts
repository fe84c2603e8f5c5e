import { createHash, hash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { BLOCK_BYTES } from "@/domain/limits";

/** An upload in its temporary file. `head` is its first block. */
export type Received = { file: string; head: Buffer; sizeBytes: number; sha256: string; blocks: string[] };

export const INCOMING_FOLDER = "incoming";
const ABANDONED_MS = 86_400_000;

/** Files are named by content: they never change, and equal uploads share one. */
export const storedName = (sha256: string): string => `${sha256.slice(0, 2)}/${sha256}`;

async function* inBlocks(source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): AsyncGenerator<Buffer> {
  let block = Buffer.allocUnsafe(BLOCK_BYTES);
  let filled = 0;
  for await (const chunk of source) {
    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + BLOCK_BYTES - filled);
      block.set(part, filled);
      offset += part.length;
      filled += part.length;
      if (filled < BLOCK_BYTES) continue;
      yield block;
      block = Buffer.allocUnsafe(BLOCK_BYTES);
      filled = 0;
    }
  }
  if (filled > 0) yield block.subarray(0, filled);
}

/**
 * Streams an upload to disk, hashing it on the way, and hands it to `use`; what `use` does not keep is removed.
 * Reading stops in the block that passes `maxBytes`, so `use` sees a size beyond the limit.
 */
export async function receive<Result>(
  mediaDir: string,
  source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: (head: Buffer) => number,
  use: (received: Received) => Promise<Result>,
): Promise<Result> {
  const file = join(mediaDir, INCOMING_FOLDER, randomUUID());
  await mkdir(dirname(file), { recursive: true });
  const handle = await open(file, "wx");
  try {
    const whole = createHash("sha256");
    const blocks: string[] = [];
    let head: Buffer | undefined;
    let sizeBytes = 0;
    for await (const block of inBlocks(source)) {
      const written = handle.appendFile(block);
      whole.update(block);
      blocks.push(hash("sha256", block));
      await written;
      sizeBytes += block.length;
      if (sizeBytes > maxBytes((head ??= block))) break;
    }
    return await use({ file, head: head ?? Buffer.alloc(0), sizeBytes, sha256: whole.digest("hex"), blocks });
  } finally {
    await handle.close();
    await rm(file, { force: true });
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Returns once the file would survive a power cut, so that no row ever names a missing one. */
export async function keep(mediaDir: string, { file, sha256 }: Received): Promise<void> {
  const target = join(mediaDir, storedName(sha256));
  await flush(file, "r+");
  await mkdir(dirname(target), { recursive: true });
  await rename(file, target);
  // Windows cannot flush a folder.
  if (process.platform !== "win32") await Promise.all([flush(dirname(target), "r"), flush(mediaDir, "r")]);
}

/** Removes what a killed server left. A recent file may be another instance's upload in progress. */
export async function sweepIncoming(mediaDir: string, now: number): Promise<void> {
  const folder = join(mediaDir, INCOMING_FOLDER);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const entry = await stat(join(folder, name)).catch(() => undefined);
    if (entry && entry.mtimeMs < now - ABANDONED_MS) await rm(join(folder, name), { force: true });
  }
}
