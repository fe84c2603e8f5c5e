import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createClient } from "../testing";
import { outcome } from "../testing/suite";
import { spawnPal } from "../testing/pal";

const letIn = { ADMIN_EMAILS: "learner@example.org,nobody@example.org" };

async function startMailServer({ refuses = false } = {}) {
  const messages = [];
  const mail = { messages, refuses };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss:word" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith("nobody@") ? new Error("No such user") : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const code = /^(\d{6})\r$/m.exec(raw)[1];
      messages.push({ raw, code, from: envelope.mailFrom.address, to: envelope.rcptTo.map(({ address }) => address) });
      done(mail.refuses ? new Error(`Rejected: ${code}`) : null);
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return Object.assign(mail, { url: `smtp://school:p%40ss%3Aword@127.0.0.1:${server.server.address().port}` });
}

test("a code arrives through a real SMTP server, and neither it nor the token reaches the log", async () => {
  const mail = await startMailServer();
  const pal = await spawnPal([], { ...letIn, SMTP_URL: mail.url, MAIL_FROM: "school@example.org", LOG_LEVEL: "info" });
  const url = await pal.address();
  const email = "learner@example.org";
  const stranger = createClient(url).request("POST", "/auth/start", { email: "stranger@example.org" });
  expect(await outcome(stranger)).toMatch(/^403 not_admitted/);
  await createClient(url).post("/auth/start", { email });
  expect(mail.messages).toMatchObject([{ from: "school@example.org", to: [email] }]);

  const { code } = mail.messages[0];
  const { token } = await createClient(url).post("/auth/code", { email, code });
  await createClient(url, token).get("/me");
  await createClient(url).request("GET", "/media/lecture.mp4?link=signed-part");
  await pal.stop();
  expect(pal.output()).toContain('"path":"/me"');
  for (const secret of [token, "signed-part", "p%40ss"]) expect(pal.output()).not.toContain(secret);
  expect(pal.output()).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
});

test("a message that the mail server refuses is reported to the user, and logged without its code", async () => {
  const mail = await startMailServer({ refuses: true });
  const pal = await spawnPal([], { ...letIn, SMTP_URL: mail.url });
  const answer = createClient(await pal.address()).request("POST", "/auth/start", { email: "learner@example.org" });
  expect(await outcome(answer)).toMatch(/^502 mail_failed/);
  await pal.stop();
  expect(pal.output()).toContain("Rejected: [code]");
});

test("a Resend that the mail server refuses keeps the delivered code and the allowance", async () => {
  const mail = await startMailServer();
  const pal = await spawnPal([], { ...letIn, SMTP_URL: mail.url, LOG_LEVEL: "warn" });
  const client = createClient(await pal.address());
  const email = "learner@example.org";
  const start = (address = email) => outcome(client.request("POST", "/auth/start", { email: address }));
  await start();
  mail.refuses = true;
  for (let count = 0; count < 6; count++) expect(await start()).toMatch(/^502 mail_failed: The code could not be sent/);
  expect(await start("nobody@example.org")).toMatch(/^502 mail_failed: .*refuses this address/);

  await client.request("POST", "/auth/code", { email, code: "1234567" });
  expect(await outcome(client.request("POST", "/auth/code", { email, code: mail.messages[0].code }))).toBe("200");
  mail.refuses = false;
  expect(await start()).toBe("204");
  await pal.stop();
  expect(pal.output()).toContain(`"email":"${email}","ip":"127.0.0.1","wrongGuesses":1,"msg":"wrong sign-in code"`);
  expect(pal.output()).not.toMatch(/(?<![\d.])1234567(?!\d)/);
});
