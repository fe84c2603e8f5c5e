import { describe, expect, it } from "vitest";
import { MB } from "@/domain/limits";
import { caseStudyLesson, quizLesson, simulationLesson } from "../../server/testing";
import { always, inTurn } from "../support/faultyProxy";
import { video } from "./programs";
import { eventually, MiB, setUpWorld } from "./world";

const world = setUpWorld();

it("opens every type of lesson, never opened before, on a cold start in airplane mode", async () => {
  const made = await world.program(video(200_000), quizLesson(), simulationLesson(), caseStudyLesson());
  await (await world.appWith(made.program)).kill();

  const app = world.launch({ offline: true });
  await world.expectExactly(app, made.id);
  const simulation = (await app.downloads.openLesson(made.lessons[2]!.id))!;
  expect(await simulation.readText(simulation.lesson.files[0]!)).toContain("complete");
  await app.settled(made.id);
  expect(Object.keys(app.packageOf(made.id)!.lessons)).toEqual(made.lessons.map(({ id }) => id));
});

it("reads nothing at the start, and opens a lesson without the start-up checks", async () => {
  const { program, lessons } = await world.program(quizLesson(), quizLesson());
  await (await world.appWith(program)).kill();
  const app = world.launch();
  expect(app.store.calls).toEqual([]);
  app.store.fault = ({ op }) => (op === "keys" ? "fail" : undefined);
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
});

it("fetches lessons without large files first, then from the next unfinished one onward", async () => {
  const large = () => video(MiB + 1);
  const { program, lessons, paths } = await world.program(large(), large(), large(), large(), video(50_000));
  const app = world.launch({ completed: [lessons[0]!.id, lessons[1]!.id] });
  const opened: string[] = [];
  app.files.fault = ({ op, path }) => void (op === "size" && path.endsWith(".part") && opened.push(path));
  await app.downloads.download(program);
  await app.settled(program.id);
  const order = opened.map((path) => lessons.findIndex(({ files }) => path.includes(files[0]!.sha256)));
  expect(order).toEqual([4, 2, 3, 0, 1]);
  expect(paths.map((path) => world.callsFor(path).length)).toEqual([1, 1, 1, 1, 1]);
});

it("makes each lesson usable as it arrives", async () => {
  const { id, program, lessons, paths } = await world.program(video(50_000), video(50_000));
  world.proxy.fault = always(paths[0]!, { stallAt: 0 });
  const app = world.launch();
  await app.downloads.download(program);
  await app.until(() => app.packageOf(id)?.savedLessons === 1);
  expect(app.packageOf(id)?.status).toBe("downloading");
  expect(app.downloads.busy.get()).toBe(true);
  expect(await app.read(lessons[1]!.id)).toEqual(lessons[1]);
});

it("stays paused over a restart, and resumes from the same byte", async () => {
  const { id, program } = await world.program(video(2 * MiB));
  world.proxy.fault = inTurn("/media/", { stallAt: 1_300_000 });
  const first = world.launch();
  await first.downloads.download(program);
  await first.until(() => first.packageOf(id)?.doneBytes === 1_300_000);
  await first.downloads.pause(id);
  expect(await first.settled(id)).toBe("paused");
  await first.kill();

  const app = world.launch();
  expect(await app.settled(id)).toBe("paused");
  expect(app.packageOf(id)?.doneBytes).toBe(1_300_000);
  await app.downloads.resume(id);
  expect(await app.settled(id)).toBe("done");
  expect(world.sentFor("/media/")).toBe(2 * MiB);
});

