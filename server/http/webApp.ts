import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";
import { UNLOAD_HEADER } from "@/domain/coursePlayer";
import { refuse } from "./errors";
import type { Routes } from "./routes";

/** `dist/web` lies two folders up both from this file and from the bundle in `dist/server`. */
export const BUILT_WEB_DIR = fileURLToPath(new URL("../../dist/web", import.meta.url));

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_PATH = /^[^\0]*\.\w+$/;
/** How the addresses of the app's screens begin. A test keeps this equal to the `app` folder. */
export const SCREEN_ROOTS = [
  "",
  "account",
  "catalog",
  "discussions",
  "downloads",
  "forum",
  "inbox",
  "lesson",
  "manage",
  "my-progress",
  "onboarding",
  "program",
  "sign-in",
  "thread",
];
/** Only the app's own files run. react-native-web writes its styles into the page, and stored files open as blobs. */
const PAGE_POLICY = [
  "default-src 'self'",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join("; ");
/** Empty pages around the frame of a simulation and of a packaged course. The app writes their policies in. */
const EMPTY_PAGES = ["simulation.html", "course.html"];

function sendBuilt(reply: FastifyReply, path: string): FastifyReply {
  const caching = HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
  return reply
    .headers({
      "cache-control": caching,
      vary: "accept-encoding",
      "content-security-policy": EMPTY_PAGES.includes(path) ? "frame-ancestors 'self'" : PAGE_POLICY,
      "referrer-policy": "same-origin",
      ...UNLOAD_HEADER,
    })
    .sendFile(path);
}

export const webAppRoutes: Routes = async (app, { webDir }) => {
  const route = { config: { access: "public" }, schema: { hide: true } } as const;
  if (!existsSync(webDir)) {
    app.get("/", route, async () => {
      throw refuse(404, "not_built");
    });
    return;
  }

  // No validators: they are made of size and date, and two releases' index.html can agree in both.
  const noValidators = { etag: false, lastModified: false, cacheControl: false };
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true, index: false, ...noValidators });
  app.get("/*", route, (request, reply) => {
    const path = (request.params as { "*": string })["*"];
    if (FILE_PATH.test(path)) return sendBuilt(reply, path);
    // At a wrong address, a browser gets the app's own page for that, and a program gets an error.
    const isScreen = SCREEN_ROOTS.includes(path.split("/")[0]!);
    if (!isScreen && !request.headers.accept?.includes("text/html")) throw refuse(404, "not_found");
    return sendBuilt(reply, "index.html");
  });
};
