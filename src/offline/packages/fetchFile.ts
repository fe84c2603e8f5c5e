import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { NoAnswerError, type Api } from "../connection";
import type { Context, Position } from "./context";
import { pathOf } from "./folder";
import { partialName } from "./manifest";
import { openPartial, type PartialFile } from "./partialFile";

/** A phone's fetch cannot be slowed down, so the size of a range is what bounds the memory in use. */
const RANGE_BYTES = 8 * BLOCK_BYTES;

const SHORT_RANGE_BYTES = BLOCK_BYTES / 32;

export type Try = { signal: AbortSignal; addedBytes(): void };

/**
 * When a connection drops, a browser discards what it has received and not yet handed over, which on a fast link
 * can be all of it. Ranges that end before the next drop lose little, and they grow again while the link holds.
 */
function rangeBytes({ lostReply }: Position, bytesSinceDrop: number): number {
  return lostReply ? Math.min(RANGE_BYTES, Math.max(SHORT_RANGE_BYTES, Math.floor(bytesSinceDrop / 16))) : RANGE_BYTES;
}

async function fetchRange(api: Api, file: MediaFile, partial: PartialFile, most: number, attempt: Try): Promise<void> {
  const start = partial.position.offset;
  const length = Math.min(most, file.sizeBytes - start);
  const reply = await api.open("GET /media/{path}", {
    params: { path: file.path },
    signal: attempt.signal,
    headers: { Range: `bytes=${start}-${start + length - 1}`, "Accept-Encoding": "identity" },
  });

  let stored = Promise.resolve();
  let received = 0;
  try {
    const isThatRange =
      reply.status === 206
        ? reply.headers.get("Content-Range")?.startsWith(`bytes ${start}-`)
        : reply.status === 200 && length === file.sizeBytes;
    if (!isThatRange) throw new NoAnswerError("The reply is not the range that was asked for.");

    // Reading runs ahead of writing, because a dropped connection takes its unread bytes with it.
    for (let next = await reply.read(); next; next = await reply.read()) {
      const bytes = next;
      received += bytes.length;
      if (received > length) throw new NoAnswerError("The reply is longer than the range.");
      if (bytes.length === 0) continue;
      stored = stored.then(() => partial.append(bytes)).then(attempt.addedBytes);
      stored.catch(reply.close);
    }
    if (received < length) throw new NoAnswerError("The reply was cut off.");
  } catch (error) {
    if (reply.status === 206 && received === 0 && error instanceof NoAnswerError) partial.position.lostReply = true;
    throw error;
  } finally {
    reply.close();
    await stored;
  }
}

/** One try at a file, from wherever the last one ended. The file gets its final name only when every block matched. */
export async function fetchFile(context: Context, name: string, file: MediaFile, attempt: Try): Promise<void> {
  const { files, shelf, activity } = context;
  const partial = await openPartial(context, name, file, attempt.signal);
  const { position } = partial;
  const began = position.offset;
  try {
    while (position.offset < file.sizeBytes) {
      await fetchRange(context.api, file, partial, rangeBytes(position, position.offset - began), attempt);
    }
  } finally {
    await partial.close();
  }

  await shelf.locked(async () => {
    await files.rename(pathOf(partialName(name)), name);
    shelf.inventory.disk.delete(partialName(name));
    shelf.inventory.disk.set(name, file.sizeBytes);
    activity.positions.delete(name);
  });
}
