import { z } from "zod";
import { mediaLinkSchema, mediaPathSchema } from "@/domain/schemas/media";
import { authenticate, bearerToken } from "../accounts/sessions";
import type { Routes } from "../http/routes";
import { callerOfLink, createMediaLink, readableFile } from "./access";
import { sendFile } from "./sendFile";

/** Hands out the files of lessons, forums and certificates, to those who may read them. */
export const deliveryRoutes: Routes = (app, school) => {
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
