import { fetch as streamingFetch } from "expo/fetch";
import type { Fetch } from "@/offline/ports";

/** Set when the app is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? "").replace(/\/+$/, "");

export const httpFetch = streamingFetch as unknown as Fetch;
