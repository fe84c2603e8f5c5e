import { describe, expect, test } from "vitest";
import { courseOf, countWaiting, lessonViewOf, queueStatusOf, refusedItemsOf, quizStatusOf } from "@/offline/sync";
import { completion, upload } from "../../server/progress/progress.testing";
import { addLesson, caseStudyLesson, questions, simulationLesson } from "../../server/testing";
import { holdNextReply, startDevice } from "./support/device";
import { enrolledIn, onServer, play, takeQuiz } from "./support/programs";
import { learnerWithPhone, school } from "./support/sharedSchool";
import { dropped } from "./support/wire";

const YEAR_MS = 365 * 86_400_000;

describe("fault 9: replies out of order", () => {
  test("the server's older row, arriving before the upload, does not undo local work", async () => {
    const { phone, video, user } = await learnerWithPhone();
    await play(phone.engine, video, 0, 20);
    await phone.clock.advance(2_000);
    await upload(user, [completion(video, { state: "inProgress", positionSec: 25 })]);

    phone.network = (request, pass) => (request.method === "PUT" ? dropped() : pass());
    await play(phone.engine, video, 20, 95);
    await phone.engine.syncNow();
    expect(phone.log.at(-1)).toMatchObject({
      method: "GET",
      path: expect.stringMatching(/^\/progress\/changes/),
      status: 200,
    });
    expect(lessonViewOf(phone.state, video.id)).toMatchObject({
      state: "completed",
      positionSec: 95,
      pendingSync: true,
    });

    await phone.goOnline();
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed", positionSec: 95 }]);
  });

  test("a reply that arrives after a newer edit does not mark that edit as sent", async () => {
    const { phone, video, user } = await learnerWithPhone();
    const release = holdNextReply(phone);
    await play(phone.engine, video, 0, 20);
    await phone.clock.advance(2_000);
    await play(phone.engine, video, 20, 40);
    await release();
    expect(lessonViewOf(phone.state, video.id)).toMatchObject({ positionSec: 40, pendingSync: true });

    await phone.clock.advance(2_000);
    expect((await onServer(user)).progress).toMatchObject([{ positionSec: 40 }]);
    expect(countWaiting(phone.state)).toBe(0);
  });
});

describe("fault 10: things that happen twice", () => {
  test("an attempt whose reply was lost after the commit counts once", async () => {
    const { phone, quiz, user } = await learnerWithPhone();
    phone.network = (request, pass) => (request.method === "PUT" ? pass().then(dropped) : pass());
    const { id } = await takeQuiz(phone.engine, quiz, 3);
    await phone.clock.advance(60_000);
    expect(phone.uploads().length).toBeGreaterThan(3);
    expect(countWaiting(phone.state)).toBe(1);

    await phone.goOnline();
    expect((await onServer(user)).attempts).toMatchObject([{ id, scorePercent: 30, overLimit: false }]);
    expect(quizStatusOf(phone.state, quiz).attemptsLeft).toBe(2);
    expect(queueStatusOf(phone.state, true).headline).toBe("saved");
  });

  test("tapping Submit twice uses one attempt", async () => {
    const { phone, quiz, user } = await learnerWithPhone();
    const draft = await phone.engine.startAttempt(quiz);
    const [first, second] = await Promise.all([phone.engine.submitAttempt(draft), phone.engine.submitAttempt(draft)]);
    await phone.engine.syncNow();
    await phone.engine.submitAttempt({ ...draft, answers: draft.questions.map(({ correct }) => correct) });
    await phone.engine.syncNow();

    expect(second).toEqual(first);
    expect((await onServer(user)).attempts).toMatchObject([{ id: draft.attemptId, scorePercent: 0 }]);
  });
});

