import { createReadStream } from "node:fs";
import { pipeline, Readable } from "node:stream";
import { createGzip } from "node:zlib";
import type { FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { isCompressible } from "@/domain/courseMembers";
import { limits, MB } from "@/domain/limits";
import { refuse } from "../http/errors";
import type { ServedMember } from "./access";

/** The default, 6, would save 4 % of the bytes in twice the time. */
const GZIP_LEVEL = 4;
const CHUNK_BYTES = 65_536;

const sizeOf = (members: ServedMember[]): number => members.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** A stored file of another length would shift every one after it. */
async function* contentOf(members: ServedMember[]): AsyncGenerator<Buffer> {
  for (const { source, sizeBytes } of members.filter((member) => member.sizeBytes > 0)) {
    const file = createReadStream(source, { end: sizeBytes - 1 });
    yield* file;
    if (file.bytesRead < sizeBytes) throw new Error("The file is shorter than it was.");
  }
}

/** Sends the files end to end, with nothing between them: the manifest has their sizes and their hashes. */
export function sendMembers(request: FastifyRequest, reply: FastifyReply, members: ServedMember[]): FastifyReply {
  const sizeBytes = sizeOf(members);
  if (sizeBytes > limits.bundleBytes) throw refuse(400, "invalid_input.bundle", { megabytes: limits.bundleBytes / MB });
  const isWorthIt = sizeOf(members.filter(({ mime }) => isCompressible(mime))) > sizeBytes / 20;
  const content = Readable.from(contentOf(members), { objectMode: false });
  reply.type("application/octet-stream").header("cache-control", "private, no-store, no-transform");
  if (!isWorthIt || !new Negotiator(request).encodings().includes("gzip"))
    return reply.header("content-length", sizeBytes).send(content);
  // A failure ends the last stream, which the reply watches.
  const packed = pipeline(content, createGzip({ level: GZIP_LEVEL, chunkSize: CHUNK_BYTES }), () => undefined);
  return reply.header("content-encoding", "gzip").send(packed);
}
