import { rm } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { limits, MB } from "@/domain/limits";
import { storedName } from "@/offline/packages/manifest";
import { DamagedFileError } from "@/offline/packages/openLesson";
import { noise } from "../../server/testing";
import { courseLesson, zipOf } from "../../server/testing/courses";
import { always, inTurn, serverRefusal } from "../support/faultyProxy";
import { replaceCourse } from "./programs";
import { eventually, flipByte, MiB, setUpWorld } from "./world";

const world = setUpWorld();

const BUNDLES = "/course-files/";
const pictures = (count, bytesEach) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`img/${n}.png`, noise(bytesEach, n)]));
const site = (members) => ({ "index.html": "<h1>Welcome</h1>", ...members });
const courseOf = (members) => world.program(courseLesson(zipOf(site(members))));
const fileNamed = (lesson, wanted) => lesson.files.find(({ name }) => name === wanted);

async function bytesOf(open, file) {
  const pieces = [];
  await open.read(file, { start: 0, end: file.sizeBytes }, (bytes) => pieces.push(bytes));
  return Buffer.concat(pieces);
}

async function expectDownloaded({ id, program }) {
  await world.expectExactly(await world.appWith(program), id);
}

it("fetches a course's small files together and compressed, and its video by itself", async () => {
  const script = "function next() { return slides[at + 1]; }\n".repeat(60_000);
  const odd = { "empty.css": "", "copy.js": script, "data.json": "{ not JSON", "odd.part": "1", NOTICE: "2" };
  const course = await courseOf({ ...pictures(60, 5_000), ...odd, "app.js": script, "film.mp4": noise(2 * MiB) });
  await expectDownloaded(course);
  expect(world.callsFor("/media/").map(({ path }) => path.split(".").at(-1))).toEqual(["mp4"]);
  expect(world.callsFor(BUNDLES).length).toBeLessThanOrEqual(2);
  expect(world.sentFor(BUNDLES)).toBeLessThan(60 * 5_000 + script.length / 20);
});

it("updates by the changed member alone, and frees the old one only when the lesson is closed", async () => {
  const { id, program, lessons } = await courseOf({ ...pictures(20, 5_000), "map.png": noise(7_000, "old") });
  const app = await world.appWith(program);
  const open = await app.downloads.openLesson(lessons[0].id);
  await replaceCourse(world.school, lessons[0].id, site({ ...pictures(20, 5_000), "map.png": noise(9_000, "new") }));
  world.proxy.calls.length = 0;

  await app.downloads.refresh();
  expect(app.packageOf(id)).toMatchObject({ status: "updateAvailable", updateBytes: 9_000 });
  await app.downloads.update(id);
  await app.reaches(id, "done");
  expect(world.sentFor(BUNDLES) + world.sentFor("/media/")).toBe(9_000);
  expect(await bytesOf(open, fileNamed(lessons[0], "map.png"))).toEqual(noise(7_000, "old"));
  await open.release();
  await world.expectExactly(app, id);

  await app.downloads.remove(id);
  expect(await world.stored()).toEqual([]);
});

it("spares the members of a course that another tab has open", async () => {
  const { id, program, lessons } = await courseOf(pictures(3, 100));
  const app = await world.appWith(program);
  const { localUri } = JSON.parse(world.device.disk.data.get(`downloads/lesson/${lessons[0].id}`)).value;
  // A browser refuses to remove a file whose address a tab holds.
  app.files.fault = ({ op, path }) => (op === "remove" && path === localUri ? "fail" : undefined);
  await app.downloads.remove(id);
  expect(await world.stored()).toEqual(expect.arrayContaining(lessons[0].files.map(storedName)));
  app.files.fault = () => undefined;
  await app.downloads.refresh();
  expect(await world.stored()).toEqual([]);
});

