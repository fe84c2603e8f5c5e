import { describe, expect, it } from "vitest";
import {
  giveFullVersion,
  giveSmallVersion,
  quizLesson,
  uploadCaptions,
  uploadUnconverted,
  videoLesson,
} from "../../server/testing";
import { always } from "../support/faultyProxy";
import { captionText, video } from "./programs";
import { eventually, setUpWorld } from "./world";

const world = setUpWorld();

describe("quality", () => {
  it("is small unless she chose full, and that choice outlives a restart and Delete all", async () => {
    const { program, lessons } = await world.programInTwoSizes(video(500_000), quizLesson());
    const first = await world.appWith(program);
    expect(world.sentFor("/media/")).toBe(100_000);
    await world.expectOnly(first, lessons);
    await first.downloads.setQuality("full");
    await first.downloads.removeAll();
    await first.kill();

    await world.expectOnly(await world.appWith(program), lessons, { quality: "full" });
  });

  it("replaces no saved video by itself, and when asked only once the new one is whole", async () => {
    const { id, ids, program, lessons } = await world.programInTwoSizes(video(500_000));
    const app = await world.appWith(program);
    await app.downloads.setQuality("full");
    expect(await app.settled(id)).toBe("done");
    expect(app.packageOf(id)?.otherSize).toEqual({ count: 1, nowBytes: 100_000, thenBytes: 500_000 });

    world.proxy.fault = always("/media/", { stallAt: 300_000 });
    await app.downloads.resize(id);
    await app.until(() => app.packageOf(id)?.doneBytes === 300_000);
    expect(await app.qualityOf(ids[0]!)).toBe("small");
    await app.downloads.cancel(id);
    expect(await app.settled(id)).toBe("done");
    await world.expectOnly(app, lessons);

    world.proxy.fault = () => undefined;
    await app.downloads.resize(id);
    await app.reaches(id, "done");
    await world.expectOnly(app, lessons, { quality: "full" });
    expect(app.packageOf(id)?.otherSize).toBeNull();
  });

  it("keeps the old size of an open lesson until it closes", async () => {
    const { id, ids, program, lessons } = await world.programInTwoSizes(video(500_000));
    const app = await world.appWith(program);
    const open = await app.downloads.openLesson(ids[0]!);
    await app.downloads.setQuality("full");
    await app.downloads.resize(id);
    await app.reaches(id, "done");
    expect(await open!.repair(open!.files[0]!)).toBe("intact");
    await open!.release();
    await world.expectOnly(app, lessons, { quality: "full" });
  });

  it("offers no update for a small version that appears later, and trades for it when asked", async () => {
    const { id, program, lessons } = await world.program(video(500_000));
    const app = await world.appWith(program);
    const later = await giveSmallVersion(world.school, lessons[0]!, { sizeBytes: 50_000 });
    await app.downloads.refresh();
    expect(await app.settled(id)).toBe("done");
    expect(app.packageOf(id)).toMatchObject({ updateBytes: null, otherSize: { nowBytes: 500_000, thenBytes: 50_000 } });
    await world.expectOnly(app, lessons, { quality: "full" });

    await app.downloads.resize(id);
    await app.reaches(id, "done");
    await world.expectOnly(app, [later]);
  });
});

it("a lesson whose video is being converted waits, holds up no other, and comes by itself", async () => {
  const mediaPath = await uploadUnconverted(world.school);
  const { id, program, lessons } = await world.program(
    { type: "video", title: "From a phone", mediaPath },
    video(50_000),
  );
  const app = world.launch();
  await app.downloads.download(program);
  await app.reaches(id, "converting");
  expect(app.packageOf(id)?.savedLessons).toBe(1);
  expect(await app.read(lessons[0]!.id)).toBeNull();

  await giveFullVersion(world.school, lessons[0]!);
  await app.reaches(id, "done");
  await world.expectExactly(app, id);
});

it.each(["small", "full"] as const)(
  "a corrected caption file costs no video, whatever the setting: %s",
  async (setting) => {
    const lecture = videoLesson({
      sizeBytes: 500_000,
      captionTexts: { en: captionText("Welcom"), de: captionText("Hallo") },
    });
    const { id, ids, program } = await world.programInTwoSizes(lecture);
    const app = await world.appWith(program);
    await app.downloads.setQuality(setting);
    const captions = await uploadCaptions(world.school.admin, { en: captionText("Welcome"), de: captionText("Hallo") });
    await world.school.admin.patch(`/admin/lessons/${ids[0]}`, { captions });
    const { lessons } = await world.manifest(id);
    const corrected = lessons[0]!.captions!.find(({ language }) => language === "en")!;

    world.proxy.calls.length = 0;
    await app.downloads.refresh();
    await eventually(() => app.packageOf(id)?.updateBytes === corrected.sizeBytes);
    await app.downloads.update(id);
    await app.reaches(id, "done");
    expect(world.callsFor("/media/").map(({ path }) => path)).toEqual([`/media/${corrected.path}`]);
    await world.expectOnly(app, lessons);
    await app.kill();

    const open = await world.launch({ offline: true }).downloads.openLesson(ids[0]!);
    expect(await open!.readText(corrected)).toContain("Welcome");
  },
);

it("a change of quality does not write over the JSON that a saved lesson opens with", async () => {
  const { id, program } = await world.programInTwoSizes(video(100_000));
  const app = await world.appWith(program);
  const written = [];
  app.files.fault = ({ op, path }) => void (op === "write" && written.push(path));
  await app.downloads.setQuality("full");
  await app.downloads.resize(id);
  await app.reaches(id, "done");
  expect(written.filter((path) => path.endsWith(".json"))).toEqual([]);
});
