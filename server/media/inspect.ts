import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import type { MediaKind, MediaPurpose } from "../db/tables/media";
import { refuse, sizeLimits, tooLarge, type SizeLimit } from "./refusals";
import type { Received } from "./store";
import { playableDuration } from "./video";

export type FileFacts = { kind: MediaKind; ext: string; mime: string; durationSec?: number };

const IMAGES = ["jpg", "png", "apng", "gif", "webp"];
const OFFICE_DOCUMENTS = ["docx", "xlsx", "pptx", "ppsx", "odt", "ods", "odp", "odg", "rtf"];
const ARCHIVES = ["zip", "jar", "7z", "rar", "gz", "tar", "tar.gz"];
const VIDEOS = ["mp4", "m4v", "mov", "f4v", "3gp"];
const VIDEO_FORMAT_NAMES: Record<string, string> = { webm: "WebM", mkv: "Matroska (MKV)" };
/** Word, Excel and PowerPoint once shared one container. The name of its main stream tells them apart. */
const OLD_OFFICE_DOCUMENTS = [
  { stream: "PowerPoint Document", ext: "ppt", mime: "application/vnd.ms-powerpoint" },
  { stream: "WordDocument", ext: "doc", mime: "application/msword" },
  { stream: "Workbook", ext: "xls", mime: "application/vnd.ms-excel" },
];

/** How much of an upload is worth receiving, judged by its first bytes. Only an MP4 or MOV may be large. */
export function receivingLimit(purpose: MediaPurpose, head?: Buffer): SizeLimit {
  if (purpose === "forum") return sizeLimits.forum;
  return !head || head.toString("latin1", 4, 8) === "ftyp" ? sizeLimits.video : sizeLimits.attachment;
}

function checkSize({ sizeBytes }: Received, limit: SizeLimit): void {
  if (sizeBytes > limit.bytes) throw tooLarge(limit);
}

function looksLikeHtml(text: string): boolean {
  return (
    /^\s*<(?!svg)/i.test(text) && /<(!doctype html|html|head|body|script|div|p|h1|button|main|form)[\s>]/i.test(text)
  );
}

async function inspectHtml(received: Received): Promise<FileFacts | undefined> {
  const { head } = received;
  if (
    looksLikeHtml(head.toString("latin1").replace(/^(\xff\xfe|\xfe\xff)|\0/g, "")) &&
    head.subarray(0, 4).includes(0)
  ) {
    throw refuse.encoding();
  }
  if (
    !looksLikeHtml(head.toString()) ||
    /<\?xml[^>]*>\s*(<!--[^>]*>\s*|<!doctype svg[^>]*>\s*)*<svg/i.test(head.toString("latin1", 0, 2048))
  )
    return undefined;
  checkSize(received, sizeLimits.simulation);
  if (!isUtf8(await readFile(received.file))) throw refuse.encoding();
  return { kind: "simulation", ext: "html", mime: "text/html" };
}

async function inspectPdf({ file }: Received): Promise<FileFacts> {
  const bytes = await readFile(file);
  if (bytes.lastIndexOf("%%EOF") < bytes.lastIndexOf("endobj")) throw refuse.damaged("PDF");
  return { kind: "pdf", ext: "pdf", mime: "application/pdf" };
}

async function inspectOldOffice({ file }: Received): Promise<FileFacts> {
  const bytes = await readFile(file);
  const match = OLD_OFFICE_DOCUMENTS.find(({ stream }) => bytes.includes(`${stream}\0`, 0, "utf16le"));
  if (!match) throw refuse.lessonFile();
  return { kind: "document", ext: match.ext, mime: match.mime };
}

/** What an upload is, by its bytes alone. One that cannot serve the purpose is refused with cause and remedy. */
export async function inspect(received: Received, purpose: MediaPurpose): Promise<FileFacts> {
  if (received.sizeBytes === 0) throw refuse.empty();
  if (purpose === "forum") checkSize(received, sizeLimits.forum);
  const html = purpose === "lesson" && (await inspectHtml(received));
  if (html) return html;

  const { fileTypeFromFile } = await import("file-type");
  const { ext, mime } = (await fileTypeFromFile(received.file).catch(() => undefined)) ?? { ext: "", mime: "" };
  if (mime.startsWith("image/") && !IMAGES.includes(ext)) throw refuse.imageFormat(ext.toUpperCase());
  if (purpose === "forum" && ext !== "pdf" && !IMAGES.includes(ext)) throw refuse.forumFile();

  if (VIDEOS.includes(ext)) {
    checkSize(received, sizeLimits.video);
    const durationSec = await playableDuration(received.file, received.sizeBytes);
    return { kind: "video", durationSec, ...(ext === "mov" ? { ext, mime } : { ext: "mp4", mime: "video/mp4" }) };
  }
  if (mime.startsWith("video/")) throw refuse.videoFormat(`the ${VIDEO_FORMAT_NAMES[ext] ?? ext.toUpperCase()} format`);

  checkSize(received, sizeLimits.attachment);
  if (ARCHIVES.includes(ext)) throw refuse.archive();
  if (ext === "pdf") return inspectPdf(received);
  if (ext === "cfb") return inspectOldOffice(received);
  if (ext === "apng") return { kind: "image", ext: "png", mime: "image/png" };
  if (IMAGES.includes(ext)) return { kind: "image", ext, mime };
  if (OFFICE_DOCUMENTS.includes(ext)) return { kind: "document", ext, mime };
  throw refuse.lessonFile();
}
