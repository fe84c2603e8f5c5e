import type { FileHandle } from "node:fs/promises";
import type { ServerResponse } from "node:http";

/**
 * All that one reader costs, however slow. A stream would read ahead and make a new buffer for each piece, and is
 * only as fast with pieces four times as large.
 */
const PIECE_BYTES = 262_144;

/** Sends `length` bytes from `start` on through one buffer, which is filled again when the connection has taken it. */
export async function streamFile(file: FileHandle, start: number, length: number, to: ServerResponse): Promise<void> {
  const { socket } = to.req;
  const buffer = Buffer.allocUnsafeSlow(Math.min(length, PIECE_BYTES));
  let wake = (): void => undefined;
  const onClose = (): void => wake();
  socket.once("close", onClose);
  try {
    for (let sent = 0; sent < length;) {
      const { bytesRead } = await file.read(buffer, 0, Math.min(buffer.length, length - sent), start + sent);
      if (bytesRead === 0) throw new Error("The file is shorter than it was.");
      if (socket.destroyed) return;
      await new Promise<void>((resolve) => {
        wake = resolve;
        to.write(buffer.subarray(0, bytesRead), () => resolve());
      });
      sent += bytesRead;
    }
    to.end();
  } finally {
    socket.off("close", onClose);
  }
}
