import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { openTappedReminders } from "./reminderTaps";

/** The files of this build, written in by the build script. */
declare const APP_FILES: PrecacheEntry[];
declare const self: {
  addEventListener(type: "activate", listener: (event: { waitUntil(work: Promise<void>): void }) => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const SERVER_PAGES = [
  /^\/media/,
  /^\/health/,
  /^\/ready/,
  /^\/manifest\./,
  /^\/openapi/,
  /^\/verify\//,
  /^\/\.well-known\//,
];

// Only the app itself is kept here. Learning materials and progress belong to the offline engine.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: SERVER_PAGES }));

openTappedReminders();

// A later release waits until the open tabs close or the user chooses to reload, so that no page mixes two builds.
self.addEventListener("message", ({ data }) => void (data === "take over" && self.skipWaiting()));
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
