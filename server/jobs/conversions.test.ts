import { hash } from "node:crypto";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { getPriority } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { contentIdOf } from "@/domain/contentId";
import { recordingIdOf } from "@/domain/recordings";
import { backUp } from "../backup";
import { PICTURE, record, TONE } from "../conversion/conversion.testing";
import { LEASE_MS } from "../conversion/queue";
import { startServer } from "../main";
import { readSettings } from "../settings";
import {
  converted,
  createClient,
  createProgram,
  enroll,
  fixture,
  giveSmallVersion,
  startSchool,
  videoLesson,
} from "../testing";
import { scratchFolder, spawnPal } from "../testing/pal";
import { outcome } from "../testing/suite";

vi.setConfig({ testTimeout: 180_000 });
const eventually = (check) => vi.waitFor(check, { timeout: 120_000, interval: 100 });

/** The real ffmpeg behind a script that notes each conversion, and that can hold it half done or fail it. */
async function watchedFfmpeg() {
  const folder = await scratchFolder();
  const script = `#!/bin/sh
case "$*" in *-progress*)
  echo $$ >> ${folder}/runs
  while [ -e ${folder}/hold ]; do echo out_time_us=1000000; sleep 0.1; done
  if [ -e ${folder}/fail ]; then cat ${folder}/fail >&2; exit 1; fi
esac
exec ffmpeg "$@"
`;
  await writeFile(join(folder, "ffmpeg"), script, { mode: 0o755 });
  await writeFile(join(folder, "runs"), "");
  return {
    FFMPEG: join(folder, "ffmpeg"),
    runs: async () => (await readFile(join(folder, "runs"), "utf8")).split("\n").filter(Boolean).map(Number),
    set: (state, text = "") => writeFile(join(folder, state), text),
    end: (state) => rm(join(folder, state)),
  };
}

async function start(settings) {
  const school = await startSchool(settings);
  onTestFinished(() => school.close());
  return school;
}

async function teach(school, content = fixture("hevc.mov")) {
  const { path } = await school.admin.upload(content, "lecture.mov");
  const { program, lessons } = await createProgram(school.admin, {
    lessons: [{ type: "video", title: "Lecture", mediaPath: path }],
  });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const conversions = async () => (await school.admin.get(`/admin/programs/${program.id}/conversions`)).items;
  return { program, lesson: lessons[0], learner, path, conversions };
}

const watchWhole = (learner, { id }, key, durationSec) =>
  learner.put("/progress", {
    progress: [
      {
        lessonId: id,
        state: "inProgress",
        positionSec: 1,
        timeSpentSec: 1,
        updatedAt: new Date().toISOString(),
        watched: { [key]: [[0, durationSec]] },
      },
    ],
  });

test("a conversion shows its progress, keeps the upload from learners, and goes on after a restart", async () => {
  const ffmpeg = await watchedFfmpeg();
  await ffmpeg.set("hold");
  const school = await start({ FFMPEG: ffmpeg.FFMPEG });
  const { program, lesson, learner, path, conversions } = await teach(school);
  const { editVersions } = await school.admin.get(`/admin/programs/${program.id}`);
  expect(lesson).toMatchObject({ preparing: true, files: [] });
  expect((await learner.request("GET", `/media/${path}`)).status).toBe(404);
  await eventually(async () =>
    expect(await conversions()).toMatchObject([{ state: "converting", percent: 50, playable: false }]),
  );
  expect(getPriority((await ffmpeg.runs())[0])).toBe(10);

  await school.stop();
  await ffmpeg.end("hold");
  await school.restart();
  const ready = await converted(school, lesson);
  expect([ready.preparing, await conversions()]).toEqual([undefined, []]);
  const { progress } = await watchWhole(learner, ready, recordingIdOf(ready.smallFile), ready.durationSec);
  expect(progress).toMatchObject([{ state: "completed" }]);

  // An editor that was open all the while saves without a conflict, and so does one that names the full version.
  const edit = (change) => school.admin.patch(`/admin/lessons/${lesson.id}`, change);
  expect(await edit({ mediaPath: path, baseVersion: editVersions[lesson.id] })).toEqual(ready);
  expect(await edit({ mediaPath: ready.mediaPath })).toEqual(ready);
  expect(await edit({ title: "New" })).toMatchObject({ version: 2, files: ready.files, smallFile: ready.smallFile });
});

