import { NoFileStorageError, type FileEntry, type FileStore } from "@/offline/fileStore";
import { inWorker } from "./opfs/inWorker";
import { directoryAt, handleAt, placeOf } from "./opfs/locate";

function nullIfAbsent(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

async function entryOf(handle: FileSystemFileHandle): Promise<FileEntry[]> {
  const file = await handle.getFile().catch(nullIfAbsent);
  return file ? [{ name: handle.name, sizeBytes: file.size }] : [];
}

/** Tells every tab that a file is in use. Resolves with the function that ends this. */
function claim(path: string): Promise<() => Promise<void>> {
  return new Promise((granted, reject) => {
    const held: Promise<unknown> = navigator.locks.request(
      `file:${path}`,
      { mode: "shared" },
      () =>
        new Promise<void>((end) =>
          granted(async () => {
            end();
            await held;
          }),
        ),
    );
    held.catch(reject);
  });
}

async function removeEntry(path: string): Promise<void> {
  await placeOf(path)
    .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
    .catch(nullIfAbsent);
}

/** The files under `folder` in the origin private file system. Reading needs no worker. */
export function createFileStore(folder: string): FileStore {
  const full = (path: string): string => `${folder}/${path}`;
  const fileAt = async (path: string): Promise<File> => (await handleAt(full(path))).getFile();

  return {
    async list(inner) {
      const directory = await directoryAt(full(inner)).catch(nullIfAbsent);
      const entries: Promise<FileEntry[]>[] = [];
      for await (const handle of directory?.values() ?? []) {
        if (handle.kind === "file") entries.push(entryOf(handle as FileSystemFileHandle));
      }
      return (await Promise.all(entries)).flat();
    },
    size: (path) => fileAt(path).then((file) => file.size, nullIfAbsent),
    readText: (path) => fileAt(path).then((file) => file.text(), nullIfAbsent),
    readBytes: async (path, offset, length) =>
      new Uint8Array(await (await fileAt(path)).slice(offset, offset + length).arrayBuffer()),
    write: (path, bytes) => inWorker((it) => it.replace(full(path), bytes)),
    open: async (path) => ({
      sizeBytes: await inWorker((it) => it.open(full(path))),
      read: (offset, length) => inWorker((it) => it.read(full(path), offset, length)),
      // A view would take its whole buffer along to the worker.
      write: (offset, bytes) => inWorker((it) => it.write(full(path), offset, bytes.slice())),
      close: () => inWorker((it) => it.close(full(path))),
    }),
    rename: (path, newName) => inWorker((it) => it.rename(full(path), newName)),
    async remove(path) {
      await navigator.locks.request(`file:${full(path)}`, { ifAvailable: true }, (lock) => {
        if (!lock) throw new Error(`${path} is in use.`);
        return removeEntry(full(path));
      });
    },
    async address(path, mime) {
      const file = await fileAt(path);
      const unclaim = await claim(full(path));
      // A blob has the app's origin, so uploaded HTML must never be able to run from one.
      const uri = URL.createObjectURL(file.slice(0, file.size, mime.startsWith("text/") ? "text/plain" : mime));
      return {
        uri,
        release() {
          URL.revokeObjectURL(uri);
          return unclaim();
        },
      };
    },
    async freeBytes() {
      // Safari has no estimate before version 17.
      const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
      return Math.max(0, quota - usage);
    },
    clear: () =>
      removeEntry(folder).catch((error: unknown) => {
        if (!(error instanceof NoFileStorageError)) throw error;
      }),
  };
}
