import { mergeWork } from "@/domain/learning/merge";
import type { KeyValueStore } from "../ports";
import { encodeStored } from "../storedValue";
import { decodeRecord, PREFIX } from "./recordStore";

/** The text for a key that both accounts hold. Only a lesson's progress can hold work that the other lacks. */
function merged(key: string, theirs: string, ours: string): string {
  const [, table, id = ""] = key.split("/");
  if (table !== "progress") return ours;
  const [from, into] = [theirs, ours].map((text) => decodeRecord(table, id, text));
  if (!from || !into) return from ? theirs : ours;
  return encodeStored({
    ...from,
    ...into,
    work: mergeWork(from.work, into.work),
    pendingSync: true,
    refused: undefined,
  });
}

/**
 * Copies the work of an account that a restore lost into the store of the one made in its place. No engine may run on
 * either. The next read finds that the server lacks it all, and sends it. Safe to repeat.
 */
export async function takeOverWork(from: KeyValueStore, into: KeyValueStore): Promise<void> {
  const keys = (await from.keys(PREFIX)).filter((key) => !key.startsWith(`${PREFIX}marks/`));
  const [theirs, ours] = await Promise.all([from.getMany(keys), into.getMany(keys)]);
  for (const [index, key] of keys.entries()) {
    const [text, held] = [theirs[index], ours[index]];
    if (text) await into.set(key, held ? merged(key, text, held) : text);
  }
}
