import { z } from "zod";

/** Where a browser plays packaged courses. With neither field, the operator has yet to set `CONTENT_URL`. */
export const courseOriginSchema = z.object({
  origin: z.string().optional(),
  port: z.number().optional().describe("Without `origin`: a plain HTTP port, under the app's own host name."),
});
export type CourseOrigin = z.infer<typeof courseOriginSchema>;

/** The host page and its scripts as text, by file name. */
export const playerFilesSchema = z.record(z.string(), z.string());
export type PlayerFiles = z.infer<typeof playerFilesSchema>;
