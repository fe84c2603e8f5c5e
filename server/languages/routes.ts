import { z } from "zod";
import { languageListSchema, schoolTextsSchema } from "@/domain/schemas/languages";
import { sendCached, toCachedReply, type CachedReply } from "../http/cachedReply";
import type { Routes } from "../http/routes";
import type { OwnLanguage } from "../school";
import { defaultLanguage, offeredLanguages } from "./index";

export const languageRoutes: Routes = (app, school) => {
  const config = { access: "public" } as const;
  const replies = new WeakMap<OwnLanguage, CachedReply>();

  app.get(
    "/languages",
    { config, schema: { summary: "List the languages on offer", response: { 200: languageListSchema } } },
    async () => ({ schoolDefault: await defaultLanguage(school), items: await offeredLanguages(school) }),
  );

  app.get(
    "/languages/:id",
    {
      config,
      schema: {
        summary: "Read the texts of the school's own file for a language, if it has one",
        params: z.object({ id: z.string().describe("The language's tag") }),
        response: { 200: schoolTextsSchema },
      },
    },
    async (request, reply) => {
      const language = (await school.ownLanguages()).find(({ tag }) => tag === request.params.id);
      if (!language) return { version: "", texts: {} };
      const cached = replies.get(language) ?? toCachedReply({ version: language.version, texts: language.texts });
      replies.set(language, cached);
      return sendCached(request, reply, cached);
    },
  );
};
