import { readFileSync } from "node:fs";
import { fileTypeFromFile } from "file-type";
import { DEMUXERS } from "../conversion/formats";
import type { MediaKind } from "../db/tables/media";
import { refuse } from "../http/errors";
import { looksLikeCaptions } from "./captions";
import { withReader, type FileReader } from "./fileReader";
import { fileNeededBeside } from "./loneHtml";
import { beginsLikeZip, SIZE_LIMITS, tooLarge, type Destination, type SizeLimit } from "./refusals";
import { assertUtf8, isPlainText, looksLikeHtml, opening } from "./text";
import { codecRefusal, wholeMovie } from "./video";

export type FileType = { ext: string; mime: string };
export type Inspection = FileType & { kind: MediaKind; durationSec?: number };
type Family = MediaKind | "archive" | "unknown";

const IMAGES = ["jpg", "png", "gif", "webp"];
const DOCUMENTS = [
  "docx",
  "xlsx",
  "pptx",
  "ppsx",
  "odt",
  "ods",
  "odp",
  "odg",
  "rtf",
  "doc",
  "xls",
  "ppt",
  "csv",
  "txt",
];
const ARCHIVES = ["7z", "rar", "gz", "tar", "tar.gz"];
const VIDEOS = ["mp4", "m4v", "mov", "f4v", "3gp"];
const VIDEO_FORMAT_NAMES: Record<string, string> = { webm: "WebM", mkv: "Matroska (MKV)" };
/** Word, Excel and PowerPoint once shared one container. The name of its main stream tells them apart. */
const OLD_OFFICE_DOCUMENTS = [
  { stream: "PowerPoint Document", ext: "ppt", mime: "application/vnd.ms-powerpoint" },
  { stream: "WordDocument", ext: "doc", mime: "application/msword" },
  { stream: "Workbook", ext: "xls", mime: "application/vnd.ms-excel" },
];
const UNKNOWN = { ext: "", mime: "" };
const ZIP = { ext: "zip", mime: "application/zip" };

/** What a destination takes, or at least refuses with a remedy of its own. */
const EXPECTED: Record<Destination, Family[]> = {
  lesson: ["video", "audio", "captions", "simulation", "course", "pdf", "image", "document", "archive"],
  video: ["video", "audio"],
  captions: ["captions"],
  simulation: ["simulation", "course", "archive"],
  attachment: ["pdf", "image", "document"],
  forum: ["pdf", "image"],
};

/** The bytes decide. The name only chooses between kinds of text, and can only make a file more inert. */
async function fileType(file: string, reader: FileReader, name: string, destination: Destination): Promise<FileType> {
  if (beginsLikeZip(reader.bytes(0, 4))) {
    // Office documents are ZIPs too. A course that holds a Java applet looks like one itself.
    const type = await fileTypeFromFile(file).catch(() => undefined);
    return !type || type.ext === "jar" ? ZIP : type;
  }
  const calledText = /\.(csv|txt)$/i.test(name);
  if (!(calledText && destination === "attachment") && looksLikeHtml(reader)) return { ext: "html", mime: "text/html" };
  const meantAsCaptions = destination === "captions" || /\.(srt|vtt)$/i.test(name);
  const isCaptions = looksLikeCaptions(opening(reader)) || (meantAsCaptions && isPlainText(reader, false));
  if (isCaptions && destination !== "attachment") return { ext: "vtt", mime: "text/vtt" };
  // Before the signatures, of which some are ordinary letters: a table may well begin with "BM".
  if (isPlainText(reader, calledText))
    return /\.csv$/i.test(name) ? { ext: "csv", mime: "text/csv" } : { ext: "txt", mime: "text/plain" };

  const type = (await fileTypeFromFile(file).catch(() => undefined)) ?? UNKNOWN;
  if (type.ext === "apng") return { ext: "png", mime: "image/png" };
  if (type.ext !== "mov" && VIDEOS.includes(type.ext)) return { ext: "mp4", mime: "video/mp4" };
  if (type.ext !== "cfb") return type;
  return OLD_OFFICE_DOCUMENTS.find(({ stream }) => reader.lastIndexOf(`${stream}\0`, "utf16le") >= 0) ?? UNKNOWN;
}

