import type { KeyValueStore } from "@/offline/ports";

export const tabStore: Pick<KeyValueStore, "get" | "set" | "remove"> = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};
