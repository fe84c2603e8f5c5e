import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import { SESSION_ENDED } from "../forums/hub";
import { SITE, SITE_SETTINGS, softwareKey } from "../passkeys/softwareKey.testing";
import { caseStudyLesson, createProgram, enroll, pdfBytes } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { codeLimits } from "./codeLimits";

let school;
withSchool("each", (started) => (school = started), SITE_SETTINGS);

/** Codes go on being printed, where the test reads them. `mailer.test.ts` has a real mail server. */
const sendMail = () => (school.server.school.settings.SMTP_URL = "smtp://127.0.0.1");
const configure = (settings) => school.admin.patch("/admin/school", settings);
const ask = (email) => outcome(school.anonymous.request("POST", "/auth/start", { email }));
const answer = (email) =>
  outcome(school.anonymous.request("POST", "/auth/code", { email, code: school.codeFor(email) }));
const suspend = (user, suspended = true) => school.admin.patch(`/admin/users/${user.id}`, { suspended });

test("a school that sends mail lets in accounts, listed administrators and people added, and sends a stranger nothing", async () => {
  const existing = await school.learner();
  sendMail();
  school.server.school.settings.ADMIN_EMAILS.push("head@example.org");
  await school.admin.post("/admin/users", { email: " Added@Example.org " });
  for (const email of [existing.email, "head@example.org", "added@example.org"]) await school.signIn(email);

  expect(await ask("stranger@example.org")).toMatch(/^403 not_admitted: .*ask the school/);
  expect(() => school.codeFor("stranger@example.org")).toThrow();
  await configure({ contact: "office@example.org" });
  expect(await ask("stranger@example.org")).toMatch(/^403 not_admitted: .*office@example.org$/);
});

test("a listed domain lets in that domain alone, however it is typed", async () => {
  sendMail();
  await configure({ allowedDomains: ["gov.example", "münchen.example"] });
  for (const email of ["A@GOV.example", "b@München.example"]) expect(await ask(email)).toBe("204");
  for (const email of ["a@notgov.example", "a@gov.example.org", "a@sub.gov.example", "gov.example@example.org"]) {
    expect(await ask(email)).toMatch(/^403 not_admitted/);
  }
  await configure({ allowedDomains: "anyone" });
  expect(await ask("a@example.org")).toBe("204");
});

test("a code that was in the mail when the school closed opens no account", async () => {
  expect(await ask("late@example.org")).toBe("204");
  sendMail();
  expect(await answer("late@example.org")).toMatch(/^403 not_admitted/);
  expect((await school.admin.get("/admin/users?q=late")).items).toEqual([]);
});

test("a flood of strangers is limited, and keeps out nobody who shares their network", async () => {
  sendMail();
  await configure({ allowedDomains: ["gov.example"] });
  for (let count = 0; count < codeLimits.turnedAway.hits; count += 1) {
    expect(await ask(`${randomUUID()}@example.org`)).toMatch(/^403/);
  }
  expect(await ask("one-more@example.org")).toMatch(/^429 too_many_requests/);
  await school.signIn("newcomer@gov.example");
});

test("suspension stops codes, passkeys, sessions, signed links and sockets, and letting her back in loses nothing", async () => {
  const file = await school.admin.upload(pdfBytes(), "notes.pdf");
  const { program } = await createProgram(school.admin, {
    lessons: [caseStudyLesson({ attachmentPaths: [file.path] })],
  });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const key = softwareKey();
  await learner.post("/me/passkeys", {
    credential: key.create({ ...SITE, ...(await learner.post("/me/passkeys/options")) }),
  });
  const usePasskey = async () => {
    const credential = key.get({ ...SITE, ...(await school.anonymous.post("/auth/passkey/options")) });
    return outcome(school.anonymous.request("POST", "/auth/passkey", { credential }));
  };
  const link = await learner.post("/media-links", { path: file.path });
  const connect = () =>
    new WebSocket(`${school.url}/ws/forums`, { headers: { authorization: `Bearer ${learner.token}` } });
  const socket = connect();
  await once(socket, "open");
  const closed = once(socket, "close");
  await ask(learner.email);
  const before = await learner.get("/progress");

  expect(await suspend(learner)).toMatchObject({ suspended: true });
  for (const refusal of [await answer(learner.email), await ask(learner.email), await usePasskey()]) {
    expect(refusal).toMatch(/^403 account_suspended/);
  }
  expect(await outcome(learner.request("GET", "/progress"))).toMatch(/^401 account_suspended/);
  expect(await outcome(school.anonymous.request("GET", link.url))).toMatch(/^401 account_suspended/);
  await expect(once(connect(), "open")).rejects.toThrow("401");
  expect((await closed)[0]).toBe(SESSION_ENDED);

  await suspend(learner, false);
  expect(await usePasskey()).toBe("200");
  expect(await (await school.signIn(learner.email)).get("/progress")).toEqual(before);
}, 20_000);