describe("on a bad link", () => {
  it("goes on from the last byte after each cut", async () => {
    const course = await courseOf(pictures(40, 50_000));
    world.proxy.shape = { cutEvery: () => 330_000 };
    await expectDownloaded(course);
    expect(world.sentFor(BUNDLES) + world.sentFor("/media/")).toBeLessThan(1.25 * 40 * 50_000);
    expect(world.callsFor("/media/").length).toBeLessThan(15);
  });

  it("fetches again only the member that arrived wrong", async () => {
    const course = await courseOf(pictures(9, 50_000));
    world.proxy.fault = inTurn(BUNDLES, { flipAt: 120_000 });
    await expectDownloaded(course);
    expect(world.callsFor("/media/").map(({ path }) => path)).toEqual([
      `/media/${fileNamed(course.lessons[0], "img/2.png").path}`,
    ]);
  });

  it.each([
    ["compresses them", { gzip: true }],
    ["ends them early", { endAt: 70_000 }],
    ["answers with its own page", { answer: { status: 200, body: "<html>Blocked</html>" } }],
    ["fails on them", serverRefusal(500)],
  ])("gets a course past a proxy that %s", async (_case, fault) => {
    const course = await courseOf(pictures(9, 50_000));
    world.proxy.fault = always(BUNDLES, fault);
    await expectDownloaded(course);
  });

  it("asks file by file once a proxy has held a bundle back for too long", async () => {
    const { id, program } = await courseOf(pictures(9, 50_000));
    world.proxy.fault = always(BUNDLES, { silent: true });
    const app = world.launch();
    await app.downloads.download(program);
    await eventually(() => world.callsFor(BUNDLES).length > 0);
    app.fallSilent();
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it("gives up on a failing server without trying every member, and a retry finishes", async () => {
    const { id, program } = await courseOf(pictures(150, 100));
    world.proxy.fault = ({ path }) => (/^\/(media|course-files)\//.test(path) ? serverRefusal(500) : undefined);
    const app = world.launch();
    await app.downloads.download(program);
    await app.reaches(id, "failed");
    expect(world.callsFor("/media/").length).toBeLessThan(60);
    world.proxy.fault = () => undefined;
    await app.downloads.retry(id);
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });
});

it("says that a course is unavailable when the server has lost a member", async () => {
  const { id, program, lessons } = await courseOf({ "a.js": "let lost = true;", "b.js": "let kept = true;" });
  const { sha256 } = fileNamed(lessons[0], "a.js");
  await rm(join(world.school.env.DATA_DIR, "media/lesson", sha256.slice(0, 2), sha256));
  const app = world.launch();
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("unavailable");
});

it.each([
  ["damaged", (path) => flipByte(path, 10)],
  ["lost", (path) => rm(path)],
])("never hands a page a %s member, and mends just that one when it can", async (_case, harm) => {
  const { id, program, lessons } = await courseOf(pictures(5, 5_000));
  const picture = fileNamed(lessons[0], "img/3.png");
  const app = await world.appWith(program);
  const open = await app.downloads.openLesson(lessons[0].id);
  await harm(world.pathOf(storedName(picture)));

  world.proxy.down = true;
  await expect(bytesOf(open, picture)).rejects.toThrow(DamagedFileError);
  world.proxy.calls.length = 0;
  world.proxy.down = false;
  await app.reaches(id, "done");
  expect(await bytesOf(open, picture)).toEqual(noise(5_000, 3));
  expect(world.sentFor(BUNDLES) + world.sentFor("/media/")).toBe(5_000);
});

it("holds as many files as allowed in a record that Android can read, and opens without touching them", async () => {
  const pages = Array.from({ length: limits.courseFiles - 1 }, (_, n) => [
    `${n}.manifest`,
    { content: `${n}`, method: 0 },
  ]);
  const { program, lessons } = await courseOf(Object.fromEntries(pages));
  const app = await world.appWith(program);
  expect(await world.stored()).toHaveLength(limits.courseFiles + 2);
  expect(world.callsFor(BUNDLES)).toHaveLength(limits.courseFiles / limits.bundleFiles);
  expect(Math.max(...[...world.device.disk.data.values()].map(({ length }) => length))).toBeLessThan(MB);

  let calls = 0;
  app.files.fault = () => void (calls += 1);
  expect((await app.downloads.openLesson(lessons[0].id)).files).toHaveLength(limits.courseFiles);
  expect(calls).toBeLessThan(5);
}, 300_000);

it("refuses to bundle more than a device would hold in memory", async () => {
  const { lessons } = await courseOf({ "film.mp4": noise(6 * MB) });
  const ask = (members) => world.learner.request("GET", `${BUNDLES}${lessons[0].upload.path}?members=${members}`);
  const asked = ["1,0", "0,0", "2", "", Array(limits.bundleFiles + 1).fill(1)];
  expect(await Promise.all(asked.map(async (members) => (await ask(members)).status))).toEqual([
    200, 400, 404, 400, 400,
  ]);
});