test("three instances make each version once, also of a recording that is uploaded twice", async () => {
  const ffmpeg = await watchedFfmpeg();
  const school = await start({ FFMPEG: ffmpeg.FFMPEG });
  await Promise.all([school.addInstance(), school.addInstance()]);
  const taught = await Promise.all(["hevc.mov", "hevc.mov", "vp8.webm"].map((name) => teach(school, fixture(name))));
  for (const { lesson } of taught) await converted(school, lesson);
  expect(await ffmpeg.runs()).toHaveLength(4);
});

test("a killed instance's conversion ends with it, and another takes over once the lease has run out", async () => {
  const ffmpeg = await watchedFfmpeg();
  await ffmpeg.set("hold");
  const school = await start();
  const { lesson, conversions } = await teach(school, fixture("index-at-end.mp4"));
  expect(await conversions()).toMatchObject([{ state: "off", playable: true }]);
  const doomed = await spawnPal([], { ...school.env, FFMPEG: ffmpeg.FFMPEG });
  await eventually(async () => expect(await ffmpeg.runs()).toHaveLength(1));
  await doomed.stop("SIGKILL");
  const [orphan] = await ffmpeg.runs();
  const stateOfOrphan = () => readFile(`/proc/${orphan}/status`, "utf8").catch(() => "zombie");
  await eventually(async () => expect(await stateOfOrphan()).toContain("zombie"));
  await ffmpeg.end("hold");

  school.env.FFMPEG = ffmpeg.FFMPEG;
  await school.restart();
  expect(await conversions()).toMatchObject([{ state: "converting" }]);
  school.advance(LEASE_MS);
  await converted(school, lesson);
  expect(await ffmpeg.runs()).toHaveLength(2);
});

test.each([
  ["Decoder (codec hevc) not found", { failure: "unreadable", failureDetail: "Decoder (codec hevc) not found" }],
  ["av_interleaved_write_frame(): No space left on device", { failure: "diskFull" }],
])("after %j the administrator sees the cause, and a retry converts it", async (complaint, shown) => {
  const ffmpeg = await watchedFfmpeg();
  await ffmpeg.set("fail", complaint);
  const school = await start({ FFMPEG: ffmpeg.FFMPEG, LOG_LEVEL: "error" });
  const { lesson, learner, conversions } = await teach(school);
  await eventually(async () => expect(await conversions()).toMatchObject([{ state: "failed", ...shown }]));
  expect(await learner.get(`/lessons/${lesson.id}`)).toMatchObject({ preparing: true, preparingFailed: true });
  await ffmpeg.end("fail");
  await school.admin.post(`/admin/lessons/${lesson.id}/conversion`);
  expect((await converted(school, lesson)).preparingFailed).toBeUndefined();
});

test("a small version changes no version, content id or file, yet devices hear of it", async () => {
  const school = await start();
  const { program, lessons } = await createProgram(school.admin, { lessons: [videoLesson({ sizeBytes: 90_000 })] });
  const learner = await school.learner();
  await enroll(learner, program.id);
  const etag = (await learner.request("GET", `/programs/${program.id}/package`)).headers.get("etag");
  const [outline] = (await learner.get("/progress/changes")).outlines;

  const { smallFile, smallSizeBytes, ...rest } = await giveSmallVersion(school, lessons[0]);
  expect(rest).toEqual(lessons[0]);
  expect(recordingIdOf(smallFile)).toBe(rest.files[0].sha256);
  const manifest = await learner.request("GET", `/programs/${program.id}/package`, undefined, {
    "if-none-match": etag,
  });
  expect(manifest.body.lessons).toMatchObject([{ smallFile }]);
  expect((await learner.get(`/progress/changes?since=${outline.stamp}`)).outlines).toMatchObject([
    { lessons: [{ ...outline.lessons[0], smallSizeBytes }], details: { sizeBytes: 90_000, smallSizeBytes: 10_000 } },
  ]);
});

