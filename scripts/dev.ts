import { spawn, type ChildProcess } from "node:child_process";
import { createServer, type IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { createProxyServer } from "httpxy";
import { UNLOAD_HEADER } from "@/domain/coursePlayer";
import { FORUM_SOCKET_PATH } from "@/domain/forums";
import { openApiDocument } from "../server/openApiDocument";
import { buildCoursePlayer } from "./lib/buildCoursePlayer";
import { quietTools } from "./lib/run";

/**
 * The demo school, restarted on save, and Metro, which hot-reloads the web app. The app needs both on one origin, so a
 * proxy stands before them. Its port is not that of `npm start`, whose service worker would take the page over.
 */

const port = Number(process.env.PORT ?? 3100);
const address = `http://localhost:${port}`;
const server = `http://127.0.0.1:${port + 1}`;
const metro = `http://localhost:${port + 2}`;

function launch(words: string[], env: Record<string, string>): ChildProcess {
  const child = spawn(process.execPath, words, {
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, ...quietTools, ...env },
  });
  process.on("exit", () => child.kill());
  return child.on("exit", (code) => process.exit(code ?? 1));
}

await buildCoursePlayer();
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());
launch(["node_modules/tsx/dist/cli.mjs", "watch", "--clear-screen=false", "scripts/start.ts"], {
  PORT: String(port + 1),
  PUBLIC_URL: address,
});
launch(["node_modules/expo/bin/cli", "start", "--localhost", "--port", String(port + 2)], {
  EXPO_PUBLIC_SERVER_URL: "",
  // Otherwise it fetches a debugger for phones.
  EXPO_UNSTABLE_HEADLESS: "1",
});

const rootOf = (path = ""): string | undefined => path.split(/[/?]/)[1];
const { paths } = (await openApiDocument()) as { paths: object };
const apiRoots = new Set([...Object.keys(paths), FORUM_SOCKET_PATH].map(rootOf));
const targetOf = ({ url }: IncomingMessage): string => (apiRoots.has(rootOf(url)) ? server : metro);

/** A request waits for a server that is starting, instead of putting the app offline. */
async function whenUp(target: string): Promise<string> {
  const probe = target === server ? `${server}/health` : `${metro}/status`;
  for (let tries = 0; tries < 100 && !(await fetch(probe, { method: "HEAD" }).catch(() => false)); tries += 1) {
    await sleep(200);
  }
  return target;
}

const proxy = createProxyServer({});
createServer((request, response) => {
  response.setHeaders(new Headers(UNLOAD_HEADER));
  whenUp(targetOf(request))
    .then((target) => proxy.web(request, response, { target }))
    .catch(() => response.destroy());
})
  .on("upgrade", (request, socket: Socket, head) => {
    proxy.ws(request, socket, { target: targetOf(request) }, head).catch(() => socket.destroy());
  })
  .listen(port, "localhost");
