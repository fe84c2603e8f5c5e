import { readFile } from "node:fs/promises";
import { expect, it } from "vitest";
import { addLesson, quizLesson } from "../../server/testing";
import { always, inTurn, serverRefusal } from "../support/faultyProxy";
import { sha256 } from "../support/nodeFiles";
import { video } from "./programs";
import { eventually, MiB, setUpWorld } from "./world";

const world = setUpWorld();

const ownReply = (body: unknown) => ({
  answer: { status: 200, headers: { "X-Api-Version": "1" }, body: JSON.stringify(body) },
});

it("spends one 304 on an unchanged package, at launch and on each refresh", async () => {
  const { program } = await world.program(video(50_000), quizLesson());
  await (await world.appWith(program)).kill();
  world.proxy.calls.length = 0;
  const answers = () =>
    world.proxy.calls.filter(({ path, ended }) => ended && path !== "/health").map((it) => it.status);

  const app = world.launch();
  await eventually(() => answers().length === 1);
  expect(answers()).toEqual([304]);
  await app.downloads.refresh();
  expect(answers().every((status) => status === 304)).toBe(true);
  expect(world.sentFor("/")).toBe(0);
});

it("offers changed and added lessons with their size, fetches nothing unasked, and then only what it lacks", async () => {
  const { id, program, lessons } = await world.program(video(70_000), video(80_000), video(90_000));
  const [replaced, renamed] = lessons;
  const app = await world.appWith(program);
  await world.replaceVideo(replaced!.id, 100_000);
  await world.school.admin.patch(`/admin/lessons/${renamed!.id}`, { title: "Renamed" });
  await addLesson(world.school.admin, replaced!.moduleId, video(60_000));
  world.proxy.calls.length = 0;

  await app.downloads.refresh();
  expect(await app.settled(id)).toBe("updateAvailable");
  expect(app.packageOf(id)?.updateBytes).toBe(160_000);
  expect(Object.values(app.packageOf(id)!.lessons).map(({ status, saved }) => [status, saved])).toEqual([
    ["updateAvailable", true],
    ["updateAvailable", true],
    ["done", true],
    ["updateAvailable", false],
  ]);
  expect(await app.read(renamed!.id)).toEqual(renamed);
  expect(world.callsFor("/media/")).toEqual([]);

  await app.downloads.update(id);
  expect(app.packageOf(id)?.totalBytes).toBe(160_000);
  expect(await app.settled(id)).toBe("done");
  expect(world.sentFor("/media/")).toBe(160_000);
  expect(world.callsFor("/package")).toHaveLength(1);
  await world.expectExactly(app, id);
});

it("still offers the update after a restart without a connection", async () => {
  const { id, program, lessons } = await world.program(video(50_000));
  const first = await world.appWith(program);
  await world.replaceVideo(lessons[0]!.id, 60_000);
  await first.downloads.refresh();
  await first.kill();

  const app = world.launch({ offline: true });
  expect(await app.settled(id)).toBe("updateAvailable");
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
});

it("drops a deleted lesson and its file", async () => {
  const { id, program, lessons } = await world.program(video(50_000), quizLesson());
  const app = await world.appWith(program);
  await world.school.admin.delete(`/admin/lessons/${lessons[0]!.id}`);
  await app.downloads.refresh();
  expect(await app.settled(id)).toBe("done");
  await world.expectExactly(app, id);
});

it.each(["noticed", "unnoticed"])("mixes no bytes of a same-sized video swapped in mid-download, %s", async (how) => {
  const { id, program, lessons } = await world.program(video(2 * MiB));
  world.proxy.fault = inTurn("/media/", { stallAt: 1_500_000 });
  const app = world.launch();
  await app.downloads.download(program);
  await app.until(() => app.packageOf(id)?.doneBytes === 1_500_000);
  await world.replaceVideo(lessons[0]!.id, 2 * MiB);

  if (how === "unnoticed") {
    app.fallSilent();
    expect(await app.settled(id)).toBe("done");
    expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
    await app.downloads.refresh();
    await app.downloads.update(id);
  } else {
    await app.downloads.refresh();
  }
  expect(await app.settled(id)).toBe("done");
  await world.expectExactly(app, id);
});

