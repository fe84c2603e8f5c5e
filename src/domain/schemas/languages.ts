import { z } from "zod";

export const languageListSchema = z.object({
  schoolDefault: z.string(),
  items: z.array(
    z.object({
      tag: z.string(),
      name: z.string().describe("What the language calls itself"),
      version: z.string().optional().describe("Of the school's own file, if it has one for this language"),
    }),
  ),
});
export type LanguageList = z.infer<typeof languageListSchema>;

export const schoolTextsSchema = z.object({ version: z.string(), texts: z.record(z.string(), z.string()) });
export type SchoolTexts = z.infer<typeof schoolTextsSchema>;
