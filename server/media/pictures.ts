import { appendFileSync } from "node:fs";
import type { Metadata, Sharp } from "sharp";
import { ApiError, refuse } from "../http/errors";
import { withReader, type FileReader } from "./fileReader";

const MEMORY_MB = 200;
/** Of all frames together. It bounds the time. */
const MAX_MEGAPIXELS = 256;

type Format = {
  /** Matches wherever metadata could begin. A chance match only costs one needless encoding. */
  metadata: RegExp;
  /** What follows a picture's end is not part of it: phones append a film or their own notes there. */
  endsCleanly(reader: FileReader): boolean;
  encode(picture: Sharp, original: Metadata): Sharp;
};

const endsWith = (mark: string) => (reader: FileReader) => reader.lastIndexOf(mark) === reader.size - mark.length;

const FORMATS: Record<string, Format> = {
  "image/jpeg": {
    metadata: /\xff[\xe1\xe3-\xed\xef\xfe]|\xff\xe2..(?!ICC_)|JFXX\0/s,
    endsCleanly: endsWith("\xff\xd9"),
    encode: (picture) => picture.jpeg({ quality: 90, optimiseCoding: false }),
  },
  "image/png": {
    metadata: /eXIf|zxIf|tEXt|iTXt|zTXt|tIME|caBX/,
    endsCleanly: endsWith("IEND\xae\x42\x60\x82"),
    encode: (picture, { isPalette }) => picture.png({ palette: isPalette, adaptiveFiltering: !isPalette }),
  },
  "image/gif": {
    metadata: /\x21\xfe[^\0][\t\n\r -~]{4}|\x21\xff\x0b(?!NETSCAPE)/,
    endsCleanly: endsWith("\0;"),
    encode: (picture) => picture.gif({ effort: 1, keepDuplicateFrames: true }),
  },
  "image/webp": {
    metadata: /EXIF|XMP |C2PA/,
    endsCleanly: (reader) => reader.size >= 8 && reader.bytes(4, 4).readUInt32LE() + 8 === reader.size,
    encode: (picture) => picture.webp({ quality: 90, effort: 2 }),
  },
};

const CAMERA_NOTES = /Exif\0|eXIf|zxIf|EXIF|xmpmeta|8BIM|Raw profile/;
const PNG_SIGNATURE_BYTES = 8;
const ANIMATED_PNG_CHUNKS = /^(IHDR|PLTE|tRNS|gAMA|cHRM|sRGB|iCCP|acTL|fcTL|IDAT|fdAT|IEND)$/;

/** sharp would keep only the first frame, so an animated PNG's own chunks are copied, and no others. */
function copyAnimation(reader: FileReader, target: string): void {
  const copy = (from: number, to: number): void => {
    for (const piece of reader.pieces(from, Math.min(to, reader.size))) appendFileSync(target, piece);
  };
  let [uncopied, at, type] = [0, PNG_SIGNATURE_BYTES, ""];
  while (type !== "IEND" && at + 12 <= reader.size) {
    const end = at + 12 + reader.bytes(at, 4).readUInt32BE();
    type = reader.text(at + 4, 4);
    if (!ANIMATED_PNG_CHUNKS.test(type)) {
      copy(uncopied, at);
      uncopied = end;
    }
    at = end;
  }
  copy(uncopied, at);
}

/** A plain JPEG or PNG passes through line by line. Others are held whole, and so is one that must be turned. */
function bytesPerPixel({ format, orientation = 1, isProgressive, channels, depth }: Metadata): number {
  const whole = channels * (depth === "ushort" ? 2 : 1);
  const codec = format === "webp" || format === "gif" ? 12 : isProgressive ? 2 * whole : 0;
  return codec + (orientation > 1 ? whole : 0);
}

function checkPixels(picture: Metadata, memoryMb: number): void {
  const { width, height, pageHeight = height } = picture;
  const ofFrame = Math.min(MAX_MEGAPIXELS, Math.floor(memoryMb / bytesPerPixel(picture)));
  if (width * pageHeight > ofFrame * 1e6) throw refuse(413, "file_too_large.pixels", { megapixels: ofFrame });
  if (width * height > MAX_MEGAPIXELS * 1e6) throw refuse(413, "file_too_large.pixels", { megapixels: MAX_MEGAPIXELS });
}

async function redraw(
  reader: FileReader,
  file: string,
  target: string,
  format: Format,
  memoryMb: number,
): Promise<void> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  const picture = sharp(file, { animated: true, autoOrient: true, failOn: "none", limitInputPixels: false });
  const original = await picture.metadata();
  checkPixels(original, memoryMb);
  const isAnimatedPng = original.format === "png" && /acTL.*IDAT/s.test(reader.text(0));
  if (isAnimatedPng && (original.orientation ?? 1) === 1) copyAnimation(reader, target);
  else await format.encode(picture, original).toFile(target);
}

/** Writes an upright copy without metadata to `target`. A picture that has none needs no copy, and gives false. */
export function stripMetadata(file: string, target: string, mime: string, memoryMb = MEMORY_MB): Promise<boolean> {
  const format = FORMATS[mime];
  if (!format) throw new Error(`${mime} is not a picture.`);
  return withReader(file, async (reader) => {
    if (!reader.has(format.metadata) && format.endsCleanly(reader)) return false;
    try {
      await redraw(reader, file, target, format, memoryMb);
      return true;
    } catch (error) {
      if (!(error instanceof Error) || error instanceof ApiError || "code" in error) throw error;
      // sharp's errors have only words.
      if (/space left|quota/i.test(error.message)) throw refuse(507, "server_disk_full");
      // A browser may show what sharp cannot, so it passes unless a camera has written in it.
      if (reader.has(CAMERA_NOTES)) throw refuse(400, "damaged_file.picture");
      return false;
    }
  });
}
