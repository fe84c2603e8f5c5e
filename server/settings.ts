import { resolve } from "node:path";
import { z } from "zod";
import { emailSchema } from "@/domain/schemas/accounts";

export class SettingError extends Error {
  override name = "SettingError";
}

const commaList = z.string().transform((list) => list.split(/[\s,;]+/).filter(Boolean));
const address = (protocol: RegExp): z.ZodURL => z.url({ protocol });
const origin = address(/^https?$/).pipe(
  z
    .string()
    .refine((url) => new URL(url).pathname === "/")
    .transform((url) => new URL(url).origin),
);

/** Each description serves `--help` and the message for a bad value. */
export const environmentSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default("127.0.0.1")
    .describe("the address to listen on (default 127.0.0.1)"),
  PORT: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.int().max(65_535))
    .default(3000)
    .describe("a port from 0 to 65535 (default 3000)"),
  DATA_DIR: z.string().default("./data").describe("the folder for the SQLite file and the media (default ./data)"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\/./)
    .optional()
    .describe("a postgres:// address, to use PostgreSQL instead of SQLite"),
  ADMIN_EMAILS: commaList
    .pipe(z.array(emailSchema))
    .default([])
    .describe("the administrators' e-mail addresses, separated by commas"),
  SMTP_URL: address(/^smtps?$/)
    .optional()
    .describe("an smtp:// or smtps:// address; without it, codes are printed here"),
  MAIL_FROM: emailSchema.optional().describe("the e-mail address that codes are sent from"),
  SCHOOL_NAME: z
    .string()
    .max(120)
    .default("Public Administration Learning")
    .describe("the school's name, of at most 120 characters"),
  PUBLIC_URL: origin.optional().describe("the http:// or https:// address that people open, without a path"),
  CONTENT_URL: origin
    .optional()
    .describe("an address for packaged courses, without a path: PUBLIC_URL with a subdomain or another port"),
  TRUST_PROXY: commaList
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe("the IP addresses or ranges of your reverse proxies, separated by commas"),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional()
    .describe("the iOS app's team id and bundle id joined by a dot, for passkeys"),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/)
    .optional()
    .describe("the Android app's package name, for passkeys"),
  ANDROID_CERT_SHA256: commaList
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
      ),
    )
    .default([])
    .describe("the SHA-256 fingerprints (AA:BB:...) of the Android app's signing keys, separated by commas"),
  FFMPEG: z.string().optional().describe("the ffmpeg program that converts videos (default: the one on PATH), or none"),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"])
    .default("warn")
    .describe("silent, error, warn (default) or info, which logs every request"),
});

export type Environment = Record<string, string | undefined>;
export type Settings = z.output<typeof environmentSchema>;

/** On the app's own origin a course could read the token, and an HTTPS page cannot frame a plain one. */
function keepsCoursesApart({ CONTENT_URL, PUBLIC_URL, PORT }: Settings): boolean {
  const app = new URL(PUBLIC_URL ?? `http://localhost:${PORT}`);
  if (!CONTENT_URL) return true;
  const content = new URL(CONTENT_URL);
  return content.host !== app.host && (app.protocol === "http:" || content.protocol === "https:");
}

/** A bad setting is named, but its value is not repeated: it may hold a password. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema
    .refine(keepsCoursesApart, { path: ["CONTENT_URL"], when: ({ issues }) => issues.length === 0 })
    .safeParse(Object.fromEntries(given));
  if (parsed.success) return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR) };

  const names = new Set(parsed.error.issues.map((issue) => issue.path[0] as keyof Settings));
  throw new SettingError(
    [...names].map((name) => `${name} must be ${environmentSchema.shape[name].description}.`).join("\n"),
  );
}
