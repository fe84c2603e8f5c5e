import type { CourseStandard } from "./schemas/course";

/**
 * What the app and the player of packaged courses agree on. The player comes from the server, and an app may be older
 * than that, so nothing here may change its meaning. Each launch has addresses of its own:
 *
 *     /<launch>/host.html         the host page, which holds the SCORM API and frames the course
 *     /<launch>/scorm12.js        its scripts
 *     /<launch>/course/<member>   the course's files
 */
export const HOST_FILE = "host.html";
export const MEMBERS_FOLDER = "course";
export const WORKER_FILE = "sw.js";
/** In a browser the host's address ends in this. A phone has a server of its own, and needs no service worker. */
export const WITH_WORKER = "?worker";

/** Any script of the course's own, and no address but its own files. */
export const COURSE_POLICY = "default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:; form-action 'self'";
/** Some courses report only in `unload`, which Chromium fires only if every page and frame above them allows it. */
export const UNLOAD_HEADER = { "permissions-policy": "unload=*" };
/** On every reply of the courses' origin, errors too: a course could script any page there that lacked them. */
export const COURSE_HEADERS = {
  "content-security-policy": COURSE_POLICY,
  "cache-control": "no-store",
  "x-dns-prefetch-control": "off",
  ...UNLOAD_HEADER,
};
export const FRAME_ATTRIBUTES = {
  sandbox: "allow-scripts allow-same-origin allow-forms allow-modals",
  allow: "unload *; fullscreen *; autoplay *",
};
/** For a page that is nothing but one frame. */
export const FRAME_PAGE_HEAD = `<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: white }</style>`;

export function playerFileType(name: string): string {
  return `${name.endsWith(".js") ? "text/javascript" : "text/html"}; charset=utf-8`;
}

export type Launch = {
  /** Relative to the course's root. */
  href: string;
  title: string;
  language: string;
  standard: CourseStandard;
  /** The same at each launch of this item by this learner, and unknown to other lessons. */
  resumeKey: string;
  /** SCORM's elements by their dotted names. */
  cmi: Record<string, string>;
};

export type ToHost = ({ type: "launch" } & Launch) | { type: "close" };

/** A course can script its host, so the app takes these as claims and checks each. */
export type FromHost =
  | { type: "ready" | "failed" | "complete" | "finished" | "exit" | "left" | "closed" }
  | { type: "set"; name: string; value: string }
  | { type: "link"; address: string };

/** From the service worker, through the host, to the app, with a port for the answer. */
export type FileRequest = { type: "file"; address: string; range: string | null };
export type FileAnswer = { status: number; headers?: Record<string, string>; body?: Blob };
