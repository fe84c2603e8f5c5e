const KEY = "pal.session";

export const secret = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (value: string): Promise<void> => localStorage.setItem(KEY, value),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
  watch(onChange: () => void): void {
    window.addEventListener("storage", (event) => event.key === KEY && onChange());
  },
};
