import { mapAtOnce } from "@/domain/atOnce";
import { BLOCK_BYTES, limits } from "@/domain/limits";
import { ForeignReplyError, NoAnswerError, type Reply } from "../connection";
import { fitsBundle, placesIn, requestFor, type Bundle, type NamedFile } from "./bundles";
import type { Engine } from "./engine";
import { pathOf } from "./folder";
import { BadBlockError, receiveFile, RESERVED_BYTES } from "./incomingFile";
import { isLarge } from "./manifest";
import { verdictOn } from "./retries";
import type { FileFetcher } from "./types";

/** A browser's storage answers each call late, so several files are stored at a time. */
const FILES_AT_ONCE = 6;
const WRITE_BYTES = BLOCK_BYTES / 16;

type Body = {
  bytes: Uint8Array;
  /** Resolves with how many bytes have come, once there are that many or no more will. */
  upTo(length: number): Promise<number>;
};

/** Reads ahead of the disk, because a dropped connection takes its unread bytes with it. */
function readAhead(reply: Reply, sizeBytes: number): Body {
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  async function readOn(): Promise<boolean> {
    const piece = await reply.read().catch(() => null);
    if (!piece || length + piece.length > sizeBytes) return false;
    bytes.set(piece, length);
    length += piece.length;
    next = readOn();
    return true;
  }
  let next = readOn();
  return {
    bytes,
    async upTo(wanted) {
      while (length < wanted && (await next));
      return length;
    },
  };
}

/**
 * A file of one block is checked in memory and takes one write, where a partial file takes many calls. A kill may cut
 * that write short, and the file then goes on like any other that is too short. Resolves with whether it matched.
 */
async function storeWhole(engine: Engine, [name, file]: NamedFile, bytes: Uint8Array<ArrayBuffer>): Promise<boolean> {
  if ((await engine.hash(bytes)) !== file.blocks[0]) return false;
  await engine.files.write(pathOf(name), bytes);
  engine.storage.noteSize(name, bytes.length);
  engine.progressed();
  return true;
}

async function readBundle(engine: Engine, bundle: Bundle, signal: AbortSignal): Promise<void> {
  const places = placesIn(bundle);
  // Near a full disk each file asks for its room.
  const hasRoom = (await engine.files.freeBytes()) > RESERVED_BYTES + 2 * limits.bundleBytes;
  const reply = await engine.api.open("GET /course-files/{path}", { ...requestFor(bundle), signal });
  try {
    if (reply.status !== 200) throw new ForeignReplyError("The reply is not the files that were asked for.");
    const body = readAhead(reply, places.at(-1)?.end ?? 0);
    await mapAtOnce(FILES_AT_ONCE, places, async ({ named, start, end }) => {
      const fetchFile: FileFetcher = async (incoming) => {
        for (let at = start, to; at < end && !signal.aborted; at = to) {
          to = Math.min(end, await body.upTo(Math.min(end, at + WRITE_BYTES)));
          if (to === at) return;
          await incoming.accept(at - start, body.bytes.subarray(at, to));
        }
      };
      if (signal.aborted || (await body.upTo(start + 1)) <= start) return;
      const isHere = hasRoom && !isLarge(named[1]) && (await body.upTo(end)) >= end;
      if (isHere && (await storeWhole(engine, named, body.bytes.slice(start, end)))) return;
      await receiveFile({ ...engine, fetchFile }, named, { signal, isLast: false }, () => undefined).catch(
        (error: unknown) => {
          // One file that is cut short or wrong must not cost those after it.
          if (!(error instanceof NoAnswerError || error instanceof BadBlockError)) throw error;
        },
      );
    });
  } finally {
    reply.close();
  }
}

/**
 * Asks for a bundle's files for as long as that brings any, and resolves with whether it did. Each passes the check of
 * its blocks. What is left is for the caller to fetch file by file, which knows how to retry and to get past proxies.
 */
export async function fetchBundle(engine: Engine, bundle: Bundle, signal: AbortSignal): Promise<boolean> {
  let rest = bundle;
  for (let asked = Infinity; rest.length > 0 && rest.length < asked && !signal.aborted;) {
    asked = rest.length;
    await readBundle(engine, rest, signal).catch((error: unknown) => {
      if (verdictOn(error) !== "failed") throw error;
    });
    rest = rest.filter((named) => fitsBundle(engine.storage.contents, named));
  }
  return rest.length < bundle.length;
}
