import { fileTypeFromBuffer } from "file-type";
import type { Refusal } from "@/domain/refusals";
import type { WhySkipped } from "@/domain/schemas/imports";
import { refuse } from "../http/errors";
import { encodingOf } from "../media/text";

export type Subject = "questions" | "learners";

const EXCERPT_CHARS = 100;
/** Word ends a line with a vertical tab and a page with a form feed. */
const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Soft hyphens, zero-width spaces, the marks of files that were joined, and the end mark of old Windows programs. */
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff\x1a]/g;
const CONTROL = /[^\P{Control}\t\n]/gu;
/** Stands for a character that was lost. Whatever holds one is skipped. */
export const GARBLED = "\ufffd";
/** The signatures of other formats are few enough letters for a list to begin with them by chance. */
const DOCUMENT = /^(%PDF-|\{\\rtf|PK\x03\x04|\xd0\xcf\x11\xe0|\x89PNG|\xff\xd8\xff)/;

/** The extension of a document that is not plain text. */
export async function documentFormat(bytes: Buffer): Promise<string | undefined> {
  if (!DOCUMENT.test(bytes.toString("latin1", 0, 8))) return undefined;
  const { ext = "zip" } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  return ext;
}

export function wrongFormat(format: string, subject: Subject): Error {
  const oldOffice = subject === "questions" ? "DOC" : "XLS";
  return refuse(415, `unsupported_file.${subject}`, { format: format === "cfb" ? oldOffice : format.toUpperCase() });
}

function decode(bytes: Buffer, subject: Subject): string {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes);
  } catch {
    throw refuse(415, `not_utf8.${subject}`);
  }
}

/** A file's text, with one kind of line break and one kind of space. */
export function textOf(bytes: Buffer, subject: Subject): string {
  const text = decode(bytes, subject)
    .replace(INVISIBLE, "")
    .replace(LINE_BREAK, "\n")
    .replace(/\p{Zs}/gu, " ");
  // UTF-16 without its mark.
  if (text.slice(0, 4).includes("\0")) throw refuse(415, `not_utf8.${subject}`);
  if (text.trim() === "") throw refuse(400, "empty_file.import");
  return text.replace(CONTROL, GARBLED);
}

/** Enough of a text to find it by. */
export function excerpt(text: string): string {
  const characters = [
    ...text
      .trim()
      .slice(0, 10 * EXCERPT_CHARS)
      .replace(/\s+/g, " "),
  ];
  return characters.slice(0, EXCERPT_CHARS).join("") + (characters.length > EXCERPT_CHARS ? "…" : "");
}

export const because = (cause: Refusal): WhySkipped => ({ reason: cause.message, cause });
