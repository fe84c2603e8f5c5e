import { describe, expect, it } from "vitest";
import { receiveWholeFile } from "@/offline/wholeFile";
import { quizLesson } from "../../server/testing";
import { always, inTurn, type Fault } from "../support/faultyProxy";
import { sha256 } from "../support/nodeFiles";
import type { App } from "./app";
import { video } from "./programs";
import { MiB, setUpWorld } from "./world";

const world = setUpWorld();

/** Holds each reply for as long as it takes to come in at this speed, by the app's clock. */
function held(app: App, bitsPerSec = 3e6): Fault {
  return { hold: async (bytes) => app.fallSilent((bytes * 8 * 1000) / bitsPerSec) };
}

async function downloadThrough(faultFor: (app: App) => typeof world.proxy.fault, ...sizes: number[]) {
  const made = await world.program(...sizes.map((size) => video(size)));
  const app = world.launch();
  world.proxy.fault = faultFor(app);
  await app.downloads.download(made.program);
  expect(await app.settled(made.id)).toBe("done");
  world.proxy.fault = () => undefined;
  await world.expectExactly(app, made.id);
  return { ...made, app };
}

const askedBytes = () => world.callsFor("/media/").map(({ from = NaN, to = NaN }) => to + 1 - from);

describe("a proxy that strips Range", () => {
  it("lets a file of more than one range finish, in one reply", async () => {
    await downloadThrough(() => always("/media/", { ignoreRange: true }), 9 * MiB);
    expect(world.callsFor("/media/")).toHaveLength(1);
  });

  it("gets no bad block past the check, and loses no good one to a drop", async () => {
    const faults = [{ flipAt: 8 * MiB + 5 }, { cutAt: 8 * MiB + 300_000 }, {}];
    await downloadThrough(() => inTurn("/media/", ...faults.map((it) => ({ ...it, ignoreRange: true }))), 9 * MiB);
    expect(world.callsFor("/media/").map(({ from }) => from)).toEqual([0, 8 * MiB, 8 * MiB + 300_000]);
  });
});

describe("a proxy that holds each reply until it is whole", () => {
  it.each([false, true])("makes ranges shrink to what arrives in time (headers first: %s)", async (headersFirst) => {
    await downloadThrough((app) => always("/media/", { ...held(app), headersFirst }), 9 * MiB);
    const [first, ...rest] = askedBytes();
    expect(first).toBe(8 * MiB);
    expect(Math.max(...rest)).toBeLessThanOrEqual(2 * MiB);
    expect(rest.reduce((sum, bytes) => sum + bytes)).toBe(9 * MiB);
  });

  it("leaves ranges free to grow again once it is gone", async () => {
    await downloadThrough((app) => inTurn("/media/", held(app)), 15 * MiB);
    expect(askedBytes().map((bytes) => bytes / MiB)).toEqual([8, 1, 2, 4, 8]);
  });

  it("and also strips Range is waited for, and the next file goes straight through", async () => {
    const fault = (app: App) => always("/media/", { ...held(app, 1e6), ignoreRange: true });
    const { app } = await downloadThrough(fault, 9 * MiB);
    const next = await world.program(video(9 * MiB));
    world.proxy.fault = fault(app);
    await app.downloads.download(next.program);
    expect(await app.settled(next.id)).toBe("done");
    expect(world.callsFor(next.paths[0]!)).toHaveLength(1);
  });

  it("lets a large manifest through, at first and when it changes", async () => {
    const { id, program, lessons } = await world.program(quizLesson());
    const app = world.launch();
    world.proxy.fault = always("/package", { hold: async () => app.fallSilent(40_000) });
    await app.downloads.download(program);
    expect(await app.settled(id)).toBe("done");
    await world.school.admin.patch(`/admin/lessons/${lessons[0]!.id}`, { title: "Renamed" });
    await app.downloads.refresh();
    expect(await app.settled(id)).toBe("updateAvailable");
  });

  it.each([false, true])("lets an attachment through (headers first: %s)", async (headersFirst) => {
    const file = (await world.program(video(7 * MiB))).lessons[0]!.files[0]!;
    const app = world.launch();
    world.proxy.fault = always("/media/", { ...held(app), headersFirst });
    const pieces: Uint8Array[] = [];
    await receiveWholeFile(app.api, file, (bytes) => pieces.push(bytes));
    expect(sha256(Buffer.concat(pieces))).toBe(file.sha256);
  });
});

it.each([false, true])("a proxy that compresses lets a file finish (strips Range: %s)", async (ignoreRange) => {
  await downloadThrough(() => () => ({ gzip: true, ignoreRange }), 9 * MiB);
});

it("a proxy that refuses every range lets files finish by a plain GET", async () => {
  const refusesRanges: typeof world.proxy.fault = ({ from }) =>
    from === undefined ? undefined : { answer: { status: 403 } };
  await downloadThrough(() => refusesRanges, 2 * MiB, 50_000);
});

it("a download that began at home goes on behind a proxy that drops every request with Range", async () => {
  const { id, program } = await world.program(video(MiB));
  world.proxy.fault = inTurn("/media/", { stallAt: 300_000 });
  const first = world.launch();
  await first.downloads.download(program);
  await first.until(() => first.packageOf(id)?.doneBytes === 300_000);
  await first.kill();

  world.proxy.fault = ({ from }) => (from === undefined ? undefined : { hold: () => Promise.reject(new Error()) });
  const app = world.launch();
  expect(await app.settled(id)).toBe("done");
  await world.expectExactly(app, id);
});

it("a fetcher of another kind cannot get bytes past the block check, or pass off a part as the file", async () => {
  const { id, program, lessons } = await world.program(video(50_000), video(60_000));
  const app = world.launch({
    fetchFile: (incoming) => incoming.accept(0, new Uint8Array(incoming.file.sizeBytes === 50_000 ? 50_000 : 10)),
  });
  await app.downloads.download(program);
  expect(await app.settled(id)).toBe("failed");
  for (const lesson of lessons) expect(await app.read(lesson.id)).toBeNull();
});
