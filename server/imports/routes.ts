import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { limits, MB } from "@/domain/limits";
import { learnerImportSchema, pastedSchema, questionImportSchema } from "@/domain/schemas/imports";
import { refuse } from "../http/errors";
import { idParams, type Routes } from "../http/routes";
import { createPool } from "../workers/pool";
import { addLearners, openProgram } from "./learners/add";
import type * as tasks from "./tasks";

const inImportWorker = createPool<typeof tasks>("imports", 1, 10);

/** A multipart request has no `body`. */
const fileOrText = { consumes: ["multipart/form-data", "application/json"], body: pastedSchema.nullish() };

const tooLarge = (): Error => refuse(413, "file_too_large.import", { megabytes: limits.importBytes / MB });

async function contentOf(request: FastifyRequest, pasted: { text: string } | null | undefined): Promise<Buffer> {
  if (pasted) return Buffer.from(pasted.text);
  try {
    const part = await request.file().catch(() => undefined);
    const bytes = part?.fieldname === "file" && (await part.toBuffer().catch(() => undefined));
    if (part?.file.truncated) throw tooLarge();
    if (!bytes) throw refuse(400, "invalid_input.upload");
    return bytes;
  } finally {
    request.raw.unpipe().resume();
  }
}

export const importRoutes: Routes = async (app, school) => {
  await app.register(multipart, { limits: { fileSize: limits.importBytes, files: 1, fields: 10, fieldSize: 1_000 } });
  // Room for JSON's escapes.
  const bodyLimit = 1.2 * limits.importBytes;
  app.addHook("onRequest", async ({ headers }) => {
    if (Number(headers["content-length"]) > bodyLimit) throw tooLarge();
  });

  app.post(
    "/admin/questions/import",
    {
      bodyLimit,
      schema: {
        summary: "Read GIFT, Aiken or Moodle XML from the multipart field `file` or from `text`. Stores nothing.",
        ...fileOrText,
        response: { 200: questionImportSchema },
      },
    },
    async (request, reply) => {
      const json = await inImportWorker("readBankAsJson", await contentOf(request, request.body));
      return reply.type("application/json; charset=utf-8").send(json as never);
    },
  );

  app.post(
    "/admin/programs/:id/learners",
    {
      bodyLimit,
      schema: {
        summary: "Enroll the people in a list (addresses, CSV or XLSX), from the multipart field `file` or from `text`",
        ...fileOrText,
        params: idParams,
        querystring: z.object({ preview: z.enum(["true", "false"]).optional().describe("Counts, and stores nothing") }),
        response: { 200: learnerImportSchema },
      },
    },
    async (request) => {
      const content = await contentOf(request, request.body);
      const program = await openProgram(school.db, request.params.id);
      const list = await inImportWorker("readLearnerList", content);
      return addLearners(school, program, list, { by: request.caller, preview: request.query.preview === "true" });
    },
  );
};
