/** A write failed because the device has no room for it. */
export class DiskFullError extends Error {
  override name = "DiskFullError";
}

/** This browser window keeps no files at all, as a private one may not. */
export class NoFileStorageError extends Error {
  override name = "NoFileStorageError";
}

export type FileEntry = { name: string; sizeBytes: number };

/** A file that is read and written at offsets. It cannot be made shorter. */
export type OpenFile = {
  /** Its size when it was opened. */
  sizeBytes: number;
  /** Fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Once this resolves, the bytes outlive the app, also if the file is never closed. */
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** What a player or a share sheet can open. It is good until released, and is never stored. */
export type FileAddress = { uri: string; release(): Promise<void> };

/**
 * One user's files. Paths are relative, such as `certificates/2027-1.pdf`, and folders are made as needed.
 * A failed read rejects: `null` and `[]` always mean absent.
 */
export type FileStore = {
  /** The files directly in a folder. */
  list(folder: string): Promise<FileEntry[]>;
  size(path: string): Promise<number | null>;
  readText(path: string): Promise<string | null>;
  /** Needs no `open`, so it works beside a player or a writer. Fewer bytes at the end. Rejects if the file is absent. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces the content, not atomically: write under another name and rename where that matters. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is absent, and keeps what it holds otherwise. */
  open(path: string): Promise<OpenFile>;
  /** Within one folder. Replaces a file of that name, not atomically. */
  rename(path: string, newName: string): Promise<void>;
  /** An absent file is no error. A browser refuses while any of its tabs has the file open or holds its address. */
  remove(path: string): Promise<void>;
  /** Rejects if the file is absent. */
  address(path: string, mime: string): Promise<FileAddress>;
  /** Infinity where the system does not say. */
  freeBytes(): Promise<number>;
  /** Removes every file of this store. */
  clear(): Promise<void>;
};