describe("fault 11: one bad item", () => {
  test("a malformed item is set aside with its reason, blocks nothing, and can be sent again", async () => {
    const { phone, video, simulation, user } = await learnerWithPhone();
    phone.network = (request, pass) => {
      request.body = request.body?.replace('"positionSec":30', '"positionSec":-30');
      return pass();
    };
    await play(phone.engine, video, 0, 30);
    await phone.engine.completeSimulation(simulation);
    await phone.clock.advance(600_000);
    await phone.restart();

    expect(phone.uploads()).toHaveLength(1);
    expect((await onServer(user)).progress).toMatchObject([{ lessonId: simulation.id }]);
    const refused = { kind: "progress", id: video.id, code: "invalid", lessonTitle: video.title };
    expect(queueStatusOf(phone.state, true)).toMatchObject({ headline: "refused", refused: [refused] });

    phone.network = undefined;
    await phone.engine.sendAgain(refused);
    await phone.clock.advance(2_000);
    expect((await onServer(user)).progress).toHaveLength(2);
    expect(refusedItemsOf(phone.state)).toEqual([]);
  });

  test("work on a deleted lesson is stored but not counted, and on an unknown one is visibly refused", async () => {
    const { phone, video, simulation, user, programId } = await learnerWithPhone();
    phone.goOffline();
    await phone.engine.completeSimulation(simulation);
    await phone.engine.completeSimulation({ ...simulation, id: "from-another-school" });
    await play(phone.engine, video, 0, 100);
    await school.admin.delete(`/admin/lessons/${simulation.id}`);
    await phone.goOnline();

    const { progress, enrollments } = await onServer(user);
    expect(progress.map(({ state }) => state)).toEqual(["completed", "completed"]);
    expect([enrollments[0].percent, courseOf(phone.state, programId).percent]).toEqual([33, 33]);
    expect(refusedItemsOf(phone.state)).toMatchObject([{ id: "from-another-school", code: "unknown_lesson" }]);
  });
});

describe("fault 13: sessions", () => {
  test("work pending at a 401 waits for its user, and the next user neither sees nor sends it", async () => {
    const { phone, quiz, simulation, user } = await learnerWithPhone();
    const colleague = await school.learner();
    await phone.user.post("/auth/sign-out");
    await phone.engine.completeSimulation(simulation);
    await takeQuiz(phone.engine, quiz, 10);
    await phone.clock.advance(600_000);
    expect(phone.tab.signedOut).toBe(true);
    expect(phone.uploads()).toHaveLength(1);

    await phone.signIn(colleague.email);
    await phone.clock.advance(600_000);
    expect([phone.state.progress.size, phone.state.attempts.size, phone.state.courses.size]).toEqual([0, 0, 0]);
    expect(phone.uploads()).toHaveLength(1);

    await phone.signIn(user.email);
    expect((await onServer(user)).enrollments).toMatchObject([{ percent: 50 }]);
    expect(await onServer(colleague)).toMatchObject({ progress: [], attempts: [] });
  });

  test("two tabs that write one lesson at once keep each other's work, and never upload together", async () => {
    const { phone, video, user } = await learnerWithPhone();
    const other = await phone.openAnotherTab();
    let [open, mostOpen] = [0, 0];
    phone.network = (_request, pass) => {
      mostOpen = Math.max(mostOpen, (open += 1));
      return pass().finally(() => (open -= 1));
    };
    const engines = [phone.engine, other.engine];
    await Promise.all(Array.from({ length: 20 }, (_, part) => play(engines[part % 2], video, part * 5, part * 5 + 5)));
    await Promise.all(engines.map((engine) => engine.addTimeSpent(video, 7)));
    await Promise.all(engines.map((engine) => engine.syncNow()));

    expect(mostOpen).toBe(1);
    expect(phone.uploads()).toHaveLength(1);
    const expected = { state: "completed", timeSpentSec: 14, watched: { [video.files[0].sha256]: [[0, 100]] } };
    expect((await onServer(user)).progress).toMatchObject([expected]);
    for (const { state } of engines) expect(lessonViewOf(state.get(), video.id)).toMatchObject(expected);
  });

  test("work from a tab that was closed is sent by the tab that stays", async () => {
    const { phone, simulation, user } = await learnerWithPhone();
    const closing = await phone.openAnotherTab();
    await closing.engine.completeSimulation(simulation);
    closing.store.kill();
    await phone.clock.advance(2_000);
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
  });
});

