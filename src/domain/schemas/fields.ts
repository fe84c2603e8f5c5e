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

/** Text kept exactly as typed. A custom issue's `params.code` is the key of the app's message for it. */
export function verbatimText(maxChars: number) {
  return z
    .string()
    .refine((text) => !UNSTORABLE.test(text), TYPE_IT_AGAIN)
    .refine((text) => text.length <= maxChars || (text.length <= 2 * maxChars && countChars(text) <= maxChars), {
      message: `Use at most ${maxChars} characters.`,
      params: { code: "tooLong", max: maxChars },
    });
}

/** Text of several lines, with one kind of line break and no space around it. */
export function paragraphs(maxChars: number) {
  return z
    .string()
    .refine((text) => !PILE_OF_MARKS.test(text), { ...TYPE_IT_AGAIN, abort: true })
    .overwrite((text) => text.normalize("NFC").replace(/\r\n?/g, "\n").trim())
    .check(...(verbatimText(maxChars).def.checks ?? []));
}

/** A required single line, such as a title or a name. Pasted line breaks and runs of spaces become one space. */
export function singleLine(maxChars: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, " "))
    .check(...(paragraphs(maxChars).def.checks ?? []))
    .min(1, "This is required.");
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
