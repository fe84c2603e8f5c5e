import { expect, test } from "vitest";
import { addLesson, caseStudyLesson, createProgram, enroll, quizLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";

const DAY_MS = 86_400_000;
let school;
withSchool("all", (started) => (school = started));

const reading = caseStudyLesson({ attachments: {} });
const enrollmentOf = async (learner) => (await learner.get("/progress")).enrollments[0];

function record(learner, lesson, state = "completed") {
  const progress = [
    { lessonId: lesson.id, state, positionSec: 0, timeSpentSec: 30, updatedAt: new Date().toISOString() },
  ];
  return learner.put("/progress", { progress, attempts: [] });
}

async function enrolledIn(lessons) {
  const saved = await createProgram(school.admin, { lessons });
  const learner = await school.learner();
  return { ...saved, learner, enrollment: await enroll(learner, saved.program.id) };
}

test("tapping Enroll several times makes one enrollment", async () => {
  const { program } = await createProgram(school.admin);
  const learner = await school.learner();
  const [first, ...others] = await Promise.all([1, 2, 3, 4].map(() => enroll(learner, program.id)));
  expect(first).toMatchObject({ userId: learner.id, programId: program.id, status: "active", percent: 0 });
  expect(others).toEqual([first, first, first]);
});

test("unenrolling works at 0 % only, for the owner only, and enrolling again resets nothing", async () => {
  const { program, lessons, learner, enrollment } = await enrolledIn([reading, reading]);
  const leave = (client) => client.request("DELETE", `/enrollments/${enrollment.id}`);
  await record(learner, lessons[0], "inProgress");
  expect(await outcome(leave(await school.learner()))).toMatch(/^403/);
  expect((await leave(learner)).body.status).toBe("withdrawn");
  expect(await outcome(learner.request("GET", `/programs/${program.id}/package`))).toMatch(/^403/);

  expect(await enroll(learner, program.id)).toMatchObject({ id: enrollment.id, status: "active" });
  expect((await learner.get("/progress")).progress).toMatchObject([{ timeSpentSec: 30 }]);
  await record(learner, lessons[0]);
  expect(await outcome(leave(learner))).toMatch(/^409 has_progress/);
});

test.each(["archived", "draft"])(
  "a program set to %s stays with its learners, to the certificate, and takes nobody new",
  async (status) => {
    const { program, lessons, learner } = await enrolledIn([reading]);
    await school.admin.patch(`/admin/programs/${program.id}`, { status });
    expect((await learner.get(`/programs/${program.id}`)).status).toBe(status);
    expect((await learner.get(`/programs/${program.id}/package`)).lessons).toEqual(lessons);
    await record(learner, lessons[0]);
    expect((await learner.get("/certificates")).items).toHaveLength(1);

    const newcomer = await school.learner();
    expect(await outcome(newcomer.request("GET", `/programs/${program.id}`))).toMatch(/^404/);
    expect(await outcome(newcomer.request("POST", "/enrollments", { programId: program.id }))).toMatch(/^404/);
    expect(await outcome(school.admin.request("POST", "/enrollments", { programId: program.id }))).toMatch(
      /^409 not_published/,
    );
  },
);

test("deleting a lesson first says how many enrollments it would complete, then completes just those", async () => {
  const { program, lessons, learner } = await enrolledIn([reading, reading, quizLesson()]);
  const behind = await school.learner();
  await enroll(behind, program.id);
  for (const [who, lesson] of [
    [learner, 0],
    [learner, 1],
    [behind, 0],
  ])
    await record(who, lessons[lesson]);
  expect(await school.admin.get(`/admin/lessons/${lessons[1].id}/removal`)).toEqual({ completes: 0 });
  expect(await school.admin.get(`/admin/lessons/${lessons[2].id}/removal`)).toEqual({ completes: 1 });

  await school.admin.delete(`/admin/lessons/${lessons[2].id}`);
  expect(await enrollmentOf(learner)).toMatchObject({ status: "completed", percent: 100 });
  expect((await learner.get("/certificates")).items).toHaveLength(1);
  expect(await enrollmentOf(behind)).toMatchObject({ status: "active", percent: 50 });
});

test("deleting a module does the same for all its lessons", async () => {
  const { program, lessons, learner } = await enrolledIn([reading]);
  const extra = await school.admin.post(`/admin/programs/${program.id}/modules`, { title: "Extra" });
  for (const lesson of [reading, quizLesson()]) await addLesson(school.admin, extra.id, lesson);
  await record(learner, lessons[0]);
  expect(await school.admin.get(`/admin/modules/${extra.id}/removal`)).toEqual({ completes: 1 });
  await school.admin.delete(`/admin/modules/${extra.id}`);
  expect((await enrollmentOf(learner)).status).toBe("completed");
});

test("a lesson added later lowers an active enrollment and leaves a completed one standing", async () => {
  const { program, modules, lessons, learner } = await enrolledIn([reading, reading]);
  const halfway = await school.learner();
  await enroll(halfway, program.id);
  for (const [who, lesson] of [
    [learner, 0],
    [learner, 1],
    [halfway, 0],
  ])
    await record(who, lessons[lesson]);
  await addLesson(school.admin, modules[0].id, reading);
  expect(await enrollmentOf(learner)).toMatchObject({ status: "completed", percent: 100 });
  expect(await enrollmentOf(halfway)).toMatchObject({ status: "active", percent: 33 });
});

test("deleting the last lesson of a withdrawn program hands out no certificates", async () => {
  const { program, lessons, learner } = await enrolledIn([reading]);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "draft" });
  expect(await school.admin.get(`/admin/lessons/${lessons[0].id}/removal`)).toEqual({ completes: 0 });
  await school.admin.delete(`/admin/lessons/${lessons[0].id}`);
  expect((await learner.get("/certificates")).items).toEqual([]);
});

