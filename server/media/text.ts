import { refuse } from "../http/errors";
import type { FileReader } from "./fileReader";

const UTF16_MARK = /^(\xff\xfe|\xfe\xff)/;
/** Control characters, but for tabs, line and page breaks, the escape and the end mark of old Windows programs. */
const BINARY = /[\0-\x08\x0e-\x19\x1c-\x1f]/;
/** Fixed-width exports pad with NUL. */
const BINARY_BUT_NUL = /[\x01-\x08\x0e-\x19\x1c-\x1f]/;
const SVG = /^\s*(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*|<!doctype svg[^>]*>\s*)*<svg/i;

/** The start of a file, good for its ASCII characters in any usual encoding. */
function opening(reader: FileReader): string {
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
  const mark = UTF16_MARK.exec(reader.text(0, 2))?.[0];
  const decoder = new TextDecoder(mark ? (mark === "\xff\xfe" ? "utf-16le" : "utf-16be") : "utf-8");
  const binary = allowNul ? BINARY_BUT_NUL : BINARY;
  for (const piece of reader.pieces()) if (binary.test(decoder.decode(piece, { stream: true }))) return false;
  return true;
}
