import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";
import { json } from "node:stream/consumers";

export type SlowUpload = {
  write(bytes: Uint8Array): void;
  finish(): void;
  cut(): void;
  answer: Promise<{ status?: number; body: unknown }>;
};

/** An upload that the test feeds by hand. Without `declaredBytes` the server cannot know its size beforehand. */
export function startUpload(serverUrl: string, token: string, purpose: string, declaredBytes?: number): SlowUpload {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=part",
    ...(declaredBytes && { "content-length": declaredBytes }),
  };
  const upload = request(`${serverUrl}/media?purpose=${purpose}`, { method: "POST", headers });
  upload.on("error", () => undefined);
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n');
  const answer = once(upload, "response").then(async ([response]: IncomingMessage[]) => ({
    status: response?.statusCode,
    body: response && (await json(response)),
  }));
  // A test that cuts the upload never reads the answer.
  answer.catch(() => undefined);
  return {
    write: (bytes) => void upload.write(bytes),
    finish: () => void upload.end("\r\n--part--\r\n"),
    cut: () => void upload.destroy(),
    answer,
  };
}