describe("Wi-Fi only", () => {
  it("holds back media on a cellular link, but neither the manifest nor a quiz", async () => {
    const { id, program, lessons } = await world.program(video(50_000), quizLesson());
    const app = world.launch({ cellular: true });
    await app.downloads.download(program);
    expect(await app.settled(id)).toBe("needsWifi");
    expect(await app.read(lessons[1]!.id)).toEqual(lessons[1]);
    expect(world.callsFor("/media/")).toEqual([]);
    app.cellular.set(false);
    expect(await app.settled(id)).toBe("done");
  });

  it("stops a download when the link turns cellular", async () => {
    const { id, program } = await world.program(video(MiB));
    world.proxy.fault = inTurn("/media/", { stallAt: 1000 });
    const app = world.launch();
    await app.downloads.download(program);
    await app.until(() => app.packageOf(id)?.doneBytes === 1000);
    app.cellular.set(true);
    expect(await app.settled(id)).toBe("needsWifi");
    await eventually(() => world.callsFor("/media/").every(({ ended }) => ended));
  });

  it("lets one tap spend mobile data on this download, not on later updates", async () => {
    const { id, program, lessons } = await world.program(video(50_000));
    const app = world.launch({ cellular: true });
    await app.downloads.download(program);
    await app.downloads.allowMobileData(id);
    expect(await app.settled(id)).toBe("done");

    await world.replaceVideo(lessons[0]!.id, 60_000);
    await app.downloads.refresh();
    await app.downloads.update(id);
    expect(await app.settled(id)).toBe("needsWifi");
    await app.downloads.setWifiOnly(false);
    expect(await app.settled(id)).toBe("done");
  });
});

it("warns below the package's size plus 200 MB, and not at it", async () => {
  const app = world.launch();
  app.files.free = 250 * MB;
  expect(await app.downloads.shortOfSpace(50 * MB)).toBeNull();
  expect(await app.downloads.shortOfSpace(50 * MB + 1)).toBe(250 * MB);
});

describe.each(["cancel", "removeAll"] as const)("%s racing with a late reply", (command) => {
  it.each(["/package", "/media/"])("leaves nothing behind when %s arrives afterwards", async (late) => {
    const { id, program } = await world.program(video(MiB), quizLesson());
    let resume = () => {};
    world.proxy.fault = always(late, { stallAt: 200, resume: new Promise<void>((resolve) => (resume = resolve)) });
    const app = world.launch();
    await app.downloads.download(program);
    await eventually(() => world.sentFor(late) === 200);

    const ended = app.downloads[command](id);
    resume();
    await ended;
    expect(await app.settled(id)).toBeUndefined();
    await eventually(() => world.proxy.calls.every((call) => call.ended));
    await world.expectExactly(app);
  });
});

it("does not let a late answer to an update check bring back a deleted package, or outrank a newer one", async () => {
  const { id, program, lessons } = await world.program(video(50_000));
  const app = await world.appWith(program);
  await world.replaceVideo(lessons[0]!.id, 60_000);
  let resume = () => {};
  world.proxy.fault = inTurn("/package", { stallAt: 10, resume: new Promise<void>((resolve) => (resume = resolve)) });
  const checked = app.downloads.refresh();
  await eventually(() => world.callsFor("/package").some(({ sent }) => sent === 10));

  await app.downloads.removeAll();
  await world.replaceVideo(lessons[0]!.id, 70_000);
  await app.downloads.download(program);
  await app.reaches(id, "done");
  resume();
  await checked;
  expect(await app.settled(id)).toBe("done");
  await world.expectExactly(app, id);
});

describe("two tabs", () => {
  it("fetch each byte once, and the second takes over when the first closes", async () => {
    const { id, program } = await world.program(video(2 * MiB));
    world.proxy.fault = inTurn("/media/", { stallAt: 700_000 });
    const first = world.launch();
    await first.downloads.download(program);
    await first.until(() => first.packageOf(id)?.doneBytes === 700_000);
    const second = world.launch();
    await second.until(() => second.packageOf(id)?.doneBytes === 700_000);
    await first.kill();
    await second.reaches(id, "done");
    expect(world.sentFor("/media/")).toBe(2 * MiB);
    await world.expectExactly(second, id);
  });

  it("leave nothing behind when one deletes what the other is fetching", async () => {
    const { id, program } = await world.program(video(2 * MiB), quizLesson());
    world.proxy.fault = always("/media/", { stallAt: 700_000 });
    const first = world.launch();
    await first.downloads.download(program);
    await first.until(() => first.packageOf(id)?.doneBytes === 700_000);
    const second = world.launch();
    await second.downloads.remove(id);
    await first.until(({ packages }) => packages.length === 0 && !first.downloads.busy.get());
    await world.expectExactly(first);
  });
});
