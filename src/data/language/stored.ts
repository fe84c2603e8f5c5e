import { z } from "zod";
import { ENGLISH, SHIPPED_LANGUAGES } from "@/domain/languages/choice";
import { languageListSchema, schoolTextsSchema, type LanguageList } from "@/domain/schemas/languages";
import type { KeyValueStore } from "@/offline/ports";
import { reportAs } from "@/offline/reportError";
import { decodeOrReport, encodeStored } from "@/offline/storedValue";
import { keyValueStore } from "@/platform/keyValueStore";

type Stored<Value> = { read(): Promise<Value | undefined>; write(value: Value): Promise<void> };

/** Storage that fails costs only the next start its language. */
function stored<Value>(store: KeyValueStore, key: string, schema: z.ZodType<Value>): Stored<Value> {
  return {
    read: async () =>
      decodeOrReport(
        (await store.get(key).catch(reportAs("reading a language"))) ?? null,
        schema,
        "reading a language",
      ),
    write: (value) => store.set(key, encodeStored(value)).catch(reportAs("storing a language")),
  };
}

/** `tag` is null for "follow the device". */
const choiceSchema = z.object({ tag: z.string().nullable() });

/** What is on offer until the school has answered. */
export const SHIPPED_LIST: LanguageList = { schoolDefault: ENGLISH, items: [...SHIPPED_LANGUAGES] };

export const storedList = stored(keyValueStore, "language/list", languageListSchema);

/** That of whoever was signed in last, so that the app starts in it. */
export const storedChoice = stored(keyValueStore, "language/choice", choiceSchema);

export const storedTexts = (tag: string) => stored(keyValueStore, `language/texts/${tag}`, schoolTextsSchema);
