import { BLOCK_BYTES } from "@/domain/limits";
import { ForeignReplyError, NoAnswerError, patienceFor, SILENCE_MS, SilenceError } from "../connection";
import type { Api, Reply } from "../connection";
import type { Clock } from "../ports";
import { gatherWrites } from "./gatherWrites";
import type { Attempt, ByteRange, FileFetcher, IncomingFile } from "./types";

/** A phone's fetch cannot be slowed down, so the size of a range is what bounds the memory in use. */
const RANGE_BYTES = 8 * BLOCK_BYTES;
const SHORT_RANGE_BYTES = BLOCK_BYTES / 32;

/** A refusal from our own server shows that the way to it is clear. */
const isLastResort = ({ isLast, lastError }: Attempt): boolean => isLast && lastError instanceof NoAnswerError;

/** Where in the file a reply lies. A proxy that strips Range sends all of it, and what is here already is skipped. */
function extentOf({ status, headers }: Reply, asked: ByteRange, sizeBytes: number): ByteRange {
  if (status === 206 && headers.get("Content-Range")?.startsWith(`bytes ${asked.start}-`)) return asked;
  // A proxy that compresses announces the length of other bytes, or none.
  const announced = headers.has("Content-Encoding") ? null : headers.get("Content-Length");
  if (status === 200 && Number(announced ?? sizeBytes) === sizeBytes) return { start: 0, end: sizeBytes };
  throw new ForeignReplyError("The reply is not the range that was asked for.");
}

async function readInto(
  incoming: IncomingFile,
  reply: Reply,
  { extent, clock, onBytes }: { extent: ByteRange; clock: Clock; onBytes(): unknown },
): Promise<void> {
  const isFilled = (): boolean => incoming.gaps().length === 0;
  let offset = extent.start;
  // The rest of a whole file is not needed once its last gap is filled.
  const afterWrite = (failed: boolean): void => void ((failed || (isFilled() && offset < extent.end)) && reply.close());
  const writes = gatherWrites(incoming, offset, { clock, afterWrite });
  try {
    for (let bytes = await reply.read(); bytes; bytes = await reply.read()) {
      if (bytes.length === 0) continue;
      onBytes();
      offset += bytes.length;
      if (offset > extent.end) throw new NoAnswerError("The reply is longer than the range.");
      await writes.add(bytes);
    }
    if (offset < extent.end) throw new NoAnswerError("The reply was cut off.");
  } catch (error) {
    await writes.flush();
    if (!isFilled()) throw error;
  }
  await writes.flush();
}

/** Fetches a file's gaps by one range after another, and learns what the link and its proxies let through. */
export function createRangeFetcher(api: Api, clock: Clock): FileFetcher {
  /** Lowered for a proxy that holds each reply until it is whole, and raised again while replies begin soon. */
  let longestRange = RANGE_BYTES;
  /** Only a last try got through, and it brought the whole file. */
  let needsWholeFiles = false;
  let hasSeenRange = false;
  /** The files of which a reply began and then dropped without one byte. */
  const lostReplies = new Set<string>();

  /**
   * When a connection drops, a browser discards what it has received and not yet handed over, which on a fast link
   * can be all of it. Ranges that end before the next drop lose little, and they grow again while the link holds.
   */
  function rangeBytes(path: string, bytesSinceDrop: number): number {
    const afterDrop = Math.max(SHORT_RANGE_BYTES, Math.floor(bytesSinceDrop / 16));
    return Math.min(longestRange, lostReplies.has(path) ? afterDrop : Infinity);
  }

  function open({ file }: IncomingFile, { start, end }: ByteRange, attempt: Attempt): Promise<Reply> {
    const { signal, lastError } = attempt;
    // The last resort is what any client does: a GET that waits as long as the whole file could take.
    const whole = isLastResort(attempt) || needsWholeFiles;
    // Without Range, all that is here comes again, so a link that merely drops must not lead there.
    const rangesFail = lastError instanceof ForeignReplyError || (isLastResort(attempt) && !hasSeenRange);
    const isPlain = whole && (start === 0 || rangesFail);
    const ranged = isPlain ? undefined : { Range: `bytes=${start}-${end - 1}` };
    const mayBeHeld = longestRange < RANGE_BYTES;
    return api.open("GET /media/{path}", {
      params: { path: file.path },
      signal,
      headers: { ...ranged, "Accept-Encoding": "identity" },
      patienceMs: patienceFor(whole ? file.sizeBytes : mayBeHeld ? end - start : 0),
    });
  }

  async function fetchRange(incoming: IncomingFile, asked: ByteRange, attempt: Attempt): Promise<void> {
    const { path, sizeBytes } = incoming.file;
    const length = asked.end - asked.start;
    const askedAt = clock.monotonic();
    let firstByteAt: number | undefined;
    let reply: Reply | undefined;
    try {
      reply = await open(incoming, asked, attempt);
      hasSeenRange ||= reply.status === 206;
      const onBytes = (): number => (firstByteAt ??= clock.monotonic());
      await readInto(incoming, reply, { extent: extentOf(reply, asked, sizeBytes), clock, onBytes });
    } catch (error) {
      if (firstByteAt !== undefined || !(error instanceof NoAnswerError)) throw error;
      if (error instanceof SilenceError) longestRange = Math.max(BLOCK_BYTES / 8, Math.min(longestRange, length >> 3));
      else if (reply?.status === 206) lostReplies.add(path);
      throw error;
    } finally {
      reply?.close();
    }
    needsWholeFiles = reply.status === 200 && (needsWholeFiles || isLastResort(attempt));
    const beganSoon = (firstByteAt ?? askedAt) - askedAt < SILENCE_MS / 5;
    if (beganSoon && length >= longestRange) longestRange = Math.min(RANGE_BYTES, 2 * longestRange);
  }

  return async (incoming, attempt) => {
    const { path } = incoming.file;
    let fetched = 0;
    for (let [gap] = incoming.gaps(); gap; [gap] = incoming.gaps()) {
      const end = Math.min(gap.end, gap.start + rangeBytes(path, fetched));
      await fetchRange(incoming, { start: gap.start, end }, attempt);
      fetched += end - gap.start;
    }
    lostReplies.delete(path);
  };
}
