/** The school's settings as administrators type them. Apart from the schemas that Sign-in loads. */
import { z } from "zod";
import { canonicalEmail, EMAIL_PATTERN } from "./emailAddress";
import { limits } from "./limits";
import { optionalLine, singleLine } from "./schemas/fields";
import { mediaPathSchema } from "./schemas/media";
import { schoolSettingsSchema, type SchoolSettings } from "./schemas/school";

const issue = (code: string, message: string, params = {}) => ({ message, params: { code, ...params } });

/** The zone's name in its usual letter case, or nothing. Engines would also rename some, such as Kyiv to Kiev. */
function spelledZone(typed: string): string | undefined {
  const timeZone = typed.replaceAll(" ", "_");
  try {
    const known = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
    return known.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
  } catch {
    return undefined;
  }
}

const timeZoneSchema = singleLine(64)
  .overwrite((typed) => spelledZone(typed) ?? typed)
  .refine(spelledZone, issue("school.settings.noTimeZone", "Enter a time zone such as Europe/Madrid."));

/** The address, if all of `text` is one that a browser opens. */
function webAddressIn(text: string): string | undefined {
  const address = text.replace(/^www\./i, "https://$&").replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return /^https?:\/\/[^\s/\\?#@]+([/?#]\S*)?$/.test(address) ? address : undefined;
}

const linkSchema = optionalLine(limits.addressChars)
  .overwrite((typed) => webAddressIn(typed) ?? typed)
  .refine(
    (link) => link === "" || webAddressIn(link),
    issue("school.settings.noLink", "Enter an address that begins with https:// or http://."),
  );

/** From "@Gov.example", "*@gov.example", "https://www.gov.example/" or a whole address. */
function domainOf(typed: string): string | undefined {
  const bare = typed.replace(/^.*@|^https?:\/\/(www\.)?|^www\./i, "").replace(/\/.*|[>"']+/g, "");
  const address = canonicalEmail(`a@${bare}`);
  return EMAIL_PATTERN.test(address) ? address.slice(2) : undefined;
}

const splitDomains = (text: string): string[] => text.split(/[\s,;]+/).filter(Boolean);

const domainsSchema = z
  .array(z.string().max(limits.addressChars))
  .max(limits.allowedDomains)
  .superRefine((list, context) => {
    const typed = list.flatMap(splitDomains).find((entry) => !domainOf(entry));
    if (typed === undefined) return;
    const message = `“${typed}” is not a domain such as ministry.example.`;
    context.addIssue({ code: "custom", ...issue("school.settings.noDomain", message, { typed }) });
  })
  .overwrite((list) => [...new Set(list.flatMap(splitDomains).map((entry) => domainOf(entry) ?? entry))]);

const schoolFieldsSchema = z.object({
  name: singleLine(limits.nameChars),
  timeZone: timeZoneSchema,
  language: singleLine(35),
  contact: optionalLine(limits.titleChars),
  privacyUrl: linkSchema,
  accessibilityUrl: linkSchema,
  signatory: optionalLine(limits.nameChars),
  signatoryTitle: optionalLine(limits.nameChars),
});

export const schoolChangeSchema = schoolFieldsSchema
  .extend({
    allowedDomains: z.union([domainsSchema, z.literal("anyone")], 'Give a list of domains, or "anyone".'),
    logoPath: mediaPathSchema
      .nullable()
      .describe("A picture from `POST /media?purpose=lesson`. Null removes the logo."),
  })
  .partial();
export type SchoolChange = z.infer<typeof schoolChangeSchema>;

/** The form, in which the domains are one text. */
export const schoolDraftSchema = schoolFieldsSchema
  .extend({ joining: z.enum(["listed", "anyone"]), domains: z.string() })
  .superRefine(({ joining, domains }, context) => {
    const issues = joining === "listed" ? domainsSchema.safeParse(splitDomains(domains)).error?.issues : [];
    for (const found of issues ?? []) context.addIssue({ ...found, path: ["domains"] });
  })
  .transform(({ joining, domains, ...fields }): SchoolSettings => ({
    ...fields,
    allowedDomains: joining === "anyone" ? joining : splitDomains(domains),
  }));
export type SchoolDraft = z.input<typeof schoolDraftSchema>;

export function draftOfSchool(school: SchoolSettings): SchoolDraft {
  const { allowedDomains, ...fields } = schoolSettingsSchema.parse(school);
  return allowedDomains === "anyone"
    ? { ...fields, joining: allowedDomains, domains: "" }
    : { ...fields, joining: "listed", domains: allowedDomains.join("\n") };
}
