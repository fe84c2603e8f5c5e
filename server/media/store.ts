import { createHash, hash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { BLOCK_BYTES } from "@/domain/limits";
import type { Row } from "../db/tables";

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
export type Hashes = { sizeBytes: number; sha256: string; blocks: string[] };

const INCOMING_FOLDER = "incoming";
export const ABANDONED_MS = 86_400_000;

export type StoredFile = Pick<Row<"mediaFiles">, "path" | "purpose" | "sha256">;

/** Lesson files are kept for good, so equal ones share a place. A forum's file has its own, and goes with its post. */
export function storedName({ path, purpose, sha256 }: StoredFile): string {
  const name = purpose === "lesson" ? sha256 : path;
  return `${purpose}/${name.slice(0, 2)}/${name}`;
}

/** Each block is the same buffer, filled again. */
async function* inBlocks(source: Bytes): AsyncGenerator<Buffer> {
  const block = Buffer.allocUnsafe(BLOCK_BYTES);
  let filled = 0;
  for await (const chunk of source) {
    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + BLOCK_BYTES - filled);
      block.set(part, filled);
      offset += part.length;
      filled += part.length;
      if (filled < BLOCK_BYTES) continue;
      yield block;
      filled = 0;
    }
  }
  if (filled > 0) yield block.subarray(0, filled);
}

/** Hashes the whole and each block. It stops early once `eachBlock` answers false. */
export async function hashBlocks(source: Bytes, eachBlock?: (block: Buffer) => Promise<boolean>): Promise<Hashes> {
  const whole = createHash("sha256");
  const blocks: string[] = [];
  let sizeBytes = 0;
  for await (const block of inBlocks(source)) {
    const goesOn = eachBlock?.(block);
    whole.update(block);
    blocks.push(hash("sha256", block));
    sizeBytes += block.length;
    if ((await goesOn) === false) break;
  }
  return { sizeBytes, sha256: whole.digest("hex"), blocks };
}

/**
 * Streams bytes to a new file, hashing them on the way. `maxBytes` sees the first block. Reading stops in the block
 * that passes the limit, so the size is then beyond it.
 */
export async function writeHashed(file: string, source: Bytes, maxBytes?: (head: Buffer) => number): Promise<Hashes> {
  const handle = await open(file, "wx");
  let room: number | undefined;
  return hashBlocks(source, async (block) => {
    room = (room ?? maxBytes?.(block) ?? Infinity) - block.length;
    await handle.appendFile(block);
    return room >= 0;
  }).finally(() => handle.close());
}

export async function flush(path: string, flags = "r+"): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform !== "win32") await flush(folder, "r");
}

/** Returns once the file would survive a power cut in its new place, so that no row ever names a missing one. */
export async function keep(mediaDir: string, file: string, name: string): Promise<void> {
  const target = join(mediaDir, name);
  const folder = dirname(target);
  await flush(file);
  await mkdir(folder, { recursive: true });
  await rename(file, target);
  await Promise.all([flushFolder(folder), flushFolder(dirname(folder))]);
}

/** Gives `work` a name for a file in the making, and removes what it does not `keep`. */
export async function withDraft<Result>(mediaDir: string, work: (file: string) => Promise<Result>): Promise<Result> {
  const file = join(mediaDir, INCOMING_FOLDER, randomUUID());
  await mkdir(dirname(file), { recursive: true });
  return work(file).finally(() => rm(file, { force: true }));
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
