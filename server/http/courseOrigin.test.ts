import { once } from "node:events";
import { get } from "node:http";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../settings";
import { startSchool } from "../testing";
import { spawnPal } from "../testing/pal";

const BEHIND_HTTPS = { PUBLIC_URL: "https://learn.example.org" };

async function open(settings) {
  const school = await startSchool(settings);
  onTestFinished(() => school.close());
  return school;
}

const portOf = async (school) => (await school.anonymous.get("/course-player/origin")).port;

function askAs(host, school, path) {
  return new Promise((resolve) => {
    get(school.url + path, { headers: { host, authorization: `Bearer ${school.admin.token}` } }, async (reply) => {
      resolve({ status: reply.statusCode, headers: reply.headers, text: (await reply.toArray()).join("") });
    });
  });
}

test("each school on a computer has its own port for courses, and keeps it through a restart", async () => {
  const [first, second] = [await open(), await open()];
  const port = await portOf(first);
  expect(await portOf(second)).not.toBe(port);
  await first.restart();
  expect(await portOf(first)).toBe(port);
});

test("a school starts although something else has taken its port for courses", async () => {
  const school = await open();
  const usual = await portOf(school);
  await school.stop();
  const other = createServer().listen(usual, "127.0.0.1");
  onTestFinished(() => void other.close());
  await once(other, "listening");
  await school.restart();
  expect(await portOf(school)).not.toBe(usual);
  expect((await fetch(`http://127.0.0.1:${await portOf(school)}/sw.js`)).status).toBe(200);
});

test("the courses' origin has the player and nothing else, and its policy is on every reply", async () => {
  const origin = `http://127.0.0.1:${await portOf(await open())}`;
  const statuses = {
    "/a1/host.html?worker": 200,
    "/a1/scorm12.js": 200,
    "/": 404,
    "/health": 404,
    "/constructor": 404,
  };
  for (const [path, status] of Object.entries(statuses)) {
    const reply = await fetch(origin + path);
    expect([path, reply.status]).toEqual([path, status]);
    expect(reply.headers.get("content-security-policy")).toContain("default-src 'self'");
  }
});

test("behind a proxy, the host of CONTENT_URL gets the player but not the API, and only the app may frame it", async () => {
  const school = await open({ ...BEHIND_HTTPS, CONTENT_URL: "https://courses.learn.example.org/" });
  expect(await school.anonymous.get("/course-player/origin")).toEqual({ origin: "https://courses.learn.example.org" });
  const host = await askAs("courses.learn.example.org", school, "/a1/host.html");
  expect(host.headers["content-security-policy"]).toContain("frame-ancestors 'self' https://learn.example.org");
  expect((await askAs("courses.learn.example.org", school, "/me")).status).toBe(404);
  expect((await askAs("learn.example.org", school, "/me")).status).toBe(200);
  expect((await askAs("learn.example.org", school, "/a1/host.html")).status).toBe(404);
});

test.each(["https://learn.example.org", "http://courses.learn.example.org", "https://learn.example.org/courses"])(
  "CONTENT_URL cannot be %s beside an HTTPS school",
  (CONTENT_URL) => expect(() => readSettings({ ...BEHIND_HTTPS, CONTENT_URL })).toThrow(/^CONTENT_URL must be/),
);

test("behind HTTPS without CONTENT_URL the operator is told, before the usual last line", async () => {
  const pal = await spawnPal([], BEHIND_HTTPS);
  await pal.address();
  expect(pal.output()).toMatch(/CONTENT_URL is not set.*\nListening on .*\n.* is at https:\/\/learn.example.org\n$/);
});
