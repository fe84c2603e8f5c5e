import { z } from "zod";
import { mediaFileSchema } from "./media";

export const courseStandardSchema = z.enum(["html", "scorm12", "scorm2004"]);
export type CourseStandard = z.infer<typeof courseStandardSchema>;

/** A page that a course can be started at. The optional fields are the SCORM manifest's, for the run-time API. */
export const courseItemSchema = z.object({
  id: z.string(),
  title: z.string().describe("Empty if the course gives none."),
  href: z.string().describe("A percent-encoded address relative to the course's root, with any query and fragment."),
  sco: z.boolean().describe("It reports through the SCORM API. Any other item is only shown."),
  launchData: z.string().optional(),
  masteryScore: z.number().optional().describe("SCORM 1.2: from 0 to 100."),
  scaledPassingScore: z.number().optional().describe("SCORM 2004: from -1 to 1."),
  completionThreshold: z.number().optional().describe("SCORM 2004: from 0 to 1."),
  maxTimeAllowed: z.string().optional(),
  timeLimitAction: z.string().optional(),
});
export type CourseItem = z.infer<typeof courseItemSchema>;

/** A simulation that came as a ZIP. Its members are the lesson's `files`, and each one's `name` is its path. */
export const courseSchema = z.object({
  // A newer server may name a standard that this app does not know, and the program must still download.
  standard: z.string().meta({ enum: courseStandardSchema.options }) as z.ZodType as z.ZodType<CourseStandard>,
  items: z.array(courseItemSchema).describe("At least one, in the course's own order."),
});
export type Course = z.infer<typeof courseSchema>;

/** The fields that a ZIP gives a lesson. `mediaPath` is the file of its first page. */
export const unzippedSchema = z.object({
  course: courseSchema,
  files: z.array(mediaFileSchema),
  mediaPath: z.string().optional(),
});
export type Unzipped = z.infer<typeof unzippedSchema>;
