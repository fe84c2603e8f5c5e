import type { KeyValueStore } from "@/offline/ports";
import { keyValueStore } from "./keyValueStore";

/** Outlives a reload, or the system closing the app in the background. In a browser each tab has its own. */
export const tabStore: Pick<KeyValueStore, "get" | "set" | "remove"> = keyValueStore;
