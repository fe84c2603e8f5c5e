import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { zipOf } from "../../server/testing/courses";
import { startFaultyProxy } from "../support/faultyProxy";
import { killApp, launchApp, signIn, until } from "./support/app";
import { startSchoolProcess } from "./support/school";

const BLOCK = 1_048_576;
const VIDEO_BYTES = 26 * BLOCK + 5;
let school, proxy;

beforeAll(async () => {
  school = await startSchoolProcess();
  proxy = await startFaultyProxy(school.url);
  phone.serverUrl = proxy.url;
});
afterEach(() => {
  killApp();
  expect(phone.crash).toBeUndefined();
});
afterAll(() => proxy.close().then(school.close));

const load = (name) => jest.requireActual(`../../src/${name}`);
const session = () => load("data/auth").auth.currentSession();
const stored = (pattern) =>
  readdirSync(phone.folder, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(phone.folder, path));
const parts = () => stored(/parts\/./);
const ownRanges = () => phone.requests.filter(({ url }) => url.endsWith(".mp4")).map(({ headers }) => headers.Range);

/** A download whose video has stalled in its second block. */
async function midDownload() {
  const { learner, program, lessons } = await school.enrolledLearner({ lecture: { sizeBytes: VIDEO_BYTES } });
  const app = launchApp();
  await signIn(app, school, learner.email);
  await app.see(program.title);
  proxy.fault = ({ path, from }) => (path.endsWith(".mp4") && from === 0 ? { stallAt: 1.5 * BLOCK } : undefined);
  app.router.push(`/program/${program.id}`);
  await app.press(/^Download for offline/);
  await until(() => expect(statSync(stored(/\.mp4\.part$/)[0]).size).toBe(1.5 * BLOCK));
  proxy.fault = () => undefined;
  phone.requests = [];
  const isVerified = () =>
    expect(stored(/\.mp4$/).map((path) => createHash("sha256").update(readFileSync(path)).digest("hex"))).toEqual([
      lessons[0].files[0].sha256,
    ]);
  return { app, program, isVerified };
}

test.each([
  ["is absent, as in Expo Go", { ownBuild: false }],
  ["refuses", { refusesBackgroundWork: true }],
])("where the native part %s, a download goes on at her return", async (_, system) => {
  Object.assign(phone, system);
  const { app, isVerified } = await midDownload();
  await app.leave();
  phone.connect("wifi");
  expect([phone.service, phone.transfers.size]).toEqual([undefined, 0]);
  app.comeBack();
  await app.see("Available offline");
  isVerified();
});

