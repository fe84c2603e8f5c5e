import { z } from "zod";
import { sha256Schema, timestampSchema } from "./fields";

/** `path` ends in the file's true extension; `name` is the uploader's, for display only. */
export const mediaFileSchema = z.object({
  path: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().optional(),
  sha256: sha256Schema,
  blocks: z.array(sha256Schema),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const mediaPathSchema = z.string().regex(/^[\w./-]{1,200}$/, "This is not the path of an uploaded file.");

/** `url` has no origin, and needs no bearer header. */
export const mediaLinkSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type MediaLink = z.infer<typeof mediaLinkSchema>;

/** The field of a lesson that an upload is meant for. */
export const uploadFieldSchema = z.enum(["video", "simulation", "attachment"]);
export type UploadField = z.infer<typeof uploadFieldSchema>;