it.each(["an update", "a delete"])("keeps the files of an open lesson through %s until it closes", async (change) => {
  const { id, program, lessons } = await world.program(video(50_000));
  const app = await world.appWith(program);
  const open = (await app.downloads.openLesson(lessons[0]!.id))!;
  const file = open.lesson.files[0]!;

  if (change === "an update") {
    await world.replaceVideo(lessons[0]!.id, 60_000);
    await app.downloads.refresh();
    await app.downloads.update(id);
    await app.reaches(id, "done");
    expect((await app.read(lessons[0]!.id))?.version).toBe(open.lesson.version + 1);
  } else {
    await app.downloads.remove(id);
  }
  expect(sha256(await readFile(new URL(open.uriOf(file))))).toBe(file.sha256);

  await open.release();
  await world.expectExactly(app, ...(change === "an update" ? [id] : []));
});

it("keeps the old version when an update is cancelled, and offers it again", async () => {
  const { id, program, lessons } = await world.program(video(50_000));
  const app = await world.appWith(program);
  await world.replaceVideo(lessons[0]!.id, MiB);
  world.proxy.fault = always("/media/", { stallAt: 400_000 });
  await app.downloads.refresh();
  await app.downloads.update(id);
  await app.until(() => app.packageOf(id)?.doneBytes === 400_000);
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);

  await app.downloads.cancel(id);
  expect(app.packageOf(id)).toMatchObject({ status: "updateAvailable", updateBytes: MiB });
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
  expect((await world.stored()).filter((name) => name.endsWith(".part"))).toEqual([]);
});

it("never deletes a package by cancelling its update, even if one lesson has always been unavailable", async () => {
  const { id, program, lessons, paths } = await world.program(video(50_000), video(50_000));
  world.proxy.fault = always(paths[0]!, serverRefusal(404));
  const app = world.launch();
  await app.downloads.download(program);
  await app.reaches(id, "unavailable");
  await world.replaceVideo(lessons[1]!.id, 60_000);
  await app.downloads.refresh();
  world.proxy.fault = always("/media/", { stallAt: 0 });
  await app.downloads.update(id);
  await app.downloads.cancel(id);
  expect(await app.read(lessons[1]!.id)).toEqual(lessons[1]);
});

it("keeps a withdrawn program on the device", async () => {
  const { id, program, lessons } = await world.program(video(50_000));
  const app = await world.appWith(program);
  await world.school.admin.patch(`/admin/programs/${id}`, { status: "archived" });
  await app.downloads.refresh();
  expect(await app.settled(id)).toBe("done");
  expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
});

it.each(["this release", "release 0.1.0"])(
  "offers other content under a reused number, stored by %s",
  async (release) => {
    const { id, program, lessons } = await world.program(quizLesson(), quizLesson());
    await (await world.appWith(program)).kill();
    const { data } = world.device.disk;
    for (const [key, text] of release === "release 0.1.0" ? data : []) {
      data.set(key, text.replace(/"(contentId|phase)":"\w+",|,"phase":"\w+"/, ""));
    }
    const restored = await world.manifest(id);
    restored.lessons[0]!.questions![0]!.text = "Written after the restore";
    world.proxy.fault = always("/package", ownReply(restored));

    const app = world.launch();
    await app.reaches(id, "updateAvailable");
    expect(Object.values(app.packageOf(id)!.lessons).map(({ status }) => status)).toEqual(["updateAvailable", "done"]);
    expect(await app.read(lessons[0]!.id)).toEqual(lessons[0]);
    await app.downloads.update(id);
    await app.reaches(id, "done");
    expect(await app.read(lessons[0]!.id)).toEqual(restored.lessons[0]);
  },
);

it("downloads and keeps a package with a lesson of a type that this app does not know", async () => {
  const { id, program } = await world.program(video(50_000), quizLesson());
  const newer = await world.manifest(id);
  Object.assign(newer.lessons[0]!, { type: "hologram", depth: 3 });
  world.proxy.fault = always("/package", ownReply(newer));
  await (await world.appWith(program)).kill();

  const app = world.launch({ offline: true });
  expect(await app.settled(id)).toBe("done");
  for (const lesson of newer.lessons) expect(await app.read(lesson.id)).toEqual(lesson);
});
