import { readFile, rename, rm, stat, truncate, writeFile } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { MB } from "@/domain/limits";
import { quizLesson, videoBytes, type LessonPlan } from "../../server/testing";
import { inTurn } from "../support/faultyProxy";
import { video } from "./programs";
import { flipByte, MiB, setUpWorld } from "./world";

const world = setUpWorld();

const storedLike = async (ending: string) => (await world.stored()).filter((name) => name.endsWith(ending));

const manifestName = (id: string) => JSON.parse(world.device.disk.data.get(`downloads/request/${id}`)!).value.manifest;

async function stalledPartWay(sizeBytes: number, stallAt: number) {
  const made = await world.program(video(sizeBytes));
  world.proxy.fault = inTurn("/media/", { stallAt });
  const app = world.launch();
  await app.downloads.download(made.program);
  await app.until(() => app.packageOf(made.id)?.doneBytes === stallAt);
  return { ...made, app, part: world.pathOf((await storedLike(".part"))[0]!) };
}

describe("a full disk", () => {
  it.each(["append", "write", "open", "rename", "set"])("at %s pauses, uses no retry, and resumes", async (where) => {
    const { id, program } = await world.program(video(2 * MiB));
    const app = world.launch();
    await app.downloads.download(program);
    app.files.fault = ({ op }) => (op === where ? "diskFull" : undefined);
    app.store.fault = ({ op }) => (op === where ? "fail" : undefined);
    expect(await app.settled(id)).toBe("diskFull");
    expect(world.callsFor("/media/").length).toBeLessThan(2);

    app.files.fault = app.store.fault = () => undefined;
    await app.downloads.resume(id);
    expect(await app.settled(id)).toBe("done");
    await world.expectExactly(app, id);
  });

  it("is not reached: a download stops while progress can still be saved", async () => {
    const { id, program } = await world.program(video(6 * MiB));
    const app = world.launch();
    app.files.freeBytes = async () =>
      7 * MB -
      (await stat(world.pathOf((await storedLike(".part"))[0] ?? "")).then(
        (it) => it.size,
        () => 0,
      ));
    await app.downloads.download(program);
    expect(await app.settled(id)).toBe("diskFull");
    expect(app.packageOf(id)?.doneBytes).toBe(2 * MiB);
  });

  it("rejects a request that could not be stored, and shows no package for it", async () => {
    const { id, program } = await world.program(quizLesson());
    const app = world.launch();
    app.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
    await expect(app.downloads.download(program)).rejects.toThrow();
    expect(await app.settled(id)).toBeUndefined();
  });
});

