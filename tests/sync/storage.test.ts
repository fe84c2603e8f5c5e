import { expect, test } from "vitest";
import { countWaiting, courseOf, lessonViewOf, queueStatusOf } from "@/offline/sync";
import { isWrite } from "../support/memoryStore";
import { startDevice } from "./support/device";
import { onServer, play, takeQuiz } from "./support/programs";
import { learnerWithPhone, school } from "./support/sharedSchool";

const keyOf = ({ disk }, id) => [...disk.data.keys()].find((key) => key.endsWith(id));

test("a write that fails is never shown as done", async () => {
  const { phone, simulation } = await learnerWithPhone();
  phone.tab.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
  await expect(phone.engine.completeSimulation(simulation)).rejects.toMatchObject({ code: "storage_failed" });
  expect(lessonViewOf(phone.state, simulation.id).state).toBe("notStarted");
  expect(phone.state.storageFailure).toBe("write");

  phone.tab.store.fault = () => undefined;
  await phone.engine.completeSimulation(simulation);
  expect(phone.state.storageFailure).toBeUndefined();
});

test("a row that cannot be read is not overwritten as if it were new", async () => {
  const { phone, video } = await learnerWithPhone();
  await play(phone.engine, video, 0, 80);
  const stored = new Map(phone.disk.data);
  phone.tab.store.fault = ({ op }) => (op === "get" ? "fail" : undefined);
  await expect(play(phone.engine, video, 80, 85)).rejects.toMatchObject({ code: "storage_failed" });
  expect(phone.disk.data).toEqual(stored);
});

test.each(["keys", "getMany"])(
  "a failed %s at start is not taken for an empty queue, and is tried again",
  async (failing) => {
    const { phone, quiz, simulation, user } = await learnerWithPhone();
    await phone.engine.completeSimulation(simulation);
    phone.tab.store.kill();
    const { engine, store } = phone.prepareTab();
    store.fault = ({ op }) => (op === failing ? "fail" : undefined);
    await engine.start();
    await phone.clock.advance(60_000);
    expect(queueStatusOf(engine.state.get(), true).headline).toBe("unreadable");
    await expect(engine.startAttempt(quiz)).rejects.toMatchObject({ code: "storage_failed" });

    store.fault = () => undefined;
    await phone.clock.advance(30_000);
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
  },
);

test("a value of a newer format is reported and left alone, and the rest syncs", async () => {
  const text = '{"format":99,"value":{}}';
  const { phone, video, simulation, user } = await learnerWithPhone();
  await play(phone.engine, video, 0, 30);
  await phone.engine.syncNow();
  await phone.engine.completeSimulation(simulation);
  phone.disk.data.set(keyOf(phone, video.id), text);
  await phone.restart();

  expect((await onServer(user)).enrollments).toMatchObject([{ percent: 25 }]);
  expect(queueStatusOf(phone.state, true).headline).toBe("unreadable");
  expect(phone.disk.data.get(keyOf(phone, video.id))).toBe(text);
});

test.each(["killBefore", "killAfter"])("%s each write of a sync in turn loses nothing", async (kill) => {
  for (let survived = 0; ; survived += 1) {
    const { phone, video, quiz, simulation, user, programId } = await learnerWithPhone();
    const tablet = await startDevice(school, user.email);
    await tablet.engine.completeSimulation(simulation);
    await tablet.engine.syncNow();
    await play(phone.engine, video, 0, 100);
    await takeQuiz(phone.engine, quiz, 10);

    const { store } = phone.tab;
    let writes = 0;
    store.fault = (call) => (isWrite(call) && writes++ === survived ? kill : undefined);
    await Promise.race([phone.engine.syncNow(), store.killed]);
    if (!store.dead) return expect(survived).toBeGreaterThan(5);

    await phone.restart();
    const { attempts, enrollments } = await onServer(user);
    expect([attempts.length, enrollments[0].percent]).toEqual([1, 75]);
    expect([courseOf(phone.state, programId).percent, countWaiting(phone.state)]).toEqual([75, 0]);
  }
});

test("a lesson that closes after its session has ended still stores its last position", async () => {
  const { phone, video, user } = await learnerWithPhone();
  await phone.engine.stop();
  await play(phone.engine, video, 0, 42);
  await phone.clock.advance(600_000);
  expect(phone.uploads()).toEqual([]);

  await phone.signIn(user.email);
  expect((await onServer(user)).progress).toMatchObject([{ positionSec: 42 }]);
});
