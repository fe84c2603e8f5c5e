import type { Secret } from "./secret.types";

export function secretNamed(key: string): Secret {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
    watch: (onChange) => window.addEventListener("storage", (event) => event.key === key && onChange()),
  };
}
