import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { ADMIN_EMAIL, createClient } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { sign } from "../signing";
import { tidyUp } from "../jobs/housekeeping";

const MINUTE = 60_000;
const DAY = 86_400_000;
const email = "learner@example.org";
let school;
withSchool("each", (started) => (school = started));

const start = (address = email, client = school.anonymous) => client.request("POST", "/auth/start", { email: address });
const enter = (code, address = email, client = school.anonymous) =>
  client.request("POST", "/auth/code", { email: address, code });
const wrongCode = () => (school.codeFor(email) === "000000" ? "000001" : "000000");

test("a first sign-in creates a learner who has yet to go through Onboarding", async () => {
  const started = await start();
  expect([started.status, started.bytes.length]).toEqual([204, 0]);
  const { body } = await enter(school.codeFor(email));
  expect(body.profile).toMatchObject({
    email,
    displayName: "",
    role: "learner",
    isModerator: false,
    areaIds: [],
    goals: [],
    pushTokens: [],
    notificationPrefs: { newPrograms: true, deadlines: true, events: true, replies: true },
  });
  expect(await createClient(school.url, body.token).get("/me")).toEqual(body.profile);
});

test("an address with spaces and capitals, and a code copied with a space, reach the same account", async () => {
  const first = await school.signIn(email);
  await start("  Learner@Example.ORG\n");
  const code = school.codeFor(email);
  expect((await enter(` ${code.slice(0, 3)} ${code.slice(3)}`, "LEARNER@example.org ")).body.profile.id).toBe(first.id);
});

test.each(["", "learner", "a@example.org, b@example.org", "a@example.org\r\nBcc: b@example.org"])(
  "%j is refused as an address",
  async (address) => {
    expect(await outcome(start(address))).toMatch(/^400 invalid_input: email/);
  },
);

test("a code works once, also when it is sent ten times at the same moment", async () => {
  await start();
  const answers = await Promise.all(Array.from({ length: 10 }, () => enter(school.codeFor(email))));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("a code lasts ten minutes and no longer", async () => {
  await start();
  await start("other@example.org");
  school.advance(9 * MINUTE);
  expect(await outcome(enter(school.codeFor(email)))).toBe("200");
  school.advance(MINUTE);
  expect(await outcome(enter(school.codeFor("other@example.org"), "other@example.org"))).toMatch(/^400 code_expired/);
});

test("the fifth try may still be right", async () => {
  await start();
  for (let count = 0; count < 4; count++) expect(await outcome(enter(wrongCode()))).toMatch(/^400 wrong_code/);
  expect(await outcome(enter(school.codeFor(email)))).toBe("200");
});

test("guesses sent together to two instances get five tries in all", async () => {
  const clients = [school.anonymous, createClient(await school.addInstance())];
  await start();
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) => enter(wrongCode(), email, clients[index % 2])),
  );
  expect(answers.filter(({ body }) => body.error.code === "wrong_code")).toHaveLength(5);
  expect(await outcome(enter(school.codeFor(email)))).toMatch(/^400 code_expired/);
});

test("one address's code does not open another account", async () => {
  await start();
  expect(await outcome(enter(school.codeFor(email), ADMIN_EMAIL))).toMatch(/^400/);
});

test("an address gets five codes in ten minutes, over two instances and a restart", async () => {
  const clients = [school.anonymous, createClient(await school.addInstance())];
  const answers = await Promise.all(Array.from({ length: 12 }, (_, index) => start(email, clients[index % 2])));
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(5);
  await school.restart();
  const refused = await start("LEARNER@example.org");
  expect(await outcome(refused)).toMatch(/^429 too_many_requests: .*10 min/);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(500);
  school.advance(10 * MINUTE);
  expect(await outcome(start())).toBe("204");
});

test("a ministry behind one network address is not locked out, though the address has a limit", async () => {
  const answers = await Promise.all(Array.from({ length: 60 }, (_, index) => start(`clerk-${index}@example.org`)));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
  const key = sign(school.server.school, "network", "127.0.0.1");
  await school.db.updateTable("rateLimits").set({ hits: 5_000 }).where("key", "=", key).execute();
  const disguised = school.anonymous.request("POST", "/auth/start", { email }, { "x-forwarded-for": "203.0.113.9" });
  expect(await outcome(disguised)).toMatch(/^429/);
});

test("the database holds neither a token nor a code", async () => {
  const { token } = await school.signIn(email);
  await start("waiting@example.org");
  const rows = await Promise.all(
    ["sessions", "signInCodes", "rateLimits"].map((table) => school.db.selectFrom(table).selectAll().execute()),
  );
  const values = rows.flat().flatMap(Object.values);
  expect(rows[1]).toHaveLength(1);
  for (const secret of [token, school.codeFor("waiting@example.org"), "waiting@example.org"])
    expect(values).not.toContain(secret);
});

