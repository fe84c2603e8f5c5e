import { z } from "zod";

/** `GET /school`. A text that the school has not given is empty. */
export const schoolIdentitySchema = z.object({
  name: z.string(),
  timeZone: z.string().describe("An IANA name, such as Europe/Madrid"),
  language: z.string().describe("For people who have chosen none"),
  contact: z.string().describe("Whom to ask, in the school's own words"),
  privacyUrl: z.string(),
  accessibilityUrl: z.string(),
  logo: z.string().optional().describe("A PNG, as a data: address"),
});
export type SchoolIdentity = z.infer<typeof schoolIdentitySchema>;

/** What administrators see and set. */
export const schoolSettingsSchema = schoolIdentitySchema.omit({ logo: true }).extend({
  signatory: z.string(),
  signatoryTitle: z.string(),
  allowedDomains: z
    .union([z.array(z.string()), z.literal("anyone")])
    .describe("Whose addresses may open an account. Domains are in lower case and ASCII, as in an account's address."),
});
export type SchoolSettings = z.infer<typeof schoolSettingsSchema>;

export const authoredSchoolSchema = schoolSettingsSchema.extend({
  logo: schoolIdentitySchema.shape.logo,
  sendsMail: z.boolean().describe("Without mail, codes reach only the operator, and `allowedDomains` is not applied."),
  timeZones: z.array(z.string()).describe("To choose from. A phone cannot list them itself."),
  editVersion: z.string(),
});
export type AuthoredSchool = z.infer<typeof authoredSchoolSchema>;
