import { z } from "zod";
import { canonicalEmail, EMAIL_PATTERN } from "../emailAddress";
import { limits } from "../limits";
import { idSchema, levelSchema, singleLine, timestampSchema } from "./fields";

/** Whatever is longer than an address with a name before it is refused before any work on it. */
const pasted = (message: string): z.ZodString =>
  z.string().refine((text) => text.length <= 1_000, { message, abort: true });

const NO_ADDRESS = "Enter an e-mail address.";
const NO_CODE = "Enter the 6 digits of the code.";

export const emailSchema = pasted(NO_ADDRESS)
  .overwrite(canonicalEmail)
  .check(z.email({ pattern: EMAIL_PATTERN, error: NO_ADDRESS }));

/** People copy a code with spaces, punctuation and invisible marks. It has more digits after wrong guesses. */
export const codeSchema = pasted(NO_CODE)
  .overwrite((code) => code.normalize("NFKC").replace(/[\s\p{P}\p{Cf}]/gu, ""))
  .regex(/^\d{6,40}$/, NO_CODE);

export const notificationPrefsSchema = z.object({
  newPrograms: z.boolean(),
  deadlines: z.boolean(),
  events: z.boolean(),
  replies: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-z\d]{2,8})*$/i, "Use a language tag, such as fr or pt-BR.");

/** Until Onboarding is done, `displayName` is empty or `awaitsOnboarding` is set. */
export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(["learner", "admin"]),
  isModerator: z.boolean(),
  areaIds: z.array(idSchema),
  goals: z.array(z.string()),
  level: levelSchema,
  notificationPrefs: notificationPrefsSchema,
  pushTokens: z.array(z.string()),
  createdAt: timestampSchema,
  language: z.string().optional().describe("Absent while the app follows the device"),
  awaitsOnboarding: z.literal(true).optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangeSchema = z
  .object({
    displayName: singleLine(limits.nameChars),
    areaIds: z.array(idSchema).max(100),
    goals: z.array(singleLine(limits.goalChars)).max(limits.goals),
    level: levelSchema,
    notificationPrefs: notificationPrefsSchema.partial(),
    pushTokens: z.array(singleLine(200)).max(20),
    language: languageTagSchema.nullable(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const organisationNameSchema = singleLine(limits.titleChars);

export const newPersonSchema = z.object({
  email: emailSchema,
  displayName: singleLine(limits.nameChars).optional(),
  organisation: organisationNameSchema.optional(),
});
export type NewPerson = z.infer<typeof newPersonSchema>;

export const signInStartSchema = z.object({
  email: emailSchema,
  deviceId: idSchema.optional().describe("Gives this device tries of its own, apart from others on its network"),
});
export const signInCodeSchema = signInStartSchema.extend({ code: codeSchema });
export const tokenSchema = z.string().regex(/^[\w-]+$/);
export const signedInSchema = z.object({ token: tokenSchema, profile: profileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const STORED_ACCOUNTS_AT_ONCE = 100;
export const storedAccountSchema = z.object({ id: idSchema, email: z.string().max(254), createdAt: timestampSchema });
export type StoredAccount = z.infer<typeof storedAccountSchema>;
export const storedAccountsSchema = z.object({ accounts: z.array(storedAccountSchema).max(STORED_ACCOUNTS_AT_ONCE) });

/** `yours` is the caller's own earlier account, which a restore took from the server. */
export const accountFateSchema = z.enum(["yours", "deleted", "other"]);
export type AccountFate = z.infer<typeof accountFateSchema>;
export const accountFatesSchema = z.object({ fates: z.array(accountFateSchema).describe("In the order asked") });
