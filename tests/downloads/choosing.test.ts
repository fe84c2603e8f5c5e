import { describe, expect, it } from "vitest";
import { addLesson } from "../../server/testing";
import { always } from "../support/faultyProxy";
import type { AppOptions } from "./app";
import { video } from "./programs";
import { eventually, setUpWorld } from "./world";

const world = setUpWorld();

async function lectures(count: number) {
  const made = await world.program(...Array.from({ length: count }, () => video(30_000)));
  return { ...made, ids: made.lessons.map(({ id }) => id) };
}

const storedVideos = async () => (await world.stored()).filter((name) => name.endsWith(".mp4")).length;

describe("single lessons", () => {
  it("come alone, and the program is available offline only with the last", async () => {
    const { id, ids, program, lessons } = await lectures(3);
    const app = world.launch();
    await app.downloads.download(program, ids.slice(0, 2));
    expect(await app.settled(id)).toBe("partlySaved");
    await world.expectOnly(app, lessons.slice(0, 2));
    await app.downloads.download(program, ids.slice(2));
    expect(await app.settled(id)).toBe("done");
    expect(world.sentFor("/media/")).toBe(90_000);
  });

  it("can be removed from a whole program for good, and the last takes the package with it", async () => {
    const { id, ids, program, lessons } = await lectures(2);
    const first = await world.appWith(program);
    await first.downloads.removeLessons(id, [ids[0]!]);
    await first.kill();
    const app = world.launch();
    expect(await app.settled(id)).toBe("partlySaved");
    await world.expectOnly(app, [lessons[1]!]);
    await app.downloads.removeLessons(id, [ids[1]!]);
    await world.expectExactly(app);
  });

  it("are offered their own updates and no other lesson's", async () => {
    const { id, ids, program, lessons } = await lectures(2);
    const app = world.launch();
    await app.downloads.download(program, [ids[0]!]);
    await app.settled(id);
    await world.replaceVideo(ids[1]!, 40_000);
    await addLesson(world.school.admin, lessons[0]!.moduleId, video(40_000));
    await app.downloads.refresh();
    expect(await app.settled(id)).toBe("partlySaved");
    await world.replaceVideo(ids[0]!, 50_000);
    await app.downloads.refresh();
    expect(app.packageOf(id)).toMatchObject({ status: "updateAvailable", updateBytes: 50_000 });
  });

  it("stay when the download of the rest is cancelled", async () => {
    const { id, ids, program, lessons } = await lectures(3);
    const app = world.launch();
    await app.downloads.download(program, [ids[0]!]);
    await app.settled(id);
    world.proxy.fault = always("/media/", { stallAt: 10_000 });
    await app.downloads.download(program);
    await app.until(() => app.packageOf(id)?.doneBytes === 20_000);
    expect(app.packageOf(id)).toMatchObject({ totalBytes: 60_000, replacing: false });
    await app.downloads.cancel(id);
    expect(await app.settled(id)).toBe("partlySaved");
    await world.expectOnly(app, [lessons[0]!]);
  });

  it("do not turn into the whole program when their request is damaged", async () => {
    const { id, ids, program, lessons } = await lectures(2);
    const first = world.launch();
    await first.downloads.download(program, [ids[0]!]);
    await first.settled(id);
    await first.kill();
    world.device.disk.data.set(`downloads/request/${id}`, "{");
    const app = world.launch();
    expect(await app.settled(id)).toBe("partlySaved");
    await world.expectOnly(app, [lessons[0]!]);
  });
});

it("Remove finished lessons frees those of every program, and no other", async () => {
  const [ethics, budgets, untouched] = [await lectures(2), await lectures(1), await lectures(1)];
  const app = world.launch({ completed: [ethics.ids[0]!, budgets.ids[0]!] });
  for (const { program } of [ethics, budgets, untouched]) await app.downloads.download(program);
  await app.settled("");
  await app.downloads.removeFinished();
  await world.expectOnly(app, [ethics.lessons[1]!, ...untouched.lessons], { packages: 2 });
  expect(app.packageOf(untouched.id)).toMatchObject({ status: "done", whole: true });
});

describe("Keep my next lessons", () => {
  async function rolling(options: Partial<AppOptions> = {}) {
    const made = await lectures(6);
    const app = world.launch({ order: made.ids, ...options });
    await app.downloads.keepNext(made.program, true);
    await app.holds(made.id, made.ids.slice(0, 3));
    return { ...made, app };
  }

  it("frees a finished lesson, but not one that she chose by hand or has open", async () => {
    const { id, ids, program, lessons, app } = await rolling();
    await app.downloads.download(program, [ids[0]!]);
    const open = await app.downloads.openLesson(ids[1]!);
    app.completed.set(ids.slice(0, 3));
    await app.holds(id, [...ids.slice(0, 2), ...ids.slice(3)]);
    await open!.release();
    await app.holds(id, [ids[0]!, ...ids.slice(3)]);
    await eventually(async () => (await storedVideos()) === 4);
    await app.downloads.refresh();
    await world.expectOnly(app, [lessons[0]!, ...lessons.slice(3)]);
  });

  it("fetches ahead only on Wi-Fi, even when Wi-Fi only is off", async () => {
    const { id, ids, app } = await rolling();
    await app.downloads.setWifiOnly(false);
    app.cellular.set(true);
    app.completed.set([ids[0]!]);
    await app.reaches(id, "needsWifi");
    expect(world.callsFor("/media/")).toHaveLength(3);
    app.cellular.set(false);
    await app.holds(id, ids.slice(1, 4));
  });

  it("takes nothing away before her progress is known, nor when she skips ahead offline", async () => {
    const { id, ids, lessons, app: first } = await rolling();
    await first.kill();
    const offline = world.launch({ offline: true });
    await offline.settled(id);
    await world.expectOnly(offline, lessons.slice(0, 3));
    const skipped = [...ids.slice(2), ...ids.slice(0, 2)];
    offline.order.set(skipped);
    await offline.reaches(id, "needsConnection");
    await world.expectOnly(offline, lessons.slice(0, 3));
    await offline.kill();

    await world.launch({ order: skipped }).holds(id, ids.slice(2, 5));
  });

  it("takes the place of a whole program, and fetches none of the three again", async () => {
    const { id, ids, program, lessons } = await lectures(5);
    const app = await world.appWith(program);
    app.order.set(ids);
    await app.downloads.keepNext(program, true);
    expect(await app.settled(id)).toBe("partlySaved");
    await world.expectOnly(app, lessons.slice(0, 3));
    expect(world.callsFor("/media/")).toHaveLength(5);
  });

  it("ends when she removes one of the three, and leaves the other two", async () => {
    const { id, ids, lessons, app } = await rolling();
    await app.downloads.removeLessons(id, [ids[1]!]);
    expect(app.packageOf(id)?.keepsNext).toBe(false);
    await world.expectOnly(app, [lessons[0]!, lessons[2]!]);
  });
});
