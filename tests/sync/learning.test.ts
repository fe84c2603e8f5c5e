import { describe, expect, test } from "vitest";
import {
  courseOf,
  coursesOf,
  createReflectionEditor,
  lessonViewOf,
  refusedItemsOf,
  resumePointOf,
  quizStatusOf,
} from "@/offline/sync";
import { createProgram, questions, videoBytes } from "../../server/testing";
import { startDevice } from "./support/device";
import { currentVersion, onServer, play, syncInTurn, takeQuiz } from "./support/programs";
import { learnerWithPhone, school } from "./support/sharedSchool";

test("Home and Progress count local work on a cold start without a connection", async () => {
  const { phone, video, quiz, simulation } = await learnerWithPhone();
  phone.goOffline();
  await play(phone.engine, video, 0, 90);
  await phone.engine.addTimeSpent(video, 95);
  await takeQuiz(phone.engine, quiz, 8);
  await takeQuiz(phone.engine, quiz, 2);
  await phone.restart();
  expect(coursesOf(phone.state)).toMatchObject([
    {
      percent: 50,
      timeSpentSec: 95,
      nextLesson: { id: simulation.id },
      quizzes: [{ bestPercent: 80, passed: true, attemptsUsed: 2 }],
    },
  ]);
  const waiting = coursesOf(phone.state)[0].lessons.map(({ id }) => lessonViewOf(phone.state, id).pendingSync);
  expect(waiting).toEqual([true, true, false, false]);
});

test("enrolling shows at once, and unenrolling is refused once a lesson is finished here", async () => {
  const { phone, programId, simulation } = await learnerWithPhone();
  const { program } = await createProgram(school.admin);
  await phone.engine.enroll(program.id);
  await phone.engine.unenroll(courseOf(phone.state, program.id).enrollment.id);
  expect(courseOf(phone.state, program.id)).toBeUndefined();

  await phone.engine.completeSimulation(simulation);
  const leaving = phone.engine.unenroll(courseOf(phone.state, programId).enrollment.id);
  await expect(leaving).rejects.toMatchObject({ status: 409 });
});

describe("videos", () => {
  const resumeOn = ({ state }, lesson) => resumePointOf(state.progress.get(lesson.id), lesson);

  test("a rewind holds through a sync, until another device goes further", async () => {
    const { phone, video, user } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    await play(phone.engine, video, 0, 60);
    await play(phone.engine, video, 10, 12.5);
    await play(tablet.engine, video, 0, 30);
    await syncInTurn(tablet, phone, tablet);
    await phone.restart();
    expect([resumeOn(phone, video), resumeOn(tablet, video)]).toEqual([12.5, 60]);

    await play(tablet.engine, video, 60, 70);
    await syncInTurn(tablet, phone);
    expect(resumeOn(phone, video)).toBe(70);
  });

  test("halves watched on two devices complete the lesson on both", async () => {
    const { phone, video, user } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    await play(phone.engine, video, 0, 45);
    await play(tablet.engine, video, 55, 100);
    await syncInTurn(phone, tablet, phone);
    for (const { state } of [phone, tablet]) expect(lessonViewOf(state, video.id).state).toBe("completed");
  });

  test("a replaced video counts its 90 % afresh and starts at its beginning, not on its last frame", async () => {
    const { phone, video } = await learnerWithPhone();
    await play(phone.engine, video, 0, 80);
    const { path } = await school.admin.upload(videoBytes({ durationSec: 20 }), "shorter.mp4");
    const shorter = await currentVersion(school, video, { mediaPath: path });
    expect(resumeOn(phone, shorter)).toBe(0);

    await play(phone.engine, shorter, 0, 17);
    await phone.engine.syncNow();
    expect(lessonViewOf(phone.state, video.id).state).toBe("inProgress");
    await play(phone.engine, shorter, 17, 18);
    expect(lessonViewOf(phone.state, video.id).state).toBe("completed");
  });
});

describe("quizzes", () => {
  test("answers so far survive a restart and an update, with their attempt id and questions", async () => {
    const { phone, quiz } = await learnerWithPhone();
    const draft = await phone.engine.startAttempt(quiz);
    await phone.engine.saveAnswer(draft, 1, [1]);
    await phone.restart();
    const resumed = await phone.engine.startAttempt(await currentVersion(school, quiz, { questions: questions(2) }));
    expect(resumed).toEqual({ ...draft, answers: draft.answers.with(1, [1]) });
    expect(quizStatusOf(phone.state, quiz).attemptsUsed).toBe(0);
  });

  test("a kill just after Submit leaves the attempt counted and not open again", async () => {
    const { phone, quiz } = await learnerWithPhone();
    const draft = await phone.engine.startAttempt(quiz);
    phone.tab.store.fault = ({ op }) => (op === "set" ? "killAfter" : undefined);
    await Promise.race([phone.engine.submitAttempt(draft), phone.tab.store.killed]);
    await phone.restart();
    expect(quizStatusOf(phone.state, quiz)).toMatchObject({ attemptsUsed: 1, draft: undefined });
    expect((await phone.engine.startAttempt(quiz)).attemptId).not.toBe(draft.attemptId);
  });

  test("the limit holds offline, and raising it unlocks the quiz", async () => {
    const { phone, quiz } = await learnerWithPhone();
    phone.goOffline();
    for (const right of [2, 6, 4]) await takeQuiz(phone.engine, quiz, right);
    await expect(phone.engine.startAttempt(quiz)).rejects.toMatchObject({ code: "quiz_locked" });
    expect(quizStatusOf(phone.state, quiz)).toMatchObject({ locked: true, bestPercent: 60 });

    await takeQuiz(phone.engine, await currentVersion(school, quiz, { quizSettings: { maxAttempts: 4 } }), 10);
    await phone.goOnline();
    expect(refusedItemsOf(phone.state)).toEqual([]);
  });

  test("a refused attempt stops counting, stays visible, and is accepted once the school allows more", async () => {
    const { phone, quiz, user } = await learnerWithPhone();
    for (const right of [1, 2, 3]) await takeQuiz(phone.engine, quiz, right);
    await phone.engine.syncNow();
    const tablet = await startDevice(school, user.email, { offline: true });
    const { id } = await takeQuiz(tablet.engine, quiz, 10);
    await tablet.goOnline();
    expect(refusedItemsOf(tablet.state)).toMatchObject([{ id, code: "quiz_locked" }]);
    expect(quizStatusOf(tablet.state, quiz)).toMatchObject({ locked: true, passed: false });

    await currentVersion(school, quiz, { quizSettings: { maxAttempts: 4 } });
    await tablet.engine.sendAgain({ kind: "attempt", id });
    await tablet.engine.syncNow();
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
  });
});

