import { GB, limits, MB } from "@/domain/limits";
import { ApiError } from "../http/errors";

const EXPORT_AS_H264 = "Export it as an MP4 with H.264 video and AAC sound, then upload that.";

const unsupported = (code: string, message: string): ApiError => new ApiError(415, code, message);

/** Why an upload is turned away, each with its remedy. */
export const refuse = {
  empty: () => new ApiError(400, "empty_file", "The file is empty. Save or export it again, then upload it."),
  damaged: (what: string) =>
    new ApiError(
      400,
      "damaged_file",
      `The ${what} is incomplete or damaged: it may have been cut off while it was copied. Export it again, then upload it.`,
    ),
  videoFormat: (format: string) =>
    unsupported("unsupported_video", `This video uses ${format}, which some phones cannot play. ${EXPORT_AS_H264}`),
  noPicture: () => unsupported("unsupported_video", `This file has no picture. ${EXPORT_AS_H264}`),
  archive: () =>
    unsupported(
      "zipped_file",
      "This is a ZIP or similar archive. A simulation must be one self-contained HTML file, with its scripts, styles and images inside it. Unzip other files and upload each by itself.",
    ),
  encoding: () =>
    unsupported(
      "not_utf8",
      "This HTML file is not in the UTF-8 encoding, so its letters would be garbled. Save it as UTF-8, then upload it again.",
    ),
  imageFormat: (format: string) =>
    unsupported(
      "unsupported_file",
      `Some devices cannot show a ${format} image. Save it as JPEG or PNG, then upload that.`,
    ),
  lessonFile: () =>
    unsupported(
      "unsupported_file",
      "This kind of file cannot be used in a lesson. Upload an MP4 or MOV video, an HTML simulation, a PDF, a JPEG, PNG, GIF or WebP image, or an office document without macros or a password.",
    ),
  forumFile: () =>
    unsupported("unsupported_file", "Only images (JPEG, PNG, GIF or WebP) and PDF files can be attached."),
};

export type SizeLimit = { bytes: number; what: string; remedy: string };

export const sizeLimits = {
  video: {
    bytes: limits.videoBytes,
    what: "A video",
    remedy: "Export it at a lower quality, or split it into several lessons.",
  },
  simulation: {
    bytes: limits.simulationBytes,
    what: "A simulation",
    remedy: "Make the images and sounds inside it smaller.",
  },
  attachment: {
    bytes: limits.caseStudyAttachmentBytes,
    what: "A case study's attachment",
    remedy: "Compress it, or split it into several files.",
  },
  forum: { bytes: limits.forumAttachmentBytes, what: "An attachment", remedy: "Choose a smaller file." },
} satisfies Record<string, SizeLimit>;

export const sizeInWords = (bytes: number): string => (bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`);

export function tooLarge({ bytes, what, remedy }: SizeLimit): ApiError {
  return new ApiError(413, "file_too_large", `${what} can be at most ${sizeInWords(bytes)}. ${remedy}`);
}
