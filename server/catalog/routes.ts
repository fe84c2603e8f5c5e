import { LRUCache } from "lru-cache";
import { MB } from "@/domain/limits";
import {
  agendaSchema,
  areaSchema,
  packagedLessonSchema,
  packageSchema,
  programDetailSchema,
  programSchema,
  publishedProgramSchema,
} from "@/domain/schemas/catalog";
import { pageOf } from "@/domain/schemas/fields";
import { packageIndexSchema } from "@/domain/schemas/packageIndex";
import { cachedReplyBytes, sendCached, toCachedReply, type CachedReply } from "../http/cachedReply";
import { pageQuery } from "../http/paging";
import { idParams, type Routes } from "../http/routes";
import { studiedProgram, visibleProgram } from "./access";
import { readAgenda } from "./agenda";
import { listAreas } from "./areas";
import { toPackageIndex } from "./packageIndex";
import { programIdOfLesson, readLesson, readPackage, readProgramDetail } from "./packages";
import { watchCatalog } from "./published";
import { recommend } from "./recommendations";
import { catalogQuery, publishedPage, searchPage } from "./search";

export const catalogRoutes: Routes = (app, school) => {
  const { db } = school;
  const currentCatalog = watchCatalog(db);
  // Every key holds a revision or an edition, so nothing here is ever stale, whichever instance made the edit.
  const replies = new LRUCache<string, CachedReply, () => unknown>({
    maxSize: 128 * MB,
    sizeCalculation: cachedReplyBytes,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: build }) => toCachedReply(await build()),
  });
  const cached = (key: string, build: () => unknown): CachedReply | Promise<CachedReply> =>
    replies.get(key) ?? replies.forceFetch(key, { context: build });
  const cachedPackage = ({ id, revision }: { id: string; revision: number }): ReturnType<typeof cached> =>
    cached(`package ${id} ${revision}`, () => readPackage(db, id));

  app.get("/areas", { schema: { summary: "List the areas", response: { 200: pageOf(areaSchema) } } }, async () => ({
    items: await listAreas(db),
    next: null,
  }));

  app.get(
    "/programs",
    {
      schema: {
        summary: "Search the published programs",
        querystring: catalogQuery,
        response: { 200: pageOf(programSchema) },
      },
    },
    async (request, reply) => {
      const catalog = await currentCatalog();
      const key = `search ${catalog.edition} ${JSON.stringify(request.query)}`;
      return sendCached(request, reply, await cached(key, () => searchPage(catalog, request.query)));
    },
  );

  app.get(
    "/published-programs",
    {
      schema: {
        summary: "List every published program with its formats, in large pages with an ETag",
        querystring: pageQuery.pick({ cursor: true }),
        response: { 200: pageOf(publishedProgramSchema) },
      },
    },
    async (request, reply) => {
      const catalog = await currentCatalog();
      const { cursor = "" } = request.query;
      const key = `published ${catalog.edition} ${cursor}`;
      return sendCached(request, reply, await cached(key, () => publishedPage(catalog, cursor)));
    },
  );

  app.get(
    "/programs/:id",
    {
      schema: {
        summary: "Read a program's outline and deadlines",
        params: idParams,
        response: { 200: programDetailSchema },
      },
    },
    async (request, reply) => {
      const { id, revision } = await visibleProgram(db, request.caller, request.params.id);
      return sendCached(request, reply, await cached(`detail ${id} ${revision}`, () => readProgramDetail(db, id)));
    },
  );

  app.get(
    "/programs/:id/package",
    {
      schema: {
        summary: "Read a program's manifest, with an ETag",
        params: idParams,
        response: { 200: packageSchema },
      },
    },
    async (request, reply) => {
      const program = await studiedProgram(db, request.caller, request.params.id);
      return sendCached(request, reply, await cachedPackage(program));
    },
  );

  app.get(
    "/programs/:id/package/index",
    {
      schema: {
        summary: "Read a hash of each lesson in a program's manifest, with the manifest's ETag",
        params: idParams,
        response: { 200: packageIndexSchema },
      },
    },
    async (request, reply) => {
      const { json, etag } = await cachedPackage(await studiedProgram(db, request.caller, request.params.id));
      const index = await cached(`index ${etag}`, () => toPackageIndex(JSON.parse(json.toString())));
      return sendCached(request, reply, { ...index, etag });
    },
  );

  app.get(
    "/lessons/:id",
    {
      schema: {
        summary: "Read one lesson as the manifest has it, with an ETag",
        params: idParams,
        response: { 200: packagedLessonSchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { revision } = await studiedProgram(db, request.caller, await programIdOfLesson(db, id));
      return sendCached(request, reply, await cached(`lesson ${id} ${revision}`, () => readLesson(db, id)));
    },
  );

  app.get(
    "/recommendations",
    {
      schema: { summary: "List the ten programs that suit the caller best", response: { 200: pageOf(programSchema) } },
    },
    async ({ caller }) => ({
      items: await recommend(db, await currentCatalog(), caller.userId, school.now()),
      next: null,
    }),
  );

  app.get(
    "/agenda",
    { schema: { summary: "List the caller's coming deadlines and events", response: { 200: agendaSchema } } },
    ({ caller }) => readAgenda(db, caller.userId, school.now()),
  );
};
