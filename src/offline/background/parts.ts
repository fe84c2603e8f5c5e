import { z } from "zod";
import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "../connection";
import type { FileEntry, FileStore } from "../fileStore";
import type { ByteRange, FileFetcher, IncomingFile } from "../packages";
import { pathOf } from "../packages/folder";
import { BadBlockError } from "../packages/incomingFile";
import { reportAs } from "../reportError";
import { decodeOrReport, encodeStored } from "../storedValue";

export const PARTS_FOLDER = pathOf("parts");

/** A part that is unfinished at the learner's return is lost, so none is long. */
const PART_BYTES = 8 * BLOCK_BYTES;

/** Unchecked bytes of a file, which the system has fetched. Those from `usableFrom` on have yet to be tried. In a bundle, `skip` bytes of other files come first. */
type Part = ByteRange & { path: string; sha256: string; usableFrom: number; skip: number };

const [BUNDLE, LIST] = [".bundle", ".list"];
/** The hash and the size of each file in a bundle, in order. A later launch may have another manifest. */
const listSchema = z.array(z.tuple([z.string(), z.number()]));
const listPath = (path: string): string => path.replace(BUNDLE, LIST);

const blockStart = (offset: number): number => offset - (offset % BLOCK_BYTES);

export const partPath = (file: MediaFile, start: number): string => `${PARTS_FOLDER}/${file.sha256}.${start}`;
export const bundlePath = (id: string): string => `${PARTS_FOLDER}/${id}${BUNDLE}`;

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
  /** Notes what a bundle will hold, before the system is asked for it. */
  expectBundle(path: string, members: MediaFile[]): Promise<void>;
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
  const byHash = new Map<string, Set<Part>>();
  const byPath = new Map<string, Set<Part>>();
  const of = ({ sha256 }: MediaFile): Part[] => [...(byHash.get(sha256) ?? [])];

  async function removeFile(path: string): Promise<void> {
    byPath.delete(path);
    for (const one of new Set([path, listPath(path)])) await files.remove(one).catch(reportAs("removing a part"));
  }

  async function remove(part: Part): Promise<void> {
    byHash.get(part.sha256)?.delete(part);
    const sharing = byPath.get(part.path);
    if (sharing?.delete(part) && sharing.size === 0) await removeFile(part.path);
  }

  async function partsIn({ name, sizeBytes }: FileEntry): Promise<Part[]> {
    const path = `${PARTS_FOLDER}/${name}`;
    if (!name.endsWith(BUNDLE)) {
      const [sha256 = "", offset] = name.split(".");
      const start = Number(offset);
      return [{ path, sha256, start, usableFrom: start, end: start + sizeBytes, skip: 0 }];
    }
    const text = await files.readText(listPath(path));
    const members = text === null ? [] : (decodeOrReport(text, listSchema, "reading a bundle's list") ?? []);
    let next = 0;
    return members.map(([sha256, end]) => ({ path, sha256, start: 0, usableFrom: 0, end, skip: (next += end) - end }));
  }

  async function pourBlock(incoming: IncomingFile, part: Part, offset: number): Promise<void> {
    const end = Math.min(part.end, blockStart(offset) + BLOCK_BYTES);
    const bytes = await files
      .readBytes(part.path, part.skip + offset - part.start, end - offset)
      .catch(reportAs("reading a part"));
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
    expectBundle(path, members) {
      const list = encodeStored(members.map(({ sha256, sizeBytes }) => [sha256, sizeBytes]));
      return files.write(listPath(path), new TextEncoder().encode(list));
    },
    async read() {
      const entries = await files.list(PARTS_FOLDER);
      byHash.clear();
      byPath.clear();
      for (const entry of entries.filter(({ name }) => !name.endsWith(LIST))) {
        for (const part of await partsIn(entry)) {
          byHash.set(part.sha256, (byHash.get(part.sha256) ?? new Set<Part>()).add(part));
          byPath.set(part.path, (byPath.get(part.path) ?? new Set<Part>()).add(part));
        }
      }
      // A list whose bundle never came, or a bundle without its list.
      const paths = entries.map(({ name }) => `${PARTS_FOLDER}/${name.replace(LIST, BUNDLE)}`);
      for (const path of paths) if (!byPath.has(path)) await removeFile(path);
    },
    has: (file) => (file ? of(file).length : byPath.size) > 0,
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
      for (const part of [...byPath.values()].flatMap((parts) => [...parts])) if (!isNeeded(part)) await remove(part);
    },
  };
}
