import { z } from "zod";
import { idSchema, sha256Schema, timestampSchema } from "./fields";

/** `path` ends in the file's true extension; `name` is the uploader's, for display only. */
export const mediaFileSchema = z.object({
  path: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().optional(),
  sha256: sha256Schema,
  blocks: z.array(sha256Schema),
  recordingId: sha256Schema.optional().describe("The file's key in `watched`, where that is not its `sha256`."),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** Clean WebVTT, which `readCues` reads. `language` is a BCP 47 tag. */
export const captionFileSchema = mediaFileSchema.extend({ language: z.string() });
export type CaptionFile = z.infer<typeof captionFileSchema>;

export const mediaPathSchema = z.string().regex(/^[\w./-]{1,200}$/, "This is not the path of an uploaded file.");

/** `url` has no origin, and needs no bearer header. */
export const mediaLinkSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type MediaLink = z.infer<typeof mediaLinkSchema>;

/** The field of a lesson that an upload is meant for. */
export const uploadFieldSchema = z.enum(["video", "captions", "simulation", "attachment"]);
export type UploadField = z.infer<typeof uploadFieldSchema>;

export const conversionFailureSchema = z.enum(["unreadable", "cutShort", "tooSlow", "tooLarge", "diskFull", "crashed"]);
export type ConversionFailure = z.infer<typeof conversionFailureSchema>;

/** A lesson whose recording still lacks a version. "off" means that the server has no ffmpeg. */
export const conversionSchema = z.object({
  lessonId: idSchema,
  playable: z.boolean().describe("Learners can watch it, and only its small version is missing."),
  state: z.enum(["waiting", "converting", "failed", "off"]),
  percent: z.number(),
  failure: conversionFailureSchema.optional(),
  failureDetail: z.string().optional().describe("The last words of ffmpeg."),
});
export type Conversion = z.infer<typeof conversionSchema>;
