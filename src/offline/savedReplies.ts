import { z } from "zod";
import type { KeyValueStore } from "./ports";
import { reportAs, reportError } from "./reportError";
import { decodeOrReport, encodeStored } from "./storedValue";

const PREFIX = "saved/";
const INDEX = "saved-index";
const CAP_CHARS = 2_000_000;
/** Android cannot read back a value above 2 MB, and a character may take three bytes. */
const LARGEST_CHARS = 600_000;

const indexSchema = z.array(z.tuple([z.string().startsWith(PREFIX), z.int().min(0)]));
type Index = z.infer<typeof indexSchema>;

/** Copies of the server's replies, such as the catalog, for reading offline. Losing one loses nobody's work. */
export type SavedReplies = {
  /** A copy that does not fit the schema counts as absent, and the next reply replaces it. */
  read<Body>(path: string, schema: z.ZodType<Body>): Promise<Body | undefined>;
  write(path: string, body: unknown): Promise<void>;
  remove(path: string): Promise<void>;
};

/** A damaged index is made again from the copies themselves. */
async function readIndex(store: KeyValueStore): Promise<Index> {
  const stored = await store.get(INDEX);
  const listed = stored ? decodeOrReport(stored, indexSchema, "reading the index of saved replies") : [];
  if (listed) return listed;
  const keys = await store.keys(PREFIX);
  return (await store.getMany(keys)).map((text, index) => [keys[index]!, text?.length ?? 0]);
}

/** All users of a device share one cap. The copy that was refreshed longest ago goes first. */
export function createSavedReplies(store: KeyValueStore, owner: string): SavedReplies {
  const keyOf = (path: string): string => PREFIX + owner + path;

  async function write(key: string, text: string): Promise<void> {
    const index: Index = [[key, text.length], ...(await readIndex(store)).filter(([other]) => other !== key)];
    let total = 0;
    const kept = index.filter(([, chars]) => (total += chars) <= CAP_CHARS);
    for (const [oldest] of index.slice(kept.length)) await store.remove(oldest);
    await store.set(INDEX, encodeStored(kept));
    await store.set(key, text);
  }

  const remove = (path: string): Promise<void> => store.remove(keyOf(path)).catch(reportAs("removing a saved reply"));

  return {
    read: (path, schema) =>
      store
        .get(keyOf(path))
        .then((text) => decodeOrReport(text, schema, "reading a saved reply"))
        .catch(reportAs("reading a saved reply")),
    async write(path, body) {
      const text = encodeStored(body);
      if (text.length > LARGEST_CHARS) return remove(path);
      await store
        .exclusive(INDEX, () => write(keyOf(path), text))
        .catch((error: unknown) => {
          reportError(error, "saving a reply");
          return remove(path);
        });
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
