// Only a worker can write into a file in place. A page's `createWritable` copies the whole file first,
// and loses everything written since if the tab closes.
import { expose } from "comlink";
import { handleAt, placeOf } from "./locate";

type AccessHandle = {
  getSize(): number;
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  close(): void;
};
type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<AccessHandle>;
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const opened = new Map<string, AccessHandle>();

/** The browser grants one handle per file across all tabs, and refuses a second. */
async function access(path: string): Promise<AccessHandle> {
  return ((await handleAt(path, true)) as WorkerFileHandle).createSyncAccessHandle();
}

function openHandle(path: string): AccessHandle {
  const handle = opened.get(path);
  if (!handle) throw new Error(`${path} is not open.`);
  return handle;
}

function writeWhole(handle: AccessHandle, at: number, bytes: Uint8Array): void {
  if (handle.write(bytes, { at }) !== bytes.length) throw new DOMException("A write fell short.", "QuotaExceededError");
}

const operations = {
  async open(path: string): Promise<number> {
    const handle = await access(path);
    opened.set(path, handle);
    return handle.getSize();
  },
  read(path: string, at: number, length: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, openHandle(path).read(bytes, { at }));
  },
  write(path: string, at: number, bytes: Uint8Array): void {
    writeWhole(openHandle(path), at, bytes);
  },
  close(path: string): void {
    opened.get(path)?.close();
    opened.delete(path);
  },
  async replace(path: string, bytes: Uint8Array): Promise<void> {
    const handle = await access(path);
    try {
      handle.truncate(0);
      writeWhole(handle, 0, bytes);
    } finally {
      handle.close();
    }
  },
  async rename(path: string, newName: string): Promise<void> {
    const { directory, name } = await placeOf(path);
    await ((await directory.getFileHandle(name)) as WorkerFileHandle).move(directory, newName);
  },
};

export type Operations = typeof operations;

expose(operations);
