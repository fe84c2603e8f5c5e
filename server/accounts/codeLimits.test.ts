import { expect, test, vi } from "vitest";
import { refuse } from "../http/errors";
import { outcome, withSchool } from "../testing/suite";
import { codeDigits, codeLimits } from "./codeLimits";

const MINUTE = 60_000;
const DAY = 86_400_000;
const [STRANGER, OFFICE] = ["203.0.113.9", "198.51.100.1"];
const email = "owner@example.org";
let school;
withSchool("each", (started) => (school = started), { TRUST_PROXY: "127.0.0.1", LOG_LEVEL: "silent" });

const call = (path, ip, body) =>
  outcome(school.anonymous.request("POST", path, { email, ...body }, { "x-forwarded-for": ip }));
const start = (ip, body) => call("/auth/start", ip, body);
const enter = (ip, code, body) => call("/auth/code", ip, { code, ...body });
async function guessWrong(ip, times, body) {
  for (let count = 0; count < times; count++) await enter(ip, "1234567", body);
}

test("a year of guessing at one address, from any number of networks, succeeds with odds under 1 in 1,000", () => {
  const triesPerCode = 2 * codeLimits.tries;
  // The most guesses that codes of at most this length can take: those made so far, and every try of those open.
  const mostGuesses = new Map();
  const counts = Array.from({ length: 16 }, (_, power) => [10 ** power / 2 - 1, 10 ** power - 1]).flat();
  const states = [...Array(100).keys(), ...counts.filter((count) => count >= 100)];
  for (const wrong of states) {
    for (const open of states) {
      const digits = codeDigits(wrong, open);
      mostGuesses.set(digits, Math.max(mostGuesses.get(digits) ?? 0, wrong + (open + 1) * triesPerCode));
    }
  }
  const oddsPerMemory = [...mostGuesses].reduce((sum, [digits, guesses]) => sum + guesses / 10 ** digits, 0);
  const memoriesInAYear = Math.ceil((366 * DAY) / codeLimits.memoryMs) + 1;
  expect(oddsPerMemory * memoriesInAYear).toBeLessThan(1 / 2_000);
});

test("wrong guesses count across codes and sign-ins, lengthen the next code, and are forgotten in time", async () => {
  for (let round = 0; round < 2; round++) {
    await start(STRANGER);
    expect(school.codeFor(email)).toHaveLength(6);
    await guessWrong(STRANGER, 5);
    school.advance(DAY);
  }
  await school.signIn(email);
  await school.signIn(email);
  expect(school.codeFor(email)).toHaveLength(10);
  school.advance(codeLimits.memoryMs);
  await school.signIn(email);
  expect(school.codeFor(email)).toHaveLength(6);
});

test("short codes cannot be collected first, and one code takes ten guesses from all networks together", async () => {
  const networks = Array.from({ length: 12 }, (_, index) => `203.0.113.${index + 20}`);
  await start(STRANGER);
  const answers = await Promise.all([...networks, ...Array(8).fill(STRANGER)].map((ip) => enter(ip, "1234567")));
  expect(answers.filter((answer) => answer.includes("wrong_code")).length).toBeLessThanOrEqual(2 * codeLimits.tries);

  const other = { email: "other@example.org" };
  await Promise.all(networks.slice(0, 5).map((ip) => start(ip, other)));
  await start(STRANGER, other);
  expect(school.codeFor(other.email)).toHaveLength(10);
});

test.each([
  ["another network", STRANGER, {}],
  ["her own network", OFFICE, { deviceId: "her-new-phone" }],
])(
  "a stranger's requests and guesses from %s keep neither her code nor a new one from the owner",
  async (_, ip, own) => {
    await start(OFFICE, own);
    const hers = school.codeFor(email);
    while ((await start(ip)) === "204") await guessWrong(ip, 6);
    expect(await enter(OFFICE, hers, own)).toBe("200");
    expect(await start(OFFICE, own)).toBe("204");
    await guessWrong(ip, 6);
    expect(await enter(OFFICE, school.codeFor(email), own)).toBe("200");
  },
);

test("one network cannot fill a mailbox by naming new devices, nor keep out a device that signed in before", async () => {
  const { deviceId } = await school.signIn(email);
  let mailed = 0;
  while ((await start(`2001:db8::${mailed + 1}`, { deviceId: `device-${mailed}` })) === "204") mailed += 1;
  expect(mailed).toBe(codeLimits.perNetwork);
  expect(await start("2001:db8::ffff", { deviceId })).toBe("204");
});

test("a code asked for on one network works on the next, and a Resend replaces it", async () => {
  await start(OFFICE);
  const first = school.codeFor(email);
  school.advance(MINUTE);
  await start(OFFICE);
  expect(await enter(OFFICE, first)).toMatch(/^400 wrong_code/);
  expect(await enter("192.0.2.7", school.codeFor(email))).toBe("200");
});

test("a client that has codes sent to hundreds of addresses is stopped, and its network's staff are not", async () => {
  const staff = await school.learner();
  const flood = (index) => ({ email: `victim-${index}@example.org` });
  await start(OFFICE, flood(0));
  const nearlyAll = { hits: codeLimits.unansweredPrinted.hits - 2 };
  await school.db.updateTable("rateLimits").set(nearlyAll).where("key", "like", "%:new:other").execute();
  const answers = await Promise.all(Array.from({ length: 20 }, (_, index) => start(OFFICE, flood(index + 1))));
  expect(answers.filter((answer) => answer === "204")).toHaveLength(2);

  expect(await start(OFFICE, { email: staff.email })).toBe("204");
  expect(await start(OFFICE, { email: "new-clerk@example.org", deviceId: "clerks-phone" })).toBe("204");
  // Only unanswered codes count, so a whole ministry can sign in.
  expect(await enter(OFFICE, school.codeFor(flood(0).email), flood(0))).toBe("200");
  expect(await start(OFFICE, flood(99))).toBe("204");
});

async function unanswered() {
  const allowances = await school.db.selectFrom("rateLimits").select("hits").where("key", "like", "%:new:%").execute();
  return allowances.reduce((sum, { hits }) => sum + hits, 0);
}

test("an address that is sent code after code draws on the network's allowance each time, until it signs in", async () => {
  for (let count = 0; count < 3; count++) await start(OFFICE);
  expect(await unanswered()).toBe(3);
  await enter(OFFICE, school.codeFor(email));
  expect(await unanswered()).toBe(0);
});

test("a mail server that is down does not use up a ministry's allowance", async () => {
  vi.spyOn(school.server.school.mailer, "sendCode").mockRejectedValue(refuse(502, "mail_failed"));
  expect(await start(OFFICE)).toMatch(/^502/);
  expect(await unanswered()).toBe(0);
});
