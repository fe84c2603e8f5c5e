import type { IncomingMessage } from "node:http";
import { basename, dirname } from "node:path";
import { send } from "@fastify/send";
import type { FastifyReply, FastifyRequest } from "fastify";
import { BLOCK_BYTES } from "@/domain/limits";
import { holdsEtag } from "../http/cachedReply";
import { ApiError, notFound } from "../http/errors";
import type { ServedFile } from "./servedFile";

/** Uploaded HTML runs without an origin, so without the app's storage, and without a network. */
const HTML_POLICY = [
  "sandbox allow-scripts",
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' data: blob:",
  "style-src 'unsafe-inline' data:",
  "img-src data: blob:",
  "media-src data: blob:",
  "font-src data:",
  "form-action 'none'",
].join("; ");

function contentDisposition(name: string): string {
  const escaped = encodeURIComponent(name).replace(/['()*]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);
  return `inline; filename*=UTF-8''${escaped}`;
}

export async function sendFile(request: FastifyRequest, reply: FastifyReply, file: ServedFile): Promise<FastifyReply> {
  const etag = `"${file.etag}"`;
  const validators = { etag, "cache-control": "private, no-cache, no-transform" };
  if (holdsEtag(request, etag)) return reply.code(304).headers(validators).send();

  // The library knows only its own ETags, so the conditions are settled here and it sees the range alone.
  const range = (request.headers["if-range"] ?? etag) === etag ? request.headers.range : undefined;
  const result = await send({ method: request.method, headers: { range } } as IncomingMessage, basename(file.file), {
    root: dirname(file.file),
    highWaterMark: BLOCK_BYTES,
    etag: false,
    lastModified: false,
    cacheControl: false,
    contentType: false,
  });
  if (result.statusCode === 404) throw notFound("file");
  if (result.statusCode === 416) {
    const headers = { "content-range": result.headers["Content-Range"] ?? "" };
    throw new ApiError(416, "bad_range", "The range lies beyond the end of the file.", headers);
  }
  if (result.type === "error") throw result.metadata.error;

  const isHtml = file.mime === "text/html";
  return reply
    .code(result.statusCode)
    .headers({ ...result.headers, ...validators, ...(isHtml && { "content-security-policy": HTML_POLICY }) })
    .header("content-disposition", contentDisposition(file.name))
    .type(isHtml ? "text/html; charset=utf-8" : file.mime)
    .send(result.stream);
}
