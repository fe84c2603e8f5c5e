import { beforeAll, describe, expect, test } from "vitest";
import { countWaiting, coursesOf, queueStatusOf } from "@/offline/sync";
import { caseStudyLesson } from "../../server/testing";
import { startDevice } from "./support/device";
import { enrolledIn, learnerOf, manyVideos, onServer, play } from "./support/programs";
import { learnerWithPhone, school } from "./support/sharedSchool";
import { serverFailure, silence, strangerReply } from "./support/wire";

const DAY_MS = 86_400_000;
const sizesOf = (device) => device.uploads().map(({ progress, attempts }) => progress.length + attempts.length);

describe("a long queue", () => {
  let videos;
  beforeAll(async () => void (videos = await manyVideos(school, 2_000, 100)));

  async function phoneWithWaiting(count) {
    const lessons = videos.slice(0, count);
    const phone = await startDevice(school, (await learnerOf(school, lessons)).email);
    phone.goOffline();
    for (const lesson of lessons) await play(phone.engine, lesson, 0, 4);
    await phone.clock.advance(600_000);
    phone.log = [];
    return phone;
  }

  test("2,000 items fit in 2 MB, cost one key each to save, and leave in four uploads", async () => {
    const phone = await phoneWithWaiting(2_000);
    expect(queueStatusOf(phone.state, false)).toMatchObject({ headline: "offline", count: 2_000 });
    expect(Buffer.byteLength([...phone.disk.data].flat().join(""))).toBeLessThan(2_000_000);

    phone.tab.store.calls.length = 0;
    await play(phone.engine, videos[0], 4, 6);
    expect(phone.tab.store.calls.map(({ op }) => op)).toEqual(["get", "set"]);

    await phone.goOnline();
    expect(sizesOf(phone)).toEqual([500, 500, 500, 500]);
    expect(queueStatusOf(phone.state, true).headline).toBe("saved");
  });

  test("fault 12: when the third batch fails, the first two stay sent and the rest follows in halves", async () => {
    const phone = await phoneWithWaiting(2_000);
    phone.network = ({ method }, pass) => (method === "PUT" && phone.uploads().length === 3 ? serverFailure() : pass());
    await phone.clock.advance(120_000);

    expect(sizesOf(phone)).toEqual([500, 500, 500, 250, 250, 250, 250]);
    expect((await onServer(phone.user)).progress).toHaveLength(2_000);
    expect(countWaiting(phone.state)).toBe(0);
  });

  test("a proxy that refuses bodies above 8 kB does not jam the queue", async () => {
    const phone = await phoneWithWaiting(200);
    phone.network = ({ body = "" }, pass) => (body.length > 8_000 ? strangerReply(413) : pass());
    await phone.clock.advance(120_000);
    expect((await onServer(phone.user)).progress).toHaveLength(200);
  });

  test("a link too slow to carry a full batch within the timeout does not jam the queue", async () => {
    const phone = await phoneWithWaiting(200);
    phone.network = ({ body = "" }, pass) => (body.length > 15_000 ? silence() : pass());
    await phone.clock.advance(300_000);
    expect((await onServer(phone.user)).progress).toHaveLength(200);
  });

  test("one item that a filter always blocks holds back no other, and stays in the queue", async () => {
    const phone = await phoneWithWaiting(40);
    phone.network = ({ body = "" }, pass) => (body.includes(videos[7].id) ? strangerReply(403) : pass());
    await phone.clock.advance(600_000);
    expect((await onServer(phone.user)).progress).toHaveLength(39);
    expect(queueStatusOf(phone.state, true)).toMatchObject({ headline: "retrying", count: 1 });
  });

  test("a full disk keeps no batch from the server", async () => {
    const phone = await phoneWithWaiting(600);
    phone.tab.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
    await phone.goOnline();
    expect((await onServer(phone.user)).progress).toHaveLength(600);
    expect(phone.state.storageFailure).toBe("write");
  });

  test("a failed read of one part of a long history is not taken for the whole, and is tried again", async () => {
    const phone = await phoneWithWaiting(1_100);
    phone.tab.store.kill();
    const { engine, store } = phone.prepareTab();
    let reads = 0;
    store.fault = ({ op }) => (op === "getMany" && (reads += 1) % 2 === 0 ? "fail" : undefined);
    await engine.start();
    await phone.settle();
    expect(engine.state.get()).toMatchObject({ loaded: false, storageFailure: "read" });

    store.fault = () => undefined;
    await phone.clock.advance(60_000);
    expect([engine.state.get().loaded, countWaiting(engine.state.get())]).toEqual([true, 1_100]);
  });

  test("a cold start takes two calls to the store for hundreds of records", async () => {
    const phone = await phoneWithWaiting(600);
    phone.tab.store.kill();
    const { engine, store } = phone.prepareTab();
    await engine.start();
    await phone.settle();
    expect(store.calls.map(({ op }) => op)).toEqual(["keys", "getMany"]);
    expect([coursesOf(engine.state.get()).length, countWaiting(engine.state.get())]).toEqual([6, 600]);
  });
});

