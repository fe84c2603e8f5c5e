import type { z } from "zod";
import type { FileStore } from "../fileStore";
import type { Hasher } from "../ports";

/** The only folder of the file store that downloads write to or sweep. */
export const FOLDER = "packages";

/** For work on many files. A browser answers each call late, and a phone that is given all at once freezes. */
export const CALLS_AT_ONCE = 16;

export function pathOf(name: string): string {
  return `${FOLDER}/${name}`;
}

export type JsonFile = { name: string; bytes: Uint8Array };

/** JSON is named by its hash like media, so a new version never overwrites the one in use. */
export async function toJsonFile(value: unknown, hash: Hasher): Promise<JsonFile> {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return { name: `${await hash(bytes)}.json`, bytes };
}

/** Null if the file is gone, no longer holds what its name says, or has another shape. Unknown fields are kept. */
export async function readJsonFile<Value>(
  { files, hash }: { files: FileStore; hash: Hasher },
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await files.readText(path);
  if (text === null || path !== pathOf(`${await hash(new TextEncoder().encode(text))}.json`)) return null;
  const value: unknown = JSON.parse(text);
  return schema.safeParse(value).success ? (value as Value) : null;
}
