import { NoAnswerError, type Api } from "./connection";
import type { ByteRange } from "./packages";
import { receiveWholeFile } from "./wholeFile";

/** Hands over a part of a file of the server piece by piece. It rejects unless all of that part came. */
export async function receiveRange(
  api: Api,
  file: { path: string; sizeBytes: number },
  { start, end }: ByteRange,
  take: (bytes: Uint8Array) => void,
): Promise<void> {
  if (start === end) return;
  if (end - start === file.sizeBytes) return receiveWholeFile(api, file, take);
  const headers = { Range: `bytes=${start}-${end - 1}` };
  const reply = await api.open("GET /media/{path}", { params: { path: file.path }, headers });
  try {
    // A proxy may drop the range and send the file from its beginning.
    for (let at = reply.status === 206 ? start : 0; at < end;) {
      const bytes = await reply.read();
      if (!bytes) throw new NoAnswerError("The file was cut off.");
      take(bytes.subarray(Math.max(0, start - at), end - at));
      at += bytes.length;
    }
  } finally {
    reply.close();
  }
}
