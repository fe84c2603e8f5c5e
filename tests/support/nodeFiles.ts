import { createHash } from "node:crypto";
import { constants } from "node:fs";
import { mkdir, open, readdir, readFile, rename, rm, stat, statfs, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { DiskFullError, type FileStore } from "@/offline/fileStore";
import type { Hasher } from "@/offline/ports";

export const sha256 = (bytes: Uint8Array): string => createHash("sha256").update(bytes).digest("hex");
export const nodeHash: Hasher = async (bytes) => sha256(bytes);

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

function nameFullDisk(cause: NodeJS.ErrnoException): never {
  throw cause.code === "ENOSPC" ? new DiskFullError(cause.message, { cause }) : cause;
}

/** The FileStore over a real folder, for tests and benchmarks. */
export function createNodeFiles(root: string): FileStore {
  const size = (path: string): Promise<number | null> => stat(join(root, path)).then((it) => it.size, nullIfAbsent);

  async function prepared(path: string): Promise<string> {
    await mkdir(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  }

  return {
    async list(folder) {
      const found = (await readdir(join(root, folder), { withFileTypes: true }).catch(nullIfAbsent)) ?? [];
      const entries = found
        .filter((entry) => entry.isFile())
        .map(async ({ name }) => {
          const sizeBytes = await size(join(folder, name));
          return sizeBytes === null ? [] : [{ name, sizeBytes }];
        });
      return (await Promise.all(entries)).flat();
    },
    size,
    readText: (path) => readFile(join(root, path), "utf8").catch(nullIfAbsent),
    async readBytes(path, offset, length) {
      const handle = await open(join(root, path));
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, (await handle.read(bytes, 0, length, offset).finally(() => handle.close())).bytesRead);
    },
    write: async (path, bytes) => writeFile(await prepared(path), bytes).catch(nameFullDisk),
    async open(path) {
      const handle = await open(await prepared(path), constants.O_RDWR | constants.O_CREAT);
      return {
        sizeBytes: (await handle.stat()).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, (await handle.read(bytes, 0, length, offset)).bytesRead);
        },
        async write(offset, bytes) {
          const { bytesWritten } = await handle.write(bytes, 0, bytes.length, offset).catch(nameFullDisk);
          if (bytesWritten < bytes.length) throw new DiskFullError("A write fell short.");
        },
        close: () => handle.close(),
      };
    },
    rename: (path, newName) => rename(join(root, path), join(root, dirname(path), newName)),
    remove: (path) => rm(join(root, path), { force: true }),
    async address(path) {
      await stat(join(root, path));
      return { uri: pathToFileURL(join(root, path)).href, release: () => Promise.resolve() };
    },
    async freeBytes() {
      await mkdir(root, { recursive: true });
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
    clear: () => rm(root, { recursive: true, force: true }),
  };
}
