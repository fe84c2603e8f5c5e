import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { changesSchema, receiptSchema } from "@/domain/schemas/progress";
import { caseStudyLesson, quizLesson, startSchool, videoLesson } from "../testing";
import { attemptAt, completion, enrolledIn, onServer, upload, verdictsOf } from "./progress.testing";
import { createUploadQueue } from "./uploadQueue";

const school = await startSchool();
afterAll(() => school.close());

const reading = caseStudyLesson({ attachments: {} });
const apart = (count, text) => Array.from({ length: count }, (_, index) => ({ text, seen: { [`d${index}`]: 1 } }));

test("a row of 8,000 reflections is refused, and its neighbour is stored", async () => {
  const { user, lessons } = await enrolledIn(school, [reading, reading]);
  const items = [completion(lessons[0], { reflections: apart(8_000, "") }), completion(lessons[1])];
  expect(verdictsOf(await upload(user, items))).toEqual(["too_large", "stored"]);
});

test("500 items for a lesson that holds 30,000 spans are all merged", async () => {
  const { user, lessons } = await enrolledIn(school, [reading]);
  const file = "a".repeat(64);
  const played = (spans) => completion(lessons[0], { watched: { [file]: spans } });
  await upload(user, [played(Array.from({ length: 30_000 }, (_, index) => [index * 2, index * 2 + 1]))]);
  const gaps = Array.from({ length: 500 }, (_, index) => played([[index * 2 + 1, index * 2 + 2]]));
  expect((await upload(user, gaps)).progress[0].watched[file]).toHaveLength(29_500);
});

test("a small upload that names more than 8 MB of stored rows is told to send fewer", async () => {
  const { user, lessons } = await enrolledIn(school, Array(9).fill(reading));
  for (const lesson of lessons) await upload(user, [completion(lesson, { reflections: apart(95, "x".repeat(10_000)) })]);
  const items = lessons.map((lesson) => completion(lesson));
  await expect(upload(user, items)).rejects.toThrow(/413/);
  expect(verdictsOf(await upload(user, items.slice(0, 4)))).toEqual(Array(4).fill("stored"));
});

test("an upload that would wait too long is told when to come back, and is not run later", async () => {
  const inTurn = createUploadQueue(200);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  let started = 0;
  const uploads = Array.from({ length: 20 }, () => inTurn(() => ((started += 1), held)));
  await expect(uploads[19]).rejects.toMatchObject({ status: 503, headers: { "retry-after": expect.any(String) } });
  release();
  const served = (await Promise.allSettled(uploads)).filter(({ status }) => status === "fulfilled");
  expect(await inTurn(async () => started)).toBe(served.length);
});

test("any upload ends in a verdict for each item or a clear refusal, and leaves rows that every reader can read", async () => {
  const { user, lessons, programId } = await enrolledIn(school, [videoLesson(), quizLesson(), reading]);
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(-0, 1e308, 2 ** 31 - 1, 0.5, "\0", "\ud800", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
  );
  const mostly = (valid) => fc.oneof({ arbitrary: valid, weight: 12 }, { arbitrary: odd, weight: 1 });
  const record = (fields) => fc.record(Object.fromEntries(Object.entries(fields).map(([name, valid]) => [name, mostly(valid)])));
  const seconds = fc.double({ min: 0, max: 2 ** 31 - 1, noNaN: true });
  const time = fc.date({ min: new Date("0000-01-01"), max: new Date("9999-12-31"), noInvalidDate: true }).map((date) => date.toISOString());
  const lessonId = fc.constantFrom(...lessons.map(({ id }) => id), "constructor");
  const span = fc.tuple(seconds, seconds).map((ends) => ends.sort((a, b) => a - b));
  const seen = fc.dictionary(fc.constantFrom("a", "b", "toString"), fc.nat(3));
  const item = record({
    lessonId,
    state: fc.constantFrom("notStarted", "inProgress", "completed"),
    positionSec: seconds,
    timeSpentSec: seconds,
    updatedAt: time,
    completedAt: time,
    watched: fc.dictionary(fc.constant(lessons[0].files[0].sha256), fc.array(span, { maxLength: 3 })),
    reflections: fc.array(record({ text: fc.string({ unit: "grapheme" }), seen }), { maxLength: 2 }),
  });
  const attempt = record({
    id: fc.uuid(),
    lessonId,
    lessonVersion: fc.integer({ min: 1, max: 2 }),
    answers: fc.oneof(fc.constant(attemptAt(lessons[1], 10).answers), fc.array(fc.array(fc.nat()))),
    at: time,
    quizId: fc.option(fc.string(), { nil: undefined, freq: 2 }),
  });
  const lost = record({ programId: fc.constant(programId), status: fc.constantFrom("active", "withdrawn", "completed"), startedAt: time });
  const few = (each) => mostly(fc.array(each, { maxLength: 5 }));

  const anyUpload = fc.asyncProperty(few(item), few(attempt), few(lost), async (progress, attempts, enrollments) => {
    const answer = await user.request("PUT", "/progress", { progress, attempts });
    expect([200, 400]).toContain(answer.status);
    if (answer.status === 200) {
      const { results } = receiptSchema.parse(JSON.parse(answer.bytes.toString()));
      expect(results).toHaveLength(progress.length + attempts.length);
    }
    expect([200, 400]).toContain((await user.request("PUT", "/progress/enrollments", { enrollments })).status);
    changesSchema.parse(await user.get("/progress/changes"));
  });
  await fc.assert(anyUpload, { seed: 1, numRuns: 100 });
  expect((await onServer(user)).progress).toHaveLength(3);
});
