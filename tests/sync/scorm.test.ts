import { describe, expect, test } from "vitest";
import { courseOf, lessonStateOf, openSco, refusedItemsOf } from "@/offline/sync";
import { completion, scormLesson, upload } from "../../server/progress/progress.testing";
import { takeBackup } from "./support/backups";
import { startDevice } from "./support/device";
import { currentVersion, enrolledIn, onServer, syncInTurn } from "./support/programs";
import { school } from "./support/sharedSchool";

const PASSED = { "cmi.success_status": "passed", "cmi.score.scaled": "0.8" };
const at = (page) => ({ "cmi.location": String(page), "cmi.suspend_data": `seen 1 to ${page}` });

async function learnerOfCourse(scoIds = ["a"]) {
  const { user, lessons, programId } = await enrolledIn(school, [scormLesson(scoIds)]);
  const [phone, tablet] = [await startDevice(school, user.email), await startDevice(school, user.email)];
  const launch = ({ engine }, scoId = "a", afresh = false) => openSco(engine, lessons[0], scoId, afresh);
  const record = async () => {
    const { id } = (await onServer(user)).enrollments[0];
    return (await school.admin.get(`/admin/enrollments/${id}`)).lessons[0];
  };
  return { user, lesson: lessons[0], programId, phone, tablet, launch, record };
}

test.each([
  ["Chinese", "公".repeat(64_000)],
  ["emoji", "😀".repeat(64_000)],
  ["NUL and halves of surrogate pairs", "\0\ud800\\\udfff".repeat(16_000)],
  ["every UTF-16 unit", Array.from({ length: 65_536 }, (_, unit) => String.fromCharCode(unit)).join("")],
])("64,000 characters of suspend data come back whole after a restart and on another device: %s", async (_, data) => {
  const { phone, tablet, launch } = await learnerOfCourse();
  const cmi = { "cmi.location": "7", "cmi.suspend_data": data, "cmi.interactions.0.id": "q1" };
  phone.goOffline();
  await launch(phone).save(cmi);
  await phone.restart();
  await phone.goOnline();
  await tablet.engine.syncNow();
  for (const device of [phone, tablet]) expect(launch(device).cmi).toEqual(cmi);
});

test("a course open on a stale device does not replace the later state that arrives under it", async () => {
  const { phone, tablet, launch } = await learnerOfCourse();
  await launch(phone).save(at(1));
  await syncInTurn(phone, tablet);
  const [stale, onward] = [launch(tablet), launch(phone)];
  for (const page of [2, 3, 4, 5]) await onward.save(at(page));
  await syncInTurn(phone, tablet);
  await stale.save(at(2));
  await syncInTurn(tablet, phone);
  for (const device of [phone, tablet]) expect(launch(device).cmi).toEqual(at(5));
});

test("SCOs finished on two offline devices complete the lesson, and the score shows to her and the school", async () => {
  const { phone, tablet, launch, lesson, programId, record } = await learnerOfCourse(["a", "b"]);
  await launch(phone, "a").save(PASSED);
  await launch(tablet, "b").save({ "cmi.completion_status": "completed", "cmi.score.raw": "60" });
  expect([phone, tablet].map(({ state }) => lessonStateOf(state, lesson.id))).toEqual(["inProgress", "inProgress"]);
  await syncInTurn(phone, tablet, phone);
  const result = { status: "passed", scorePercent: 70 };
  expect(courseOf(phone.state, programId)).toMatchObject({
    enrollment: { status: "completed" },
    courseResults: [result],
  });
  expect(await record()).toMatchObject({ state: "completed", course: result });
});

test("completed and failed leaves the lesson open, a pass completes it offline, and starting over takes nothing back", async () => {
  const { phone, launch, lesson, record } = await learnerOfCourse();
  phone.goOffline();
  await launch(phone).save({ ...at(9), "cmi.completion_status": "completed", "cmi.success_status": "failed" });
  expect(lessonStateOf(phone.state, lesson.id)).toBe("inProgress");
  await launch(phone).save(PASSED);
  expect(lessonStateOf(phone.state, lesson.id)).toBe("completed");
  await launch(phone, "a", true).save(at(1));
  await phone.goOnline();
  expect(launch(phone).cmi).toEqual(at(1));
  expect(await record()).toMatchObject({ state: "completed", course: { status: "passed", scorePercent: 80 } });
});

test("a new edition resumes the SCOs that it kept, and is not complete until those that it added are", async () => {
  const { phone, launch, lesson, record } = await learnerOfCourse(["a", "b"]);
  await launch(phone).save({ ...at(3), ...PASSED });
  const edition = await currentVersion(school, lesson, await scormLesson(["a", "b", "c"])(school.admin));
  expect(openSco(phone.engine, edition, "a").cmi).toMatchObject(at(3));
  await openSco(phone.engine, edition, "b").save(PASSED);
  await phone.engine.syncNow();
  expect(await record()).toMatchObject({ state: "inProgress", course: { status: "incomplete" } });

  const older = await currentVersion(school, lesson, await scormLesson(["a"], "1.2")(school.admin));
  expect(openSco(phone.engine, older, "a").cmi).toEqual({});
});

test("release 0.1.0, which sends the row without the course's state, erases none of it", async () => {
  const { user, phone, tablet, launch, lesson } = await learnerOfCourse();
  await launch(phone).save(at(4));
  await phone.engine.syncNow();
  await upload(user, [completion(lesson, { state: "inProgress", updatedAt: new Date().toISOString() })]);
  await tablet.engine.syncNow();
  expect(launch(tablet).cmi).toEqual(at(4));
});

test("a device gives back the place that a restore took", async () => {
  const { phone, tablet, launch } = await learnerOfCourse();
  await launch(phone).save(at(1));
  await phone.engine.syncNow();
  const restore = await takeBackup(school);
  await launch(phone).save(at(2));
  await phone.engine.syncNow();
  await restore();
  await syncInTurn(phone, phone, tablet);
  expect(launch(tablet).cmi).toEqual(at(2));
});

describe("beyond 1 MB", () => {
  const large = (chars) => ({ "cmi.suspend_data": "x".repeat(chars) });

  test("a save is refused, the last place stays, and the result still reaches the school", async () => {
    const { phone, launch, record } = await learnerOfCourse();
    const session = launch(phone);
    await session.save(large(999_900));
    const saving = session.save({ ...large(1_000_001), ...PASSED });
    await expect(saving).rejects.toMatchObject({ code: "course_state_too_large" });
    await phone.engine.syncNow();
    expect(launch(phone).cmi).toEqual(large(999_900));
    expect(refusedItemsOf(phone.state)).toEqual([]);
    expect(await record()).toMatchObject({ state: "completed", course: { scorePercent: 80 } });
  });

  test("of two devices that fit only apart, the second is told and keeps its place, and both results count", async () => {
    const { phone, tablet, launch, record } = await learnerOfCourse(["a", "b"]);
    await launch(phone, "a").save({ ...large(600_000), ...PASSED });
    await launch(tablet, "b").save({ ...large(600_000), ...PASSED });
    await syncInTurn(phone, tablet, phone, tablet);
    expect(refusedItemsOf(tablet.state)).toMatchObject([{ code: "course_too_large" }]);
    expect(launch(tablet, "b").cmi).toMatchObject(large(600_000));
    expect(await record()).toMatchObject({ state: "completed", course: { status: "passed", scorePercent: 80 } });
  });
});
