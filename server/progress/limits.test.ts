import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { scoKeysOf } from "@/domain/learning/scos";
import { learnerRecordSchema } from "@/domain/schemas/administration";
import { changesSchema, receiptSchema } from "@/domain/schemas/progress";
import { caseStudyLesson, enroll, quizLesson, startSchool, videoLesson } from "../testing";
import { attemptAt, completion, enrolledIn, onServer, scormLesson, upload, verdictsOf } from "./progress.testing";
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

test("an upload that would wait too long is told when to come back, and is not stored later", async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const stored = [];
  const store = (uploads) => (stored.push(...uploads), held.then(() => uploads));
  const queue = createUploadQueue(store, { groupsAtOnce: 1, longestWaitMs: 1_000 });
  const [first, second] = [1, 2].map(() => queue.store({ caller: { userId: "same" }, items: { results: [] } }));
  await expect(second).rejects.toMatchObject({ status: 503, headers: { "retry-after": expect.any(String) } });
  release();
  expect(stored).toEqual([await first]);
});

test("uploads that are stored together get only their own rows, and one that fails takes no other with it", async () => {
  const { user: heavy, lessons, programId } = await enrolledIn(school, Array(9).fill(reading));
  for (const lesson of lessons)
    await upload(heavy, [completion(lesson, { reflections: apart(95, "x".repeat(10_000)) })]);
  const users = [await school.learner(), await school.learner(), await school.learner()];
  for (const user of users) await enroll(user, programId);
  const send = ({ token }, progress) =>
    school.server.app.inject({
      method: "PUT",
      url: "/progress",
      headers: { authorization: `Bearer ${token}` },
      payload: { progress },
    });
  const firstOf = (count) => lessons.slice(0, count).map((lesson) => completion(lesson));

  for (const crowd of [users, [...users, heavy]]) {
    const replies = await Promise.all(crowd.map((user, index) => send(user, firstOf((index + 1) * 3))));
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 413].slice(0, crowd.length));
    for (const [index, { id: userId }] of users.entries()) {
      const enrollments = [{ userId, percent: [33, 66, 100][index] }];
      expect(replies[index].json()).toMatchObject({ enrollments, progress: Array((index + 1) * 3).fill({ userId }) });
    }
  }
  expect(verdictsOf(await upload(heavy, firstOf(4)))).toEqual(Array(4).fill("stored"));
});

test("any upload ends in a verdict for each item or a clear refusal, and leaves rows that every reader can read", async () => {
  const { user, lessons, programId } = await enrolledIn(school, [
    videoLesson(),
    quizLesson(),
    reading,
    scormLesson(["a"]),
  ]);
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      -0,
      1e308,
      2 ** 31 - 1,
      0.5,
      "\0",
      "\ud800",
      "0000-01-01T00:00:00+23:59",
      "9999-12-31T23:59:59-23:59",
    ),
  );
  const mostly = (valid) => fc.oneof({ arbitrary: valid, weight: 12 }, { arbitrary: odd, weight: 1 });
  const record = (fields) =>
    fc.record(Object.fromEntries(Object.entries(fields).map(([name, valid]) => [name, mostly(valid)])));
  const seconds = fc.double({ min: 0, max: 2 ** 31 - 1, noNaN: true });
  const time = fc
    .date({ min: new Date("0000-01-01"), max: new Date("9999-12-31"), noInvalidDate: true })
    .map((date) => date.toISOString());
  const lessonId = fc.constantFrom(...lessons.map(({ id }) => id), "constructor");
  const span = fc.tuple(seconds, seconds).map((ends) => ends.sort((a, b) => a - b));
  const seen = fc.dictionary(fc.constantFrom("a", "b", "toString"), fc.nat(3));
  const sco = record({
    status: fc.constantFrom("incomplete", "failed", "completed", "passed"),
    scorePercent: fc.double({ min: 0, max: 100, noNaN: true }),
    moves: fc.nat(),
    steps: fc.nat(),
    saves: fc.nat(),
    cmi: fc.oneof(fc.json(), fc.string({ unit: "binary" }), fc.constant("\0\ud800")),
  });
  const item = record({
    scos: fc.dictionary(fc.constantFrom(...scoKeysOf(lessons[3]), "0".repeat(16)), sco, { maxKeys: 1 }),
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
  const lost = record({
    programId: fc.constant(programId),
    status: fc.constantFrom("active", "withdrawn", "completed"),
    startedAt: time,
  });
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
  expect((await onServer(user)).progress).toHaveLength(4);
  const { id } = (await onServer(user)).enrollments[0];
  expect(learnerRecordSchema.parse(await school.admin.get(`/admin/enrollments/${id}`)).lessons[3].course).toBeDefined();
});
