import { fetch as streamingFetch } from "expo/fetch";
import type { Fetch } from "@/offline/ports";

/** Set when the app is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? "").replace(/\/+$/, "");

// The system's HTTP cache lies outside a user's folders, so a reply kept there would outlive their account.
export const httpFetch: Fetch = (url, init) =>
  (streamingFetch as unknown as Fetch)(url, {
    ...init,
    credentials: "omit",
    headers: { ...init.headers, "Cache-Control": "no-store" },
  });
