import fc from "fast-check";
import { expect, test } from "vitest";
import { coursesOf, lessonViewOf, queueStatusOf } from "@/offline/sync";
import { onServer, play, takeQuiz } from "./support/programs";
import { learnerWithPhone } from "./support/sharedSchool";

function damage({ disk }, keyEnd, change) {
  const key = [...disk.data.keys()].find((each) => each.endsWith(keyEnd));
  disk.data.set(key, change(disk.data.get(key)));
  return disk.data.get(key);
}

const cutOff = (text) => text.slice(0, 60);

test.each([
  ["one wrong letter in a name", (text) => text.replace('"work"', '"wprk"')],
  ["one wrong letter in its state", (text) => text.replace("inProgress", "inPrngress")],
  ["another lesson's id", (text) => text.replace(/"lessonId":"./, '"lessonId":"x')],
  ["its end cut off", cutOff],
])(
  "a row with %s is set aside, the server's copy takes its place, and the lesson saves again",
  async (_name, change) => {
    const { phone, video, user } = await learnerWithPhone();
    await play(phone.engine, video, 0, 50);
    await phone.engine.syncNow();
    const damaged = damage(phone, `progress/${video.id}`, change);
    await phone.restart();
    expect(lessonViewOf(phone.state, video.id).positionSec).toBe(50);
    expect([...phone.disk.data.values()]).toContain(damaged);

    await play(phone.engine, video, 50, 95);
    await phone.engine.syncNow();
    expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
    expect(queueStatusOf(phone.state, true).headline).toBe("saved");
  },
);

test("damage is told until dismissed, and a text typed offline afterwards is not taken for an older one", async () => {
  const { phone, caseStudy, user } = await learnerWithPhone();
  const seen = await phone.engine.saveReflection(caseStudy, "First", {});
  await phone.engine.saveReflection(caseStudy, "First, longer", seen);
  await phone.engine.syncNow();
  phone.goOffline();
  damage(phone, `progress/${caseStudy.id}`, (text) => text.slice(0, 20));
  await phone.restart();
  await phone.engine.saveReflection(caseStudy, "Typed anew", {});
  expect(queueStatusOf(phone.state, false).damaged).toBe(true);

  await phone.goOnline();
  const [{ reflections }] = (await onServer(user)).progress;
  expect(reflections.map(({ text }) => text).sort()).toEqual(["First, longer", "Typed anew"]);
  await phone.engine.dismissDamage();
  expect(queueStatusOf(phone.state, true).damaged).toBe(false);
});

test("unsent work that is damaged under a running app is stored again from memory", async () => {
  const { phone, video, user } = await learnerWithPhone();
  await play(phone.engine, video, 0, 50);
  damage(phone, `progress/${video.id}`, cutOff);
  await play(phone.engine, video, 50, 95);
  await phone.engine.syncNow();
  expect((await onServer(user)).progress).toMatchObject([{ state: "completed" }]);
});

test("on a full disk a damaged value stays where it is", async () => {
  const { phone, video } = await learnerWithPhone();
  await play(phone.engine, video, 0, 50);
  const damaged = damage(phone, `progress/${video.id}`, cutOff);
  phone.tab.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
  await expect(play(phone.engine, video, 50, 60)).rejects.toMatchObject({ code: "storage_failed" });
  expect([...phone.disk.data.values()]).toContain(damaged);
});

test("no changed letter or cut in any stored value breaks a screen or stops a lesson from saving", async () => {
  const { phone, video, quiz, caseStudy } = await learnerWithPhone();
  await play(phone.engine, video, 0, 50);
  await phone.engine.saveReflection(caseStudy, "A thought", {});
  await takeQuiz(phone.engine, quiz, 3);
  await phone.engine.startAttempt(quiz);
  await phone.engine.syncNow();
  phone.goOffline();
  const whole = new Map(phone.disk.data);

  const letter = fc.constantFrom(...'ax0-"{[,:', undefined);
  const anyDamage = fc.asyncProperty(fc.constantFrom(...whole.keys()), fc.nat(), letter, async (key, place, put) => {
    phone.disk.data.clear();
    for (const entry of whole) phone.disk.data.set(...entry);
    damage(phone, key, (text) => {
      const at = place % text.length;
      return put ? text.slice(0, at) + put + text.slice(at + 1) : text.slice(0, at);
    });
    await phone.restart();
    for (const { percent, timeSpentSec } of coursesOf(phone.state)) expect(percent + timeSpentSec).not.toBeNaN();
    await play(phone.engine, video, 50, 60);
    await takeQuiz(phone.engine, quiz, 1);
    expect(phone.state.storageFailure).toBeUndefined();
  });
  await fc.assert(anyDamage, { seed: 1, numRuns: 300 });
});
