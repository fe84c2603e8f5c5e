import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

/** The name and the title are as they were at issue or reissue. */
export const certificateSchema = z.object({
  id: idSchema,
  userId: idSchema,
  programId: idSchema,
  serial: z.string(),
  learnerName: z.string(),
  programTitle: z.string(),
  issuedAt: timestampSchema,
  completedOn: z.iso.date().describe("The day in the school's time zone, as the PDF shows it"),
  revokedAt: timestampSchema.optional(),
  pdfPath: z.string().describe("Changes whenever the PDF does"),
  verifyUrl: z.string().describe("The public page that confirms it"),
});
export type Certificate = z.infer<typeof certificateSchema>;

/** As a device holds it. Release 0.1.0 knew no public page, and its PDF shows the day of issue in UTC. */
export const keptCertificateSchema = certificateSchema
  .partial({ completedOn: true, verifyUrl: true })
  .transform((kept): Certificate => ({ completedOn: kept.issuedAt.slice(0, 10), verifyUrl: "", ...kept }));
