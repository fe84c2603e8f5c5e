import { describe, expect, it } from "vitest";
import { caseStudyLesson, quizLesson, simulationLesson } from "../../server/testing";
import { always, inTurn, serverRefusal, type Fault } from "../support/faultyProxy";
import { video } from "./programs";
import { eventually, MiB, setUpWorld } from "./world";

const world = setUpWorld();

describe("a link that is cut, stalls or flaps", () => {
  it("keeps every byte when the link drops faster than one block", async () => {
    const { id, program } = await world.program(video(3 * MiB));
    world.proxy.shape.cutEvery = () => 200_000;
    const app = await world.appWith(program);

    expect(world.callsFor("/media/").length).toBeGreaterThan(10);
    expect(world.callsFor("/media/").filter(({ from }) => from! % MiB !== 0).length).toBeGreaterThan(8);
    await world.expectExactly(app, id);
  });

  it("gives up a stalled reply and goes on from its last byte", async () => {
    const { id, program } = await world.program(video(2 * MiB));
    world.proxy.fault = inTurn("/media/", { stallAt: 1_500_000 });
    const app = world.launch();
    await app.downloads.download(program);
    await app.until(() => app.packageOf(id)?.doneBytes === 1_500_000);
    expect(app.packageOf(id)).toMatchObject({ status: "downloading", totalBytes: 2 * MiB, savedLessons: 0 });
    app.fallSilent();

    expect(await app.settled(id)).toBe("done");
    expect(world.callsFor("/media/").map(({ from }) => from)).toEqual([0, 1_500_000]);
    await world.expectExactly(app, id);
  });

  it("uses no retry on any number of outages, and says what it waits for", async () => {
    const { id, program, lessons } = await world.program(video(MiB));
    world.proxy.fault = always("/media/", { stallAt: 0 });
    const app = world.launch();
    await app.downloads.download(program);
    for (let outage = 1; outage <= 6; outage++) {
      await eventually(() => world.callsFor("/media/").some(({ ended, status }) => status && !ended));
      world.proxy.down = true;
      await app.reaches(id, "needsConnection");
      expect(app.packageOf(id)?.lessons[lessons[0]!.id]?.status).toBe("needsConnection");
      if (outage === 6) world.proxy.fault = () => undefined;
      world.proxy.down = false;
    }
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
  });

  it("shortens its ranges where every long reply is lost whole, as in a browser on a fast link that drops", async () => {
    const { id, program } = await world.program(video(2 * MiB));
    world.proxy.fault = ({ from = 0, to = 0 }) => (to - from > 300_000 ? { cutAt: 0 } : undefined);
    await world.expectExactly(await world.appWith(program), id);
  });

  it("asks for at most 8 MiB at a time, one range after another", async () => {
    const { program } = await world.program(video(17 * MiB));
    await world.appWith(program);
    expect(world.callsFor("/media/").map(({ from, to }) => [from, to])).toEqual([
      [0, 8 * MiB - 1],
      [8 * MiB, 16 * MiB - 1],
      [16 * MiB, 17 * MiB - 1],
    ]);
  });
});

