import { addressOf } from "@/domain/endpoints";
import { MB } from "@/domain/limits";
import type { ErrorReply } from "@/domain/schemas/fields";
import type { MediaFile, UploadField } from "@/domain/schemas/media";
import { API_VERSION_HEADER } from "@/domain/wire";
import { CancelledError, NoAnswerError, ServerError, SILENCE_MS, type Api } from "@/offline/connection";
import { reportAs } from "@/offline/reportError";
import type { PickedFile } from "./documentPicker";
import { postMultipart, type MultipartReply } from "./multipart";

export type Uploader = { serverUrl: string; token: string; api: Pick<Api, "call" | "probe"> };
export type UploadOptions = {
  purpose: "lesson" | "forum";
  /** Which of a lesson's fields the file is for. */
  field?: UploadField;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
};

/** iOS copies the whole file before it sends a byte, and the server inspects it after the last one. */
const QUIET_MS_PER_MB = 20;

/** Rejects as an `Api` call does: with `NoAnswerError`, `ServerError` or `CancelledError`. */
export async function uploadMedia(uploader: Uploader, file: PickedFile, options: UploadOptions): Promise<MediaFile> {
  try {
    return readMediaFile(await send(uploader, file, options));
  } catch (error) {
    if (error instanceof NoAnswerError) void uploader.api.probe();
    // The client owns what a rejected token leads to, so let it hear the refusal for itself.
    if (error instanceof ServerError && error.status === 401)
      await uploader.api.call("GET /me").catch(reportAs("checking a session"));
    throw error;
  }
}

function send({ serverUrl, token }: Uploader, file: PickedFile, options: UploadOptions): Promise<MultipartReply> {
  if (options.signal?.aborted) return Promise.reject(new CancelledError());
  const quietMs = SILENCE_MS + ((file.size ?? 0) / MB) * QUIET_MS_PER_MB;
  const request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancel: () => void;

  return new Promise<MultipartReply>((resolve, reject) => {
    function stop(reason: Error): void {
      reject(reason);
      request.abort();
    }
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => stop(new NoAnswerError("The upload stalled.")), quietMs);
    }
    cancel = () => stop(new CancelledError());
    options.signal?.addEventListener("abort", cancel);
    restartTimer();

    postMultipart({
      // A phone's picker hands over a copy under a random name, so the real one travels beside it.
      url:
        serverUrl +
        addressOf("POST /media", { query: { purpose: options.purpose, field: options.field, name: file.name } }),
      headers: { Authorization: `Bearer ${token}` },
      file,
      signal: request.signal,
      onProgress(fraction) {
        if (request.signal.aborted) return;
        restartTimer();
        options.onProgress?.(fraction);
      },
    }).then(resolve, (cause: unknown) => reject(new NoAnswerError("The connection failed.", { cause })));
  }).finally(() => {
    clearTimeout(timer);
    options.signal?.removeEventListener("abort", cancel);
  });
}

function readMediaFile(reply: MultipartReply): MediaFile {
  if (!reply.hasHeader(API_VERSION_HEADER))
    throw new NoAnswerError("Something other than the school's server replied.");
  let body: MediaFile | ErrorReply;
  try {
    body = JSON.parse(reply.body) as MediaFile | ErrorReply;
  } catch (cause) {
    throw new NoAnswerError("The reply was cut off.", { cause });
  }
  if ("error" in body) throw new ServerError(reply.status, body.error);
  return body;
}
