import { hash } from "node:crypto";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { MB } from "@/domain/limits";
import { receiptSchema, snapshotSchema, uploadSchema } from "@/domain/schemas/progress";
import { sendCached } from "../http/cachedReply";
import type { Routes } from "../http/routes";
import { envelopeSchema, readItems } from "./items";
import { readSnapshot } from "./snapshot";
import { receiveUpload } from "./upload";

/** The app sends 256 kB at a time, but one row may be larger, and other clients may send 500 full reflections. */
const BODY_LIMIT = 8 * MB;

export const progressRoutes: Routes = (app, school) => {
  app.get(
    "/progress",
    {
      schema: {
        summary: "Read the caller's progress, attempts and enrollments, with an outline of each enrolled program",
        response: { 200: snapshotSchema, 304: z.undefined().describe("Unchanged since If-None-Match") },
      },
    },
    async (request, reply) => {
      const json = Buffer.from(await readSnapshot(school.db, request.caller.userId));
      reply.header("cache-control", "private, no-cache");
      return sendCached(request, reply, { json, etag: `W/"${hash("sha1", json, "base64url")}"`, compressed: {} });
    },
  );

  app.put(
    "/progress",
    {
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: "Merge up to 500 progress rows and attempts, with a verdict for each",
        body: uploadSchema,
        response: { 200: receiptSchema },
      },
      // `uploadSchema` describes the items, but one that breaks it must not fail the others.
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: envelopeSchema }),
    },
    (request) => receiveUpload(school, request.caller, readItems(request.body)),
  );
};
