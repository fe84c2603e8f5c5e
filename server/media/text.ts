import { refuse } from "../http/errors";
import type { FileReader } from "./fileReader";

const MARKED_ENCODINGS: Record<string, string> = { fffe: "utf-16le", feff: "utf-16be" };
/** Control characters, but for tabs, line and page breaks, the escape and the end mark of old Windows programs. */
const BINARY = /[\0-\x08\x0e-\x19\x1c-\x1f]/;
/** Fixed-width exports pad with NUL. */
const BINARY_BUT_NUL = /[\x01-\x08\x0e-\x19\x1c-\x1f]/;
const SVG = /^\s*(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*|<!doctype svg[^>]*>\s*)*<svg/i;

/** UTF-8, unless a byte order mark says otherwise. */
export const encodingOf = (start: Buffer): string => MARKED_ENCODINGS[start.toString("hex", 0, 2)] ?? "utf-8";

/** The start of a file, good for its ASCII characters in any usual encoding. */
export function opening(reader: FileReader): string {
  return reader.text(0).replace(/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)|\0/g, "");
}

export function looksLikeHtml(reader: FileReader): boolean {
  const text = opening(reader);
  const hasElement = /<(!doctype html|html|head|body|script|div|p|h1|button|main|form)[\s>]/i;
  return /^\s*</.test(text) && !SVG.test(text.slice(0, 2048)) && hasElement.test(text);
}

export function assertUtf8(reader: FileReader): void {
  if (reader.bytes(0, 4).includes(0)) throw refuse(415, "not_utf8");
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for (const piece of reader.pieces()) decoder.decode(piece, { stream: true });
    decoder.decode();
  } catch {
    throw refuse(415, "not_utf8");
  }
}

/** Text in any encoding. It is handed on byte for byte, so its encoding is for the learner's own program to tell. */
export function isPlainText(reader: FileReader, allowNul: boolean): boolean {
  const text = opening(reader).slice(0, 2048);
  if (/^(%PDF-|\{\\rtf)/.test(text) || SVG.test(text)) return false;
  const decoder = new TextDecoder(encodingOf(reader.bytes(0, 2)));
  const binary = allowNul ? BINARY_BUT_NUL : BINARY;
  for (const piece of reader.pieces()) if (binary.test(decoder.decode(piece, { stream: true }))) return false;
  return true;
}
