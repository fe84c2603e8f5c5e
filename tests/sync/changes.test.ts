import { describe, expect, test } from "vitest";
import { contentIdOf } from "@/domain/contentId";
import { countWaiting, courseOf, lessonViewOf, queueStatusOf, refusedItemsOf } from "@/offline/sync";
import { attemptAt, upload } from "../../server/progress/progress.testing";
import { addLesson, createProgram, enroll, quizLesson, simulationLesson } from "../../server/testing";
import { measureRead, startDevice } from "./support/device";
import { enrolledIn, learnerOf, manyVideos, onServer, play, takeQuiz } from "./support/programs";
import { learnerWithPhone, school } from "./support/sharedSchool";
import { dropped, serverFailure } from "./support/wire";

const DAY_MS = 86_400_000;

describe("reading", () => {
  test("one change on another device, or one new enrollment, is read without the rest of her history", async () => {
    const lessons = await manyVideos(school, 40, 4);
    const user = await learnerOf(school, lessons);
    const [phone, tablet] = [await startDevice(school, user.email), await startDevice(school, user.email)];
    for (const lesson of lessons) await play(phone.engine, lesson, 0, 4);
    await phone.engine.readChanges();
    await tablet.engine.readChanges();

    await play(tablet.engine, lessons[7], 4, 10);
    await tablet.engine.readChanges();
    expect(await measureRead(phone)).toBeLessThan(1_500);
    expect(courseOf(phone.state, lessons[7].programId).percent).toBe(25);

    const { program } = await createProgram(school.admin, { lessons: [simulationLesson()] });
    await enroll(user, program.id);
    expect(await measureRead(phone)).toBeLessThan(2_500);
    expect(courseOf(phone.state, program.id).title).toBe(program.title);
    expect(await measureRead(phone)).toBe(0);
  });

  test("an open app hears of lessons added, deleted and edited, and of a program archived", async () => {
    const { phone, programId, video, quiz, simulation, caseStudy } = await learnerWithPhone();
    const added = await addLesson(school.admin, video.moduleId, simulationLesson());
    await school.admin.delete(`/admin/lessons/${video.id}`);
    const raised = await school.admin.patch(`/admin/lessons/${quiz.id}`, { quizSettings: { maxAttempts: 9 } });
    await school.admin.patch(`/admin/programs/${programId}`, { status: "archived" });
    await phone.engine.readChanges();

    const { lessons, details } = phone.state.courses.get(programId).outline;
    expect(lessons.map(({ contentId }) => contentId)).toEqual([raised, simulation, caseStudy, added].map(contentIdOf));
    expect([lessons[0].quizSettings.maxAttempts, details.program.status]).toEqual([9, "archived"]);
    expect(JSON.stringify(lessons)).not.toContain("correct");
  });

  test("a read that fails is not called “All progress saved”", async () => {
    const { phone } = await learnerWithPhone();
    phone.network = () => serverFailure();
    await phone.engine.readChanges();
    expect(queueStatusOf(phone.state, true).headline).toBe("unconfirmed");
    phone.network = undefined;
    await phone.clock.advance(5_000);
    expect(queueStatusOf(phone.state, true).headline).toBe("saved");
  });
});

test.each([429, 503])(
  "a %i makes the queue wait, also as screens come into view, and neither refuses nor splits it",
  async (status) => {
    const { phone, video, simulation } = await learnerWithPhone();
    await play(phone.engine, video, 0, 10);
    await phone.engine.completeSimulation(simulation);
    phone.log = [];
    phone.network = () => serverFailure({ "Retry-After": "60" }, status);
    await phone.clock.advance(30_000);
    await phone.engine.readChanges();
    expect([phone.log.length, countWaiting(phone.state), refusedItemsOf(phone.state)]).toEqual([1, 2, []]);

    phone.network = undefined;
    await phone.clock.advance(35_000);
    expect([phone.uploads().map(({ progress }) => progress.length), countWaiting(phone.state)]).toEqual([[2, 2], 0]);
  },
);

