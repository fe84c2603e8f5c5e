import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { mapAtOnce } from "@/domain/atOnce";
import { BLOCK_BYTES } from "@/domain/limits";
import type { Row } from "../db/tables";

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
export type Hashes = { sizeBytes: number; sha256: string; blocks: string[] };

const HEAD_BYTES = 16;
const FLUSHES_AT_ONCE = 4;
const INCOMING_FOLDER = "incoming";
export const ABANDONED_MS = 86_400_000;

export type StoredFile = Pick<Row<"mediaFiles">, "path" | "purpose" | "sha256">;

/** Lesson files are kept for good, so equal ones share a place. A forum's file has its own, and goes with its post. */
export function storedName({ path, purpose, sha256 }: StoredFile): string {
  const name = purpose === "lesson" ? sha256 : path;
  return `${purpose}/${name.slice(0, 2)}/${name}`;
}

/** Hashes the whole and each block, a chunk at a time. It stops early once `eachChunk` answers false. */
export async function hashBlocks(source: Bytes, eachChunk?: (chunk: Uint8Array) => Promise<boolean>): Promise<Hashes> {
  const whole = createHash("sha256");
  const blocks: string[] = [];
  let block = createHash("sha256");
  let sizeBytes = 0;
  for await (const chunk of source) {
    const goesOn = eachChunk?.(chunk);
    whole.update(chunk);
    for (let rest = chunk; rest.length > 0;) {
      const part = rest.subarray(0, BLOCK_BYTES - (sizeBytes % BLOCK_BYTES));
      block.update(part);
      sizeBytes += part.length;
      rest = rest.subarray(part.length);
      if (sizeBytes % BLOCK_BYTES > 0) continue;
      blocks.push(block.digest("hex"));
      block = createHash("sha256");
    }
    if ((await goesOn) === false) break;
  }
  if (sizeBytes % BLOCK_BYTES > 0) blocks.push(block.digest("hex"));
  return { sizeBytes, sha256: whole.digest("hex"), blocks };
}

/**
 * Streams bytes to a new file, hashing them on the way. `maxBytes` sees the first few. Reading stops in the chunk that
 * passes the limit, so the size is then beyond it.
 */
export async function writeHashed(file: string, source: Bytes, maxBytes?: (head: Buffer) => number): Promise<Hashes> {
  const handle = await open(file, "wx");
  const head = Buffer.alloc(HEAD_BYTES);
  let written = 0;
  return hashBlocks(source, async (chunk) => {
    if (written < HEAD_BYTES) head.set(chunk.subarray(0, HEAD_BYTES - written), written);
    written += chunk.length;
    await handle.appendFile(chunk);
    return written <= (maxBytes?.(head) ?? Infinity);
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

/**
 * Moves drafts, given by the name that each is to have. Returns once they would survive a power cut in their new
 * places, so that no row ever names a missing file.
 */
export async function keepAll(mediaDir: string, drafts: ReadonlyMap<string, string>): Promise<void> {
  const folders = [...new Set([...drafts.keys()].map((name) => dirname(join(mediaDir, name))))];
  await mapAtOnce(FLUSHES_AT_ONCE, [...drafts.values()], (file) => flush(file));
  for (const folder of folders) await mkdir(folder, { recursive: true });
  for (const [name, file] of drafts) await rename(file, join(mediaDir, name));
  await mapAtOnce(FLUSHES_AT_ONCE, [...folders, ...new Set(folders.map((folder) => dirname(folder)))], flushFolder);
}

export const keep = (mediaDir: string, file: string, name: string): Promise<void> =>
  keepAll(mediaDir, new Map([[name, file]]));

/** Gives `work` a name for a file or folder in the making, and removes what it does not `keep`. */
export async function withDraft<Result>(mediaDir: string, work: (file: string) => Promise<Result>): Promise<Result> {
  const file = join(mediaDir, INCOMING_FOLDER, randomUUID());
  await mkdir(dirname(file), { recursive: true });
  return work(file).finally(() => rm(file, { force: true, recursive: true }));
}

/** Removes what a killed server left. A recent file may be another instance's upload in progress. */
export async function sweepIncoming(mediaDir: string, now: number): Promise<void> {
  const folder = join(mediaDir, INCOMING_FOLDER);
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const entry = await stat(join(folder, name)).catch(() => undefined);
    if (entry && entry.mtimeMs < now - ABANDONED_MS) await rm(join(folder, name), { force: true, recursive: true });
  }
}