describe("a system that meddles", () => {
  const harms = { removed: (path: string) => rm(path), truncated: (path: string) => truncate(path, 10) };

  it.each(["removed", "truncated"] as const)("a %s video is not shown as downloaded, and comes back", async (harm) => {
    const { id, program, lessons } = await world.program(video(50_000), quizLesson());
    await (await world.appWith(program)).kill();
    await harms[harm](world.pathOf((await storedLike(".mp4"))[0]!));

    const offline = world.launch({ offline: true });
    await offline.reaches(id, "needsConnection");
    expect(offline.packageOf(id)?.savedLessons).toBe(1);
    expect(await offline.read(lessons[0]!.id)).toBeNull();
    await offline.kill();

    const app = world.launch();
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it("a video removed while the app runs does not open, and comes back", async () => {
    const { id, program, lessons } = await world.program(video(50_000));
    const app = await world.appWith(program);
    await rm(world.pathOf((await storedLike(".mp4"))[0]!));
    expect(await app.read(lessons[0]!.id)).toBeNull();
    await app.downloads.refresh();
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it.each(["lesson", "manifest"])("the damaged JSON of a %s is never used, and is written again", async (kind) => {
    const { id, program, lessons } = await world.program(video(50_000));
    await (await world.appWith(program)).kill();
    const name = (await storedLike(".json")).find((it) => (it === manifestName(id)) === (kind === "manifest"));
    await flipByte(world.pathOf(name!), 12);
    const app = world.launch();
    expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
    expect(world.callsFor("/media/")).toHaveLength(1);
  });

  it("lessons still open when the manifest is gone", async () => {
    const { id, program, lessons } = await world.program(video(50_000));
    await (await world.appWith(program)).kill();
    await rm(world.pathOf(manifestName(id)));
    const app = world.launch({ offline: true });
    await app.reaches(id, "needsConnection");
    expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
  });

  it("a partial file removed in mid-download is fetched again", async () => {
    const { id, app, part } = await stalledPartWay(2 * MiB, 1_500_000);
    await rm(part);
    app.fallSilent();
    expect(await app.settled(id)).toBe("done");
    await world.expectExactly(app, id);
  });

  it.each([
    ["a whole block", MiB + 5, [0, MiB, 2_500_000]],
    ["the unfinished block", 2 * MiB + 5, [0, 2_500_000, 2 * MiB]],
  ])("a restart fetches %s of a partial file again if that is damaged", async (_, at, ranges) => {
    const { id, app: first, part } = await stalledPartWay(4 * MiB, 2_500_000);
    await first.kill();
    await flipByte(part, at);
    const app = world.launch();
    await app.reaches(id, "done");
    expect(world.callsFor("/media/").map(({ from }) => from)).toEqual(ranges);
    await world.expectExactly(app, id);
  });

  it("a partial file that grew beyond its size is started again", async () => {
    const { id, app: first, part } = await stalledPartWay(MiB, 1000);
    await first.kill();
    await truncate(part, 2 * MiB);
    const app = world.launch();
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it("nothing is lost when the app's folder moves", async () => {
    const { id, program } = await world.program(video(50_000), quizLesson());
    await (await world.appWith(program)).kill();
    const old = world.device;
    world.newDevice().disk = old.disk;
    await rename(old.folder, world.device.folder);
    const app = world.launch({ offline: true });
    expect(await app.settled(id)).toBe("done");
    await world.expectExactly(app, id);
  });
});

describe("the sweep", () => {
  it.each(["keys", "getMany", "list", "readText"])("removes nothing after a failed %s", async (where) => {
    const { id, program } = await world.program(video(50_000));
    await (await world.appWith(program)).kill();
    await writeFile(world.pathOf("stray"), "x");
    const before = await world.stored();

    const app = world.launch({ offline: true });
    app.store.fault = app.files.fault = ({ op }) => (op === where ? "fail" : undefined);
    await app.settled(id);
    expect(app.downloads.state.get().phase).toBe(where === "readText" ? "ready" : "unreadable");
    expect(await world.stored()).toEqual(before);

    app.store.fault = app.files.fault = () => undefined;
    await app.downloads.refresh();
    await world.expectExactly(app, id);
  });

  it("spares the files of a record that it cannot read", async () => {
    const { id, program } = await world.program(video(50_000));
    await (await world.appWith(program)).kill();
    world.device.disk.data.set(`downloads/request/${id}`, '{"format":99}');
    const before = await world.stored();
    const app = world.launch();
    await app.settled(id);
    expect(await world.stored()).toEqual(before);
    await app.downloads.removeAll();
    await world.expectExactly(app);
  });

  it("never touches progress or stored certificates", async () => {
    const { program } = await world.program(video(50_000));
    const app = await world.appWith(program);
    await app.files.write("certificates/2027-1.pdf", Buffer.from("%PDF"));
    await app.store.set("progress/lesson", "kept");
    await app.downloads.removeAll();
    expect(await readFile(`${world.device.folder}/certificates/2027-1.pdf`, "utf8")).toBe("%PDF");
    expect([...world.device.disk.data]).toEqual([["progress/lesson", "kept"]]);
    expect(app.downloads.state.get().diskBytes).toBe(0);
  });
});

it("stores files whose names are Greek, Chinese, very long, odd or equal", async () => {
  const names = [
    "Δημόσια διοίκηση.mp4",
    "公共管理.mp4",
    `${"α".repeat(196)}.mp4`,
    'a#b?c%d"e.mp4',
    "../x.exe",
    "a.mp4",
    "a.mp4",
  ];
  const uploadedAs =
    (name: string, seed: number): LessonPlan =>
    async (admin) => ({ type: "video", title: name, mediaPath: (await admin.upload(videoBytes({ seed }), name)).path });
  const { id, program } = await world.program(...names.map(uploadedAs));
  await world.expectExactly(await world.appWith(program), id);
  expect(await storedLike(".mp4")).toHaveLength(names.length);
});

it("fetches and stores a shared file once, and keeps it until the last program that uses it is deleted", async () => {
  const shared = video(500_000);
  const [first, second] = [await world.program(shared, shared), await world.program(shared)];
  const app = world.launch();
  await Promise.all([app.downloads.download(first.program), app.downloads.download(second.program)]);
  await app.reaches(first.id, "done");
  await world.expectExactly(app, first.id, second.id);
  expect(world.callsFor("/media/").filter(({ from }) => from === 0).length).toBeLessThan(3);

  const sizes = await Promise.all((await world.stored()).map(async (name) => (await stat(world.pathOf(name))).size));
  expect(app.downloads.state.get().diskBytes).toBe(sizes.reduce((sum, size) => sum + size));
  await app.downloads.remove(first.id);
  await world.expectExactly(app, second.id);
  expect(app.packageOf(second.id)?.diskBytes).toBe(app.downloads.state.get().diskBytes);
  await app.downloads.remove(second.id);
  await world.expectExactly(app);
});