test("a video that was served with its position loses it, and what was watched of it still counts", async () => {
  const school = await start();
  const { lesson, learner, path } = await teach(
    school,
    await record("mp4", `${PICTURE} ${TONE} -metadata location=+48.8+002.2/`),
  );
  school.env.FFMPEG = "ffmpeg";
  await school.restart();
  const clean = await converted(school, lesson);
  const [before] = lesson.files;
  expect([clean.version, contentIdOf(clean), clean.durationSec]).toEqual([1, contentIdOf(lesson), before.durationSec]);
  expect([clean.files[0], clean.smallFile].map(recordingIdOf)).toEqual([before.sha256, before.sha256]);
  expect((await learner.request("GET", `/media/${clean.mediaPath}`)).bytes.includes("loci")).toBe(false);
  expect((await learner.request("GET", `/media/${path}`)).status).toBe(404);
  expect((await watchWhole(learner, clean, before.sha256, 2)).progress).toMatchObject([{ state: "completed" }]);
});

test("the videos of a school from release 0.1.0 get their small version, and stay as they are", async () => {
  const folder = await scratchFolder();
  await cp("e2e/releases/0.1.0/school", folder, { recursive: true });
  const before = await start({ DATA_DIR: folder, DATABASE_URL: undefined });
  const { id } = await before.db
    .selectFrom("lessons")
    .select("id")
    .where("type", "=", "video")
    .executeTakeFirstOrThrow();
  const lesson = await before.admin.get(`/lessons/${id}`);
  before.env.FFMPEG = "ffmpeg";
  await before.restart();
  expect(await converted(before, lesson)).toMatchObject(lesson);
});

test("a backup holds every version and the captions", async () => {
  const school = await start({ FFMPEG: "ffmpeg", DATABASE_URL: undefined });
  const { lesson, learner } = await teach(school, await record("webm", `${PICTURE} ${TONE} -c:v libvpx`));
  const { path } = await school.admin.upload("WEBVTT\n\n00:00.000 --> 00:01.000\nHello", "en.vtt");
  await school.admin.patch(`/admin/lessons/${lesson.id}`, { captions: [{ language: "en", path }] });
  const saved = await converted(school, lesson);
  const folder = await scratchFolder();
  await backUp(readSettings(school.env), folder);

  const restored = await startServer(readSettings({ DATA_DIR: folder, PORT: "0", FFMPEG: "none" }));
  onTestFinished(() => restored.close());
  const client = createClient(`http://127.0.0.1:${restored.port}`, learner.token);
  expect(await client.get(`/lessons/${lesson.id}`)).toEqual(saved);
  for (const file of [...saved.files, saved.smallFile, ...saved.captions])
    expect(hash("sha256", (await client.request("GET", `/media/${file.path}`)).bytes)).toBe(file.sha256);
});

test("without ffmpeg the server says so before its address, and refuses what it cannot convert", async () => {
  const school = await start();
  const pal = await spawnPal([], { ...school.env, FFMPEG: join(await scratchFolder(), "ffmpeg") });
  const admin = createClient(await pal.address(), school.admin.token);
  expect(pal.output()).toMatch(/ffmpeg with ffprobe was not found.*\n.*\n.* is at http.*\n$/);
  expect(await outcome(admin.tryUpload(fixture("hevc.mov"), "a.mov"))).toMatch(/^415 .*HEVC/);
  expect(await outcome(admin.tryUpload(await record("mp3", TONE), "a.mp3", "lesson&field=video"))).toMatch(
    /^415 .*no ffmpeg/,
  );
});
