import type { Page } from "@playwright/test";

/** Gives the stored values whose keys end like this, and cuts them in half if asked to. */
export function storedValues(page: Page, ending: string, cut = false): Promise<string[]> {
  return page.evaluate(
    async ([ending, cut]) => {
      const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await settled(indexedDB.open("pal"));
      const values = database.transaction("values", "readwrite").objectStore("values");
      const found = [];
      for (const key of (await settled(values.getAllKeys())).filter((key) => key.endsWith(ending))) {
        const text = await settled(values.get(key));
        found.push(text);
        if (cut) await settled(values.put(text.slice(0, text.length / 2), key));
      }
      database.close();
      return found;
    },
    [ending, cut],
  );
}
