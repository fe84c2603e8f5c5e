import { z } from "zod";
import { MAX_SCOS } from "@/domain/learning/merge";
import { limits } from "@/domain/limits";
import type { Pause } from "@/domain/pause";
import {
  attemptItemSchema,
  progressItemSchema,
  watchedSchema,
  type AttemptItem,
  type ProgressItem,
  type RefusalCode,
  type Verdict,
  type Watched,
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
  too_large: "The lesson's reflections, played spans or course state have grown too large.",
};

export function refuseItem(verdict: Verdict, code: RefusalCode, message = REASONS[code]): void {
  Object.assign(verdict, { status: "refused", code, message });
}

/** Room for 100 texts by 100 writers each. Beyond it, even checking them would hold up other requests. */
const MAX_COUNTERS = 12_000;
const SPANS_AT_A_TIME = 2_000;

const fieldsOf = (value: unknown): Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value) ? (value as Record<string, unknown>) : {};

/** Whether these reflections, checked or not, are too many or have too many writers to look at. */
export function tooManyCounters(reflections: unknown): boolean {
  let count = 0;
  return (
    Array.isArray(reflections) &&
    reflections.some((each) => (count += 1 + Object.keys(fieldsOf(fieldsOf(each).seen)).length) > MAX_COUNTERS)
  );
}

/** Checks played spans a few at a time. Gives the first part that breaks their schema, if any does. */
async function firstBrokenSpans(watched: Record<string, unknown>, pause: Pause): Promise<object | undefined> {
  for (const [file, spans] of Object.entries(watched)) {
    if (!Array.isArray(spans)) return { [file]: spans };
    for (let start = 0; start === 0 || start < spans.length; start += SPANS_AT_A_TIME) {
      const part = { [file]: spans.slice(start, start + SPANS_AT_A_TIME) };
      if (!watchedSchema.safeParse(part).success) return part;
      await pause();
    }
  }
}

export async function readItems(envelope: z.infer<typeof envelopeSchema>, pause: Pause): Promise<Items> {
  const items: Items = { results: [], progress: [], attempts: [] };

  function verdictFor(kind: Verdict["kind"], id: unknown): Verdict {
    const verdict: Verdict = { kind, id: typeof id === "string" ? id : "", status: "stored" };
    items.results.push(verdict);
    return verdict;
  }

  function read<Item>(schema: z.ZodType<Item>, given: unknown, verdict: Verdict): Item | void {
    const parsed = schema.safeParse(given);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    refuseItem(verdict, "invalid", [issue?.path.join("."), issue?.message].filter(Boolean).join(": "));
  }

  async function readProgress(given: unknown, verdict: Verdict): Promise<ProgressItem | void> {
    const fields = fieldsOf(given);
    if (tooManyCounters(fields.reflections) || Object.keys(fieldsOf(fields.scos)).length > MAX_SCOS)
      return refuseItem(verdict, "too_large");
    const watched = fieldsOf(fields.watched);
    if (watched !== fields.watched) return read(progressItemSchema, given, verdict);
    const item = read(progressItemSchema, { ...fields, watched: await firstBrokenSpans(watched, pause) }, verdict);
    return item && { ...item, watched: watched as Watched };
  }

  for (const given of envelope.progress) {
    await pause();
    const verdict = verdictFor("progress", fieldsOf(given).lessonId);
    const item = await readProgress(given, verdict);
    if (item) items.progress.push({ item, verdict });
  }
  for (const given of envelope.attempts) {
    await pause();
    const verdict = verdictFor("attempt", fieldsOf(given).id);
    const item = read(attemptItemSchema, given, verdict);
    if (item) items.attempts.push({ item, verdict });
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
