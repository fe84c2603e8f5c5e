import { expect, test } from "vitest";
import { startSchool } from "../testing";
import { accessTable } from "../testing/accessTable";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

const post = (user, path, body) =>
  fetch(school.url + path, {
    method: "POST",
    headers: { authorization: `Bearer ${user.token}`, "content-type": "application/json" },
    body,
  }).then(async (reply) => [reply.status, (await reply.json()).error]);

test("an account that writes without pause is told to wait, and nobody else and nothing else is", async () => {
  const [busy, other] = [await school.learner(), await school.learner()];
  const write = (user) => user.request("PUT", "/progress", { progress: [], attempts: [] });
  const statuses = [];
  for (let count = 0; count < 600; count += 1) statuses.push((await write(busy)).status);
  expect(new Set(statuses)).toEqual(new Set([200]));

  const refused = await write(busy);
  expect([refused.status, refused.body.error.code]).toEqual([429, "too_many_requests"]);
  expect(await outcome(write(other))).toBe("200");
  expect(await outcome(busy.request("GET", "/progress"))).toBe("200");
  expect(await outcome(busy.request("PATCH", "/me", { level: "advanced" }))).toBe("200");
  school.advance(Number(refused.headers.get("retry-after")) * 1000);
  expect(await outcome(write(busy))).toBe("200");
});

test("only the calls that lead to a session write without the limit for each account", () => {
  const open = accessTable.filter(({ route, statuses: [nobody] }) => !route.startsWith("GET ") && nobody !== 401);
  expect(open.filter(({ route }) => !route.startsWith("POST /auth/"))).toEqual([]);
});

test("a body of countless small values is refused before it is parsed, and commas in text are not values", async () => {
  const learner = await school.learner();
  expect(await post(learner, "/enrollments", `[${"[],".repeat(60_000)}`)).toMatchObject([
    413,
    { code: "too_large", params: { max: 20_000 } },
  ]);
  const [status] = await post(learner, "/enrollments", JSON.stringify({ programId: '\\",[{'.repeat(25_000) }));
  expect(status).toBe(400);
});

test("an upload with countless different keys is refused before it is parsed, and one that repeats a few is not", async () => {
  const learner = await school.learner();
  const send = (name) =>
    learner.request("PUT", "/progress", { more: Array.from({ length: 30_000 }, (_, index) => ({ [name(index)]: 0 })) });
  expect((await send((index) => `k${index}`)).body.error).toMatchObject({ code: "too_large", reason: "keys" });
  expect((await send((index) => `k${index % 100}`)).status).toBe(200);
});

test("a body beyond its route's size is refused with that size", async () => {
  const [status, { message }] = await post(await school.learner(), "/enrollments", JSON.stringify("x".repeat(300_000)));
  expect([status, message]).toEqual([413, "This request is too large. It can be at most 256 kB."]);
});

test("a pile of accents, which takes minutes to normalise, is refused, and real stacked accents are not", async () => {
  const learner = await school.learner();
  const piled = await learner.request("PATCH", "/me", { goals: [`a${"\u0301\u0323".repeat(20)}`] });
  expect([piled.status, piled.body.error.message]).toEqual([400, expect.stringContaining("Type it again")]);
  expect((await learner.patch("/me", { goals: ["Vie\u0323\u0302t"] })).goals).toEqual(["Việt"]);
});

test("browsers are told to keep to HTTPS only where the school has it", async () => {
  const secure = await startSchool({ PUBLIC_URL: "https://learn.example.org" });
  const policyOf = async ({ url }) => (await fetch(`${url}/health`)).headers.get("strict-transport-security");
  expect([await policyOf(school), await policyOf(secure).finally(secure.close)]).toEqual([null, "max-age=31536000"]);
});
