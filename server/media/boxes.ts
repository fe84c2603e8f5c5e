import type { FileReader } from "./fileReader";

/**
 * One box of an MP4 or MOV, read where it lies. MP4 libraries make an object for every box and every frame, so that a
 * small file can cost them minutes and gigabytes. Whatever lies outside the box is a `RangeError`.
 */
export class Box {
  constructor(
    private readonly file: FileReader,
    readonly type = "",
    private readonly start = 0,
    private readonly end = file.size,
    /** Its header promises more than its parent holds. */
    readonly isCut = false,
  ) {}

  get size(): number {
    return this.end - this.start;
  }

  private bytes(offset: number, length: number): Buffer {
    if (offset + length > this.size) throw new RangeError(`The box ${this.type} is too short.`);
    return this.file.bytes(this.start + offset, length);
  }

  number(offset: number, length: 1 | 4 | 8 = 4): number {
    const bytes = this.bytes(offset, length);
    return length === 8 ? Number(bytes.readBigUInt64BE()) : bytes.readUIntBE(0, length);
  }

  letters(offset: number): string {
    return this.bytes(offset, 4).toString("latin1");
  }

  /** Whether a pattern for a short byte sequence matches its type or its content. */
  has(pattern: RegExp): boolean {
    return pattern.test(this.type) || this.file.has(pattern, this.start, this.end);
  }

  /** The size of the times in a header box, which depends on its version. */
  get timeBytes(): 4 | 8 {
    return this.number(0, 1) === 1 ? 8 : 4;
  }

  /** The boxes inside, from `offset` on. One that is cut is the last. */
  *children(offset = 0): Generator<Box> {
    for (let at = offset; at + 8 <= this.size;) {
      const declared = this.number(at);
      const header = declared === 1 && at + 16 <= this.size ? 16 : 8;
      const size = header === 16 ? this.number(at + 8, 8) : declared || this.size - at;
      const isCut = size < header || at + size > this.size;
      const start = this.start + at;
      yield new Box(this.file, this.letters(at + 4), start + header, isCut ? start + header : start + size, isCut);
      if (isCut) return;
      at += size;
    }
  }

  *all(type: string, offset = 0): Generator<Box> {
    for (const child of this.children(offset)) if (child.type === type) yield child;
  }

  find(type: string, offset = 0): Box | undefined {
    const [first] = this.all(type, offset);
    return first;
  }

  /** The box at a path such as "mdia/minf". */
  get(path: string): Box {
    return path.split("/").reduce<Box>((parent, type) => {
      const child = parent.find(type);
      if (!child) throw new RangeError(`The box ${type} is missing.`);
      return child;
    }, this);
  }
}
