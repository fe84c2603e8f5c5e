import type { Fetch } from "@/offline/ports";

export const serverUrl: string = window.location.origin;

// The browser's cache is shared by everyone who uses it, and would hold a second copy of each video.
export const httpFetch: Fetch = (url, init) => fetch(url, { ...init, cache: "no-store" });
