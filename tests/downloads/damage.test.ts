import { readFile, truncate } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { DamagedFileError } from "@/offline/packages";
import { quizLesson, simulationLesson, type LessonPlan } from "../../server/testing";
import { always } from "../support/faultyProxy";
import { sha256 } from "../support/nodeFiles";
import { video } from "./programs";
import { eventually, flipByte, MiB, setUpWorld } from "./world";

const world = setUpWorld();
const DAY_MS = 86_400_000;

/** A downloaded program, on a closed app, whose first file has a wrong bit at each offset. */
async function damaged(lesson: LessonPlan, ...offsets: number[]) {
  const made = await world.program(lesson, quizLesson());
  await (await world.appWith(made.program)).kill();
  const file = made.lessons[0]!.files[0]!;
  const path = world.pathOf((await world.stored()).find((name) => name.startsWith(file.sha256))!);
  for (const offset of offsets) await flipByte(path, offset);
  world.proxy.calls.length = 0;
  return { ...made, file, path, lessonId: made.lessons[0]!.id };
}

const ranges = () => world.callsFor("/media/").map(({ from, to }) => [from, to! + 1]);

describe("a wrong bit in a stored file", () => {
  it("costs its block and no other, and the open lesson gets the mended file", async () => {
    const { id, file, lessonId } = await damaged(video(4 * MiB + 500), MiB + 7, 4 * MiB + 7);
    const app = world.launch();
    const open = (await app.downloads.openLesson(lessonId))!;
    expect(await open.repair(file)).toBe("mended");
    expect(sha256(await readFile(new URL(open.uriOf(file))))).toBe(file.sha256);
    expect(await open.repair(file)).toBe("intact");
    expect(ranges()).toEqual([
      [MiB, 2 * MiB],
      [4 * MiB, 4 * MiB + 500],
    ]);
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it("is admitted offline, also after a restart, and mended on reconnecting", async () => {
    const { id, file, lessonId } = await damaged(video(2 * MiB), 7);
    const first = world.launch({ offline: true });
    expect(await (await first.downloads.openLesson(lessonId))!.repair(file)).toBe("damaged");
    await first.kill();

    world.proxy.down = true;
    const app = world.launch();
    await app.reaches(id, "needsConnection");
    expect(app.packageOf(id)).toMatchObject({ damagedLessons: 1, onlyRepair: true });
    expect(app.packageOf(id)?.lessons[lessonId]).toMatchObject({ damaged: true, saved: true });
    const open = (await app.downloads.openLesson(lessonId))!;
    world.proxy.down = false;
    await app.reaches(id, "done");
    expect(await open.repair(file)).toBe("mended");
    expect(ranges()).toEqual([[0, MiB]]);
    await world.expectExactly(app, id);
  });

  it("is mended in the saved version, without the update that waits", async () => {
    const { id, file, lessonId, lessons } = await damaged(video(2 * MiB), 7);
    await world.replaceVideo(lessonId, 60_000);
    const app = world.launch();
    await app.reaches(id, "updateAvailable");
    expect(await (await app.downloads.openLesson(lessonId))!.repair(file)).toBe("mended");
    await app.reaches(id, "updateAvailable");
    expect(await app.read(lessonId)).toEqual(lessons[0]);
    expect(world.sentFor("/media/")).toBe(MiB);
  });

  it("is mended through a proxy that strips Range, which is left once the block has come", async () => {
    const { id, file, lessonId } = await damaged(video(3 * MiB), MiB + 7);
    world.proxy.fault = always("/media/", { ignoreRange: true, stallAt: 2 * MiB + 1000 });
    const app = world.launch();
    expect(await (await app.downloads.openLesson(lessonId))!.repair(file)).toBe("mended");
    await world.expectExactly(app, id);
  });

  it("stays marked while the server's copy is wrong too", async () => {
    const { id, file, lessonId } = await damaged(video(50_000), 7);
    world.proxy.fault = always("/media/", { flipAt: 9 });
    const app = world.launch();
    const open = (await app.downloads.openLesson(lessonId))!;
    expect(await open.repair(file)).toBe("damaged");
    expect(await app.settled(id)).toBe("failed");
    await open.release();
    await app.downloads.remove(id);
    await app.downloads.refresh();
    expect([...world.device.disk.data.keys()]).toEqual([]);
  });

  it("never reaches a simulation's frame", async () => {
    const { file, lessonId } = await damaged(simulationLesson(), 7);
    const offline = world.launch({ offline: true });
    await expect((await offline.downloads.openLesson(lessonId))!.readText(file)).rejects.toThrow(DamagedFileError);
    await offline.kill();
    const text = await (await world.launch().downloads.openLesson(lessonId))!.readText(file);
    expect(sha256(Buffer.from(text))).toBe(file.sha256);
  });

  it("is found by the idle app after a week, which then leaves the files alone for another", async () => {
    const { id, file, path } = await damaged(video(2 * MiB), MiB + 7);
    const first = world.launch({ laterMs: 8 * DAY_MS });
    await eventually(async () => sha256(await readFile(path)) === file.sha256);
    await first.reaches(id, "done");
    await first.kill();
    expect(ranges()).toEqual([[MiB, 2 * MiB]]);
    const IDLE_MS = 30_000;
    expect(first.waits).toContain(IDLE_MS);

    const app = world.launch({ laterMs: 9 * DAY_MS });
    await app.reaches(id, "done");
    expect(app.waits).not.toContain(IDLE_MS);
  });
});

it("a stored file that was cut short costs only its end", async () => {
  const { id, path } = await damaged(video(3 * MiB));
  await truncate(path, 2 * MiB + 5);
  const app = world.launch();
  await app.reaches(id, "done");
  expect(ranges()).toEqual([[2 * MiB + 5, 3 * MiB]]);
  await world.expectExactly(app, id);
});

describe.each([
  ["cut off", (text: string) => text.slice(0, -20)],
  ["of another shape", (text: string) => text.replace(/"(offered|files)"/, '"x$1"')],
  ["about another program", (text: string) => text.replace('"programId":"', '"programId":"x')],
])("a record that is %s", (_, harm) => {
  it.each(["request", "lesson"])("of a %s is made again without a connection, and no file is lost", async (kind) => {
    const { id, program, lessons } = await damaged(video(50_000));
    const { data } = world.device.disk;
    for (const [key, text] of data) if (key.startsWith(`downloads/${kind}/`)) data.set(key, harm(text));

    const app = world.launch({ offline: true });
    expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
    await app.reaches(id, "done");
    expect(app.packageOf(id)).toMatchObject({ title: program.title, established: true, savedLessons: 2 });
    await world.expectExactly(app, id);
    await app.downloads.remove(id);
    expect(await world.stored()).toEqual([]);
  });
});

it("a lesson opens in the moment between the start-up checks dropping its record and writing it again", async () => {
  const { lessons } = await damaged(video(50_000));
  const { data } = world.device.disk;
  data.delete(`downloads/lesson/${lessons[0]!.id}`);
  const app = world.launch({ offline: true });
  // Asked for while the checks hold the lock, so that it gets its turn before the commit.
  const opened = new Promise((resolve) => {
    app.store.fault = ({ op }) => {
      if (op !== "getMany") return;
      app.store.fault = () => undefined;
      resolve(app.read(lessons[0]!.id));
    };
  });
  expect(await opened).toEqual(lessons[0]);
});

it("a damaged Wi-Fi switch is on", async () => {
  world.device.disk.data.set("downloads/wifiOnly", '{"format":1,"value":0}');
  const app = world.launch();
  await app.settled("");
  expect(app.downloads.state.get().wifiOnly).toBe(true);
});
