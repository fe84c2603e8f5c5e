export type Place = { directory: FileSystemDirectoryHandle; name: string };

export async function directoryAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split("/").filter(Boolean)) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

export async function placeOf(path: string, create = false): Promise<Place> {
  const cut = path.lastIndexOf("/") + 1;
  return { directory: await directoryAt(path.slice(0, cut), create), name: path.slice(cut) };
}

export async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directory, name } = await placeOf(path, create);
  return directory.getFileHandle(name, { create });
}
