import { afterAll, expect, test } from "vitest";
import { enroll, quizLesson, startSchool } from "../testing";
import { attemptAt, completion, enrolledIn, onServer, upload, verdictsOf } from "./progress.testing";

const school = await startSchool();
afterAll(() => school.close());

async function learnerWithQuiz() {
  const { user, programId, lessons } = await enrolledIn(school, [quizLesson()]);
  const [quiz] = lessons;
  const send = async (device, ...rights) =>
    verdictsOf(
      await upload(
        device,
        [],
        rights.map((right) => attemptAt(quiz, right)),
      ),
    );
  return { user, programId, quiz, send };
}

test("neither a claimed score nor a claimed completion passes a quiz", async () => {
  const { user, quiz } = await learnerWithQuiz();
  const receipt = await upload(user, [completion(quiz)], [{ ...attemptAt(quiz, 6), scorePercent: 100, passed: true }]);
  expect(receipt).toMatchObject({
    attempts: [{ scorePercent: 60, passed: false }],
    progress: [{ state: "inProgress" }],
    enrollments: [{ status: "active", percent: 0 }],
  });
});

test("a passed attempt completes the quiz without any progress row, and a later failure takes nothing back", async () => {
  const { user, send } = await learnerWithQuiz();
  await send(user, 7);
  await send(user, 0);
  expect(await onServer(user)).toMatchObject({ progress: [{ state: "completed" }], enrollments: [{ percent: 100 }] });
});

test("an id sent again with better answers keeps its first score", async () => {
  const { user, quiz } = await learnerWithQuiz();
  const first = attemptAt(quiz, 1);
  const better = { ...attemptAt(quiz, 10), id: first.id };
  await upload(user, [], [first, better]);
  expect(await upload(user, [], [better])).toMatchObject({
    results: [{ status: "stored" }],
    attempts: [{ scorePercent: 10 }],
  });
});

test("another learner's attempt id neither collides nor shows their attempt", async () => {
  const { user, quiz, programId } = await learnerWithQuiz();
  const colleague = await school.learner();
  await enroll(colleague, programId);
  const theirs = attemptAt(quiz, 10);
  await upload(colleague, [], [theirs]);
  const { attempts } = await upload(user, [], [{ ...attemptAt(quiz, 2), id: theirs.id }]);
  expect(attempts).toMatchObject([{ userId: user.id, scorePercent: 20 }]);
});

test("one device cannot exceed the limit, in one batch or by signing in again", async () => {
  const { user, send } = await learnerWithQuiz();
  expect(await send(user, 1, 2, 3, 10)).toEqual(["stored", "stored", "stored", "quiz_locked"]);
  expect(await send(await school.signIn(user.email, user.deviceId), 10)).toEqual(["quiz_locked"]);
});

test("a new device gains nothing", async () => {
  const { user, send } = await learnerWithQuiz();
  await send(user, 1, 2);
  school.advance(1);
  expect(await send(await school.signIn(user.email), 3, 10)).toEqual(["stored", "quiz_locked"]);
});

test("a pass earned on a second offline device stands, also after signing in again, and is marked overLimit", async () => {
  const { user, send } = await learnerWithQuiz();
  const { deviceId } = await school.signIn(user.email);
  await send(user, 1, 2, 3);
  school.advance(1);
  expect(await send(await school.signIn(user.email, deviceId), 10)).toEqual(["stored"]);

  const { attempts, enrollments } = await onServer(user);
  expect(attempts.filter(({ overLimit }) => overLimit)).toMatchObject([{ passed: true }]);
  expect(enrollments).toMatchObject([{ status: "completed" }]);
});

test("the limit is the higher of the version taken and the current one", async () => {
  const { user, quiz, send } = await learnerWithQuiz();
  const setLimit = (maxAttempts) => school.admin.patch(`/admin/lessons/${quiz.id}`, { quizSettings: { maxAttempts } });
  await setLimit(1);
  expect(await send(user, 1, 2, 3, 4)).toEqual(["stored", "stored", "stored", "quiz_locked"]);
  await setLimit(4);
  expect(await send(user, 4, 5)).toEqual(["stored", "quiz_locked"]);
});

test("enrolling again resets no attempts", async () => {
  const { user, programId, send } = await learnerWithQuiz();
  await send(user, 1, 2, 3);
  await user.delete(`/enrollments/${(await onServer(user)).enrollments[0].id}`);
  await enroll(user, programId);
  expect(await send(user, 10)).toEqual(["quiz_locked"]);
});
