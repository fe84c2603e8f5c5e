import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { afterAll, beforeAll, expect, test } from "vitest";
import { SITE_SETTINGS } from "./passkeys/softwareKey.testing";
import { startSchool } from "./testing";
import { buildScene } from "./testing/accessScene";
import { accessTable } from "./testing/accessTable";
import { everyRow } from "./testing/everyRow";

const ROLES = ["nobody", "learner", "otherLearner", "admin"];
const registered = new Set();
let school, unspentScene;

function noteRoutes({ fastify }) {
  fastify.addHook("onRoute", ({ method, url }) => {
    // Until the web app is built, "/" stands in for its route.
    for (const verb of [method].flat()) if (verb !== "HEAD") registered.add(`${verb} ${url === "/" ? "/*" : url}`);
  });
}

beforeAll(async () => {
  subscribe("fastify.initialization", noteRoutes);
  school = await startSchool(SITE_SETTINGS);
  unsubscribe("fastify.initialization", noteRoutes);
});
afterAll(() => school.close());

const isRead = ({ route }) => route.startsWith("GET ");
const nameOf = ({ route, id, file, query, body }) =>
  [route, id, file, query, typeof body === "object" && Object.keys(body)[0]].filter(Boolean).join(" · ");

async function call({ route, id, file, query, body, send }, scene, role, verb) {
  const caller = scene.callers[role];
  if (send) return send(scene, caller);
  const [method, pattern] = route.split(" ");
  const path = file ? pattern.replace(/\*|:path/, scene.files[file]) : pattern.replace(":id", scene.ids[id]);
  const payload = typeof body === "function" ? await body(scene, caller) : body;
  return caller.request(verb ?? method, query ? `${path}?${query}` : path, payload);
}

const secretsIn = ({ bytes }, { secrets }) => Object.keys(secrets).filter((name) => bytes.includes(secrets[name].text));

/** Without what the scheduler and the sign-in steps write by themselves. */
async function lastingRows() {
  const { announcements, notifications, rateLimits, passkeyChallenges, ...rest } = await everyRow(school.db);
  return rest;
}

test("no route is missing from the table, and no row outlives its route", () => {
  expect([...registered].sort()).toEqual([...new Set(accessTable.map(({ route }) => route))].sort());
});

test("each secret shows somewhere to those who may see it, so the search for leaks is not blind", async () => {
  const scene = (unspentScene ??= await buildScene(school));
  const seen = new Set();
  for (const access of accessTable.filter(isRead)) {
    for (const role of ROLES) secretsIn(await call(access, scene, role), scene).forEach((name) => seen.add(name));
  }
  const shown = Object.keys(scene.secrets).filter((name) => scene.secrets[name].for.length > 0);
  expect([...seen].sort()).toEqual(shown.sort());
});

// Reads go first, while their scene is on the first page of every list.
const rows = [...accessTable.filter(isRead), ...accessTable.filter((access) => !isRead(access))];

test.each(rows.map((access) => [nameOf(access), access]))("%s", async (_name, access) => {
  const scene = (unspentScene ??= await buildScene(school));
  if (access.spendsScene || access.route.startsWith("DELETE ")) unspentScene = undefined;
  const expected = Object.fromEntries(ROLES.map((role, index) => [role, access.statuses[index]]));

  async function check(role) {
    const answer = await call(access, scene, role);
    expect(answer.status, `${role} got ${answer.bytes.subarray(0, 200)}`).toBe(expected[role]);
    const leaks = secretsIn(answer, scene).filter((name) => !scene.secrets[name].for.includes(role));
    expect(leaks, `leaked to ${role}`).toEqual([]);
    if (!/ \/(admin\/|me$|me\/|auth\/)/.test(access.route)) expect(String(answer.bytes)).not.toContain("@example.org");
    if (isRead(access) && expected[role] >= 400 && !access.send) {
      expect((await call(access, scene, role, "HEAD")).status).toBeGreaterThanOrEqual(400);
    }
  }

  const before = await lastingRows();
  for (const role of ROLES.filter((role) => expected[role] >= 400)) await check(role);
  expect(await lastingRows(), "a refused call changed something").toEqual(before);
  for (const role of ROLES.filter((role) => expected[role] < 400)) await check(role);
});
