import { mkdtempSync } from "node:fs";
import { open, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import { filesInQuality, type Quality } from "@/domain/recordings";
import type { Package, PackagedLesson } from "@/domain/schemas/catalog";
import { startSchool, type LessonPlan, type TestSchool, type TestUser } from "../../server/testing";
import { startFaultyProxy, type FaultyProxy } from "../support/faultyProxy";
import { createMemoryDisk, type MemoryDisk } from "../support/memoryStore";
import { launchApp, type App, type AppOptions } from "./app";
import { enrolledIn, enrolledInTwoSizes, replaceVideo } from "./programs";

export const MiB = 1_048_576;

export type Device = { folder: string; disk: MemoryDisk };

/** A school for the calling test file, with a new proxy, learner and device for each test. */
export function setUpWorld() {
  let apps: App[] = [];
  let folders: string[] = [];

  const world = {
    school: undefined as unknown as TestSchool,
    proxy: undefined as unknown as FaultyProxy,
    learner: undefined as unknown as TestUser,
    device: undefined as unknown as Device,

    newDevice(): Device {
      folders.push(mkdtempSync(join(tmpdir(), "pal-device-")));
      return (world.device = { folder: folders.at(-1)!, disk: createMemoryDisk() });
    },
    launch(options: Partial<AppOptions> = {}): App {
      apps.push(launchApp({ serverUrl: world.proxy.url, token: world.learner.token, ...world.device, ...options }));
      return apps.at(-1)!;
    },
    replaceVideo: (lessonId: string, sizeBytes: number) => replaceVideo(world.school, lessonId, sizeBytes),
    async program(...lessons: LessonPlan[]) {
      const created = await enrolledIn(world.school, world.learner, { lessons });
      return { ...created, id: created.program.id, paths: created.lessons.map(({ files }) => files[0]?.path ?? "") };
    },
    async programInTwoSizes(...lessons: LessonPlan[]) {
      const created = await enrolledInTwoSizes(world.school, world.learner, { lessons });
      return { ...created, id: created.program.id, ids: created.lessons.map(({ id }) => id) };
    },
    /** A launched app that holds the whole program. */
    async appWith(program: Package["program"]): Promise<App> {
      const app = world.launch();
      await app.downloads.download(program);
      expect(await app.settled(program.id)).toBe("done");
      return app;
    },
    manifest: (programId: string) => world.learner.get<Package>(`/programs/${programId}/package`),
    callsFor: (match: string) => world.proxy.calls.filter(({ path }) => path.includes(match)),
    sentFor: (match: string) => world.callsFor(match).reduce((sum, { sent }) => sum + sent, 0),
    pathOf: (name: string) => join(world.device.folder, "packages", name),
    stored: () => readdir(world.pathOf("")).catch((): string[] => []),

    /** The device holds the server's present version of these programs, and not one file or record more. */
    async expectExactly(app: App, ...programIds: string[]): Promise<void> {
      const lessons = (await Promise.all(programIds.map(world.manifest))).flatMap((manifest) => manifest.lessons);
      await world.expectOnly(app, lessons, { packages: programIds.length });
    },
    /** The device holds these lessons in this size, and not one file or record more. */
    async expectOnly(app: App, lessons: PackagedLesson[], { packages = 1, quality = "small" as Quality } = {}) {
      for (const lesson of lessons) expect(await app.read(lesson.id)).toEqual(lesson);
      const names = await world.stored();
      const media = new Set(
        lessons
          .flatMap((lesson) => filesInQuality(lesson, quality))
          .map((it) => `${it.sha256}.${it.path.split(".").at(-1)}`),
      );
      expect(names.filter((name) => !name.endsWith(".json")).sort()).toEqual([...media].sort());
      expect(names.filter((name) => name.endsWith(".json"))).toHaveLength(lessons.length + packages);
      const records = [...world.device.disk.data.keys()].filter((key) => /^downloads\/(request|lesson)\//.test(key));
      expect(records).toHaveLength(lessons.length + packages);
    },
  };

  beforeAll(async () => {
    world.school = await startSchool();
  });
  beforeEach(async () => {
    world.proxy = await startFaultyProxy(world.school.url);
    world.learner = await world.school.learner();
    world.newDevice();
  });
  afterEach(async () => {
    await Promise.all(apps.map((app) => app.kill()));
    await world.proxy.close();
    await Promise.all(folders.map((folder) => rm(folder, { recursive: true, force: true })));
    apps = [];
    folders = [];
  });
  afterAll(() => world.school.close());
  return world;
}

/** Waits, without a time limit of its own, for something that the engine does not announce. */
export function eventually(holds: () => unknown): Promise<void> {
  return expect.poll(async () => Boolean(await holds()), { timeout: 100_000, interval: 5 }).toBe(true);
}

export async function flipByte(path: string, at: number) {
  const file = await open(path, "r+");
  const { buffer } = await file.read(Buffer.alloc(1), 0, 1, at);
  await file.write(Buffer.of(buffer[0]! ^ 1), 0, 1, at);
  await file.close();
}
