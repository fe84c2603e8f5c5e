import type { MultipartReply, MultipartRequest } from "./multipart";

/** XMLHttpRequest, because `fetch` reports no progress while it sends. */
export async function postMultipart({
  url,
  headers,
  file,
  signal,
  onProgress,
}: MultipartRequest): Promise<MultipartReply> {
  const form = new FormData();
  form.append("file", file.file ?? (await (await fetch(file.uri)).blob()), file.name);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onerror = request.onabort = ({ type }) => reject(new Error(`The upload ended with "${type}".`));
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        hasHeader: (name) => request.getResponseHeader(name) !== null,
      });
    signal.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}
