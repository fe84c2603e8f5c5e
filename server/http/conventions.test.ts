import { once } from "node:events";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { Agent, request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { brotliCompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { startServer } from "../main";
import { readSettings } from "../settings";
import { sign } from "../signing";
import { createClient } from "../testing";
import { scratchFolder } from "../testing/pal";
import { outcome, withSchool } from "../testing/suite";
import { SCREEN_ROOTS } from "./webApp";

let school;
withSchool("all", (started) => (school = started), { TRUST_PROXY: "127.0.0.1" });

const json = { "content-type": "application/json" };

test.each([
  ["an unknown address", "/nowhere", {}, 404],
  ["an unknown method", "/health", { method: "PUT" }, 404],
  ["a missing token", "/me", {}, 401],
  ["a broken escape", "/programs/%E0%A4%A", {}, 400],
  ["broken JSON", "/auth/start", { method: "POST", headers: json, body: "{" }, 400],
  [
    "another content type",
    "/auth/start",
    { method: "POST", headers: { "content-type": "text/xml" }, body: "<a/>" },
    415,
  ],
  ["oversized headers", "/health", { headers: { cookie: "x".repeat(20_000) } }, 431],
])("%s gets the version header and the usual error", async (_case, path, init, status) => {
  const response = await fetch(school.url + path, init);
  expect([response.status, response.headers.get("x-api-version")]).toEqual([status, "1"]);
  expect(await response.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
});

test("so does a line that is no request at all", async () => {
  const socket = connect(school.server.port, "127.0.0.1");
  socket.write("hello\r\n\r\n");
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*X-Api-Version: 1\r\n.*"bad_request"/s);
});

test("/health answers GET and HEAD without a token or a query", async () => {
  const statements = await school.statementsOf(async () => {
    for (const method of ["GET", "HEAD"])
      expect(await outcome(school.anonymous.request(method, "/health"))).toBe("204");
  });
  expect(statements).toEqual([]);
});

test("a call without a body may still name JSON as its type", async () => {
  expect(await outcome((await school.learner()).request("POST", "/auth/sign-out", undefined, json))).toBe("204");
});

test("a client that offers HTTP/2, as curl and Java do, is answered in HTTP/1.1 on a connection that stays usable", async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const offer = { connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "http2-settings": "AAMAAABk" };
  const headers = { ...offer, ...json, authorization: `Bearer ${(await school.learner()).token}` };
  async function call(method, body) {
    const sent = request(`${school.url}/me`, { method, headers, agent }).end(JSON.stringify(body));
    const [response] = await once(sent, "response");
    return [response.statusCode, JSON.parse(await text(response)).level, sent.reusedSocket];
  }
  expect(await call("GET")).toEqual([200, "beginner", false]);
  expect(await call("PATCH", { level: "advanced" })).toEqual([200, "advanced", true]);
  expect(await call("GET")).toEqual([200, "advanced", true]);
});

test("behind a trusted proxy, limits count the address that the proxy saw", async () => {
  await school.anonymous.request(
    "POST",
    "/auth/start",
    { email: "far@example.org" },
    { "x-forwarded-for": "198.51.100.1, 203.0.113.9" },
  );
  const key = sign(school.server.school, "network", "203.0.113.9");
  expect(await school.db.selectFrom("rateLimits").select("hits").where("key", "=", key).execute()).toEqual([
    { hits: 1 },
  ]);
});

test("the OpenAPI document describes each route, its input and whether it needs the token", async () => {
  const { paths } = await school.admin.get("/openapi.json");
  expect(paths["/auth/start"].post.security).toEqual([]);
  expect(paths["/admin/programs"].post.requestBody.content["application/json"].schema.required).toContain("title");
  expect(Object.keys(paths)).toContain("/media/{path}");
  expect(
    Object.values(paths)
      .flatMap(Object.values)
      .filter(({ summary }) => !summary),
  ).toEqual([]);
});

test("the web build is served precompressed, cached by its names, and for any screen's address", async () => {
  const webDir = join(await scratchFolder(), ".hidden", "web");
  const script = `entry-${"0a".repeat(16)}.js`;
  await mkdir(webDir, { recursive: true });
  const files = {
    "index.html": "<!doctype html>",
    "sw.js": "// worker",
    [script]: "// app",
    [`${script}.br`]: brotliCompressSync("// app"),
    "../outside.txt": "private",
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(webDir, name), content);
  const server = await startServer(readSettings(school.env), { webDir });
  onTestFinished(() => server.close());
  const client = createClient(`http://127.0.0.1:${server.port}`);

  async function open(path, accept = "text/html") {
    const { status, headers, bytes } = await client.request("GET", path, undefined, {
      accept,
      "accept-encoding": "br",
    });
    expect(headers.get("x-api-version")).toBe("1");
    return status === 200 ? [bytes.toString(), headers.get("cache-control"), headers.get("content-encoding")] : status;
  }
  const page = ["<!doctype html>", "no-cache", null];
  for (const path of ["/", "/catalog?q=a.b", "/lesson/a/b"])
    expect([await open(path), await open(path, "*/*")]).toEqual([page, page]);
  expect(await open("/nowhere")).toEqual(page);
  expect([await open("/nowhere", "*/*"), await open("/programs/a/b", "*/*")]).toEqual([404, 404]);
  expect(await open("/sw.js")).toEqual(["// worker", "no-cache", null]);
  expect(await open(`/${script}`)).toEqual(["// app", "public, max-age=31536000, immutable", "br"]);
  expect([await open("/gone.js"), await open("/nowhere", "application/json"), await open("/programs")]).toEqual([
    404, 404, 401,
  ]);
  expect(await open("/..%2Foutside.txt")).toBeGreaterThanOrEqual(400);
});

test("the server knows every screen's address", async () => {
  const names = [...(await readdir("app")), ...(await readdir("app/(tabs)"))].filter((name) => /^[a-z]/.test(name));
  const roots = names.map((name) => name.replace(/^index\.tsx$|\.tsx$/, ""));
  expect(new Set(SCREEN_ROOTS)).toEqual(new Set(roots));
});
