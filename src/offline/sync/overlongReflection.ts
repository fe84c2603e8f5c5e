import { z } from "zod";
import { reflectionSchema } from "@/domain/schemas/progress";
import type { KeyValueStore } from "../ports";
import { decodeStored, encodeStored } from "../storedValue";

/** `base` is the stored reflection that `text` was typed into. */
const overlongSchema = z.object({ text: z.string(), base: reflectionSchema });
type Overlong = z.infer<typeof overlongSchema>;

/** A text that the server would refuse waits here, on this device only, until the learner shortens it. */
export type OverlongReflection = {
  read(): Promise<Overlong | undefined>;
  keep(overlong: Overlong): Promise<void>;
  forget(): Promise<void>;
};

export function overlongReflection(store: KeyValueStore, lessonId: string): OverlongReflection {
  const key = `lessons/overlongReflection/${lessonId}`;
  return {
    async read() {
      const text = await store.get(key);
      return text === null ? undefined : decodeStored(text, overlongSchema);
    },
    keep: (overlong) => store.set(key, encodeStored(overlong)),
    forget: () => store.remove(key),
  };
}
