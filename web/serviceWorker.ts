import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { openTappedReminders } from "./reminderTaps";

/** The files of this build, written in by the build script. */
declare const APP_FILES: PrecacheEntry[];
declare const self: {
  addEventListener(type: "activate", listener: (event: { waitUntil(work: Promise<void>): void }) => void): void;
  clients: { claim(): Promise<void> };
};

const SERVER_PAGES = [/^\/media/, /^\/health/, /^\/openapi/, /^\/\.well-known\//];

// Only the app itself is kept here. Learning materials and progress belong to the offline engine.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: SERVER_PAGES }));

openTappedReminders();

// A later release waits until the open tabs close, so that no page mixes the files of two builds.
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