if (process.env.EXPO_OS === "android") {
  test("out of sight a download outlasts a tunnel and a damaged block, under a notification that then goes", async () => {
    const { app, isVerified } = await midDownload();
    await app.leave();
    phone.connect("none");
    await until(() => expect(phone.progressShown.at(-1).taskDesc).toBe("Waiting for a connection · 1.6 MB of 27.3 MB"));
    expect(phone.progressShown.at(-1).progressBar).toMatchObject({ max: 100, value: 5 });

    proxy.fault = ({ path }) => (path.endsWith(".mp4") ? ((proxy.fault = () => {}), { flipAt: 2 * BLOCK }) : undefined);
    phone.connect("wifi");
    await until(isVerified);
    expect(ownRanges()).toContainEqual(expect.stringMatching(`^bytes=${3 * BLOCK}-`));
    await until(() => expect([phone.service, phone.headlessTasks]).toEqual([undefined, 0]));
    app.comeBack();
    await app.see("Available offline");
  });

  test("the service ends before Android 15 would end it, after a long wait, and at Sign out", async () => {
    const { app } = await midDownload();
    proxy.fault = ({ path }) => (path.endsWith(".mp4") ? { stallAt: 1 } : undefined);
    for (const [link, minutes] of [
      ["wifi", 355],
      ["cellular", 11],
    ]) {
      await until(() => expect(phone.service).toBeDefined());
      await app.leave();
      phone.connect(link);
      await until(() => expect(session().downloads.busy.get()).toBe(link === "wifi"));
      phone.skippedMs += minutes * 60_000;
      await until(() => expect([phone.service, phone.headlessTasks]).toEqual([undefined, 0]));
      app.comeBack();
      phone.connect("wifi");
    }
    await until(() => expect(phone.service).toBeDefined());
    await load("data/auth").auth.signOut();
    expect(phone.service).toBeUndefined();
  });
} else {
  test("what iOS fetched is checked at her return, and only a damaged block and a lost part come again", async () => {
    const { app, isVerified } = await midDownload();
    await app.leave();
    await phone.runTransfers();
    const at = (block) => [...phone.undelivered.keys()].find((path) => path.endsWith(`.${block * BLOCK}`));
    phone.undelivered.get(at(8))[2 * BLOCK + 7] ^= 1;
    phone.undelivered.delete(at(16));

    app.comeBack();
    await app.see("Available offline");
    isVerified();
    expect(ownRanges()).toEqual([`bytes=${10 * BLOCK}-${11 * BLOCK - 1}`, `bytes=${16 * BLOCK}-${24 * BLOCK - 1}`]);
    await until(() => expect(parts()).toEqual([]));
  });

  test("a course of more files than iOS is given transfers arrives in bundles, and only a damaged file comes again", async () => {
    const pages = Array.from({ length: 700 }, (_, n) => [`${1000 + n}.txt`, `Page ${1000 + n}`]);
    const zip = zipOf({ "index.html": "Hello", ...Object.fromEntries(pages) });
    const { learner, program, lessons } = await school.enrolledLearner({ courses: [zip.toString("base64")] });
    const app = launchApp();
    await signIn(app, school, learner.email);
    await app.see(program.title);
    proxy.fault = ({ path }) => (path.startsWith("/course-files/") ? { stallAt: 0 } : undefined);
    app.router.push(`/program/${program.id}`);
    await app.press(/^Download for offline/);
    await until(() => expect(phone.requests.some(({ url }) => url.includes("/course-files/"))).toBe(true));
    await app.leave();
    await until(() => expect(phone.transfers.size).toBe(4));
    proxy.fault = () => undefined;
    killApp();
    await phone.runTransfers();
    [...phone.undelivered.values()][1]["Page 1200".length] ^= 1;
    phone.requests = [];

    await launchApp(`/program/${program.id}`).see("Available offline");
    const fetched = phone.requests.map(({ url }) => url).filter((url) => /\/(media|course-files)\//.test(url));
    expect(fetched).toEqual([`${proxy.url}/media/${lessons[0].files[201].path}`]);
    expect(stored(/\.txt$/)).toHaveLength(700);
    await until(() => expect(parts()).toEqual([]));
  });

  test("what finished after iOS terminated the app opens in airplane mode", async () => {
    const { app, program, isVerified } = await midDownload();
    await app.leave();
    killApp();
    await phone.runTransfers();
    phone.connect("none");
    await launchApp(`/program/${program.id}`).see("Available offline");
    isVerified();
  });

  test("the system is held to Wi-Fi only, Pause, Cancel and Sign out", async () => {
    const { app, program } = await midDownload();
    proxy.fault = ({ path, from }) =>
      path.endsWith(".mp4") && from < 8 * BLOCK ? { answer: { status: 503 } } : undefined;
    const { downloads } = session();
    async function handedOver() {
      await app.leave();
      const allowed = new Set([...phone.transfers.values()].map(({ mobileData }) => mobileData));
      await phone.runTransfers();
      app.comeBack();
      return [...allowed];
    }
    phone.connect("cellular");
    expect(await handedOver()).toEqual([false]);
    await until(() => expect(phone.transfers.size).toBe(0));
    expect(parts()).toEqual([]);

    await downloads.pause(program.id);
    expect(await handedOver()).toEqual([]);

    await downloads.allowMobileData(program.id);
    await downloads.resume(program.id);
    expect(await handedOver()).toEqual([true]);
    await until(() => expect(parts()).toHaveLength(3));
    await downloads.cancel(program.id);
    await until(() => expect(parts()).toEqual([]));

    await downloads.download(program);
    await until(() => expect(downloads.missingFiles()).not.toEqual([]));
    await app.leave();
    expect(phone.transfers.size).toBeGreaterThan(0);
    app.comeBack();
    await load("data/auth").auth.signOut();
    expect(phone.transfers.size).toBe(0);
  });

  test("parts go with a deleted account, and none arrives after it", async () => {
    const { app } = await midDownload();
    await app.leave();
    await phone.runTransfers();
    const late = new Map(phone.undelivered);
    app.comeBack();
    await until(() => expect(parts()).not.toEqual([]));
    await load("data/auth").auth.forgetAccount();
    phone.undelivered = late;
    phone.deliverTransfers();
    await until(() => expect(phone.undelivered.size).toBe(0));
    expect(stored(/packages/)).toEqual([]);
  });

  test("a phone restored from a backup has the unsent work, another id, and fetches its downloads again", async () => {
    const { learner, program, lessons } = await school.enrolledLearner();
    let app = launchApp();
    await signIn(app, school, learner.email);
    await app.see(program.title);
    await session().downloads.download(program);
    await until(() => expect(session().downloads.state.get().packages[0].status).toBe("done"));
    const firstId = await load("data/auth").auth.deviceId();
    phone.connect("none");
    await session().sync.saveReflection(lessons[3], "Written on the old phone.", {});
    launchApp();
    expect(await load("data/auth").auth.deviceId()).toBe(firstId);

    killApp();
    phone.restoreFromBackup();
    expect(stored(/packages/)).toEqual([]);
    phone.connect("wifi");
    app = launchApp();
    await signIn(app, school, learner.email);
    await until(() => expect(stored(/\.mp4$/)).toHaveLength(1));
    await until(async () => expect(JSON.stringify(await school.get("/progress"))).toContain("on the old phone"));
    expect(await load("data/auth").auth.deviceId()).not.toBe(firstId);
  });
}
