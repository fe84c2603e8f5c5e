import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { errorReplySchema } from "@/domain/schemas/fields";
import { API_VERSION } from "@/domain/wire";
import type { App } from "./routes";

/** Call before any route is added. The document is built from the routes' schemas when it is first asked for. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Public Administration Learning", version: API_VERSION },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      security: [{ bearer: [] }],
    },
    transform(input) {
      const { schema = {}, route, url } = input;
      const response = { ...(schema.response as object), default: errorReplySchema };
      const isOpen = route.config?.access === "public" && !schema.security;
      // OpenAPI has no wildcards, so the one in the media route gets a name.
      const wildcard = url.endsWith("*") && { params: z.object({ path: z.string() }) };
      return jsonSchemaTransform({
        ...input,
        url: url.replace("*", ":path"),
        schema: { ...schema, ...wildcard, response, ...(isOpen && { security: [] }) },
      });
    },
  });
  app.get("/openapi.json", { schema: { summary: "Read this document" } }, async () => app.swagger());
}
