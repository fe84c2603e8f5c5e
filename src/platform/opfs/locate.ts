import { NoFileStorageError } from "@/offline/fileStore";

export type Place = { directory: FileSystemDirectoryHandle; name: string };

/** Private windows of Firefox and Safari refuse it, and a page without HTTPS has none. */
async function rootDirectory(): Promise<FileSystemDirectoryHandle> {
  try {
    return await navigator.storage.getDirectory();
  } catch (cause) {
    throw new NoFileStorageError("This window keeps no files.", { cause });
  }
}

export async function directoryAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await rootDirectory();
  for (const name of path.split("/").filter(Boolean)) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

export async function placeOf(path: string, create = false): Promise<Place> {
  const cut = path.lastIndexOf("/") + 1;
  return { directory: await directoryAt(path.slice(0, cut), create), name: path.slice(cut) };
}

/** Each step of a path is a call to the browser's own process, so a folder is looked up once. */
const known = new Map<string, FileSystemDirectoryHandle>();

export async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const cut = path.lastIndexOf("/") + 1;
  const [folder, name] = [path.slice(0, cut), path.slice(cut)];
  // The folder may have been removed since.
  const found = await known
    .get(folder)
    ?.getFileHandle(name, { create })
    .catch(() => undefined);
  if (found) return found;
  const directory = await directoryAt(folder, create);
  known.set(folder, directory);
  return directory.getFileHandle(name, { create });
}
