import { z } from "zod";
import { limits } from "../limits";
import { idSchema, levelSchema, singleLine, timestampSchema } from "./fields";

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email("Enter an e-mail address."));

/** People copy a code with spaces or a dash in it. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Enter the 6 digits of the code.");

export const notificationPrefsSchema = z.object({
  newPrograms: z.boolean(),
  deadlines: z.boolean(),
  events: z.boolean(),
  replies: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

/** `displayName` is empty until Onboarding is done. */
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
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const signInStartSchema = z.object({ email: emailSchema });
export const signInCodeSchema = z.object({ email: emailSchema, code: codeSchema, deviceId: idSchema.optional() });
export const signedInSchema = z.object({ token: z.string(), profile: profileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
