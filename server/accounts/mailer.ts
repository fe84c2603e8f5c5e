import { refuse } from "../http/errors";
import type { Mailer } from "../school";
import type { Settings } from "../settings";
import { CODE_MINUTES } from "./codeLimits";

export async function createMailer(settings: Settings, print: (line: string) => void): Promise<Mailer> {
  if (!settings.SMTP_URL) return { sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`) };

  const { createTransport } = await import("nodemailer");
  // The app gives a call 15 s, and should hear why this one failed.
  const timeouts = { connectionTimeout: 6_000, greetingTimeout: 6_000, socketTimeout: 10_000 };
  const transport = createTransport({ url: settings.SMTP_URL, ...timeouts });
  const sender = settings.MAIL_FROM ?? `no-reply@${new URL(settings.PUBLIC_URL ?? settings.SMTP_URL).hostname}`;
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from: { name: settings.SCHOOL_NAME, address: sender },
          to: { name: "", address: email },
          subject: "Your sign-in code",
          text: [
            `Your sign-in code for ${settings.SCHOOL_NAME} is:`,
            code,
            `It works once, within ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
          ].join("\n\n"),
        });
      } catch (error) {
        // A mail server may quote the message in its refusal.
        print(`The SMTP server did not take a sign-in message: ${String(error).replaceAll(code, "[code]")}`);
        const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
        throw refuse(502, command === "RCPT TO" && responseCode >= 500 ? "mail_failed.address" : "mail_failed");
      }
    },
  };
}
