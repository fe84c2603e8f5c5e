import { NoAnswerError, type Api } from "./connection";

/** Hands over a file of the server piece by piece. It rejects unless all of it came, so keep nothing until it resolves. */
export async function receiveWholeFile(
  api: Api,
  { path, sizeBytes }: { path: string; sizeBytes?: number },
  take: (bytes: Uint8Array) => void,
): Promise<void> {
  const reply = await api.open("GET /media/{path}", { params: { path }, headers: { "Accept-Encoding": "identity" } });
  try {
    let received = 0;
    for (let bytes = await reply.read(); bytes; bytes = await reply.read()) {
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
