import { BLOCK_BYTES } from "@/domain/limits";
import type { Clock } from "../ports";
import type { IncomingFile } from "./types";

/** Android hands over 8 kB at a time, and each write there is a seek and a call into native code. */
const WRITE_BYTES = BLOCK_BYTES / 16;
const GATHER_MS = 100;

/** Reading runs ahead of writing, because a dropped connection takes its unread bytes with it, but only so far. */
const READ_AHEAD_BYTES = 8 * BLOCK_BYTES;

export type GatheredWrites = {
  /** Resolves at once, unless the disk has fallen far behind. */
  add(bytes: Uint8Array): Promise<void>;
  /** Resolves when all that was added is stored, and rejects with the first failure. */
  flush(): Promise<void>;
};

function joined(pieces: Uint8Array[], length: number): Uint8Array {
  if (pieces.length === 1 && pieces[0]) return pieces[0];
  const all = new Uint8Array(length);
  pieces.reduce((at, piece) => (all.set(piece, at), at + piece.length), 0);
  return all;
}

/** Passes a reply's bytes, which begin at `start`, into a file. `afterWrite` is told of each success and failure. */
export function gatherWrites(
  incoming: IncomingFile,
  start: number,
  { clock, afterWrite }: { clock: Clock; afterWrite(failed: boolean): void },
): GatheredWrites {
  const pieces: Uint8Array[] = [];
  let [addedTo, flushedTo, storedTo] = [start, start, start];
  let stored = Promise.resolve();
  let cancelTimer: (() => void) | undefined;

  function flush(): Promise<void> {
    cancelTimer?.();
    cancelTimer = undefined;
    if (addedTo === flushedTo) return stored;
    const [offset, bytes] = [flushedTo, joined(pieces.splice(0), addedTo - flushedTo)];
    flushedTo = addedTo;
    stored = stored.then(() => incoming.accept(offset, bytes)).then(() => void (storedTo += bytes.length));
    stored.then(
      () => afterWrite(false),
      () => afterWrite(true),
    );
    return stored;
  }

  return {
    flush,
    async add(bytes) {
      pieces.push(bytes);
      addedTo += bytes.length;
      if (addedTo - storedTo > READ_AHEAD_BYTES) await flush();
      else if (addedTo - flushedTo >= WRITE_BYTES) void flush();
      else cancelTimer ??= clock.after(GATHER_MS, () => void flush());
    },
  };
}