test("Enroll and Unenroll succeed when only their replies are lost, and fail when the request is", async () => {
  const { phone } = await learnerWithPhone();
  const { program } = await createProgram(school.admin, { lessons: [simulationLesson()] });
  phone.network = ({ method }, pass) => (method === "GET" ? pass() : dropped());
  await expect(phone.engine.enroll(program.id)).rejects.toMatchObject({ name: "NoAnswerError" });

  phone.network = ({ method }, pass) => (method === "GET" ? pass() : pass().then(dropped));
  await phone.engine.enroll(program.id);
  await phone.engine.unenroll(courseOf(phone.state, program.id).enrollment.id);
  expect(courseOf(phone.state, program.id)).toBeUndefined();
});

test("a dismissed refusal stays away after a restart, and its attempt is kept", async () => {
  const { user, lessons } = await enrolledIn(school, [quizLesson({ quizSettings: { maxAttempts: 1 } })]);
  await upload(user, [], [attemptAt(lessons[0], 0)]);
  school.advance(1_000);
  const phone = await startDevice(school, user.email, { offline: true });
  const { id } = await takeQuiz(phone.engine, lessons[0], 10);
  await phone.goOnline();
  await phone.engine.dismiss(refusedItemsOf(phone.state)[0]);
  await phone.restart();
  expect([queueStatusOf(phone.state, true).headline, phone.state.attempts.get(id).refused]).toEqual([
    "saved",
    "quiz_locked",
  ]);
});

test("an attempt keeps the pass mark that applied, on another device too, and a lowered mark earns one more", async () => {
  const { user, lessons } = await enrolledIn(school, [
    quizLesson({ quizSettings: { passPercent: 70, maxAttempts: 1 } }),
  ]);
  await upload(user, [], [attemptAt(lessons[0], 6)]);
  const lowered = await school.admin.patch(`/admin/lessons/${lessons[0].id}`, { quizSettings: { passPercent: 60 } });
  const phone = await startDevice(school, user.email);
  expect(lessonViewOf(phone.state, lowered.id).attempts).toMatchObject([{ passed: false, passPercent: 70 }]);

  const { results, attempts } = await upload(user, [], [attemptAt(lowered, 1), attemptAt(lowered, 6)]);
  expect([results.map(({ code }) => code), attempts[0].overLimit]).toEqual([[undefined, "quiz_locked"], false]);
});

describe("the completion date", () => {
  async function finishOffline(clockErrorMs) {
    const { user, lessons } = await enrolledIn(school, [simulationLesson(), quizLesson()]);
    const phone = await startDevice(school, user.email);
    phone.goOffline();
    const finishedAt = school.server.school.now() + DAY_MS + clockErrorMs;
    phone.clock.setWall(finishedAt - 1_000);
    await takeQuiz(phone.engine, lessons[1], 10);
    phone.clock.setWall(finishedAt);
    await phone.engine.completeSimulation(lessons[0]);
    phone.clock.setWall(finishedAt + DAY_MS);
    await phone.engine.addTimeSpent(lessons[0], 30);
    school.advance(3 * DAY_MS);
    await phone.goOnline();
    const row = school.db.selectFrom("enrollments").selectAll().where("userId", "=", user.id);
    return { finishedAt, shown: (await onServer(user)).enrollments[0], ...(await row.executeTakeFirst()) };
  }

  test("is when she finished offline, not when she looked again or synced", async () => {
    const { finishedAt, shown, completionReceivedAt } = await finishOffline(0);
    expect(Date.parse(shown.completedAt)).toBe(finishedAt);
    expect(completionReceivedAt).toBeGreaterThanOrEqual(finishedAt + 2 * DAY_MS);
  });

  test("lies between enrolling and the receipt, however wrong her clock is", async () => {
    const [behind, ahead] = [await finishOffline(-400 * DAY_MS), await finishOffline(400 * DAY_MS)];
    expect([behind.completedAt, ahead.completedAt]).toEqual([behind.startedAt, ahead.completionReceivedAt]);
  });
});
