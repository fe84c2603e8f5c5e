import multipart, { type MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { mediaFileSchema, mediaLinkSchema, mediaPathSchema } from "@/domain/schemas/media";
import { authenticate, bearerToken } from "../accounts/sessions";
import { forbidden, invalid } from "../http/errors";
import { spendHit } from "../http/rateLimit";
import type { Routes } from "../http/routes";
import { callerOfLink, createMediaLink, readableFile } from "./access";
import { ingest } from "./ingest";
import { receivingLimit } from "./inspect";
import { tooLarge } from "./refusals";
import { sendFile } from "./sendFile";

/** Room for the form's own lines around the file. */
const FORM_BYTES = 65_536;
/** Anyone may open an account, so one account must not be able to fill the disk. */
const FORUM_UPLOADS = { hits: 60, windowMs: 3_600_000 };

const brokenForm = (): Error =>
  invalid("The upload did not arrive whole. Send one file in the multipart field `file`.");

async function filePart(request: FastifyRequest): Promise<MultipartFile> {
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== "file") throw brokenForm();
  return part;
}

async function* contentOf({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    throw brokenForm();
  }
  if (file.truncated) throw brokenForm();
}

export const mediaRoutes: Routes = async (app, school) => {
  await app.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1_000 } });

  app.post(
    "/media",
    {
      schema: {
        summary: "Upload the multipart field `file`",
        consumes: ["multipart/form-data"],
        querystring: z.object({ purpose: z.enum(["lesson", "forum"]), name: z.string().optional() }),
        response: { 200: mediaFileSchema },
      },
    },
    async (request) => {
      const { caller, query, raw } = request;
      const { purpose } = query;
      if (purpose === "lesson" && caller.role !== "admin") throw forbidden();
      const limit = receivingLimit(purpose);
      if (Number(request.headers["content-length"]) > limit.bytes + FORM_BYTES) throw tooLarge(limit);
      if (purpose === "forum") await spendHit(school, `uploads:${caller.userId}`, FORUM_UPLOADS);
      try {
        const part = await filePart(request);
        const name = query.name ?? part.filename ?? "";
        return await ingest(school, { content: contentOf(part), name, purpose, uploaderId: caller.userId });
      } finally {
        // A browser reads a refusal only once it has sent everything, so the rest is read and dropped.
        raw.unpipe().resume();
      }
    },
  );

  app.get(
    "/media/*",
    {
      config: { access: "public" },
      schema: {
        summary: "Read a file, or a range of it, with the bearer token or a signed `link`",
        security: [{ bearer: [] }],
        params: z.object({ "*": mediaPathSchema }),
        querystring: z.object({ link: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const { params, query, headers } = request;
      const path = params["*"];
      const caller = await (query.link
        ? callerOfLink(school, path, query.link)
        : authenticate(school, bearerToken(headers.authorization)));
      return sendFile(request, reply, await readableFile(school, caller, path));
    },
  );

  app.post(
    "/media-links",
    {
      schema: {
        summary: "Make a short-lived signed address for a file",
        body: z.object({ path: mediaPathSchema }),
        response: { 200: mediaLinkSchema },
      },
    },
    ({ caller, body }) => createMediaLink(school, caller, body.path),
  );
};
