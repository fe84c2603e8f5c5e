import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

export const pathOf = (uri: string) => fileURLToPath(uri.replace(/\/$/, ""));
const uriOf = (path: string) => pathToFileURL(path).href;

/** Android parses each address with `java.net.URI`, which allows only these signs, escapes and visible non-ASCII text. */
const REFUSED_BY_JAVA = /[^\w\-!.~'()*,;:$&+=/@%\P{ASCII}]|%(?![\da-fA-F]{2})|[\p{Cc}\p{Z}]/u;

/** What another app may be given, in place of "file://". */
export const CONTENT_PROVIDER = "content://app.FileSystemFileProvider";

/** expo-file-system's native half on a real folder, after its Kotlin and Swift source. Its JavaScript runs as it is. */
export function fileSystemModule(phone) {
  function spend(bytes) {
    if (bytes > phone.freeBytes) throw new Error(phone.android ? "ENOSPC (No space left on device)" : "No space left");
  }

  class Handle {
    offset = 0;
    constructor(path, mode) {
      // Android's RandomAccessFile creates a missing file. iOS refuses.
      const create = phone.android && mode !== "r" ? fs.constants.O_CREAT : 0;
      this.mode = mode;
      this.descriptor = fs.openSync(path, (mode === "r" ? fs.constants.O_RDONLY : fs.constants.O_RDWR) | create);
      if (mode === "wt") fs.ftruncateSync(this.descriptor);
      if (mode === "wa") this.offset = this.size;
      phone.openHandles.add(this);
    }
    get size() {
      return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size;
    }
    readBytes(length) {
      if (!this.mode.includes("r")) throw new Error("Cannot read. File opened in write-only mode.");
      const bytes = new Uint8Array(length);
      const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.slice(0, count);
    }
    writeBytes(bytes) {
      if (this.mode === "r") throw new Error("Cannot write. File opened in read-only mode.");
      spend(bytes.length);
      phone.onWrite?.(bytes.length);
      this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }
    close() {
      if (phone.openHandles.delete(this)) fs.closeSync(this.descriptor);
      this.descriptor = null;
    }
  }

  class Entry {
    constructor(uri) {
      if (phone.android && REFUSED_BY_JAVA.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
      this.location = pathOf(uri);
    }
    validatePath() {
      if (!this.location.startsWith(phone.folder)) throw new Error(`Missing permission for ${this.location}`);
    }
    get stats() {
      return fs.statSync(this.location, { throwIfNoEntry: false });
    }
    delete() {
      fs.rmSync(this.location, { recursive: true });
    }
    destination(to, options) {
      const path = to instanceof FileSystemDirectory ? join(to.location, basename(this.location)) : to.location;
      if (options?.overwrite) fs.rmSync(path, { recursive: true, force: true });
      if (fs.existsSync(path)) throw new Error("Destination already exists");
      return path;
    }
    copySync(to, options) {
      fs.copyFileSync(this.location, this.destination(to, options));
    }
    moveSync(to, options) {
      const path = this.destination(to, options);
      fs.renameSync(this.location, path);
      this.location = path;
    }
    async copy(to, options) {
      await null;
      this.copySync(to, options);
    }
    async move(to, options) {
      await null;
      this.moveSync(to, options);
    }
  }

  class FileSystemFile extends Entry {
    get uri() {
      return uriOf(this.location);
    }
    get contentUri() {
      return phone.android ? this.uri.replace("file://", CONTENT_PROVIDER) : undefined;
    }
    get exists() {
      return this.stats?.isFile() ?? false;
    }
    get size() {
      return this.stats?.size ?? null;
    }
    create({ intermediates, overwrite } = {}) {
      if (intermediates) fs.mkdirSync(dirname(this.location), { recursive: true });
      fs.writeFileSync(this.location, "", { flag: overwrite ? "w" : "wx" });
    }
    open(mode) {
      return new Handle(this.location, mode ?? "rw");
    }
    write(content, { append } = {}) {
      spend(content.length);
      fs.writeFileSync(this.location, content, { flag: append ? "a" : "w" });
    }
    async text() {
      return fs.readFileSync(this.location, "utf8");
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.location));
    }
  }

  class FileSystemDirectory extends Entry {
    get uri() {
      return `${uriOf(this.location)}/`;
    }
    get exists() {
      return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists && idempotent) return;
      if (this.stats) throw new Error("Unable to create: it already exists");
      fs.mkdirSync(this.location, { recursive: Boolean(intermediates) });
    }
    listAsRecords() {
      return fs.readdirSync(this.location, { withFileTypes: true }).map((entry) => ({
        isDirectory: entry.isDirectory(),
        uri: uriOf(join(this.location, entry.name)) + (entry.isDirectory() ? "/" : ""),
      }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    get documentDirectory() {
      return `${uriOf(join(phone.folder, "Documents"))}/`;
    },
    get cacheDirectory() {
      return `${uriOf(join(phone.folder, "Caches"))}/`;
    },
    get availableDiskSpace() {
      return phone.freeBytes;
    },
  };
}
