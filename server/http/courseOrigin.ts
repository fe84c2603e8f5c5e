import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import Negotiator from "negotiator";
import { COURSE_HEADERS, COURSE_POLICY, playerFileType, WORKER_FILE } from "@/domain/coursePlayer";
import type { Settings } from "../settings";
import { builtPlayer } from "./coursePlayer";
import type { App } from "./routes";

/**
 * Packaged courses run on an origin of their own, out of reach of the app's storage. All that it serves is the player.
 * The course's files come from the app, through the player's service worker.
 */

type Handler = (request: IncomingMessage, response: ServerResponse) => void;
type Served = { plain: string; gzipped: Buffer };

function createHandler({ CONTENT_URL, PUBLIC_URL }: Settings): Handler {
  // Otherwise any site could frame the player and show its own pages under the school's name.
  const framing = CONTENT_URL && PUBLIC_URL ? `; frame-ancestors 'self' ${PUBLIC_URL}` : "";
  const headers = { ...COURSE_HEADERS, "content-security-policy": COURSE_POLICY + framing };
  const served = new Map<string, Served>();

  async function find(name: string): Promise<Served | undefined> {
    if (served.has(name)) return served.get(name);
    const { files, worker } = await builtPlayer();
    if (name !== WORKER_FILE && !Object.hasOwn(files, name)) return undefined;
    const plain = files[name] ?? `const FILES=${JSON.stringify(files)},HEADERS=${JSON.stringify(headers)};${worker}`;
    return served.set(name, { plain, gzipped: await promisify(gzip)(plain) }).get(name);
  }

  return (request, response) => {
    const name = /^(?:\/[\w-]+)?\/([\w.]+)(?:\?|$)/.exec(request.url ?? "")?.[1] ?? "";
    function send(file: Served | undefined): void {
      if (!file) return void response.writeHead(404, headers).end();
      const compress = new Negotiator(request).encodings().includes("gzip");
      response
        .writeHead(200, {
          ...headers,
          "content-type": playerFileType(name),
          ...(compress && { "content-encoding": "gzip" }),
        })
        .end(compress ? file.gzipped : file.plain);
    }
    find(name).then(send, () => response.writeHead(503, headers).end());
  };
}

/** A request for the host of `CONTENT_URL` gets the player, and never the app or the API. Add this hook first. */
export function divertCourseHost(app: App, settings: Settings): void {
  if (!settings.CONTENT_URL) return;
  const { host } = new URL(settings.CONTENT_URL);
  const handle = createHandler(settings);
  app.addHook("onRequest", (request, reply, next) => {
    if (request.headers.host?.toLowerCase() !== host) return next();
    handle(request.raw, reply.hijack().raw);
  });
}

/** Above the ports that people choose, and below those that systems hand out. */
const [FIRST_PORT, PORTS, STRIDE, TRIES] = [20_000, 10_000, 997, 10];

/** A browser keeps the player under its origin, so the port follows from the app's and is the same at every start. */
function portsToTry({ CONTENT_URL, PUBLIC_URL }: Settings, appPort: number): number[] {
  if (CONTENT_URL) {
    const { protocol, port } = new URL(CONTENT_URL);
    return protocol === "http:" && port ? [Number(port)] : [];
  }
  if (PUBLIC_URL?.startsWith("https:")) return [];
  return Array.from({ length: TRIES }, (_, index) => FIRST_PORT + ((appPort + index * STRIDE) % PORTS));
}

/** Without a proxy, the second origin is a second port. Undefined if a proxy is expected, or holds the port. */
export async function listenForCourses(settings: Settings, appPort: number): Promise<Server | undefined> {
  for (const port of portsToTry(settings, appPort)) {
    const server = createServer(createHandler(settings)).listen(port, settings.HOST);
    if (await once(server, "listening").catch(() => false)) return server;
  }
  return undefined;
}
