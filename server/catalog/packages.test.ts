import { hash, randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { BLOCK_BYTES, GB } from "@/domain/limits";
import { packageSchema, programDetailSchema } from "@/domain/schemas/catalog";
import {
  addLesson,
  caseStudyLesson,
  createClient,
  createProgram,
  enroll,
  quizLesson,
  simulationLesson,
  videoLesson,
} from "../testing";
import { outcome, withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

const manifest = (client, { id }, headers) => client.request("GET", `/programs/${id}/package`, undefined, headers);
const tryAdd = (module, input) => outcome(school.admin.request("POST", `/admin/modules/${module.id}/lessons`, input));

/** A video lesson whose file exists as a row alone, with as many block hashes as a real one. */
async function hugeVideo(sizeBytes) {
  const path = `${randomUUID()}.mp4`;
  const blocks = Array.from({ length: Math.ceil(sizeBytes / BLOCK_BYTES) }, (_, index) => hash("sha256", path + index));
  const facts = {
    purpose: "lesson",
    kind: "video",
    name: "huge.mp4",
    mime: "video/mp4",
    durationSec: 60,
    createdAt: 0,
  };
  await school.db
    .insertInto("mediaFiles")
    .values({ path, sizeBytes, sha256: hash("sha256", path), blocks: JSON.stringify(blocks), ...facts })
    .execute();
  return { type: "video", title: "Huge", mediaPath: path };
}

test("the package has all four types with files and answer keys, and the outline has neither texts nor questions", async () => {
  const saved = await createProgram(school.admin, {
    lessons: [videoLesson({ durationSec: 90 }), quizLesson(), simulationLesson(), caseStudyLesson()],
  });
  expect(packageSchema.parse(saved)).toEqual(saved);
  expect(saved.lessons).toMatchObject([
    { type: "video", version: 1, durationSec: 90, sizeBytes: 10_000, files: [{ mime: "video/mp4" }] },
    { type: "quiz", quizSettings: { passPercent: 70, maxAttempts: 3 }, files: [] },
    { type: "simulation", files: [{ mime: "text/html" }] },
    { type: "caseStudy", files: [{ name: "tender.pdf" }] },
  ]);
  expect(saved.lessons[1].questions[0].correct).toEqual([0]);

  const visitor = await school.learner();
  const detail = await visitor.get(`/programs/${saved.program.id}`);
  expect(programDetailSchema.parse(detail).modules[0].lessons.map(({ id }) => id)).toEqual(
    saved.modules[0].lessonOrder,
  );
  expect(JSON.stringify(detail)).not.toMatch(/questions|correct|Right|reflect/);
  expect(await outcome(manifest(visitor, saved.program))).toMatch(/^403/);
});

test("a file used twice counts once in the size", async () => {
  const { program } = await createProgram(school.admin, { lessons: [1, 1, 2].map((seed) => videoLesson({ seed })) });
  expect((await school.admin.get(`/programs/${program.id}`)).sizeBytes).toBe(20_000);
});

test("an unchanged package costs a 304 and two statements, on any instance, and an edit ends that at once", async () => {
  const { program, lessons } = await createProgram(school.admin);
  const learner = await school.learner();
  await enroll(learner, program.id);
  const held = { "if-none-match": (await manifest(learner, program)).headers.get("etag") };
  expect(await school.statementsOf(() => manifest(learner, program, held))).toHaveLength(2);

  const elsewhere = createClient(await school.addInstance(), learner.token);
  await school.admin.post(`/admin/programs/${program.id}/assignments`, {
    title: "Essay",
    dueAt: "2100-01-01T00:00:00Z",
  });
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { title: lessons[0].title });
  expect(await outcome(manifest(elsewhere, program, held))).toBe("304");
  await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { title: "New title" });
  expect((await manifest(elsewhere, program, held)).body.lessons).toMatchObject([{ title: "New title", version: 2 }]);
});

