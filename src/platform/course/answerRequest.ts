import type { FileAnswer, FileRequest } from "@/domain/coursePlayer";
import { BLOCK_BYTES } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import type { ByteRange } from "@/offline/packages";
import type { MemberSource } from "./types";

/** A player asks for all the rest of a video, and asks again when it gets less. */
const OPEN_RANGE_BYTES = 2 * BLOCK_BYTES;

/** Undefined where HTTP says to ignore the header. */
function rangeOf(header: string | null, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? "") ?? [];
  if (!first) return last ? { start: Math.max(0, size - Number(last)), end: size } : undefined;
  const start = Number(first);
  return { start, end: Math.min(size, last ? Number(last) + 1 : start + OPEN_RANGE_BYTES) };
}

/** Answers as a static file server would. */
export async function answerRequest(
  source: MemberSource,
  file: MediaFile | undefined,
  request: Pick<FileRequest, "range">,
): Promise<FileAnswer> {
  if (!file) return { status: 404 };
  const { sizeBytes, mime } = file;
  const range = rangeOf(request.range, sizeBytes);
  if (range && range.start >= range.end) return { status: 416, headers: { "content-range": `bytes */${sizeBytes}` } };

  const parts: Uint8Array[] = [];
  await source.read(file, range ?? { start: 0, end: sizeBytes }, (bytes) => parts.push(bytes));
  const body = new Blob(parts as BlobPart[], { type: mime });
  const headers = { "accept-ranges": "bytes", "content-length": String(body.size) };
  if (!range) return { status: 200, headers, body };
  const part = `bytes ${range.start}-${range.end - 1}/${sizeBytes}`;
  return { status: 206, headers: { ...headers, "content-range": part }, body };
}
