import type { z } from "zod";
import type { KeyValueStore } from "./ports";
import { decodeStored, encodeStored } from "./storedValue";

const PREFIX = "saved/";
const INDEX = "saved-index";
const CAP_CHARS = 2_000_000;
/** Android cannot read back a value above 2 MB, and a character may take three bytes. */
const LARGEST_CHARS = 600_000;

type Index = [key: string, chars: number][];

/** Copies of the server's replies, such as the catalog, for reading offline. Losing one loses nobody's work. */
export type SavedReplies = {
  read<Body>(path: string, schema: z.ZodType<Body>): Promise<Body | undefined>;
  write(path: string, body: unknown): Promise<void>;
  remove(path: string): Promise<void>;
};

/** All users of a device share one cap. The copy that was refreshed longest ago goes first. */
export function createSavedReplies(store: KeyValueStore, owner: string): SavedReplies {
  const keyOf = (path: string): string => PREFIX + owner + path;

  async function write(key: string, text: string): Promise<void> {
    const stored = await store.get(INDEX);
    const index: Index = [
      [key, text.length],
      ...(stored ? decodeStored<Index>(stored) : []).filter(([other]) => other !== key),
    ];
    let total = 0;
    const kept = index.filter(([, chars]) => (total += chars) <= CAP_CHARS);
    for (const [oldest] of index.slice(kept.length)) await store.remove(oldest);
    await store.set(INDEX, encodeStored(kept));
    await store.set(key, text);
  }

  const remove = (path: string): Promise<void> => store.remove(keyOf(path)).catch(() => undefined);

  return {
    read: (path, schema) =>
      store
        .get(keyOf(path))
        .then((text) => (text ? decodeStored(text, schema) : undefined))
        .catch(() => undefined),
    async write(path, body) {
      const text = encodeStored(body);
      if (text.length > LARGEST_CHARS) return remove(path);
      await store.exclusive(INDEX, () => write(keyOf(path), text)).catch(() => remove(path));
    },
    remove,
  };
}

export async function dropSavedReplies(store: KeyValueStore): Promise<void> {
  for (const key of [...(await store.keys(PREFIX)), INDEX]) await store.remove(key);
}

/** A store for what must not be lost: when a write fails, the saved replies make room and it is tried once more. */
export function aheadOfSavedReplies(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    set: (key, value) =>
      store.set(key, value).catch(async () => {
        await dropSavedReplies(store);
        await store.set(key, value);
      }),
  };
}