describe("reflections", () => {
  function boxOn({ engine }, lesson) {
    const editor = createReflectionEditor(engine, lesson);
    editor.watch();
    const shown = () => [editor.view.get().text, ...editor.view.get().others.map(({ text }) => text)];
    return { ...editor, shown };
  }

  async function writtenApart() {
    const { phone, caseStudy, user } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    const [here, there] = [boxOn(phone, caseStudy), boxOn(tablet, caseStudy)];
    await here.type("On the train");
    await there.type("At my desk");
    await syncInTurn(tablet, phone, tablet);
    return { phone, tablet, here, there, caseStudy };
  }

  test("a text that arrives while typing neither changes the box nor is typed over", async () => {
    const { phone, tablet, here, there } = await writtenApart();
    await here.type("On the train home");
    await syncInTurn(phone, tablet);
    expect(here.shown()).toEqual(["On the train home", "At my desk"]);
    expect(there.shown()).toEqual(["At my desk", "On the train home"]);
  });

  test("a discarded text goes from every device, and the other stays", async () => {
    const { phone, tablet, here, caseStudy } = await writtenApart();
    await here.discard(here.view.get().others[0]);
    await syncInTurn(phone, tablet);
    for (const device of [phone, tablet]) expect(boxOn(device, caseStudy).shown()).toEqual(["On the train"]);
  });

  test("two devices that each discard the other's text do not lose both", async () => {
    const { phone, tablet, here, there, caseStudy } = await writtenApart();
    await here.discard(here.view.get().others[0]);
    await there.discard(there.view.get().others[0]);
    await syncInTurn(phone, tablet, phone);
    expect(boxOn(phone, caseStudy).shown().sort()).toEqual(["At my desk", "On the train"]);
  });

  test("discarding a text does not discard what was added to it elsewhere", async () => {
    const { phone, tablet, here, there } = await writtenApart();
    await there.type("At my desk, later");
    await here.discard(here.view.get().others[0]);
    await syncInTurn(tablet, phone);
    expect(here.shown()).toEqual(["On the train", "At my desk, later"]);
  });

  test("two tabs of one device that type into the same text keep both results", async () => {
    const { phone, caseStudy } = await learnerWithPhone();
    const boxes = [boxOn(phone, caseStudy), boxOn(await phone.openAnotherTab(), caseStudy)];
    await Promise.all([boxes[0].type("Left"), boxes[1].type("Right")]);
    await boxes[0].type("Left, twice");
    await boxes[0].type("Left, three times");
    expect(boxes[0].shown()).toEqual(["Left, three times", "Right"]);
  });

  test("an untouched box follows another device's edit", async () => {
    const { phone, caseStudy, user } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    const reader = boxOn(phone, caseStudy);
    await boxOn(tablet, caseStudy).type("Written elsewhere");
    await syncInTurn(tablet, phone);
    expect(reader.shown()).toEqual(["Written elsewhere"]);
  });

  test("fast typing is saved whole as one text, and says so only afterwards", async () => {
    const { phone, caseStudy } = await learnerWithPhone();
    const box = boxOn(phone, caseStudy);
    const keys = Array.from({ length: 50 }, (_, index) => box.type("x".repeat(index + 1)));
    expect(box.view.get().status).toBe("saving");
    await Promise.all(keys);
    expect(box.view.get()).toMatchObject({ status: "saved", others: [] });
    const expected = { state: "completed", reflections: [{ text: "x".repeat(50) }] };
    expect(lessonViewOf(phone.state, caseStudy.id)).toMatchObject(expected);
  });

  test("a text that could not be saved stays in the box with the cause, and can be saved again", async () => {
    const { phone, caseStudy } = await learnerWithPhone();
    const box = boxOn(phone, caseStudy);
    await box.type("y".repeat(10_001));
    expect(box.view.get()).toMatchObject({ status: "failed", error: { code: "reflection_too_long" } });

    phone.tab.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
    await box.type("Shorter");
    expect(box.view.get()).toMatchObject({ text: "Shorter", status: "failed", error: { code: "storage_failed" } });
    phone.tab.store.fault = () => undefined;
    await box.retry();
    expect(lessonViewOf(phone.state, caseStudy.id).reflections).toMatchObject([{ text: "Shorter" }]);
  });
});
