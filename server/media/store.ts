import { createHash, hash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { BLOCK_BYTES } from "@/domain/limits";
import type { Row } from "../db/tables";

/** An upload in its temporary file. `head` is its first block. */
export type Received = { file: string; head: Buffer; sizeBytes: number; sha256: string; blocks: string[] };

const INCOMING_FOLDER = "incoming";
export const ABANDONED_MS = 86_400_000;

export type StoredFile = Pick<Row<"mediaFiles">, "path" | "purpose" | "sha256">;

/** Lesson files are kept for good, so equal ones share a place. A forum's file has its own, and goes with its post. */
export function storedName({ path, purpose, sha256 }: StoredFile): string {
  const name = purpose === "lesson" ? sha256 : path;
  return `${purpose}/${name.slice(0, 2)}/${name}`;
}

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
 * Streams an upload to disk, hashing it on the way, and hands it to `work`; what `work` does not keep is removed.
 * Reading stops in the block that passes `maxBytes`, so `work` sees a size beyond the limit.
 */
export async function receive<Result>(
  mediaDir: string,
  source: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: (head: Buffer) => number,
  work: (received: Received) => Promise<Result>,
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
    return await work({ file, head: head ?? Buffer.alloc(0), sizeBytes, sha256: whole.digest("hex"), blocks });
  } finally {
    await handle.close();
    await rm(file, { force: true });
  }
}

export async function flush(path: string, flags = "r+"): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Returns once the file would survive a power cut, so that no row ever names a missing one. */
export async function keep(mediaDir: string, { file }: Received, stored: StoredFile): Promise<void> {
  const target = join(mediaDir, storedName(stored));
  const folder = dirname(target);
  await flush(file);
  await mkdir(folder, { recursive: true });
  await rename(file, target);
  // Windows cannot flush a folder.
  if (process.platform !== "win32") await Promise.all([flush(folder, "r"), flush(dirname(folder), "r")]);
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
