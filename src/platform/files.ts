import { Directory, File, FileMode, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { MB } from "@/domain/limits";
import { DiskFullError, type FileEntry, type FileStore, type OpenFile } from "@/offline/fileStore";

/** The systems word a full disk in the user's language, so it is told by the space that is left. */
const FULL_BELOW_BYTES = 20 * MB;
const TURN_MS = 10;

let turnBeganAt = 0;

/** Android fires no timer while its activity is paused, as behind a fullscreen video. No screen waits then either. */
function letScreenDraw(): Promise<void> {
  if (AppState.currentState === "background") return Promise.resolve();
  return new Promise((resolve) => {
    function goOn(): void {
      clearTimeout(timer);
      watcher.remove();
      resolve();
    }
    const timer = setTimeout(goOn, 0);
    const watcher = AppState.addEventListener("change", goOn);
  });
}

/** The native calls are synchronous. A long run of them would freeze the screen, so it is cut into turns. */
async function inTurn<Result>(work: () => Result): Promise<Awaited<Result>> {
  if (performance.now() - turnBeganAt > TURN_MS) {
    await letScreenDraw();
    turnBeganAt = performance.now();
  }
  return await work();
}

// Despite their types, the next two properties are null when the system fails to give them.
function freeBytes(): number {
  return Paths.availableDiskSpace ?? Infinity;
}

function sizeOf(file: File): number {
  const size: number | null = file.size;
  if (size === null) throw new Error(`The size of ${file.name} could not be read.`);
  return size;
}

function writing<Result>(work: () => Result): Promise<Awaited<Result>> {
  return inTurn(work).catch((cause: unknown) => {
    throw freeBytes() < FULL_BELOW_BYTES ? new DiskFullError("The disk is full.", { cause }) : cause;
  });
}

function created(file: File): File {
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

function openForUpdate(file: File): OpenFile {
  const sizeBytes = sizeOf(created(file));
  const handle = file.open(FileMode.ReadWrite);
  return {
    sizeBytes,
    read: (offset, length) =>
      inTurn(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    write: (offset, bytes) =>
      writing(() => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }),
    close: async () => handle.close(),
  };
}

/** The files under `folder` in the app's documents, which the system does not purge. */
export function createFileStore(folder: string): FileStore {
  const fileAt = (path: string): File => new File(Paths.document, folder, path);

  return {
    async list(inner) {
      const directory = new Directory(Paths.document, folder, inner);
      const entries: FileEntry[] = [];
      for (const file of directory.exists ? directory.list() : []) {
        await inTurn(() => {
          if (file instanceof File && file.exists) entries.push({ name: file.name, sizeBytes: sizeOf(file) });
        });
      }
      return entries;
    },
    size: (path) =>
      inTurn(() => {
        const file = fileAt(path);
        return file.exists ? sizeOf(file) : null;
      }),
    async readText(path) {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    },
    readBytes: (path, offset, length) =>
      inTurn(() => {
        const handle = fileAt(path).open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
    write: (path, bytes) => writing(() => created(fileAt(path)).write(bytes)),
    open: (path) => writing(() => openForUpdate(fileAt(path))),
    rename: (path, newName) =>
      writing(() => {
        const file = fileAt(path);
        return file.move(new File(file.parentDirectory, newName), { overwrite: true });
      }),
    remove: (path) =>
      inTurn(() => {
        const file = fileAt(path);
        if (file.exists) file.delete();
      }),
    async address(path) {
      const file = fileAt(path);
      if (!file.exists) throw new Error(`${path} is not on this device.`);
      return { uri: file.uri, release: () => Promise.resolve() };
    },
    freeBytes: async () => freeBytes(),
    async clear() {
      const directory = new Directory(Paths.document, folder);
      if (directory.exists) directory.delete();
    },
  };
}
