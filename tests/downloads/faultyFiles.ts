import { DiskFullError, type FileStore, type OpenFile } from "@/offline/fileStore";

export type FileCall = { op: string; path: string; isWrite: boolean };

/** "killMidway" stores the first half of the bytes. A call with none is simply killed before. */
export type FileFault = "fail" | "diskFull" | "killBefore" | "killMidway" | "killAfter";

export type FaultyFiles = FileStore & {
  fault: (call: FileCall) => FileFault | undefined;
  /** Stands in for the disk's own figure. */
  free?: number;
  /** Ends the process: no call settles from now on. Resolves when the disk is quiet. */
  kill(): Promise<void>;
};

const never = <Value>(): Promise<Value> => new Promise(() => {});

/** One process's handle on a real folder. */
export function faultyFiles(real: FileStore, onKill: () => void): FaultyFiles {
  const underWay = new Set<Promise<unknown>>();
  const handles = new Set<OpenFile>();
  let dead = false;

  async function run<Result>(call: FileCall, act: () => Promise<Result>, half?: () => Promise<void>): Promise<Result> {
    if (dead) return never();
    const fault = files.fault(call);
    if (fault === "fail") throw new Error(`Could not ${call.op} ${call.path}.`);
    if (fault === "diskFull") throw new DiskFullError("The disk is full.");
    const work = fault === "killBefore" ? undefined : fault === "killMidway" ? half?.() : act();
    const settled = Promise.allSettled([work]);
    underWay.add(settled);
    if (fault) onKill();
    await settled;
    underWay.delete(settled);
    return dead ? never() : (work as Promise<Result>);
  }

  const reading = (op: string, path: string): FileCall => ({ op, path, isWrite: false });
  const writing = (op: string, path: string): FileCall => ({ op, path, isWrite: true });
  const firstHalf = (bytes: Uint8Array): Uint8Array => bytes.subarray(0, bytes.length >> 1);

  async function open(path: string): Promise<OpenFile> {
    const handle = await real.open(path);
    handles.add(handle);
    return {
      sizeBytes: handle.sizeBytes,
      read: (offset, length) => run(reading("read", path), () => handle.read(offset, length)),
      write: (offset, bytes) =>
        run(
          writing("append", path),
          () => handle.write(offset, bytes),
          () => handle.write(offset, firstHalf(bytes)),
        ),
      close: () => run(reading("close", path), () => handle.close().finally(() => handles.delete(handle))),
    };
  }

  const files: FaultyFiles = {
    ...real,
    fault: () => undefined,
    list: (folder) => run(reading("list", folder), () => real.list(folder)),
    size: (path) => run(reading("size", path), () => real.size(path)),
    readText: (path) => run(reading("readText", path), () => real.readText(path)),
    readBytes: (path, ...part) => run(reading("readBytes", path), () => real.readBytes(path, ...part)),
    freeBytes: async () => files.free ?? real.freeBytes(),
    open: (path) => run(writing("open", path), () => open(path)),
    rename: (path, newName) => run(writing("rename", path), () => real.rename(path, newName)),
    remove: (path) => run(writing("remove", path), () => real.remove(path)),
    write: (path, bytes) =>
      run(
        writing("write", path),
        () => real.write(path, bytes),
        () => real.write(path, firstHalf(bytes)),
      ),
    async kill() {
      dead = true;
      await Promise.all(underWay);
      await Promise.all([...handles].map((handle) => handle.close()));
    },
  };
  return files;
}
