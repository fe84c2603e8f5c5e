import { z } from "zod";
import { countChars } from "../text";

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;
/** No language piles more than 30 marks on a letter, and normalising a pile takes the square of its length. */
const PILE_OF_MARKS = /(?<![\p{Mark}\uff9e\uff9f])[\p{Mark}\uff9e\uff9f]{31}/u;
const TYPE_IT_AGAIN = {
  message: "Holds a character that cannot be stored. Type it again instead of pasting it.",
  params: { code: "unstorable" },
};

const tooLong = (max: number) => ({ message: `Use at most ${max} characters.`, params: { code: "tooLong", max } });

/** Text kept exactly as typed. A custom issue's `params.code` is the key of the app's message for it. */
export function verbatimText(maxChars: number, text = z.string()) {
  return text
    .refine((text) => text.length <= maxChars || (text.length <= 2 * maxChars && countChars(text) <= maxChars), {
      ...tooLong(maxChars),
      abort: true,
    })
    .refine((text) => !UNSTORABLE.test(text), TYPE_IT_AGAIN);
}

/** Tidying shortens a text, but not by this much, so one that is far too long is refused before any work on it. */
function tidiedText(maxChars: number, tidy: (text: string) => string) {
  const tidied = z
    .string()
    .refine((text) => text.length <= 4 * maxChars + 1_000, { ...tooLong(maxChars), abort: true })
    .refine((text) => !PILE_OF_MARKS.test(text), { ...TYPE_IT_AGAIN, abort: true })
    .overwrite((text) => tidy(text.normalize("NFC")).trim());
  return verbatimText(maxChars, tidied);
}

/** Text of several lines, with one kind of line break and no space around it. */
export function paragraphs(maxChars: number) {
  return tidiedText(maxChars, (text) => text.replace(/\r\n?/g, "\n"));
}

/** One line, which may be empty. Pasted line breaks and runs of spaces become one space. */
export function optionalLine(maxChars: number) {
  return tidiedText(maxChars, (text) => text.replace(/\s{2,}|[^\S ]/g, " "));
}

/** A required line, such as a title or a name. */
export function singleLine(maxChars: number) {
  return optionalLine(maxChars).min(1, "This is required.");
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "This is not an id.");
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const levelSchema = z.enum(["beginner", "intermediate", "advanced"]);
export type Level = z.infer<typeof levelSchema>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
export type Page<Item> = { items: Item[]; next: string | null };

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    reason: z.string().optional(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
