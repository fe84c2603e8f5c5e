import { afterAll, expect, test } from "vitest";
import { caseStudyLesson, createClient, createProgram, enroll, quizLesson, startSchool, videoLesson } from "../testing";
import { attemptAt, completion, enrolledIn, onServer, upload, verdictsOf } from "./progress.testing";

// SQLite runs one writer at a time. These earn their keep on PostgreSQL: `npm run test:postgres`.
const school = await startSchool();
const secondUrl = process.env.TEST_DATABASE_URL ? await school.addInstance() : school.url;
afterAll(() => school.close());

const readings = (count) => Array(count).fill(caseStudyLesson({ attachments: {} }));
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
/** Every other request goes to a second server. */
const via = (user, index) => (index % 2 ? createClient(secondUrl, user.token) : user);

test("twenty racing attempts under a limit of three store three", async () => {
  const { user, lessons } = await enrolledIn(school, [quizLesson()]);
  const receipts = await times(20, (index) => upload(via(user, index), [], [attemptAt(lessons[0], 1)]));
  expect(receipts.flatMap(verdictsOf).filter((verdict) => verdict === "stored")).toHaveLength(3);
  expect((await onServer(user)).attempts).toHaveLength(3);
});

test("racing merges of one row lose no span", async () => {
  const { user, lessons } = await enrolledIn(school, [videoLesson({ durationSec: 20 })]);
  const { sha256 } = lessons[0].files[0];
  await times(20, (second) => {
    const item = completion(lessons[0], { state: "inProgress", watched: { [sha256]: [[second, second + 1]] } });
    return upload(via(user, second), [item]);
  });
  expect((await onServer(user)).progress).toMatchObject([{ state: "completed", watched: { [sha256]: [[0, 20]] } }]);
});

test("fault 15: two devices that each send one of the last two lessons always complete the program", async () => {
  const { program, lessons } = await createProgram(school.admin, { lessons: readings(2) });
  for (let round = 0; round < 10; round += 1) {
    const learner = await school.learner();
    await enroll(learner, program.id);
    await times(2, (index) => upload(via(learner, index), [completion(lessons[index])]));
    expect((await onServer(learner)).enrollments).toMatchObject([{ status: "completed" }]);
    expect((await learner.get("/certificates")).items).toHaveLength(1);
  }
});

test("ten learners who finish at once, each sending twice, get one certificate, with no serial skipped", async () => {
  const { program, lessons } = await createProgram(school.admin, { lessons: readings(2) });
  const learners = await times(10, () => school.learner());
  await times(10, (index) => enroll(learners[index], program.id));
  await times(40, (index) => upload(via(learners[Math.floor(index / 4)], index), [completion(lessons[index % 2])]));

  const certificates = await times(10, async (index) => (await learners[index].get("/certificates")).items);
  const numbers = certificates.flat().map(({ serial }) => Number(serial.split("-").at(-1)));
  expect(certificates.map((own) => own.length)).toEqual(Array(10).fill(1));
  expect(numbers.sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test("finishing one lesson while an administrator deletes the other completes the program", async () => {
  for (let round = 0; round < 10; round += 1) {
    const { program, lessons } = await createProgram(school.admin, { lessons: readings(2) });
    const learners = await times(4, () => school.learner());
    await times(4, (index) => enroll(learners[index], program.id));
    await Promise.all([
      school.admin.delete(`/admin/lessons/${lessons[1].id}`),
      times(4, (index) => upload(via(learners[index], index), [completion(lessons[0])])),
    ]);
    const statuses = await times(4, async (index) => (await onServer(learners[index])).enrollments[0].status);
    expect(statuses).toEqual(Array(4).fill("completed"));
  }
});

test("uploads that finish the same two programs in opposite orders do not deadlock", async () => {
  const programs = await times(2, () => createProgram(school.admin));
  const items = programs.map(({ lessons }) => completion(lessons[0]));
  const learners = await times(10, () => school.learner());
  await times(20, (index) => enroll(learners[index % 10], programs[Math.floor(index / 10)].program.id));
  const receipts = await times(10, (index) =>
    upload(via(learners[index], index), index % 2 ? items : items.toReversed()),
  );
  expect(receipts.flatMap(({ enrollments }) => enrollments.map(({ status }) => status))).toEqual(
    Array(20).fill("completed"),
  );
});
