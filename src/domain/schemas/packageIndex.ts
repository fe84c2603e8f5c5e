import { z } from "zod";
import { programSchema } from "./catalog";
import { idSchema } from "./fields";

export const ENTRY_HASH_CHARS = 16;

/** A manifest with a hash in place of each lesson, from which a device tells the entries that it lacks. */
export const packageIndexSchema = z.object({
  program: programSchema.pick({ id: true, title: true }),
  lessons: z.array(z.object({ id: idSchema, hash: z.string().describe("The start of the SHA-256 of its JSON.") })),
});
export type PackageIndex = z.infer<typeof packageIndexSchema>;