test("the manifest is compressed in the encoding that the device accepts", async () => {
  const saved = await createProgram(school.admin, { lessons: [quizLesson(), quizLesson()] });
  for (const [accepted, used] of [
    ["gzip, deflate, br", "br"],
    ["gzip", "gzip"],
    ["br;q=0, gzip;q=0.5", "gzip"],
    ["identity", null],
  ]) {
    const { headers, body, bytes } = await manifest(school.admin, saved.program, { "accept-encoding": accepted });
    expect([headers.get("content-encoding"), body]).toEqual([used, saved]);
    if (used) expect(Number(headers.get("content-length"))).toBeLessThan(bytes.length / 4);
  }
});

test("20 GB fit in a manifest of under 1 MB on the wire, and one byte more is refused", async () => {
  const lessons = await Promise.all([1, 2, 3, 4, 5].map(() => hugeVideo(4 * GB)));
  const saved = await createProgram(school.admin, { lessons });
  const { headers } = await manifest(school.admin, saved.program, { "accept-encoding": "gzip" });
  expect(Number(headers.get("content-length"))).toBeLessThan(1_000_000);

  const [module] = saved.modules;
  expect(await tryAdd(module, await hugeVideo(1))).toMatch(/^409 package_too_large: .*20 GB.*Split it/);
  expect(await school.admin.get(`/programs/${saved.program.id}/package`)).toEqual(saved);
  expect(await tryAdd(module, lessons[0])).toBe("200");
  // Files of earlier versions are kept, but are no part of the package.
  await school.admin.patch(`/admin/lessons/${saved.lessons[1].id}`, await hugeVideo(4 * GB));
});

test("a program takes 1,000 lessons, also when the last places are raced for", async () => {
  const { program, modules, lessons } = await createProgram(school.admin, { status: "draft" });
  const ids = Array.from({ length: 997 }, () => randomUUID());
  const lessonOrder = JSON.stringify([lessons[0].id, ...ids]);
  await school.db
    .insertInto("lessons")
    .values(
      ids.map((id) => ({
        id,
        programId: program.id,
        moduleId: modules[0].id,
        type: "caseStudy",
        version: 1,
        manifestBytes: 200,
      })),
    )
    .execute();
  await school.db
    .insertInto("lessonVersions")
    .values(ids.map((lessonId) => ({ lessonId, version: 1, title: "Reading" })))
    .execute();
  await school.db.updateTable("modules").set({ lessonOrder }).where("id", "=", modules[0].id).execute();

  const answers = await Promise.all([1, 2, 3, 4].map(() => tryAdd(modules[0], quizLesson())));
  const refusal = expect.stringMatching(/^409 package_too_large: .*1,000 lessons/);
  expect(answers.sort()).toEqual(["200", "200", refusal, refusal]);
  expect((await manifest(school.admin, program)).body.lessons).toHaveLength(1_000);
  await school.admin.delete(`/admin/lessons/${ids[0]}`);
  await addLesson(school.admin, modules[0].id, quizLesson());
});

test("texts cannot swell a manifest beyond what a phone can hold", async () => {
  const { modules, lessons } = await createProgram(school.admin);
  await school.db.updateTable("lessons").set({ manifestBytes: 31_900_000 }).where("id", "=", lessons[0].id).execute();
  expect(await tryAdd(modules[0], { type: "caseStudy", title: "Long", body: "x".repeat(200_000) })).toMatch(
    /^409 .*32 MB of text/,
  );
});

test("opening one lesson reads that lesson alone, as the package has it, and follows an edit and a removal", async () => {
  const saved = await createProgram(school.admin, { lessons: [videoLesson(), quizLesson(), quizLesson()] });
  const [video, quiz] = saved.lessons;
  const learner = await school.learner();
  const read = ({ id }, headers) => learner.request("GET", `/lessons/${id}`, undefined, headers);
  expect(await outcome(read(quiz))).toMatch(/^403 forbidden/);

  await enroll(learner, saved.program.id);
  expect(await learner.get(`/lessons/${video.id}`)).toEqual(video);
  const unchanged = { "if-none-match": (await read(quiz)).headers.get("etag") };
  expect((await read(quiz, unchanged)).status).toBe(304);

  await school.admin.patch(`/admin/lessons/${quiz.id}`, { title: "Second thoughts" });
  expect((await read(quiz, unchanged)).status).toBe(200);
  await school.admin.delete(`/admin/lessons/${quiz.id}`);
  expect(await outcome(read(quiz))).toMatch(/^404 not_found: This lesson/);
});
