import { HOST_FILE, MEMBERS_FOLDER, playerFileType, type FileAnswer, type FileRequest } from "@/domain/coursePlayer";

/**
 * The service worker of the courses' origin. A course can rewrite that origin's storage, so the worker keeps nothing
 * there. The player's files are built in, and it asks the app for each of the course's.
 */

type Client = { url: string; postMessage(message: FileRequest, transfer: Transferable[]): void };
type FetchEvent = { request: Request; respondWith(response: Promise<Response>): void };

/** The server writes these two in. */
declare const FILES: Record<string, string>;
declare const HEADERS: Record<string, string>;
declare const self: {
  addEventListener(type: "fetch", listener: (event: FetchEvent) => void): void;
  addEventListener(type: "install", listener: () => void): void;
  skipWaiting(): Promise<void>;
  clients: { matchAll(options: { includeUncontrolled: boolean }): Promise<Client[]> };
};

const NOT_FOUND: FileAnswer = { status: 404 };
let latest: { launch: string; host: Client } | undefined;

/** A launch's name is random, so a course cannot ask another lesson's host. */
async function hostOf(launch: string): Promise<Client | undefined> {
  if (latest?.launch === launch) return latest.host;
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const host = pages.find(({ url }) => new URL(url).pathname === `/${launch}/${HOST_FILE}`);
  if (host) latest = { launch, host };
  return host;
}

async function answer({ url, headers }: Request): Promise<FileAnswer> {
  const [, launch = "", name = "", ...path] = new URL(url).pathname.split("/");
  if (Object.hasOwn(FILES, name)) {
    return { status: 200, body: new Blob([FILES[name] ?? ""], { type: playerFileType(name) }) };
  }
  const host = name === MEMBERS_FOLDER && (await hostOf(launch));
  if (!host) return NOT_FOUND;
  const { port1, port2 } = new MessageChannel();
  host.postMessage({ type: "file", address: path.join("/"), range: headers.get("range") }, [port2]);
  return new Promise((resolve) => (port1.onmessage = ({ data }: MessageEvent<FileAnswer>) => resolve(data)));
}

async function respond(request: Request): Promise<Response> {
  // The answer passed through a page that the course can script, so it decides none of the policy.
  const { status, headers, body } = await answer(request);
  const all = new Headers(headers);
  for (const [name, value] of Object.entries(HEADERS)) all.set(name, value);
  // In place of an empty error Chromium shows a page of its own, which would look like a course that has left.
  return new Response(body ?? String(status), { status, headers: all });
}

self.addEventListener("install", () => void self.skipWaiting());
self.addEventListener("fetch", (event) => event.respondWith(respond(event.request)));