test("a device's first sign-in keeps its date when it signs in again", async () => {
  const devices = () => school.db.selectFrom("devices").selectAll().where("deviceId", "=", "tablet").execute();
  await school.signIn(email, "tablet");
  const first = await devices();
  school.advance(DAY);
  await school.signIn(email, "tablet");
  expect(await devices()).toEqual(first);
});

test("signing out ends that session on every instance, and no other session", async () => {
  const [phone, tablet] = [await school.signIn(email), await school.signIn(email)];
  const elsewhere = createClient(await school.addInstance(), phone.token);
  await elsewhere.get("/me");
  await phone.post("/auth/sign-out");
  expect(await outcome(elsewhere.request("GET", "/me"))).toMatch(/^401 unauthorized/);
  expect(await outcome(tablet.request("GET", "/me"))).toBe("200");
});

test("a session in use goes on, and one left for 90 days ends", async () => {
  const [used, left] = [await school.signIn(email), await school.signIn(email)];
  school.advance(60 * DAY);
  await used.get("/me");
  school.advance(60 * DAY);
  expect(await outcome(used.request("GET", "/me"))).toBe("200");
  expect(await outcome(left.request("GET", "/me"))).toMatch(/^401 unauthorized/);
});

test("housekeeping never makes a deleted account's device miss the news", async () => {
  const user = await school.signIn(email);
  await user.delete("/me");
  school.advance(400 * DAY);
  await tidyUp(school.server.school);
  expect(await outcome(user.request("GET", "/me"))).toMatch(/^401 account_deleted/);
  expect(await school.db.selectFrom("sessions").select("userId").execute()).toEqual([{ userId: null }]);
});

test("an account that is later listed in ADMIN_EMAILS is an administrator and moderator from the next start", async () => {
  const user = await school.signIn(email);
  school.env.ADMIN_EMAILS = `${ADMIN_EMAIL}, Learner@Example.org`;
  await school.restart();
  expect(await user.get("/me")).toMatchObject({ role: "admin", isModerator: true });
});

test.each([
  ["ana@example.org", "Ana Sol <ana@example.org>", '"Sol, Ana" <Ana@Example.org>;', "'ana@example.org'"],
  ["ana@example.org", "mailto:ana%40example.org?subject=Hello", "\u200eana@example.org;", "ana@example.org."],
  ["o'neil@example.org", "o’neil@example.org", "O‘Neil@example.org"],
  ["r&d@example.org", "<R&D@example.org>"],
  ["ana@xn--mnchen-3ya.example", "ana@münchen.example", "ana@MU\u0308NCHEN.example"],
])("%s is one account, also when spelt %j", async (stored, ...spellings) => {
  const { id, email } = await school.signIn(stored);
  expect(email).toBe(stored);
  for (const spelling of spellings) {
    await start(spelling);
    expect((await enter(school.codeFor(stored), spelling)).body.profile?.id, spelling).toBe(id);
  }
});

test.each(["a@example.org, B <b@example.org>", "A <a@example.org>, B <b@example.org>", "a@b@example.org"])(
  "%j is not taken for one of its addresses",
  async (address) => {
    expect(await outcome(start(address))).toMatch(/^400 invalid_input: email/);
  },
);

test.each(["\u200b#\u200b", "\u202a#\u202c", "\u200f#", "#.", "“#”"])(
  "a code pasted as %j is accepted",
  async (pasted) => {
    await start();
    expect(await outcome(enter(pasted.replace("#", school.codeFor(email))))).toBe("200");
  },
);

test("reads go on when the session cannot be renewed, as on a full disk", async () => {
  const user = await school.signIn(email);
  school.advance(2 * DAY);
  const refusal = school.env.DATABASE_URL
    ? "alter table sessions add constraint full_disk check (false) not valid"
    : "create trigger full_disk before update on sessions begin select raise(fail, 'disk is full'); end";
  await sql.raw(refusal).execute(school.db);
  expect(await outcome(user.request("GET", "/programs"))).toBe("200");
});

test("a pile of accents in place of a code or an address is refused before it is normalised", async () => {
  const pile = "a" + "\u0301\u0316".repeat(10_000);
  const normalize = vi.spyOn(String.prototype, "normalize");
  expect(await outcome(enter(pile, pile))).toMatch(/^400 invalid_input: email.*code/);
  expect(normalize.mock.contexts).not.toContain(pile);
  normalize.mockRestore();
});
