import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "../connection";
import type { FileStore } from "../fileStore";
import type { ByteRange, FileFetcher, IncomingFile } from "../packages";
import { pathOf } from "../packages/folder";
import { BadBlockError } from "../packages/incomingFile";
import { reportAs } from "../reportError";

export const PARTS_FOLDER = pathOf("parts");

/** A part that is unfinished at the learner's return is lost, so none is long. */
const PART_BYTES = 8 * BLOCK_BYTES;

/** Unchecked bytes of a file, which the system has fetched. Those from `usableFrom` on have yet to be tried. */
type Part = ByteRange & { path: string; sha256: string; usableFrom: number };

const blockStart = (offset: number): number => offset - (offset % BLOCK_BYTES);

export const partPath = (file: MediaFile, start: number): string => `${PARTS_FOLDER}/${file.sha256}.${start}`;

/** Cut at fixed offsets, so that a later launch names the same parts. */
export function partRanges(gaps: readonly ByteRange[]): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (const gap of gaps) {
    for (let start = blockStart(gap.start), end; start < gap.end; start = end) {
      end = Math.min(gap.end, start - (start % PART_BYTES) + PART_BYTES);
      ranges.push({ start, end });
    }
  }
  return ranges;
}

export type Parts = {
  /** Looks for what the system has delivered. */
  read(): Promise<void>;
  /** Of one file, or of any. */
  has(file?: MediaFile): boolean;
  /** Fills gaps from the first onward, for as long as there is a part for the next byte. */
  pour: FileFetcher;
  /** A fetcher that asks `fetchFile` only for what lies between parts. */
  before(fetchFile: FileFetcher): FileFetcher;
  /** Removes every part that none of these gaps needs. */
  keepOnlyFor(missing: { file: MediaFile; gaps: readonly ByteRange[] }[]): Promise<void>;
};

export function createParts(files: FileStore): Parts {
  let parts: Part[] = [];
  const of = ({ sha256 }: MediaFile): Part[] => parts.filter((part) => part.sha256 === sha256);

  async function remove(part: Part): Promise<void> {
    parts = parts.filter((other) => other !== part);
    await files.remove(part.path).catch(reportAs("removing a part"));
  }

  async function pourBlock(incoming: IncomingFile, part: Part, offset: number): Promise<void> {
    const end = Math.min(part.end, blockStart(offset) + BLOCK_BYTES);
    const bytes = await files.readBytes(part.path, offset - part.start, end - offset).catch(reportAs("reading a part"));
    if (!bytes?.length) return remove(part);
    // A bad block is a gap again, and the network's to fill.
    await incoming.accept(offset, bytes).catch((error: unknown) => {
      if (!(error instanceof BadBlockError)) throw error;
    });
    part.usableFrom = end;
    if (end === part.end) await remove(part);
  }

  const pour: FileFetcher = async (incoming, { signal }) => {
    for (let [gap] = incoming.gaps(); gap; [gap] = incoming.gaps()) {
      if (signal.aborted) throw new CancelledError();
      const { start } = gap;
      const part = of(incoming.file).find(({ usableFrom, end }) => usableFrom <= start && start < end);
      if (!part) return;
      await pourBlock(incoming, part, start);
    }
  };

  return {
    async read() {
      parts = (await files.list(PARTS_FOLDER)).map(({ name, sizeBytes }) => {
        const [sha256 = "", offset] = name.split(".");
        const start = Number(offset);
        return { path: `${PARTS_FOLDER}/${name}`, sha256, start, usableFrom: start, end: start + sizeBytes };
      });
    },
    has: (file) => (file ? of(file) : parts).length > 0,
    pour,
    before: (fetchFile) => async (incoming, attempt) => {
      for (;;) {
        await pour(incoming, attempt);
        const [gap] = incoming.gaps();
        if (!gap) return;
        const later = of(incoming.file).flatMap(({ usableFrom }) => (usableFrom > gap.start ? usableFrom : []));
        const limit = Math.min(incoming.file.sizeBytes, ...later);
        const gaps = (): ByteRange[] =>
          incoming.gaps().flatMap(({ start, end }) => (start < limit ? { start, end: Math.min(end, limit) } : []));
        await fetchFile({ ...incoming, gaps }, attempt);
      }
    },
    async keepOnlyFor(missing) {
      const gapsOf = new Map(missing.map(({ file, gaps }) => [file.sha256, gaps]));
      const isNeeded = ({ sha256, usableFrom, end }: Part): boolean | undefined =>
        gapsOf.get(sha256)?.some((gap) => gap.start < end && usableFrom < gap.end);
      await Promise.all(parts.filter((part) => !isNeeded(part)).map(remove));
    },
  };
}
