import { z } from "zod";
import { RANKS } from "./administration";
import { idSchema, timestampSchema } from "./fields";

/** A program's title as it was then. */
const program = z.string();

/**
 * What an administrator did. The parameters never hold a person's name, address or serial: people are linked to an
 * entry by their ids, which go when their accounts do.
 */
export const auditEventSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("roleChanged"), role: z.enum(RANKS) }),
  z.object({
    action: z.enum([
      "accountAdded",
      "addressChanged",
      "detailsChanged",
      "accountSuspended",
      "accountRestored",
      "accountDeleted",
      "schoolReportExported",
    ]),
  }),
  z.object({ action: z.literal("settingsChanged"), fields: z.array(z.string()) }),
  z.object({
    action: z.enum([
      "certificateIssued",
      "certificateReissued",
      "certificateRevoked",
      "learnerRemoved",
      "attemptGranted",
      "reportExported",
    ]),
    program,
  }),
  z.object({ action: z.literal("learnersAdded"), program, count: z.int() }),
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

const namedSchema = z.object({ id: idSchema, displayName: z.string(), email: z.string() });

/** A person is absent once their account is deleted. */
export const auditEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  event: auditEventSchema,
  actor: namedSchema.optional(),
  subject: namedSchema.optional(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
