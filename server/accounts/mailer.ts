import { refuse } from "../http/errors";
import type { Mailer } from "../school";
import type { Settings } from "../settings";

export async function createMailer(settings: Settings, print: (line: string) => void): Promise<Mailer> {
  if (!settings.SMTP_URL) return { sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`) };

  const { createTransport } = await import("nodemailer");
  // The app gives a call 15 s, and should hear why this one failed.
  const timeouts = { connectionTimeout: 6_000, greetingTimeout: 6_000, socketTimeout: 10_000 };
  const transport = createTransport({ url: settings.SMTP_URL, ...timeouts });
  const sender = settings.MAIL_FROM ?? `no-reply@${new URL(settings.PUBLIC_URL ?? settings.SMTP_URL).hostname}`;
  return {
    async sendCode(email, code, { from, language, subject, text }) {
      try {
        await transport.sendMail({
          from: { name: from, address: sender },
          to: { name: "", address: email },
          headers: { "Content-Language": language },
          subject,
          text,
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
