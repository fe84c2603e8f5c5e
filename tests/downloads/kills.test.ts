import { cp } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { addLesson, quizLesson, videoLesson } from "../../server/testing";
import { courseLesson, zipOf } from "../../server/testing/courses";
import { isWrite } from "../support/memoryStore";
import type { App, AppOptions } from "./app";
import { captionText, replaceCourse, video } from "./programs";
import { eventually, MiB, setUpWorld } from "./world";

const world = setUpWorld();

type Moment = "killBefore" | "killMidway" | "killAfter";

type Story = {
  /** Brings the device to where the story ends. Safe to repeat after a kill. */
  act(app: App): Promise<unknown>;
  /** By lesson, the versions that may open after a kill. Null stands for none. */
  allowed: Map<string, (PackagedLesson | null)[]>;
  /** The programs that are wholly there at the end, or the check of what is. */
  endsWith: string[] | ((app: App) => Promise<void>);
  learner?: Pick<AppOptions, "completed" | "order">;
};

function killAtWrite(app: App, target: number, moment: Moment): void {
  let writes = 0;
  app.files.fault = (call) => (call.isWrite && ++writes === target ? moment : undefined);
  // A key is written whole or not at all.
  const keyMoment = moment === "killMidway" ? "killBefore" : moment;
  app.store.fault = (call) => (isWrite(call) && ++writes === target ? keyMoment : undefined);
}

/** Tells the story from the device's present state, killed at its first write, then at its second, and so on. */
async function killAtEveryWrite(moment: Moment, { act, allowed, endsWith, learner }: Story): Promise<number> {
  const start = world.device;
  for (let target = 1; ; target++) {
    const { folder, disk } = world.newDevice();
    await cp(start.folder, folder, { recursive: true });
    start.disk.data.forEach((value, key) => disk.data.set(key, value));

    const doomed = world.launch(learner);
    killAtWrite(doomed, target, moment);
    await Promise.race([act(doomed), doomed.store.killed]);
    const survived = !doomed.store.dead;
    await doomed.kill();

    const offline = world.launch({ offline: true });
    const opened = new Map<string, PackagedLesson | null>();
    for (const [lessonId, versions] of allowed) {
      opened.set(lessonId, await offline.read(lessonId));
      expect(versions, `after write ${target}`).toContainEqual(opened.get(lessonId));
    }
    await offline.settled("");
    for (const { lessons } of offline.downloads.state.get().packages) {
      for (const [lessonId, { saved }] of Object.entries(lessons)) {
        if (saved) expect(await offline.read(lessonId), `shown as saved after write ${target}`).not.toBeNull();
      }
    }
    await offline.downloads.stop();
    await offline.kill();

    const app = world.launch(learner);
    await act(app);
    await (Array.isArray(endsWith) ? world.expectExactly(app, ...endsWith) : endsWith(app));
    await app.kill();
    if (survived) return target - 1;
  }
}

async function twoPrograms() {
  const shared = video(40_000);
  const kept = await world.program(shared);
  const changed = await world.program(video(MiB + 30_000), quizLesson(), shared, video(40_000));
  await (await world.appWith(kept.program)).kill();
  const allowed: Story["allowed"] = new Map([[kept.lessons[0]!.id, [kept.lessons[0]!]]]);
  return { kept, changed, allowed };
}

