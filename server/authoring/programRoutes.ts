import { z } from "zod";
import {
  areaInputSchema,
  authoredProgramSchema,
  lessonChangeSchema,
  lessonInputSchema,
  moduleChangeSchema,
  moduleInputSchema,
  orderChangeSchema,
  programChangeSchema,
  programCopySchema,
  programInputSchema,
  removalEffectSchema,
  saveStampSchema,
} from "@/domain/schemas/authoring";
import { areaSchema, moduleSchema, packagedLessonSchema, programSchema } from "@/domain/schemas/catalog";
import { pageOf } from "@/domain/schemas/fields";
import { conversionSchema } from "@/domain/schemas/media";
import { pageQuery } from "../http/paging";
import { idParams, noContent, type Routes } from "../http/routes";
import { countCompletedByRemoval } from "../progress/recounts";
import { addArea } from "./areas";
import { readAuthoredProgram } from "./authoredProgram";
import { listConversions, retryConversion } from "./conversions";
import { copyProgram } from "./copyProgram";
import { readPart } from "./editing";
import { lessonBodyOptions } from "./lessonBodies";
import { addLesson, changeLesson, deleteLesson } from "./lessons";
import { addModule, changeModule, deleteModule } from "./modules";
import { changeOrder } from "./order";
import { changeProgram, createProgram, listPrograms } from "./programs";

export const programAuthoringRoutes: Routes = (app, school) => {
  const { db } = school;

  app.post(
    "/admin/areas",
    {
      schema: {
        summary: "Add an area",
        body: areaInputSchema.extend(saveStampSchema.shape),
        response: { 200: areaSchema },
      },
    },
    ({ body }) => addArea(db, body),
  );

  app.get(
    "/admin/programs",
    {
      schema: {
        summary: "List programs of every status",
        querystring: pageQuery.extend({ q: z.string().max(500).optional() }),
        response: { 200: pageOf(programSchema) },
      },
    },
    ({ query }) => listPrograms(db, query),
  );

  app.post(
    "/admin/programs",
    {
      schema: {
        summary: "Create a draft program",
        body: programInputSchema.extend(saveStampSchema.shape),
        response: { 200: programSchema },
      },
    },
    ({ body }) => createProgram(school, body),
  );

  app.get(
    "/admin/programs/:id",
    {
      schema: {
        summary: "Read a program with its answer keys",
        params: idParams,
        response: { 200: authoredProgramSchema },
      },
    },
    ({ params }) => readAuthoredProgram(db, params.id),
  );

  app.patch(
    "/admin/programs/:id",
    {
      schema: {
        summary: "Edit, order, publish or withdraw a program",
        params: idParams,
        body: programChangeSchema.extend(saveStampSchema.shape),
        response: { 200: programSchema },
      },
    },
    ({ params, body }) => changeProgram(school, params.id, body),
  );

  app.post(
    "/admin/programs/:id/copy",
    {
      schema: {
        summary: "Duplicate a program as a draft",
        params: idParams,
        body: programCopySchema.extend(saveStampSchema.pick({ editId: true }).shape).nullish(),
        response: { 200: programSchema },
      },
    },
    ({ params, body }) => copyProgram(school, params.id, body ?? {}),
  );

  app.put(
    "/admin/programs/:id/order",
    {
      schema: {
        summary: "Order a program's modules and lessons, all or nothing",
        params: idParams,
        body: orderChangeSchema.extend(saveStampSchema.shape),
        response: noContent,
      },
    },
    async ({ params, body }, reply) => {
      await changeOrder(school, params.id, body);
      return reply.code(204).send();
    },
  );

  app.post(
    "/admin/programs/:id/modules",
    {
      schema: {
        summary: "Add a module",
        params: idParams,
        body: moduleInputSchema.extend(saveStampSchema.shape),
        response: { 200: moduleSchema },
      },
    },
    ({ params, body }) => addModule(school, params.id, body),
  );

  app.patch(
    "/admin/modules/:id",
    {
      schema: {
        summary: "Rename a module or order its lessons",
        params: idParams,
        body: moduleChangeSchema.extend(saveStampSchema.shape),
        response: { 200: moduleSchema },
      },
    },
    ({ params, body }) => changeModule(school, params.id, body),
  );

  app.get(
    "/admin/modules/:id/removal",
    {
      schema: {
        summary: "Count the enrollments that deleting a module would complete",
        params: idParams,
        response: { 200: removalEffectSchema },
      },
    },
    async ({ params }) => {
      const { programId, lessonOrder } = await readPart(db, "modules", params.id);
      return { completes: await countCompletedByRemoval(db, programId, JSON.parse(lessonOrder)) };
    },
  );

  app.delete(
    "/admin/modules/:id",
    { schema: { summary: "Delete a module with its lessons", params: idParams, response: { 200: moduleSchema } } },
    ({ params }) => deleteModule(school, params.id),
  );

  app.post(
    "/admin/modules/:id/lessons",
    {
      ...lessonBodyOptions,
      schema: {
        summary: "Add a lesson",
        params: idParams,
        body: lessonInputSchema.extend(saveStampSchema.shape),
        response: { 200: packagedLessonSchema },
      },
    },
    ({ params, body }) => addLesson(school, params.id, body),
  );

  app.patch(
    "/admin/lessons/:id",
    {
      ...lessonBodyOptions,
      schema: {
        summary: "Edit a lesson, or move it to another module",
        params: idParams,
        body: lessonChangeSchema.extend(saveStampSchema.shape),
        response: { 200: packagedLessonSchema },
      },
    },
    ({ params, body }) => changeLesson(school, params.id, body),
  );

  app.get(
    "/admin/programs/:id/conversions",
    {
      schema: {
        summary: "List the lessons whose recordings are not yet converted",
        params: idParams,
        response: { 200: pageOf(conversionSchema) },
      },
    },
    async ({ params }) => ({ items: await listConversions(school, params.id), next: null }),
  );

  app.post(
    "/admin/lessons/:id/conversion",
    { schema: { summary: "Try a lesson's failed conversion again", params: idParams, response: noContent } },
    async ({ params }, reply) => {
      await retryConversion(school, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    "/admin/lessons/:id/removal",
    {
      schema: {
        summary: "Count the enrollments that deleting a lesson would complete",
        params: idParams,
        response: { 200: removalEffectSchema },
      },
    },
    async ({ params }) => {
      const { programId } = await readPart(db, "lessons", params.id);
      return { completes: await countCompletedByRemoval(db, programId, [params.id]) };
    },
  );

  app.delete(
    "/admin/lessons/:id",
    { schema: { summary: "Delete a lesson", params: idParams, response: { 200: packagedLessonSchema } } },
    ({ params }) => deleteLesson(school, params.id),
  );
};
