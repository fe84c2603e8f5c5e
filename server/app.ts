import Fastify, { type FastifyRequest } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { API_VERSION, API_VERSION_HEADER } from "@/domain/wire";
import { accountRoutes } from "./accounts/routes";
import { authenticate, bearerToken } from "./accounts/sessions";
import { administrationRoutes } from "./administration/routes";
import { calendarAuthoringRoutes } from "./authoring/calendarRoutes";
import { programAuthoringRoutes } from "./authoring/programRoutes";
import { schoolRoutes } from "./authoring/schoolRoutes";
import { catalogRoutes } from "./catalog/routes";
import { certificateRoutes } from "./certificates/routes";
import { deletionRoutes } from "./deletion/routes";
import { deliveryRoutes } from "./delivery/routes";
import { forumRoutes } from "./forums/routes";
import { divertCourseHost } from "./http/courseOrigin";
import { coursePlayerRoutes } from "./http/coursePlayer";
import { forbidden, refuse, sendClientError, sendError } from "./http/errors";
import { healthRoutes } from "./http/health";
import { BODY_BYTES, parseJsonWithinLimits } from "./http/json";
import { describeApi } from "./http/openApi";
import type { App, Routes } from "./http/routes";
import { SocketOnlyUpgrade } from "./http/upgrades";
import { webAppRoutes } from "./http/webApp";
import { webManifestRoutes } from "./http/webManifest";
import { createWriteLimit } from "./http/writeLimit";
import { languageRoutes } from "./languages/routes";
import { importRoutes } from "./imports/routes";
import { mediaRoutes } from "./media/routes";
import { notificationRoutes } from "./notifications/routes";
import { passkeyRoutes } from "./passkeys/routes";
import { grantRoutes } from "./progress/grantRoutes";
import { progressRoutes } from "./progress/routes";
import { reportRoutes } from "./reports/routes";
import type { School } from "./school";

const areas: Routes[] = [
  healthRoutes,
  languageRoutes,
  accountRoutes,
  passkeyRoutes,
  deletionRoutes,
  catalogRoutes,
  mediaRoutes,
  deliveryRoutes,
  programAuthoringRoutes,
  calendarAuthoringRoutes,
  schoolRoutes,
  progressRoutes,
  grantRoutes,
  certificateRoutes,
  forumRoutes,
  notificationRoutes,
  administrationRoutes,
  coursePlayerRoutes,
  importRoutes,
  reportRoutes,
  webManifestRoutes,
  webAppRoutes,
];

const COMMON_HEADERS = {
  [API_VERSION_HEADER]: API_VERSION,
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
};
const HTTPS_ONLY = { "strict-transport-security": "max-age=31536000" };
const SILENT_CONNECTION_MS = 120_000;

/** A query string may hold a signed link or what someone searched for, so the log has the path alone. */
const describeRequest = ({ method, url, ip }: FastifyRequest): Record<string, unknown> => ({
  method,
  path: url.split("?")[0],
  ip,
});

export async function buildApp(school: School): Promise<App> {
  const { LOG_LEVEL, PUBLIC_URL, TRUST_PROXY } = school.settings;
  const headers = { ...COMMON_HEADERS, ...(PUBLIC_URL?.startsWith("https:") && HTTPS_ONLY) };
  const app = Fastify({
    logger: { level: LOG_LEVEL, serializers: { req: describeRequest } },
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    http: { IncomingMessage: SocketOnlyUpgrade },
    bodyLimit: BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    return503OnClosing: false,
    forceCloseConnections: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(refuse(404, "not_found"), request, reply));
  parseJsonWithinLimits(app);
  const limitWrites = createWriteLimit(school.now);
  app.decorateRequest("caller");
  divertCourseHost(app, school.settings);
  app.addHook("onRequest", async (request, reply) => {
    reply.headers(headers);
    const { url, access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    request.caller = await authenticate(school, bearerToken(request.headers.authorization));
    if (url.startsWith("/admin/") && request.caller.role !== "admin") throw forbidden();
    limitWrites(request);
  });

  await describeApi(app);
  for (const routes of areas) await app.register(async (scope: App) => routes(scope, school));
  return app;
}
