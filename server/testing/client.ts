import type { MediaFile } from "@/domain/schemas/media";
import type { MediaPurpose } from "../db/tables/media";

export type Answer<Body = unknown> = { status: number; headers: Headers; body: Body; bytes: Buffer };

/** `request` and `tryUpload` give any answer. The others give the body, and throw on a refusal. */
export type Client = {
  request<Body>(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<Answer<Body>>;
  get<Body>(path: string): Promise<Body>;
  post<Body>(path: string, body?: unknown): Promise<Body>;
  put<Body>(path: string, body?: unknown): Promise<Body>;
  patch<Body>(path: string, body?: unknown): Promise<Body>;
  delete<Body>(path: string): Promise<Body>;
  tryUpload(content: FileContent, name: string, purpose?: MediaPurpose): Promise<Answer<MediaFile>>;
  upload(content: FileContent, name: string, purpose?: MediaPurpose): Promise<MediaFile>;
};

export type FileContent = Uint8Array | string | Blob;

async function accepted<Body>(pending: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await pending;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createClient(serverUrl: string, token?: string): Client {
  async function request<Body>(
    method: string,
    path: string,
    body?: unknown,
    extra?: Record<string, string>,
  ): Promise<Answer<Body>> {
    const asJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      body: asJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { "content-type": "application/json" }),
        ...extra,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && headers.get("content-type")?.startsWith("application/json");
    return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
  }

  function tryUpload(content: FileContent, name: string, purpose = "lesson"): Promise<Answer<MediaFile>> {
    const form = new FormData();
    form.set("file", content instanceof Blob ? content : new Blob([content as BlobPart]), name);
    return request("POST", `/media?purpose=${purpose}`, form);
  }

  return {
    request,
    get: (path) => accepted(request("GET", path)),
    post: (path, body) => accepted(request("POST", path, body)),
    put: (path, body) => accepted(request("PUT", path, body)),
    patch: (path, body) => accepted(request("PATCH", path, body)),
    delete: (path) => accepted(request("DELETE", path)),
    tryUpload,
    upload: (content, name, purpose) => accepted(tryUpload(content, name, purpose)),
  };
}