describe.each<Moment>(["killBefore", "killMidway", "killAfter"])("%s each write in turn", (moment) => {
  it("of a download leaves each lesson whole or absent, and no stray file at the end", async () => {
    const { kept, changed, allowed } = await twoPrograms();
    for (const lesson of changed.lessons) allowed.set(lesson.id, [null, lesson]);
    const act = (app: App) => app.downloads.download(changed.program).then(() => app.reaches(changed.id, "done"));
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith: [kept.id, changed.id] })).toBeGreaterThan(25);
  });

  it("of an update leaves each lesson wholly old or wholly new, and no stray file at the end", async () => {
    const { kept, changed, allowed } = await twoPrograms();
    await (await world.appWith(changed.program)).kill();
    const [lecture, quiz, , removed] = changed.lessons;
    const { admin } = world.school;
    await world.replaceVideo(lecture!.id, 150_000);
    await admin.patch(`/admin/lessons/${quiz!.id}`, { title: "Another title" });
    await admin.delete(`/admin/lessons/${removed!.id}`);
    await addLesson(admin, lecture!.moduleId, video(40_000));
    for (const lesson of (await world.manifest(changed.id)).lessons) {
      allowed.set(lesson.id, [changed.lessons.find(({ id }) => id === lesson.id) ?? null, lesson]);
    }
    allowed.set(removed!.id, [removed!, null]);

    async function act(app: App) {
      await app.downloads.refresh();
      await app.downloads.update(changed.id);
      await app.reaches(changed.id, "done");
    }
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith: [kept.id, changed.id] })).toBeGreaterThan(20);
  });

  it("of a delete harms no other program, and leaves no stray file at the end", async () => {
    const { kept, changed, allowed } = await twoPrograms();
    await (await world.appWith(changed.program)).kill();
    for (const lesson of changed.lessons) allowed.set(lesson.id, [null, lesson]);
    const act = (app: App) => app.downloads.remove(changed.id);
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith: [kept.id] })).toBeGreaterThan(10);
  });

  it("of a course's download, update and delete leaves it wholly old, wholly new or absent", async () => {
    const members = { "index.html": "<h1>Welcome</h1>", "a.js": "let a = 1;", "b.json": "[1]", "empty.css": "" };
    const { id, program, lessons } = await world.program(courseLesson(zipOf(members)));
    const old = lessons[0]!;
    const allowing = (...versions: (PackagedLesson | null)[]) => new Map([[old.id, versions]]);

    const download = (app: App) => app.downloads.download(program).then(() => app.reaches(id, "done"));
    const story = { act: download, allowed: allowing(null, old), endsWith: [id] };
    expect(await killAtEveryWrite(moment, story)).toBeGreaterThan(9);

    await replaceCourse(world.school, old.id, { ...members, "a.js": "let a = 2;", "c.css": "p {}" });
    const current = (await world.manifest(id)).lessons[0]!;
    async function update(app: App) {
      await app.downloads.refresh();
      await app.downloads.update(id);
      await app.reaches(id, "done");
    }
    const updating = { act: update, allowed: allowing(old, current), endsWith: [id] };
    expect(await killAtEveryWrite(moment, updating)).toBeGreaterThan(8);

    const removing = { act: (app: App) => app.downloads.remove(id), allowed: allowing(null, current), endsWith: [] };
    expect(await killAtEveryWrite(moment, removing)).toBeGreaterThan(7);
  });

  it("of a change of quality leaves each lesson playing wholly in one size", async () => {
    const captioned = videoLesson({ sizeBytes: 200_000, captionTexts: { en: captionText("Welcome") } });
    const { id, program, lessons } = await world.programInTwoSizes(captioned, video(100_000));
    await (await world.appWith(program)).kill();
    const allowed: Story["allowed"] = new Map(lessons.map((lesson) => [lesson.id, [lesson]]));

    async function act(app: App) {
      await app.downloads.setQuality("full");
      await app.downloads.resize(id);
      await app.reaches(id, "done");
    }
    const endsWith = (app: App) => world.expectOnly(app, lessons, { quality: "full" });
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith })).toBeGreaterThan(12);
  });

  it("of one module's download leaves its lessons whole or absent, and fetches no other", async () => {
    const { id, ids, program, lessons } = await world.programInTwoSizes(
      ...[1, 2, 3].map(() => video(100_000)),
      quizLesson(),
    );
    const first = world.launch();
    await first.downloads.download(program, [ids[0]!]);
    await first.reaches(id, "partlySaved");
    await first.kill();
    const [held, other, ...module] = lessons;
    const allowed: Story["allowed"] = new Map(module.map((lesson) => [lesson.id, [null, lesson]]));
    allowed.set(held!.id, [held!]).set(other!.id, [null]);

    const act = (app: App) => app.downloads.download(program, ids.slice(2)).then(() => app.reaches(id, "partlySaved"));
    const endsWith = (app: App) => world.expectOnly(app, [held!, ...module]);
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith })).toBeGreaterThan(8);
  });

  it("of the next three moving on never costs an unfinished lesson, and frees the finished ones", async () => {
    const { id, ids, program, lessons } = await world.programInTwoSizes(...[1, 2, 3, 4, 5].map(() => video(100_000)));
    const first = world.launch({ order: ids });
    await first.downloads.keepNext(program, true);
    await first.holds(id, ids.slice(0, 3));
    await first.kill();
    const allowed: Story["allowed"] = new Map(lessons.map((lesson) => [lesson.id, [null, lesson]]));
    allowed.set(ids[2]!, [lessons[2]!]);

    async function act(app: App) {
      await app.holds(id, ids.slice(2));
      await eventually(async () => app.store.dead || (await world.stored()).length === 7);
    }
    const endsWith = (app: App) => world.expectOnly(app, lessons.slice(2));
    const learner = { order: ids, completed: ids.slice(0, 2) };
    expect(await killAtEveryWrite(moment, { act, allowed, endsWith, learner })).toBeGreaterThan(15);
  });
});
