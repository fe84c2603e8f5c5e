import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

const base64UrlSchema = z.string().regex(/^[\w-]{1,20000}={0,2}$/);

export const passkeySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** The WebAuthn options that browsers and phones both understand. */
export const creationOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number().optional(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal("public-key"), alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: z.literal("public-key"), id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.literal(true),
    userVerification: z.literal("required"),
  }),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number().optional(),
  rpId: z.string(),
  userVerification: z.literal("required"),
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

const credentialSchema = z.object({
  id: base64UrlSchema.max(1400),
  rawId: base64UrlSchema,
  type: z.literal("public-key"),
});

export const newPasskeySchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

export const passkeySignInSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
  deviceId: idSchema.optional(),
});
export type PasskeySignIn = z.infer<typeof passkeySignInSchema>;
