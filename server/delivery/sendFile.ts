import { open } from "node:fs/promises";
import type { IncomingMessage, OutgoingHttpHeaders } from "node:http";
import { basename, dirname } from "node:path";
import { send } from "@fastify/send";
import { create as contentDisposition } from "content-disposition";
import type { FastifyReply, FastifyRequest } from "fastify";
import { SIMULATION_POLICY } from "@/domain/simulationPolicy";
import { holdsEtag } from "../http/cachedReply";
import { notFound, refuse } from "../http/errors";
import type { ServedFile } from "../media/servedFile";
import { streamFile } from "./streamFile";

/** Uploaded HTML runs without an origin, so without the app's storage, and without a network. Other text, and whatever else a course holds, is saved. */
function contentHeaders({ name, mime, isMember }: ServedFile): Record<string, string> {
  const isHtml = mime === "text/html";
  const isSaved = !isHtml && (isMember || mime.startsWith("text/"));
  return {
    "content-type": isHtml ? "text/html; charset=utf-8" : mime,
    "content-disposition": contentDisposition(name, { type: isSaved ? "attachment" : "inline" }),
    ...(isHtml && { "content-security-policy": `sandbox allow-scripts; ${SIMULATION_POLICY}` }),
    ...(isSaved && { "content-security-policy": "sandbox; default-src 'none'" }),
  };
}

/** The status and the headers for a range of a file, or for all of it. */
async function describeRange(
  file: string,
  range?: string,
): Promise<{ status: number; headers: Record<string, string> }> {
  const result = await send({ method: "HEAD", headers: { range } } as IncomingMessage, basename(file), {
    root: dirname(file),
    etag: false,
    lastModified: false,
    cacheControl: false,
    contentType: false,
  });
  if (result.statusCode === 404) throw notFound("file");
  if (result.statusCode === 416)
    throw refuse(416, "bad_range").withHeaders({ "content-range": result.headers["Content-Range"] ?? "" });
  if (result.type === "error") throw result.metadata.error;
  return { status: result.statusCode, headers: result.headers };
}

export async function sendFile(request: FastifyRequest, reply: FastifyReply, file: ServedFile): Promise<FastifyReply> {
  const { source } = file;
  const etag = `"${file.etag}"`;
  const validators = { etag, "cache-control": "private, no-cache, no-transform" };
  if (holdsEtag(request, etag)) return reply.code(304).headers(validators).send();
  if (typeof source !== "string") return reply.headers({ ...validators, ...contentHeaders(file) }).send(source);

  // The library knows only its own ETags, so the conditions are settled here and it sees the range alone.
  const range = (request.headers["if-range"] ?? etag) === etag ? request.headers.range : undefined;
  const { status, headers } = await describeRange(source, range);
  const start = Number(/\d+/.exec(headers["Content-Range"] ?? "0")?.[0]);
  const length = request.method === "HEAD" ? 0 : Number(headers["Content-Length"]);
  const handle = await open(source);
  try {
    reply.headers({ ...headers, ...validators, ...contentHeaders(file) }).hijack();
    reply.raw.writeHead(status, reply.getHeaders() as OutgoingHttpHeaders);
    await streamFile(handle, start, length, reply.raw);
  } catch (err) {
    request.log.error({ req: request, err }, "a file could not be sent");
    reply.raw.destroy();
  } finally {
    await handle.close();
  }
  return reply;
}
