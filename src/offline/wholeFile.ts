import { MB } from "@/domain/limits";
import { NoAnswerError, patiently, type Api, type CallOptions, type Reply } from "./connection";

/** Stands in for the size of a file that has none stated, such as a certificate. */
const LIKELY_BYTES = 2 * MB;

export type ServerFile = {
  path: string;
  sizeBytes?: number;
  /** For a file that a route other than `GET /media/{path}` makes, such as a report. */
  open?(api: Api, options: CallOptions): Promise<Reply>;
};

/** Hands over a file of the server piece by piece. It rejects unless all of it came, so keep nothing until it resolves. */
export async function receiveWholeFile(
  api: Api,
  { path, sizeBytes, open }: ServerFile,
  take: (bytes: Uint8Array) => void,
): Promise<void> {
  // A proxy may hold back the headers, or only the body, so it is the first bytes that are asked for twice.
  const [reply, first] = await patiently(api, sizeBytes ?? LIKELY_BYTES, async (patienceMs) => {
    const options = { headers: { "Accept-Encoding": "identity" }, patienceMs };
    const opened = await (open?.(api, options) ?? api.open("GET /media/{path}", { params: { path }, ...options }));
    return [opened, await firstBytes(opened)] as const;
  });
  try {
    let received = 0;
    for (let bytes = first; bytes; bytes = await reply.read()) {
      take(bytes);
      received += bytes.length;
    }
    // A proxy that compresses announces the length of other bytes, or none.
    const announced = reply.headers.has("Content-Encoding") ? null : reply.headers.get("Content-Length");
    if (reply.status !== 200 || received === 0 || received !== Number(sizeBytes ?? announced ?? received)) {
      throw new NoAnswerError("The file was cut off.");
    }
  } finally {
    reply.close();
  }
}

/** Phones begin with an empty piece. */
async function firstBytes(reply: Reply): Promise<Uint8Array | null> {
  const bytes = await reply.read();
  return bytes?.length === 0 ? firstBytes(reply) : bytes;
}
