import { z } from "zod";
import { limits } from "@/domain/limits";
import {
  attemptItemSchema,
  progressItemSchema,
  type AttemptItem,
  type ProgressItem,
  type RefusalCode,
  type Verdict,
} from "@/domain/schemas/progress";
import type { Pause } from "./pauses";

const itemsSchema = z.array(z.unknown()).default([]);

/** Only the envelope can fail the whole request. Each item is judged on its own. */
export const envelopeSchema = z
  .object({ progress: itemsSchema, attempts: itemsSchema })
  .refine(
    ({ progress, attempts }) => progress.length + attempts.length <= limits.uploadItems,
    `Send at most ${limits.uploadItems} items in one request.`,
  );

/** A well-formed item with its verdict, which says "stored" until something refuses it. */
export type Judged<Item> = { item: Item; verdict: Verdict };
export type Items = { results: Verdict[]; progress: Judged<ProgressItem>[]; attempts: Judged<AttemptItem>[] };

const REASONS: Record<RefusalCode, string> = {
  invalid: "The lesson is not a quiz.",
  unknown_lesson: "This lesson does not exist.",
  unknown_version: "The quiz has no such version.",
  not_enrolled: "Enroll in the lesson's program first.",
  quiz_locked: "Every attempt at this quiz has been used.",
  too_large: "The lesson's reflections and played spans have grown too large.",
};

export function refuseItem(verdict: Verdict, code: RefusalCode, message = REASONS[code]): void {
  Object.assign(verdict, { status: "refused", code, message });
}

export async function readItems(envelope: z.infer<typeof envelopeSchema>, pause: Pause): Promise<Items> {
  const results: Verdict[] = [];

  function read<Item>(kind: Verdict["kind"], idField: string, schema: z.ZodType<Item>, given: unknown): Judged<Item>[] {
    const id = (given as Record<string, unknown> | null)?.[idField];
    const verdict: Verdict = { kind, id: typeof id === "string" ? id : "", status: "stored" };
    results.push(verdict);
    const parsed = schema.safeParse(given);
    if (parsed.success) return [{ item: parsed.data, verdict }];
    const [issue] = parsed.error.issues;
    refuseItem(verdict, "invalid", [issue?.path.join("."), issue?.message].filter(Boolean).join(": "));
    return [];
  }

  const items: Items = { results, progress: [], attempts: [] };
  for (const given of envelope.progress) {
    await pause();
    items.progress.push(...read("progress", "lessonId", progressItemSchema, given));
  }
  for (const given of envelope.attempts) {
    await pause();
    items.attempts.push(...read("attempt", "id", attemptItemSchema, given));
  }
  return items;
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
  }
  return groups;
}
