import multipart, { type MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { unzippedSchema } from "@/domain/schemas/course";
import { mediaFileSchema, mediaPathSchema, uploadFieldSchema } from "@/domain/schemas/media";
import { forbidden, refuse } from "../http/errors";
import { spendHit } from "../http/rateLimit";
import type { Routes } from "../http/routes";
import { readUploadedCourse } from "./courses/rows";
import { destinationOf, ingest } from "./ingest";
import { receivingLimit, SIZE_LIMITS, tooLarge } from "./refusals";

/** Room for the form's own lines around the file. */
const FORM_BYTES = 65_536;
/** Anyone may open an account, so one account must not be able to fill the disk. */
const FORUM_UPLOADS = { hits: 60, windowMs: 3_600_000 };

const brokenForm = (): Error => refuse(400, "invalid_input.upload");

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
        querystring: z.object({
          purpose: z.enum(["lesson", "forum"]),
          field: uploadFieldSchema.optional(),
          name: z.string().optional(),
        }),
        response: { 200: mediaFileSchema },
      },
    },
    async (request) => {
      const { caller, query, raw } = request;
      const { purpose, field } = query;
      if (purpose === "lesson" && caller.role !== "admin") throw forbidden();
      const limit = receivingLimit(destinationOf(query));
      if (Number(request.headers["content-length"]) > SIZE_LIMITS[limit] + FORM_BYTES) throw tooLarge(limit);
      if (purpose === "forum") await spendHit(school, `uploads:${caller.userId}`, FORUM_UPLOADS);
      try {
        const part = await filePart(request);
        const name = query.name ?? part.filename ?? "";
        return await ingest(school, { content: contentOf(part), name, purpose, field, uploaderId: caller.userId });
      } finally {
        // A browser reads a refusal only once it has sent everything, so the rest is read and dropped.
        raw.unpipe().resume();
      }
    },
  );

  app.get(
    "/admin/courses/:path",
    {
      schema: {
        summary: "Read what an uploaded ZIP holds",
        params: z.object({ path: mediaPathSchema }),
        response: { 200: unzippedSchema },
      },
    },
    ({ params }) => readUploadedCourse(school.db, params.path),
  );
};
