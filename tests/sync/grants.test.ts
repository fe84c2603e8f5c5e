import { expect, test } from "vitest";
import { courseOf, lessonStateOf, quizStatusOf, refusedItemsOf } from "@/offline/sync";
import { attemptAt, upload, verdictsOf } from "../../server/progress/progress.testing";
import { caseStudyLesson, enroll, quizLesson } from "../../server/testing";
import { startDevice } from "./support/device";
import { enrolledIn, onServer, syncInTurn, takeQuiz } from "./support/programs";
import { school } from "./support/sharedSchool";

const oneTry = quizLesson({ quizSettings: { maxAttempts: 1 } });

async function learnerOfQuiz() {
  const { user, lessons, programId } = await enrolledIn(school, [oneTry, oneTry, caseStudyLesson()]);
  const path = `/admin/enrollments/${(await onServer(user)).enrollments[0].id}/attempts`;
  const grant = (more = {}) => school.admin.post(path, { lessonId: lessons[0].id, ...more });
  return { user, lessons, quiz: lessons[0], programId, path, grant };
}

/** The only attempt is used elsewhere, and a new phone that has not heard of it takes the quiz offline. */
async function refusedOnPhone(right) {
  const scene = await learnerOfQuiz();
  await upload(scene.user, [], [attemptAt(scene.quiz, 0)]);
  school.advance(1_000);
  const phone = await startDevice(school, scene.user.email, { offline: true });
  await takeQuiz(phone.engine, scene.quiz, right);
  await phone.goOnline();
  expect(refusedItemsOf(phone.state)).toMatchObject([{ code: "quiz_locked" }]);
  return { ...scene, phone };
}

test("a grant unlocks her downloaded quiz for exactly one attempt, also offline after a restart", async () => {
  const { user, quiz, programId, grant } = await learnerOfQuiz();
  const phone = await startDevice(school, user.email);
  await takeQuiz(phone.engine, quiz, 0);
  await phone.engine.syncNow();
  expect(await grant()).toEqual({ extraAttempts: 1, attemptsLeft: 1 });
  await phone.engine.readChanges();
  phone.goOffline();
  await phone.restart();
  expect(courseOf(phone.state, programId).nextLesson).toMatchObject({ id: quiz.id, locked: false });
  await takeQuiz(phone.engine, quiz, 0);
  expect(quizStatusOf(phone.state, quiz).locked).toBe(true);
  await phone.goOnline();
  expect((await onServer(user)).attempts).toMatchObject([{ overLimit: false }, { overLimit: false }]);
  expect(verdictsOf(await upload(phone.user, [], [attemptAt(quiz, 10)]))).toEqual(["quiz_locked"]);
});

test("a grant is for one learner and one quiz, and outlasts enrolling again", async () => {
  const { user, lessons, quiz, programId, grant } = await learnerOfQuiz();
  const other = await school.learner();
  await enroll(other, programId);
  await grant();
  await user.delete(`/enrollments/${(await onServer(user)).enrollments[0].id}`);
  await enroll(user, programId);
  const second = async (learner, lesson) =>
    verdictsOf(await upload(learner, [], [attemptAt(lesson, 0), attemptAt(lesson, 0)]))[1];
  expect([await second(user, quiz), await second(user, lessons[1]), await second(other, quiz)]).toEqual([
    "stored",
    "quiz_locked",
    "quiz_locked",
  ]);
});

test("repeats and two administrators at once grant one attempt between them", async () => {
  const { user, grant } = await learnerOfQuiz();
  const replies = await Promise.all([1, 2, 3].map(() => grant({ extraAttempts: 0 })));
  expect(replies).toEqual(Array(3).fill({ extraAttempts: 1, attemptsLeft: 2 }));
  const logged = school.db.selectFrom("auditEntries").select("action").where("subjectId", "=", user.id);
  expect(await logged.execute()).toEqual([{ action: "attemptGranted" }]);
  expect(await grant({ extraAttempts: 1 })).toMatchObject({ extraAttempts: 2 });
});

test("attempts beyond the limit, from a second offline device, do not swallow a grant", async () => {
  const { user, quiz, grant } = await learnerOfQuiz();
  const devices = [await startDevice(school, user.email), await startDevice(school, user.email)];
  school.advance(1_000);
  for (const { engine } of devices) await takeQuiz(engine, quiz, 0);
  await syncInTurn(...devices);
  await grant();
  await syncInTurn(...devices);
  expect(quizStatusOf(devices[0].state, quiz)).toMatchObject({ attemptsUsed: 2, attemptsLeft: 1 });
});

test("a pass that was refused as locked counts by itself after a grant", async () => {
  const { phone, user, quiz, grant } = await refusedOnPhone(10);
  await grant();
  await phone.engine.readChanges();
  await phone.clock.advance(2_000);
  expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
  expect([lessonStateOf(phone.state, quiz.id), refusedItemsOf(phone.state)]).toEqual(["completed", []]);
});

test("a failure that was refused as locked does not use up the grant", async () => {
  const { phone, quiz, grant } = await refusedOnPhone(1);
  await grant();
  await syncInTurn(phone, phone);
  expect(quizStatusOf(phone.state, quiz)).toMatchObject({ attemptsUsed: 1, attemptsLeft: 1 });
});

test("without a grant a refused pass is not sent again and again", async () => {
  const { phone } = await refusedOnPhone(10);
  await phone.engine.syncNow();
  await phone.clock.advance(60_000);
  expect(phone.uploads()).toHaveLength(1);
});

test("a grant for another type of lesson or another program's quiz is refused", async () => {
  const [{ path, lessons }, elsewhere] = [await learnerOfQuiz(), await learnerOfQuiz()];
  for (const lessonId of [lessons[2].id, elsewhere.quiz.id, "constructor"]) {
    expect((await school.admin.request("POST", path, { lessonId })).status).toBe(404);
  }
});