function familyOf({ ext, mime }: FileType): Family {
  if (mime.startsWith("audio/") && DEMUXERS[ext]) return "audio";
  if (mime.startsWith("video/") || DEMUXERS[ext]) return "video";
  if (mime.startsWith("image/")) return "image";
  if (ext === "vtt") return "captions";
  if (ext === "html") return "simulation";
  if (ext === "zip") return "course";
  if (ext === "pdf") return "pdf";
  if (DOCUMENTS.includes(ext)) return "document";
  return ARCHIVES.includes(ext) ? "archive" : "unknown";
}

function checkSize({ size }: FileReader, limit: SizeLimit): void {
  if (size > SIZE_LIMITS[limit]) throw tooLarge(limit);
}

/** With conversion, whether it has a picture, and how long it is unless it is an MP4, is for ffprobe to tell. */
function checkRecording(reader: FileReader, type: FileType, kind: "video" | "audio", converts: boolean): Inspection {
  const { ext } = type;
  if (!converts && kind === "audio") throw refuse(415, "unsupported_video.audio");
  if (converts ? !DEMUXERS[ext] : !VIDEOS.includes(ext))
    throw refuse(415, "unsupported_video.format", { format: VIDEO_FORMAT_NAMES[ext] ?? ext.toUpperCase() });
  checkSize(reader, "video");
  if (DEMUXERS[ext] !== "mov") return { ...type, kind };

  const movie = wholeMovie(reader);
  if (!movie) throw refuse(400, "damaged_file.video");
  const refusal = !converts && codecRefusal(movie);
  if (refusal) throw refusal;
  return { ...type, kind, durationSec: movie.seconds };
}

function check(reader: FileReader, { ext, mime }: FileType, destination: Destination, converts: boolean): Inspection {
  const family = familyOf({ ext, mime });
  // Audio that can only be attached is handed on unchanged, like any document.
  const isAttached = destination === "attachment" || (destination === "lesson" && !converts);
  const kind = family === "audio" && isAttached ? "document" : family;
  if (destination === "attachment" && (kind === "course" || kind === "archive"))
    throw refuse(415, "zipped_file.attachment");
  if (kind === "unknown" || !EXPECTED[destination].includes(kind)) throw refuse(415, `unsupported_file.${destination}`);
  if (kind === "archive") throw refuse(415, "zipped_file", { format: ext.toUpperCase() });
  if (kind === "image" && !IMAGES.includes(ext))
    throw refuse(415, "unsupported_file.imageFormat", { format: ext.toUpperCase() });
  if (kind === "video" || kind === "audio") return checkRecording(reader, { ext, mime }, kind, converts);

  checkSize(reader, kind === "captions" || kind === "simulation" || kind === "course" ? kind : "attachment");
  if (kind === "simulation") assertUtf8(reader);
  if (kind === "pdf" && reader.lastIndexOf("%%EOF") < reader.lastIndexOf("endobj"))
    throw refuse(400, "damaged_file.pdf");
  return { kind, ext, mime };
}

/** What an upload is. One that cannot serve its destination is refused with the cause and the remedy. */
export function inspect(file: string, name: string, destination: Destination, converts = false): Promise<Inspection> {
  return withReader(file, async (reader) => {
    if (reader.size === 0) throw refuse(400, "empty_file");
    if (destination === "forum") checkSize(reader, "forum");
    const found = check(reader, await fileType(file, reader, name, destination), destination, converts);
    const needed = found.kind === "simulation" && fileNeededBeside(readFileSync(file, "utf8"));
    if (needed) throw refuse(400, "needs_other_files", { name: needed });
    return found;
  });
}
