import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

/** The name and the title are as they were at issue. */
export const certificateSchema = z.object({
  id: idSchema,
  userId: idSchema,
  programId: idSchema,
  serial: z.string(),
  learnerName: z.string(),
  programTitle: z.string(),
  issuedAt: timestampSchema,
  pdfPath: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;
