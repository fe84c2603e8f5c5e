import Fastify from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { API_VERSION, API_VERSION_HEADER } from "@/domain/wire";
import { accountRoutes } from "./accounts/routes";
import { authenticate, bearerToken } from "./accounts/sessions";
import { administrationRoutes } from "./administration/routes";
import { calendarAuthoringRoutes } from "./authoring/calendarRoutes";
import { programAuthoringRoutes } from "./authoring/programRoutes";
import { catalogRoutes } from "./catalog/routes";
import { certificateRoutes } from "./certificates/routes";
import { deletionRoutes } from "./deletion/routes";
import { forumRoutes } from "./forums/routes";
import { forbidden, notFound, sendError } from "./http/errors";
import { noContent, type App, type Routes } from "./http/routes";
import { mediaRoutes } from "./media/routes";
import { notificationRoutes } from "./notifications/routes";
import { passkeyRoutes } from "./passkeys/routes";
import { progressRoutes } from "./progress/routes";
import type { School } from "./school";

const areas: Routes[] = [
  accountRoutes,
  passkeyRoutes,
  deletionRoutes,
  catalogRoutes,
  mediaRoutes,
  programAuthoringRoutes,
  calendarAuthoringRoutes,
  progressRoutes,
  certificateRoutes,
  forumRoutes,
  notificationRoutes,
  administrationRoutes,
];

export async function buildApp(school: School): Promise<App> {
  const { LOG_LEVEL, TRUST_PROXY } = school.settings;
  const app = Fastify({
    logger: { level: LOG_LEVEL },
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: sendError,
    return503OnClosing: false,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound("address"), request, reply));
  app.decorateRequest("caller");
  app.addHook("onRequest", async (request, reply) => {
    reply.header(API_VERSION_HEADER, API_VERSION);
    const { url, access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    request.caller = await authenticate(school, bearerToken(request.headers.authorization));
    if (url.startsWith("/admin/") && request.caller.role !== "admin") throw forbidden();
  });

  app.get("/health", { config: { access: "public" }, schema: { response: noContent } }, (_request, reply) =>
    reply.code(204).send(),
  );
  for (const routes of areas) await app.register(async (scope: App) => routes(scope, school));
  return app;
}
