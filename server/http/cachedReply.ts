import { hash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";

const compressors = {
  // A search or a learner's progress is sent once. Quality 5 would save 4 % of the bytes, in 2.5 times the time.
  br: (json: Buffer) => promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } }),
  gzip: (json: Buffer) => promisify(gzip)(json),
};
type Encoding = keyof typeof compressors;

/** A JSON reply that is serialised once, and compressed once per encoding, however often it is sent. */
export type CachedReply = { json: Buffer; etag: string; compressed: Partial<Record<Encoding, Promise<Buffer>>> };

const WORTH_COMPRESSING_BYTES = 512;

export function toCachedReply(body: unknown): CachedReply {
  const json = Buffer.from(JSON.stringify(body));
  return { json, etag: `W/"${hash("sha256", json, "base64url").slice(0, 27)}"`, compressed: {} };
}

/** For a cache's `sizeCalculation`, with room for the compressed forms. */
export const cachedReplyBytes = ({ json }: CachedReply): number => json.length * 2 + 500;

/** Compares weakly, since a proxy that compresses may weaken a tag. */
export function holdsEtag(request: FastifyRequest, etag: string): boolean {
  const held = request.headers["if-none-match"];
  return held !== undefined && (held === "*" || held.includes(etag.replace("W/", "")));
}

function acceptedEncoding({ headers }: FastifyRequest): Encoding | undefined {
  const accepted = new Negotiator({ headers }).encodings();
  return (["br", "gzip"] as const).find((encoding) => accepted.includes(encoding));
}

export async function sendCached(request: FastifyRequest, reply: FastifyReply, cached: CachedReply): Promise<void> {
  const { json, etag, compressed } = cached;
  reply.header("etag", etag).header("vary", "accept-encoding");
  if (holdsEtag(request, etag)) return reply.code(304).send();

  reply.type("application/json; charset=utf-8");
  const encoding = json.length >= WORTH_COMPRESSING_BYTES && acceptedEncoding(request);
  if (!encoding) return reply.send(json);
  const bytes = await (compressed[encoding] ??= compressors[encoding](json));
  return reply.header("content-encoding", encoding).send(bytes);
}
