import { z } from "zod";
import { newPersonSchema } from "./accounts";
import { questionInputSchema } from "./authoring";
import { errorReplySchema } from "./fields";

/** What an import takes as JSON, in place of a multipart `file`. */
export const pastedSchema = z.object({ text: z.string() });

const whySkippedSchema = z.object({
  reason: z.string().describe("In English"),
  cause: errorReplySchema.shape.error.describe("The same as a refusal, for the app to word"),
});
export type WhySkipped = z.infer<typeof whySkippedSchema>;

export const questionImportSchema = z.object({
  questions: z.array(questionInputSchema),
  skipped: z.array(whySkippedSchema.extend({ title: z.string() })),
});
export type QuestionImport = z.infer<typeof questionImportSchema>;

const skippedLineSchema = whySkippedSchema.extend({ line: z.int().describe("Counts from 1"), text: z.string() });
export type SkippedLine = z.infer<typeof skippedLineSchema>;

export const learnerImportSchema = z.object({
  added: z.int(),
  already: z.int(),
  skipped: z.array(skippedLineSchema),
  firstPeople: z.array(newPersonSchema).describe("The top of the list, as it was read"),
  unreadColumns: z.array(z.string()).describe("The headings that were passed over"),
});
export type LearnerImport = z.infer<typeof learnerImportSchema>;