test("no request is above 256 kB, counted in bytes and not in letters", async () => {
  const { user, lessons } = await enrolledIn(school, Array(20).fill(caseStudyLesson({ attachments: {} })));
  const phone = await startDevice(school, user.email);
  for (const lesson of lessons) await phone.engine.saveReflection(lesson, "学".repeat(10_000), {});
  await phone.engine.syncNow();
  expect(sizesOf(phone)).toEqual([8, 8, 4]);
  expect(Math.max(...phone.log.map(({ body = "" }) => Buffer.byteLength(body)))).toBeLessThanOrEqual(256_000);
});

test("with nothing changed there is no upload, and the read is a 304", async () => {
  const { phone, simulation } = await learnerWithPhone();
  await phone.engine.completeSimulation(simulation);
  await phone.engine.syncNow();
  phone.log = [];
  await phone.restart();
  await phone.clock.advance(DAY_MS);
  expect(phone.log).toMatchObject([
    { method: "GET", path: expect.stringMatching(/^\/progress\/changes/), status: 304 },
  ]);
});

test("fault 12: a server that returns after three days gets the work without any network event", async () => {
  const { phone, simulation, user } = await learnerWithPhone();
  phone.goOffline();
  await phone.engine.completeSimulation(simulation);
  await phone.clock.advance(3 * DAY_MS);
  expect(Math.max(...phone.clock.pending())).toBeLessThanOrEqual(30_000);

  phone.network = undefined;
  await phone.clock.advance(30_000);
  expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
});

test("a busy server's Retry-After is honoured, also while the learner goes on saving", async () => {
  const { phone, video } = await learnerWithPhone();
  phone.network = () => serverFailure({ "Retry-After": "120" });
  for (let second = 0; second < 100; second += 5) {
    await play(phone.engine, video, second, second + 5);
    await phone.clock.advance(5_000);
  }
  expect(phone.uploads()).toHaveLength(1);
  phone.network = undefined;
  await phone.clock.advance(30_000);
  expect(countWaiting(phone.state)).toBe(0);
});

describe("fault 17: something other than our server", () => {
  test.each([
    ["a portal's sign-in page", () => strangerReply(200)],
    ["a portal's 401", () => strangerReply(401)],
    ["a portal's empty JSON", () => strangerReply(200, '{"results":[],"progress":[],"attempts":[],"enrollments":[]}')],
    ["a server that accepts and never answers", silence],
  ])("starting behind %s signs nobody out, clears no flag and replaces nothing", async (_name, network) => {
    const { phone, simulation, user } = await learnerWithPhone();
    await phone.engine.completeSimulation(simulation);
    const stored = new Map(phone.disk.data);
    phone.network = network;
    await phone.restart();
    expect(coursesOf(phone.state)).toMatchObject([{ percent: 25 }]);

    await phone.clock.advance(600_000);
    expect(phone.disk.data).toEqual(stored);
    expect([phone.tab.signedOut, phone.tab.connection.reachable.get()]).toEqual([false, false]);

    phone.network = undefined;
    await phone.clock.advance(60_000);
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
  });
});

test("work that a restored server has forgotten is sent again", async () => {
  const { phone, video, quiz, user } = await learnerWithPhone();
  await play(phone.engine, video, 0, 100);
  await phone.engine.submitAttempt(await phone.engine.startAttempt(quiz));
  await phone.engine.syncNow();
  const before = await onServer(user);
  for (const table of ["lessonProgress", "quizAttempts"]) {
    await school.db.deleteFrom(table).where("userId", "=", user.id).execute();
  }
  await phone.engine.syncNow();
  await phone.clock.advance(2_000);
  expect(await onServer(user)).toEqual(before);
});