describe("fault 14: edits while the learner is away", () => {
  test("a quiz edited meanwhile is scored against the version that was taken", async () => {
    const { phone, quiz, user } = await learnerWithPhone();
    phone.goOffline();
    await takeQuiz(phone.engine, quiz, 8);
    const harder = questions(4).map((question) => ({ ...question, correct: [1] }));
    await school.admin.patch(`/admin/lessons/${quiz.id}`, { questions: harder, quizSettings: { passPercent: 100 } });
    await phone.goOnline();

    const { attempts, progress } = await onServer(user);
    expect(attempts).toMatchObject([{ lessonVersion: quiz.version, scorePercent: 80, passed: true }]);
    expect(progress).toMatchObject([{ state: "completed" }]);
  });

  test("a lesson added meanwhile takes back no completion, and removing it finishes the program", async () => {
    const { user, programId, lessons } = await enrolledIn(school, [simulationLesson()]);
    const phone = await startDevice(school, user.email);
    phone.goOffline();
    await phone.engine.completeSimulation(lessons[0]);
    expect(courseOf(phone.state, programId)).toMatchObject({ percent: 100, awaitingCertificate: true });

    const added = await addLesson(school.admin, lessons[0].moduleId, caseStudyLesson());
    await phone.goOnline();
    const reopened = { percent: 50, awaitingCertificate: false, nextLesson: { id: added.id } };
    expect(courseOf(phone.state, programId)).toMatchObject(reopened);

    await school.admin.delete(`/admin/lessons/${added.id}`);
    await phone.engine.syncNow();
    expect(courseOf(phone.state, programId)).toMatchObject({ percent: 100, enrollment: { status: "completed" } });
    expect((await user.get("/certificates")).items).toHaveLength(1);
  });
});

test("fault 15: two devices sending the last two lessons at once give one completion and one certificate", async () => {
  const { user, programId, lessons } = await enrolledIn(school, [simulationLesson(), simulationLesson()]);
  const devices = [await startDevice(school, user.email), await startDevice(school, user.email)];
  await Promise.all(devices.map(({ engine }, index) => engine.completeSimulation(lessons[index])));
  await Promise.all(devices.map(({ engine }) => engine.syncNow()));
  await Promise.all(devices.map(({ engine }) => engine.syncNow()));

  for (const { state } of devices) expect(courseOf(state, programId).enrollment.status).toBe("completed");
  expect((await user.get("/certificates")).items).toMatchObject([{ serial: expect.stringMatching(/-1$/) }]);
});

describe("fault 16: wrong clocks", () => {
  test.each([
    ["years ahead", 50 * YEAR_MS],
    ["years behind", -20 * YEAR_MS],
    ["before 1970", -100 * YEAR_MS],
    ["past the year 9999", 20_000 * YEAR_MS],
  ])("a clock %s neither wins nor loses a merge, and dates nothing in the future", async (_name, error) => {
    const { phone, video, quiz, user } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    phone.clock.setWall(Date.now() + error);
    await play(phone.engine, video, 0, 50);
    await takeQuiz(phone.engine, quiz, 10);
    await play(tablet.engine, video, 50, 60);
    for (const { engine } of [tablet, phone, tablet]) await engine.syncNow();

    const { progress, attempts } = await onServer(user);
    const times = [...progress.map(({ updatedAt }) => updatedAt), attempts[0].at];
    expect(Math.max(...times.map(Date.parse))).toBeLessThanOrEqual(Date.now());
    expect(lessonViewOf(phone.state, video.id)).toEqual(lessonViewOf(tablet.state, video.id));
    expect(lessonViewOf(phone.state, video.id).watched).toEqual({ [video.files[0].sha256]: [[0, 60]] });
  });

  test("a clock that jumps back in mid-lesson loses no later edit and delays no upload", async () => {
    const { phone, caseStudy, user } = await learnerWithPhone();
    const seen = await phone.engine.saveReflection(caseStudy, "First thought", {});
    await phone.clock.advance(2_000);
    phone.clock.setWall(Date.now() - 3 * YEAR_MS);
    await phone.engine.saveReflection(caseStudy, "Second thought", seen);
    await phone.clock.advance(2_000);
    expect((await onServer(user)).progress).toMatchObject([{ reflections: [{ text: "Second thought" }] }]);
  });
});