const giveBack = async (learner, claim) =>
  (await learner.put("/progress/enrollments", { enrollments: [claim] })).enrollments[0];

test("giving back an enrollment backdates neither it nor its completion without the proof of that very start", async () => {
  const { program, lessons, learner, enrollment } = await enrolledIn([reading]);
  const [newcomer, borrower] = [await school.learner(), await school.learner()];
  await learner.delete(`/enrollments/${enrollment.id}`);
  school.advance(30 * DAY_MS);
  const today = school.server.school.now();
  const startedAt = new Date(Date.parse(enrollment.startedAt) + DAY_MS).toISOString();
  for (const [who, claim] of [
    [newcomer, { programId: program.id, status: "completed", startedAt }],
    [borrower, enrollment],
    [learner, { ...enrollment, startedAt }],
  ]) {
    expect((await giveBack(who, claim)).status).toBe("active");
    await record(who, lessons[0]);
    const stored = await enrollmentOf(who);
    expect(Math.min(Date.parse(stored.startedAt), Date.parse(stored.completedAt))).toBeGreaterThanOrEqual(today);
  }
});

test.each(["archived", "draft"])("giving back an enrollment opens no program set to %s", async (status) => {
  const { program, learner, enrollment } = await enrolledIn([reading]);
  await learner.delete(`/enrollments/${enrollment.id}`);
  await school.admin.patch(`/admin/programs/${program.id}`, { status });
  const claim = { programId: program.id, status: "active", startedAt: "2999-01-01T00:00:00Z" };
  expect((await giveBack(learner, claim)).status).toBe("withdrawn");
  expect(await giveBack(await school.learner(), claim)).toBeUndefined();
});

test("giving back a withdrawal ends no enrollment that has progress", async () => {
  const { lessons, learner, enrollment } = await enrolledIn([reading, reading]);
  for (const [index, status] of ["active", "completed"].entries()) {
    await record(learner, lessons[index]);
    for (const startProof of [enrollment.startProof, undefined]) {
      const claim = { ...enrollment, status: "withdrawn", startProof };
      expect(await giveBack(learner, claim)).toMatchObject({ status, startedAt: enrollment.startedAt });
    }
  }
});
