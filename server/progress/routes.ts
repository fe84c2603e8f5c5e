import type { FastifyReply, FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { etagOf } from "@/domain/checksum";
import { limits } from "@/domain/limits";
import { createPause } from "@/domain/pause";
import { idSchema } from "@/domain/schemas/fields";
import {
  changesSchema,
  enrollmentSchema,
  lostEnrollmentSchema,
  receiptSchema,
  snapshotSchema,
  uploadSchema,
} from "@/domain/schemas/progress";
import { holdsEtag, sendCached } from "../http/cachedReply";
import { idParams, type Routes } from "../http/routes";
import { createChangeReader, readChecksum } from "./changes";
import { enroll, returnEnrollments, unenroll } from "./enrollments";
import { UPLOAD_BYTES } from "./heldRows";
import { envelopeSchema, readItems } from "./items";
import { readSnapshot } from "./snapshot";
import { lessonIdsOf, receiveUploads } from "./upload";
import { createUploadQueue } from "./uploadQueue";

/** Room for the largest row that is stored: 1 MB of played spans. */
const UPLOAD_VALUES = 250_000;
const unchanged = z.undefined().describe("Unchanged since If-None-Match");

export const progressRoutes: Routes = (app, school) => {
  const { db } = school;
  const readChanges = createChangeReader(school);
  // SQLite has one writer. On PostgreSQL, part of the pool is left for other writes.
  const groupsAtOnce = school.settings.DATABASE_URL ? 4 : 1;
  const uploads = createUploadQueue((group) => receiveUploads(school, group), { groupsAtOnce });

  async function sendIfChanged(
    request: FastifyRequest,
    reply: FastifyReply,
    read: () => Promise<string>,
  ): Promise<void> {
    const etag = etagOf(await readChecksum(db, request.caller.userId));
    const json = Buffer.from(holdsEtag(request, etag) ? "" : await read());
    return sendCached(request, reply.header("cache-control", "private, no-cache"), { json, etag, compressed: {} });
  }

  app.get(
    "/progress",
    {
      schema: {
        summary: "Read the caller's progress, attempts and enrollments, with an outline of each enrolled program",
        response: { 200: snapshotSchema, 304: unchanged },
      },
    },
    (request, reply) => sendIfChanged(request, reply, () => readSnapshot(school, request.caller.userId)),
  );

  app.get(
    "/progress/changes",
    {
      schema: {
        summary: "Read the caller's rows and outlines that were written after a stamp",
        querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
        response: { 200: changesSchema, 304: unchanged },
      },
    },
    (request, reply) =>
      sendIfChanged(request, reply, () => readChanges({ userId: request.caller.userId, since: request.query.since })),
  );

  app.put(
    "/progress",
    {
      onRequest: async () => uploads.checkRoom(),
      bodyLimit: UPLOAD_BYTES,
      config: { maxJsonValues: UPLOAD_VALUES },
      schema: {
        summary: "Merge up to 500 progress rows and attempts, with a verdict for each",
        body: uploadSchema,
        response: { 200: receiptSchema },
      },
      // `uploadSchema` describes the items, but one that breaks it must not fail the others.
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: envelopeSchema }),
    },
    async ({ caller, body, headers }) => {
      const pause = createPause();
      const items = await readItems(body, pause);
      if (lessonIdsOf(items).length === 0)
        return { results: items.results, progress: [], attempts: [], enrollments: [] };
      const receipt = await uploads.store({ caller, items, bytes: Number(headers["content-length"] ?? UPLOAD_BYTES) });
      // The commit and the reply each pass over all of the upload's bytes.
      await pause();
      return receipt;
    },
  );

  app.post(
    "/enrollments",
    {
      schema: {
        summary: "Enroll in a program",
        body: z.object({ programId: idSchema }),
        response: { 200: enrollmentSchema },
      },
    },
    ({ caller, body }) => enroll(school, caller, body.programId),
  );

  app.delete(
    "/enrollments/:id",
    { schema: { summary: "Unenroll, at 0 % only", params: idParams, response: { 200: enrollmentSchema } } },
    ({ caller, params }) => unenroll(school, caller, params.id),
  );

  app.put(
    "/progress/enrollments",
    {
      schema: {
        summary: "Give back enrollments and withdrawals that the server lost in a restore",
        body: z.object({ enrollments: z.array(lostEnrollmentSchema).min(1).max(limits.uploadItems) }),
        response: { 200: z.object({ enrollments: z.array(enrollmentSchema) }) },
      },
    },
    async ({ caller, body }) => ({
      enrollments: await returnEnrollments(school, caller.userId, body.enrollments),
    }),
  );
};
