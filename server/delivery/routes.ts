import { z } from "zod";
import { limits } from "@/domain/limits";
import { mediaLinkSchema, mediaPathSchema } from "@/domain/schemas/media";
import { authenticate, bearerToken } from "../accounts/sessions";
import type { Routes } from "../http/routes";
import { callerOfLink, createMediaLink, readableFile, readableMembers } from "./access";
import { sendFile } from "./sendFile";
import { sendMembers } from "./sendMembers";

const POSITIONS = new RegExp(`^\\d{1,6}(,\\d{1,6}){0,${limits.bundleFiles - 1}}$`);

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

  app.get(
    "/course-files/:path",
    {
      schema: {
        summary: "Read several files of a course end to end, in the order asked for",
        params: z.object({ path: mediaPathSchema.describe("The path of the course's ZIP.") }),
        querystring: z.object({
          members: z.string().regex(POSITIONS).describe("Their places in the lesson's `files`, such as 0,1,5."),
        }),
      },
    },
    async (request, reply) => {
      const positions = request.query.members.split(",").map(Number);
      return sendMembers(request, reply, await readableMembers(school, request.caller, request.params.path, positions));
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