describe("a wrong reply", () => {
  const ours = { "X-Api-Version": "1" };
  const wrong: Record<string, Fault> = {
    "a flipped byte": { flipAt: 1000 },
    "a short body that ends as if whole": { endAt: 0 },
    "an empty 200": { answer: { status: 200, headers: ours } },
    "an error page": { answer: { status: 502, body: "<h1>Bad gateway</h1>" } },
    "an error page passed off as a 200": { answer: { status: 200, headers: ours, body: "<h1>Sorry</h1>" } },
    "a 206 of another range": {
      answer: { status: 206, headers: { ...ours, "Content-Range": "bytes 7-9/10" }, body: "abc" },
    },
    "a 500": serverRefusal(500),
  };

  it.each(Object.keys(wrong))("%s never becomes the file", async (kind) => {
    const { id, program } = await world.program(video(2 * MiB));
    world.proxy.fault = inTurn("/media/", wrong[kind]!, { cutAt: 300_000 }, wrong[kind]!, wrong[kind]!);
    await world.expectExactly(await world.appWith(program), id);
  });

  it.each(Object.keys(wrong))("%s fails the lesson after three retries, and the others go on", async (kind) => {
    const { id, program, lessons, paths } = await world.program(video(8 * MiB + 1), video(50_000));
    world.proxy.fault = always(paths[0]!, wrong[kind]!);
    const app = world.launch();
    await app.downloads.download(program);

    expect(await app.settled(id)).toBe("failed");
    expect(world.callsFor(paths[0]!)).toHaveLength(4);
    expect(lessons.map((lesson) => app.packageOf(id)?.lessons[lesson.id]?.status)).toEqual(["failed", "done"]);
    expect(await app.read(lessons[0]!.id)).toBeNull();

    world.proxy.fault = () => undefined;
    await app.downloads.retry(id);
    expect(await app.settled(id)).toBe("done");
    await world.expectExactly(app, id);
  });

  it("fetches again from the bad block, not from the start", async () => {
    const { program } = await world.program(video(4 * MiB));
    world.proxy.fault = inTurn("/media/", { flipAt: 2 * MiB + 5 });
    await world.appWith(program);
    expect(world.callsFor("/media/").map(({ from }) => from)).toEqual([0, 2 * MiB]);
  });

  it("mends a bad block although the link drops before each try can finish it", async () => {
    const { id, program } = await world.program(video(MiB));
    const cut = { cutAt: 300_000 };
    world.proxy.fault = inTurn("/media/", { flipAt: MiB - 1 }, cut, cut, cut, cut, cut);
    await world.expectExactly(await world.appWith(program), id);
    expect(world.callsFor("/media/").length).toBeLessThan(8);
  });

  it("does not go on for ever when every try adds bytes but one block never matches", async () => {
    const { id, program } = await world.program(video(MiB));
    world.proxy.fault = ({ from }) => (from === 0 ? { flipAt: 10, cutAt: 500_000 } : undefined);
    const app = world.launch();
    await app.downloads.download(program);
    expect(await app.settled(id)).toBe("failed");
    expect(world.callsFor("/media/").filter(({ from }) => from === 0)).toHaveLength(4);
  });

  it("keeps no manifest that was cut off", async () => {
    const { id, program } = await world.program(quizLesson());
    world.proxy.fault = inTurn("/package", { endAt: 100 }, { cutAt: 100 });
    await world.expectExactly(await world.appWith(program), id);
    expect(world.callsFor("/package")).toHaveLength(3);
  });
});

describe("a sign-in portal, or a server that never answers", () => {
  const strangers: Record<string, Fault> = {
    "a portal's page": { answer: { status: 200, body: "<h1>Welcome to the hotel</h1>" } },
    "a portal's redirect": { answer: { status: 302, headers: { Location: "/portal" } } },
    "a portal's 401": { answer: { status: 401 } },
    "a portal's 404": { answer: { status: 404 } },
  };
  const allTypes = () => world.program(video(200_000), quizLesson(), simulationLesson(), caseStudyLesson());

  it.each(Object.keys(strangers))("%s signs nobody out, marks no lesson and replaces nothing", async (kind) => {
    const saved = await allTypes();
    const wanted = await world.program(video(200_000));
    const first = await world.appWith(saved.program);
    first.cellular.set(true);
    await first.downloads.download(wanted.program);
    await first.reaches(wanted.id, "needsWifi");
    await first.kill();
    const before = new Map(world.device.disk.data);

    world.proxy.fault = () => strangers[kind];
    const app = world.launch();
    await app.reaches(wanted.id, "needsConnection");
    expect(app.packageOf(saved.id)?.status).toBe("done");
    expect(app.rejections).toEqual([]);
    expect(world.device.disk.data).toEqual(before);
    for (const lesson of saved.lessons) expect(await app.read(lesson.id)).toEqual(lesson);

    world.proxy.fault = () => undefined;
    await app.reaches(wanted.id, "done");
    await world.expectExactly(app, saved.id, wanted.id);
  });

  it("opens lessons, lists packages and deletes them while the server keeps silent", async () => {
    const saved = await allTypes();
    const wanted = await world.program(video(200_000));
    await (await world.appWith(saved.program)).kill();

    world.proxy.fault = () => ({ silent: true });
    const app = world.launch();
    for (const lesson of saved.lessons) expect(await app.read(lesson.id)).toEqual(lesson);
    await app.until(() => app.packageOf(saved.id)?.savedLessons === 4);
    await app.downloads.download(wanted.program);
    await eventually(() => {
      app.fallSilent();
      return app.packageOf(wanted.id)?.status === "needsConnection";
    });
    await app.downloads.removeAll();
    expect(await world.stored()).toEqual([]);
  });
});
