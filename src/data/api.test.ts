import { createServer } from "node:http";
import { afterEach, expect, test } from "vitest";
import { CancelledError, createConnection, NoAnswerError, SILENCE_MS } from "@/offline/connection";
import { createVirtualClock } from "../../tests/support/virtualClock";
import { createApi } from "./api";

const OURS = { "X-Api-Version": "1" };
const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

/** `routes` maps a path to its handler. `/health` answers as our server unless it is given too. */
async function apiTo(routes) {
  const handlers = { "/health": (response) => response.writeHead(204, OURS).end(), ...routes };
  const server = createServer((request, response) => handlers[request.url](response));
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  const clock = createVirtualClock();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const connection = createConnection({ serverUrl, fetch, clock, random: { fraction: () => 1 } });
  const rejections = [];
  const api = createApi(connection, { token: "token", onRejected: (code) => rejections.push(code) });
  cleanups.push(connection.stop, () => server.close().closeAllConnections());
  return { api, clock, handlers, rejections };
}

test.each([
  ["a portal's page", (response) => response.end("<html>Sign in to the Wi-Fi</html>")],
  ["a proxy's 401", (response) => response.writeHead(401).end('{"error":{"code":"account_deleted"}}')],
  ["a redirect", (response) => response.writeHead(302, { ...OURS, Location: "/health" }).end()],
  ["a body that ends early", (response) => response.writeHead(200, OURS).end('{"items":[')],
  ["an empty 200", (response) => response.writeHead(200, OURS).end()],
  ["a dropped connection", (response) => response.destroy()],
])("%s is not taken for the server's answer, and signs nobody out", async (_kind, handler) => {
  const { api, rejections } = await apiTo({ "/me": handler });
  await expect(api.call("GET /me")).rejects.toBeInstanceOf(NoAnswerError);
  expect(rejections).toEqual([]);
});

test("one failed call does not put the app offline while /health answers", async () => {
  const { api } = await apiTo({ "/me": (response) => response.destroy() });
  await expect(api.call("GET /me")).rejects.toBeInstanceOf(NoAnswerError);
  expect(await api.probe()).toBe(true);
  expect(api.reachable.get()).toBe(true);
});

test("the app does not stay offline when the server returns without a network event", async () => {
  const { api, clock, handlers } = await apiTo({ "/health": (response) => response.end("portal") });
  expect(await api.probe()).toBe(false);
  expect(api.reachable.get()).toBe(false);

  handlers["/health"] = (response) => response.writeHead(204, OURS).end();
  await clock.advance(clock.pending()[0]);
  await expect.poll(api.reachable.get, { timeout: 20_000 }).toBe(true);
});

test("a server that accepts and never answers does not hold a call beyond 15 s", async () => {
  const { api, clock } = await apiTo({ "/me": () => {} });
  const outcome = api.call("GET /me").catch((error) => error);
  expect(clock.pending()).toEqual([15_000]);
  await clock.advance(SILENCE_MS);
  expect(await outcome).toBeInstanceOf(NoAnswerError);
});

test("a body that stalls does not hang its reader", async () => {
  const { api, clock } = await apiTo({ "/file": (response) => response.writeHead(200, OURS).write("a") });
  const reply = await api.open("GET /file");
  await reply.read();
  const outcome = reply.read().catch((error) => error);
  await clock.advance(SILENCE_MS);
  expect(await outcome).toBeInstanceOf(NoAnswerError);
});

test("a cancelled call is not mistaken for a lost connection", async () => {
  const { api } = await apiTo({ "/me": () => {} });
  const controller = new AbortController();
  const outcome = api.call("GET /me", { signal: controller.signal }).catch((error) => error);
  controller.abort();
  expect(await outcome).toBeInstanceOf(CancelledError);
});

test("our server's refusal does not lose its code or its Retry-After", async () => {
  const refuse = (status, code) => (response) =>
    response.writeHead(status, { ...OURS, "Retry-After": "7" }).end(JSON.stringify({ error: { code, message: "No" } }));
  const { api, rejections } = await apiTo({
    "/busy": refuse(429, "slow_down"),
    "/me": refuse(401, "account_deleted"),
  });
  await expect(api.call("GET /busy")).rejects.toMatchObject({ status: 429, code: "slow_down", retryAfterMs: 7_000 });
  await expect(api.call("GET /me")).rejects.toMatchObject({ status: 401 });
  expect(rejections).toEqual(["account_deleted"]);
});
