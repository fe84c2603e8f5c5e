import { closeSync, fstatSync, openSync, readSync } from "node:fs";

const WINDOW_BYTES = 262_144;
/** Pieces overlap by this much, so that a search for anything shorter misses nothing. */
const OVERLAP_BYTES = 64;

/** Reads a file of any size through one small window. It blocks, so it is for worker threads. */
export class FileReader {
  readonly size: number;
  private readonly window = Buffer.allocUnsafe(WINDOW_BYTES);
  private start = 0;
  private filled = 0;

  constructor(private readonly descriptor: number) {
    this.size = fstatSync(descriptor).size;
  }

  /** Up to `length` bytes: fewer at the file's end, or if the window is smaller. They last until the next read. */
  bytes(position: number, length = WINDOW_BYTES): Buffer {
    if (position < this.start || position + length > this.start + this.filled) {
      this.start = position;
      this.filled = readSync(this.descriptor, this.window, 0, WINDOW_BYTES, position);
    }
    const from = position - this.start;
    return this.window.subarray(from, Math.min(from + length, this.filled));
  }

  /** One character for each byte. */
  text(position: number, length?: number): string {
    return this.bytes(position, length).toString("latin1");
  }

  /** The bytes of a range, in order. */
  *pieces(from = 0, to = this.size): Generator<Buffer> {
    for (let at = from; at < to; at += WINDOW_BYTES) yield this.bytes(at, Math.min(WINDOW_BYTES, to - at));
  }

  /** Where a short byte sequence last begins, or -1. */
  lastIndexOf(sought: string, encoding: BufferEncoding = "latin1"): number {
    for (let end = this.size; end > 0; end -= WINDOW_BYTES - OVERLAP_BYTES) {
      const from = Math.max(0, end - WINDOW_BYTES);
      const index = this.bytes(from, end - from).lastIndexOf(sought, undefined, encoding);
      if (index >= 0) return from + index;
    }
    return -1;
  }

  /** Whether a pattern for a short byte sequence matches anywhere in a range. */
  has(pattern: RegExp, from = 0, to = this.size): boolean {
    for (let at = from; at < to; at += WINDOW_BYTES - OVERLAP_BYTES)
      if (pattern.test(this.text(at, Math.min(WINDOW_BYTES, to - at)))) return true;
    return false;
  }
}

export async function withReader<Result>(
  file: string,
  work: (reader: FileReader) => Result | Promise<Result>,
): Promise<Result> {
  const descriptor = openSync(file, "r");
  try {
    return await work(new FileReader(descriptor));
  } finally {
    closeSync(descriptor);
  }
}
