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

export function refuse(verdict: Verdict, code: RefusalCode, message = REASONS[code]): void {
  Object.assign(verdict, { status: "refused", code, message });
}

export function readItems(envelope: z.infer<typeof envelopeSchema>): Items {
  const results: Verdict[] = [];

  function read<Item>(kind: Verdict["kind"], idField: string, schema: z.ZodType<Item>, given: unknown): Judged<Item>[] {
    const id = (given as Record<string, unknown> | null)?.[idField];
    const verdict: Verdict = { kind, id: typeof id === "string" ? id : "", status: "stored" };
    results.push(verdict);
    const parsed = schema.safeParse(given);
    if (parsed.success) return [{ item: parsed.data, verdict }];
    const [issue] = parsed.error.issues;
    refuse(verdict, "invalid", [issue?.path.join("."), issue?.message].filter(Boolean).join(": "));
    return [];
  }

  return {
    results,
    progress: envelope.progress.flatMap((given) => read("progress", "lessonId", progressItemSchema, given)),
    attempts: envelope.attempts.flatMap((given) => read("attempt", "id", attemptItemSchema, given)),
  };
}
