import { afterAll, beforeAll, expect, test } from "vitest";
import { createApi } from "@/data/api";
import { openSavedCatalog, saveCatalog } from "@/data/savedCatalog";
import { createConnection } from "@/offline/connection";
import { createSavedReplies } from "@/offline/savedReplies";
import { systemClock } from "@/offline/systemClock";
import { createProgram, quizLesson, startSchool } from "../../server/testing";
import { createMemoryDisk } from "../support/memoryStore";
import { seededRandom } from "../support/seededRandom";

const PROGRAMS = 56;
const statuses = [];
let school, connection, learner, device, areas;

async function notingFetch(url, init) {
  const reply = await fetch(url, init);
  statuses.push(reply.status);
  return reply;
}

beforeAll(async () => {
  school = await startSchool();
  learner = await school.learner();
  await createProgram(school.admin, { title: "E-government budget", areaIds: ["integrity"], lessons: [quizLesson()] });
  school.advance(1_000);
  // Long enough to need a second page.
  const wordy = { description: "word ".repeat(990), outcomes: Array(20).fill("aim ".repeat(70)) };
  for (let count = 1; count < PROGRAMS; count += 1) await createProgram(school.admin, wordy);
  areas = (await learner.get("/areas")).items;
  const random = seededRandom("1");
  connection = createConnection({ serverUrl: school.url, fetch: notingFetch, clock: systemClock, random });
  device = {
    api: createApi(connection, { token: learner.token, onRejected() {} }),
    savedReplies: createSavedReplies(createMemoryDisk().open(), "owner"),
  };
  await saveCatalog(device);
});

afterAll(async () => {
  connection.stop();
  await school.close();
});

test.each([
  {},
  { q: "budgets" },
  { q: "egovernment" },
  { q: "integrty" },
  { format: "quiz" },
  { q: "a budget aim", match: "any" },
])("offline, %j finds what the server finds, beyond the first 50 programs", async (search) => {
  const catalog = await openSavedCatalog(device.savedReplies, areas);
  const { items } = await learner.get(`/programs?${new URLSearchParams({ ...search, limit: 200 })}`);
  expect(items.map(({ title }) => title)).toContain("E-government budget");
  expect([catalog.whole, await catalog.search(search)]).toEqual([true, items]);
});

test("an unchanged catalog is not fetched again, and a page that was lost is owned up to and then restored", async () => {
  await saveCatalog(device);
  expect(statuses).toEqual([200, 200, 304, 304]);

  await device.savedReplies.remove("/published-programs/2");
  expect((await openSavedCatalog(device.savedReplies, areas)).whole).toBe(false);
  await saveCatalog(device);
  expect(await (await openSavedCatalog(device.savedReplies, areas)).search({})).toHaveLength(PROGRAMS);
});
