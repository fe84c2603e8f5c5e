import { addressOf, type AnyRequest, type Endpoint, type ReplyOf, type RequestOf } from "@/domain/endpoints";
import { MB } from "@/domain/limits";
import type { ErrorReply } from "@/domain/schemas/fields";
import type { MediaFile, UploadField } from "@/domain/schemas/media";
import { API_VERSION_HEADER } from "@/domain/wire";
import { CancelledError, NoAnswerError, ServerError, SILENCE_MS, type Api } from "@/offline/connection";
import { reportAs } from "@/offline/reportError";
import type { PickedFile } from "./documentPicker";
import { postMultipart, type MultipartReply } from "./multipart";

export type Uploader = { serverUrl: string; token: string; api: Pick<Api, "call" | "probe"> };
export type SendOptions = {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
  /** Added to the wait for the reply. */
  patienceMs?: number;
};
export type UploadOptions = SendOptions & {
  purpose: "lesson" | "forum";
  /** Which of a lesson's fields the file is for. */
  field?: UploadField;
};

/** iOS copies the whole file before it sends a byte, and the server inspects it after the last one. */
const QUIET_MS_PER_MB = 20;

export function uploadMedia(uploader: Uploader, file: PickedFile, options: UploadOptions): Promise<MediaFile> {
  // A phone's picker hands over a copy under a random name, so the real one travels beside it.
  const query = { purpose: options.purpose, field: options.field, name: file.name };
  return uploadFile(uploader, "POST /media", file, { ...options, query });
}

/** Rejects as an `Api` call does: with `NoAnswerError`, `ServerError` or `CancelledError`. */
export async function uploadFile<Name extends Endpoint & `POST ${string}`>(
  uploader: Uploader,
  endpoint: Name,
  file: PickedFile,
  request: Omit<RequestOf<Name>, "body"> & SendOptions,
): Promise<ReplyOf<Name>> {
  try {
    return readReply(await send(uploader, addressOf(endpoint, request as AnyRequest), file, request)) as ReplyOf<Name>;
  } catch (error) {
    if (error instanceof NoAnswerError) void uploader.api.probe();
    // The client owns what a rejected token leads to, so let it hear the refusal for itself.
    if (error instanceof ServerError && error.status === 401)
      await uploader.api.call("GET /me").catch(reportAs("checking a session"));
    throw error;
  }
}

function send(
  { serverUrl, token }: Uploader,
  address: string,
  file: PickedFile,
  options: SendOptions,
): Promise<MultipartReply> {
  if (options.signal?.aborted) return Promise.reject(new CancelledError());
  const quietMs = SILENCE_MS + ((file.size ?? 0) / MB) * QUIET_MS_PER_MB + (options.patienceMs ?? 0);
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
      url: serverUrl + address,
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

function readReply(reply: MultipartReply): unknown {
  if (!reply.hasHeader(API_VERSION_HEADER))
    throw new NoAnswerError("Something other than the school's server replied.");
  let body: Partial<ErrorReply>;
  try {
    body = JSON.parse(reply.body) as Partial<ErrorReply>;
  } catch (cause) {
    throw new NoAnswerError("The reply was cut off.", { cause });
  }
  if (body.error) throw new ServerError(reply.status, body.error);
  return body;
}
