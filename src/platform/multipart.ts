import { File, UploadType } from "expo-file-system";
import type { PickedFile } from "./documentPicker";

export type MultipartRequest = {
  url: string;
  headers: Record<string, string>;
  file: PickedFile;
  signal: AbortSignal;
  onProgress(fraction: number): void;
};

export type MultipartReply = { status: number; body: string; hasHeader(name: string): boolean };

/** Posts the file as the form field `file`. The native task streams it from disk, which `fetch` cannot. */
export async function postMultipart({
  url,
  headers,
  file,
  signal,
  onProgress,
}: MultipartRequest): Promise<MultipartReply> {
  const reply = await new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    // An iOS background session waits for a connection instead of failing.
    sessionType: "foreground",
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  const names = Object.keys(reply.headers).map((name) => name.toLowerCase());
  return { status: reply.status, body: reply.body, hasHeader: (name) => names.includes(name.toLowerCase()) };
}
